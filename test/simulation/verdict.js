import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import {
  acknowledgements,
  groupBy,
  readDonations,
  readExceptions,
  readLedger,
  readWithdrawals,
} from './evidence.js';
import { checkLedger } from './ledgerOracle.js';
import { checkDonation, checkWithdrawal } from './paymentsOracle.js';

function judge(kind, check, evidence) {
  try {
    check(evidence);
  } catch (error) {
    const { owner, ...record } = evidence.record;
    throw new Error(
      `${kind} ${record.reference}: ${error.message}\n${inspect({ ...evidence, record }, { depth: 4 })}`,
      { cause: error },
    );
  }
}

/** Holds what the API shows against what the stand-in really moved. */
export async function checkOutcome(world) {
  const { aggregator } = world;
  const ledgers = await Promise.all(
    world.campaigns.map(campaign => readLedger(world, campaign)),
  );
  const entries = ledgers.flatMap(ledger => ledger.entries);
  const exceptions = await readExceptions(world);
  const shown = [
    ...(await readDonations(world)),
    ...(await readWithdrawals(world)),
  ];

  const overdrawing = new Map(
    ledgers.map(ledger => [
      ledger.id,
      checkLedger(ledger.id, ledger.entries, ledger.totals),
    ]),
  );
  const wasTold = acknowledgements(aggregator);
  const entriesOf = groupBy(entries, 'ref');
  const exceptionsOf = groupBy(exceptions, 'reference');
  const movementsOf = groupBy(aggregator.movements(), 'reference');
  const resendsOf = groupBy(aggregator.calls('resend'), 'reference');
  const shownAs = groupBy(shown, 'id');
  const caseOf = record => ({
    record,
    taken: aggregator.payment(record.reference),
    movements: movementsOf(record.reference).map(movement => ({
      ...movement,
      wasTold: wasTold(movement),
    })),
    shown: shownAs(record.id)[0],
    entries: entriesOf(record.id),
    exceptions: exceptionsOf(record.reference),
    resends: resendsOf(record.reference).length,
    overdrew: overdrawing.get(record.campaignId).includes(record.id),
    wasStopped: overdrawing.get(record.campaignId).length > 0,
  });

  world.donations.forEach(record =>
    judge('Donation', checkDonation, caseOf(record)),
  );
  world.withdrawals.forEach(record =>
    judge('Withdrawal', checkWithdrawal, caseOf(record)),
  );

  const recordOf = groupBy([...world.donations, ...world.withdrawals], 'id');
  const orphans = entries.filter(({ ref }) => recordOf(ref).length === 0);
  assert.deepEqual(orphans, [], 'An entry belongs to no payment');

  const withdrawalOf = groupBy(world.withdrawals, 'reference');
  const promptsTo = groupBy(
    aggregator.payments({ kind: 'collection' }),
    'phone',
  );
  for (const { kind, reference, phone } of aggregator.payments()) {
    if (kind === 'payout') {
      assert.equal(
        withdrawalOf(reference).length,
        1,
        `Payout ${reference} went under a second reference`,
      );
    } else if (phone) {
      assert.equal(
        promptsTo(phone).length,
        1,
        `One donation sent ${phone} two prompts`,
      );
    } else {
      assert.ok(
        exceptionsOf(reference).length > 0,
        `Stray money ${reference} raised no exception`,
      );
    }
  }

  const credited = world.donations.filter(
    ({ id }) => entriesOf(id).length === 1,
  );
  for (const { id, totals } of ledgers) {
    const donors = new Set(
      credited
        .filter(({ campaignId }) => campaignId === id)
        .map(({ donor }) => donor),
    );
    assert.equal(
      totals.donorCount,
      donors.size,
      `Campaign ${id} miscounts its donors`,
    );
    const [first] = overdrawing.get(id).flatMap(recordOf);
    assert.ok(
      !first || exceptionsOf(first.reference).length > 0,
      `Campaign ${id} was overdrawn with no exception`,
    );
  }

  return {
    entries: entries.length,
    exceptions: exceptions.length,
    raisedTzs: ledgers.reduce((sum, { totals }) => sum + totals.raisedTzs, 0),
    entryTypes: new Set(entries.map(({ type }) => type)),
  };
}
