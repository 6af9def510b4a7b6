import { setTimeout as sleep } from 'node:timers/promises';
import { CALLBACKS, planFate, playFate, REQUEST_FAULTS } from './fates.js';
import { FUNDRAISERS } from './world.js';

const FATES = {
  paid: 6,
  declined: 2,
  paidAfterFailing: 2,
  paidThenReportedFailed: 1,
  paidAtOtherFee: 1,
  reversed: 2,
  reversedLate: 1,
  reversedAfterFailing: 1,
};

/** Decisions joined by a plus are made at the same instant. */
const DECISIONS = {
  approve: 12,
  reject: 1,
  cancel: 1,
  'approve+reject': 2,
  'approve+cancel': 1,
  'approve+approve': 1,
};

const SHARES_OF_BALANCE = [0.1, 0.3, 0.6, 1, 1, 1.2];
const REFUSALS = ['payouts_stopped', 'withdrawal_open', 'insufficient_balance'];
const LOOKS_FOR_PAYOUT = 40;

async function decide(world, owner, { id }, decision, index) {
  world.event(`withdrawal ${decision}`);
  const refusals = ['wrong_state', 'payouts_stopped'];
  const answer = await (decision === 'cancel'
    ? world.call(owner, 'POST', `/withdrawals/${id}/cancel`, { refusals })
    : world.call(world.staff[index], 'POST', '/staff/reviews', {
        body: { type: 'withdrawal', id, decision, reason: 'Simulated' },
        refusals,
      }));
  if (answer.error?.code === 'payouts_stopped')
    await decide(world, owner, { id }, 'cancel');
}

/** A payout that is still held back after this is paid when the run winds down. */
async function reachesAggregator(world, owner, { id, reference }) {
  for (let look = 0; look < LOOKS_FOR_PAYOUT; look++) {
    await sleep(100);
    const payout = world.aggregator.payment(reference);
    if (payout) return payout.status === 'pending';
    const { status } = await world.read(owner, `/withdrawals/${id}`);
    if (status === 'rejected' || status === 'failed') break;
  }
  return false;
}

async function withdraw(
  world,
  { number, fundraiser, share, fault, decisions, steps },
) {
  const { owner, campaign } = world.fundraisers[fundraiser];
  const { totals } = await world.read(
    owner,
    `/campaigns/${campaign.id}/ledger?limit=1`,
  );
  const amountTzs = Math.min(
    5_000_000,
    Math.max(10_000, Math.floor(totals.availableTzs * share)),
  );

  world.event('withdrawal');
  const { id, reference, error } = await world.call(
    owner,
    'POST',
    '/withdrawals',
    {
      body: {
        campaignId: campaign.id,
        walletId: campaign.payoutWalletId,
        amountTzs,
      },
      key: `withdrawal-${number}`,
      refusals: REFUSALS,
    },
  );
  if (error) return world.note(`withdrawal refused: ${error.code}`);

  const record = {
    id,
    reference,
    campaignId: campaign.id,
    owner,
    amountTzs,
    wasRefused: ['refuse', 'emptyFloat'].includes(fault),
    moves: [],
  };
  world.withdrawals.push(record);
  if (fault !== 'none') {
    world.note(`payout request ${fault}`);
    world.aggregator.misbehave('payouts', fault, {
      retryAfterS: 1,
      when: payout => payout.reference === reference,
    });
  }
  await Promise.all(
    decisions.map((decision, index) =>
      decide(world, owner, record, decision, index),
    ),
  );

  return async () => {
    if (await reachesAggregator(world, owner, record))
      await playFate(world, record, steps);
  };
}

/** Gives a function that plans one more withdrawal, from the request to its last callback. */
export function withdrawalPlanner(dice) {
  const dealFault = dice.deck({
    ...REQUEST_FAULTS,
    cooldown: 1,
    emptyFloat: 1,
    none: 12,
  });
  const dealFate = dice.deck(FATES);
  const dealDecisions = dice.deck(DECISIONS);
  const dealCallback = dice.deck(CALLBACKS);
  let planned = 0;

  return number => ({
    play: withdraw,
    number,
    fundraiser: planned++ % FUNDRAISERS,
    share: dice.pick(SHARES_OF_BALANCE),
    fault: dealFault(),
    decisions: dealDecisions().split('+'),
    // Rare, because it keeps its campaign from withdrawing again.
    steps: planFate(
      dice.chance(0.005) ? 'paidAtOtherAmount' : dealFate(),
      dealCallback,
    ),
  });
}
