import assert from 'node:assert/strict';
import { eastAfricaDate } from '#core/dates.js';
import { eventually, runCommand } from '../support/index.js';
import {
  acknowledgements,
  readExceptions,
  readWithdrawals,
} from './evidence.js';

const FINAL = ['paid', 'failed', 'rejected'];

const isAtOtherAmount = payment => payment.amountTzs !== payment.requestedTzs;

/** Pays what is still queued, and waits for the server to finish each withdrawal by itself. */
async function finishWithdrawal(world, { id, reference, campaignId }) {
  const [staff] = world.staff;
  await world.until(`withdrawal ${reference} to end`, async () => {
    const payout = world.aggregator.payment(reference);
    if (payout?.status === 'pending') await world.aggregator.approve(reference);
    const { status } = await world.read(staff, `/withdrawals/${id}`);
    if (FINAL.includes(status)) return true;
    if (payout) return isAtOtherAmount(payout);
    const { totals } = await world.read(
      staff,
      `/campaigns/${campaignId}/ledger?limit=1`,
    );
    return totals.availableTzs < 0;
  });
}

/** A donation that was paid in silence is the server's own job to find, before any statement. */
async function awaitRechecks(world) {
  const paid = world.donations.filter(
    ({ moves }) =>
      moves[0]?.status === 'succeeded' &&
      moves.every(({ status }) => status !== 'failed'),
  );

  await eventually(
    async () => {
      const wasTold = acknowledgements(world.aggregator);
      const raised = new Set(
        (await readExceptions(world)).map(({ reference }) => reference),
      );
      const missed = paid.find(
        ({ moves, reference }) =>
          !moves.some(wasTold) && !raised.has(reference),
      );
      assert.ok(
        !missed,
        `The server never asked about ${JSON.stringify(missed)}`,
      );
    },
    { timeoutMs: 180_000 },
  );
}

/** Only a webhook that got no answer goes again, so a lost acknowledged one stays lost. */
async function repeatUnanswered(world) {
  await world.aggregator.webhooksAnswered();
  const wasTold = acknowledgements(world.aggregator);
  for (const { payment, status } of world.aggregator.webhooks()) {
    assert.ok(
      status < 500 || status === 503,
      `${JSON.stringify(payment)} was answered ${status}`,
    );
    if ([0, 503].includes(status) && payment.amountTzs && !wasTold(payment))
      await world.insist(payment);
  }
}

async function reconcile({ aggregator, bayana }) {
  for (const date of new Set(
    aggregator.movements().map(({ at }) => eastAfricaDate(at)),
  )) {
    const { stderr } = await runCommand(['reconcile', date], {
      ...bayana.env,
      AGGREGATOR_TIMEOUT_MS: '60000',
    });
    assert.doesNotMatch(stderr, /^\s+at /m);
  }
}

/** Lets the server catch up with a well-behaved aggregator, then holds everything still. */
export async function windDown(world) {
  world.aggregator.behave();
  const open = (await readWithdrawals(world)).filter(
    ({ status }) => !FINAL.includes(status),
  );
  await Promise.all(
    open.map(withdrawal => finishWithdrawal(world, withdrawal)),
  );
  await awaitRechecks(world);
  await repeatUnanswered(world);
  await reconcile(world);
  world.aggregator.setDown(true);
  await repeatUnanswered(world);
}
