import assert from 'node:assert/strict';
import { payoutFee } from '../../dev/aggregator/tariff.js';
import { balancesOf, noBalances } from './ledgerOracle.js';

/**
 * @typedef {object} Case everything known about one payment
 * @property {object} record what its story asked for and did
 * @property {object} [taken] the aggregator's payment, if it took one
 * @property {object[]} movements the money that really moved, each with `wasTold`
 * @property {object} shown the donation or withdrawal that the API returns
 * @property {object[]} entries its ledger entries
 * @property {object[]} exceptions those raised under its reference
 * @property {number} resends how often the server asked for its webhook again
 * @property {boolean} overdrew whether one of its entries took the campaign below zero
 * @property {boolean} wasStopped whether its campaign was ever below zero
 */

const signed = ({ status, amountTzs }) =>
  status === 'reversed' ? -amountTzs : amountTzs;

export const netOf = movements =>
  movements.reduce((sum, movement) => sum + signed(movement), 0);

/** Whether the server knows of this charge at the right amount, and of no reversal of it. */
function standsAsTold(providerRef, movements, amountTzs) {
  const told = movements.filter(
    m =>
      m.providerRef === providerRef && m.wasTold && m.amountTzs === amountTzs,
  );
  return told.length > 0 && told.every(({ status }) => status === 'succeeded');
}

function checkExceptions(
  { record, taken, movements, exceptions, resends, overdrew },
  bookedTzs,
) {
  const movedTzs = netOf(movements);
  assert.ok(
    movedTzs === bookedTzs || exceptions.length > 0,
    `${movedTzs} moved and ${bookedTzs} is booked, with no exception`,
  );

  // Exceptions excuse a difference, so raising them for everything must not pass.
  const isIrregular =
    overdrew ||
    resends >= 2 ||
    record.wasMisreported ||
    record.moves.some(({ wasTold }) => !wasTold) ||
    movements.some(
      m =>
        m.amountTzs !== taken.requestedTzs ||
        m.providerRef !== taken.providerRef,
    );
  assert.ok(
    isIrregular || exceptions.length === 0,
    'an exception was raised with no cause',
  );
}

/** @param {Case} donation */
export function checkDonation(donation) {
  const { record, taken, movements, shown, entries } = donation;
  const { amountTzs } = record;
  assert.equal(
    taken?.requestedTzs ?? amountTzs,
    amountTzs,
    'the payer was asked for another amount',
  );
  assert.deepEqual(
    entries.map(entry => [entry.type, entry.amountTzs]),
    [
      ['donation', amountTzs],
      ['donation.reversed', amountTzs],
    ].slice(0, entries.length),
  );

  // Of two charges, the first that the server hears of is the donation.
  const charges = record.moves[0]?.wasTold
    ? movements.slice(0, 1)
    : movements.filter(({ wasTold }) => wasTold);
  const allowed = charges.map(({ providerRef }) =>
    standsAsTold(providerRef, movements, amountTzs),
  );
  const isCredited = entries.length === 1;
  assert.ok(
    allowed.length > 0 ? allowed.includes(isCredited) : !isCredited,
    isCredited
      ? 'it is credited, against its webhooks'
      : 'it is not credited, despite its webhook',
  );
  assert.equal(
    shown.status === 'succeeded',
    isCredited,
    'its status and the ledger disagree',
  );
  checkExceptions(donation, isCredited ? amountTzs : 0);
}

/** @param {Case} withdrawal */
export function checkWithdrawal(withdrawal) {
  const { record, taken, movements, shown, entries } = withdrawal;
  const { amountTzs, owner } = record;
  const fees = payoutFee(amountTzs);
  const net = amountTzs - fees;
  if (taken) {
    assert.deepEqual([taken.requestedTzs, taken.phone], [net, owner.phone]);
    assert.notEqual(shown.status, 'rejected', 'it was sent, and also rejected');
  }

  const isPaid = standsAsTold(taken?.providerRef, movements, net);
  const isOpen = ['requested', 'approved', 'processing'].includes(shown.status);
  assert.equal(
    shown.status === 'paid',
    isPaid,
    'its status and its webhooks disagree',
  );
  assert.deepEqual(balancesOf(entries), {
    ...noBalances(),
    ...(isPaid && { available: -amountTzs, fundraiser: net, fees }),
    ...(isOpen && { available: -amountTzs, reserved: amountTzs }),
  });

  const wasReleased = entries.some(
    ({ type }) => type === 'withdrawal.released',
  );
  const wasFailed =
    record.wasRefused ||
    record.moves.some(({ status }) => status !== 'succeeded');
  assert.ok(
    !wasReleased ||
      wasFailed ||
      shown.status === 'rejected' ||
      (!taken && withdrawal.wasStopped),
    'its money was released while the outcome was unknown',
  );
  checkExceptions(withdrawal, isPaid ? net : 0);
}
