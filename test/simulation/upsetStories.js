import { setTimeout as sleep } from 'node:timers/promises';
import { asPayment } from '../../dev/aggregator/book.js';
import { campaignBody } from '../support/index.js';
import { FUNDRAISERS } from './world.js';

// A reply that a restart cut off makes the repeat of a change look like a wrong move.
const MAY_BE_DONE = { refusals: ['wrong_state'] };

const change = (world, { owner, campaign }, action) => {
  world.event(`campaign ${action}`);
  return world.call(
    owner,
    'POST',
    `/campaigns/${campaign.id}/${action}`,
    MAY_BE_DONE,
  );
};

/** The newest donations that the server knows were paid, once, and whose stories are over. */
const settledDonations = world =>
  world.donations.slice(-500).filter(({ isOver, moves, amountTzs }) => {
    const [first] = moves;
    return (
      isOver &&
      moves.length === 1 &&
      first.wasTold &&
      first.status === 'succeeded' &&
      first.amountTzs === amountTzs
    );
  });

const UPSETS = {
  async outage(world) {
    world.event('aggregator outage');
    world.aggregator.setDown(true);
    await sleep(100);
    world.aggregator.setDown(false);
  },

  failingCall(world, { call }) {
    world.event(`failing ${call} call`);
    world.aggregator.misbehave(call, 'error');
  },

  async strayMoney(world, { callback }) {
    await world.move('stray collection', callback, how =>
      world.aggregator.collectStray(25_000, how),
    );
  },

  async borrowedProviderRef(world) {
    const lender = settledDonations(world).at(-1);
    const unpaid = world.donations.findLast(
      ({ isOver, moves }) => isOver && moves.length === 0,
    );
    if (!lender || !unpaid) return;
    unpaid.wasMisreported = true;
    const { providerRef } = lender.moves[0];
    const report = {
      ...asPayment(world.aggregator.payment(unpaid.reference)),
      status: 'succeeded',
      providerRef,
    };
    await world.move('borrowed providerRef', 'once', how =>
      world.aggregator.sendWebhook(report, how),
    );
  },

  /** Reverses money that may have been withdrawn already, which overdraws a campaign. */
  async chargeback(world, { fundraiser }) {
    const { campaign } = world.fundraisers[fundraiser];
    const donation = settledDonations(world).find(
      ({ campaignId }) => campaignId === campaign.id,
    );
    if (!donation) return;
    donation.isOver = false;
    donation.moves.push(
      await world.move('chargeback', 'once', how =>
        world.aggregator.reverse(donation.reference, how),
      ),
    );
  },

  async pause(world, { fundraiser }) {
    const paused = { ...world.fundraisers[fundraiser] };
    await change(world, paused, 'pause');
    await change(world, paused, 'resume');
  },

  async closeAndStartAnother(world, { fundraiser, number }) {
    const { owner, campaign } = world.fundraisers[fundraiser];
    const next = await world.call(owner, 'POST', '/campaigns', {
      body: campaignBody({ payoutWalletId: campaign.payoutWalletId }),
      key: `campaign-${number}`,
    });
    world.campaigns.push(next);
    await world.call(world.staff[0], 'POST', '/staff/reviews', {
      body: { type: 'campaign', id: next.id, decision: 'approve' },
      ...MAY_BE_DONE,
    });
    world.fundraisers[fundraiser].campaign = next;
    await change(world, { owner, campaign }, 'close');
  },
};

/** Gives a function that plans one more thing that happens around the payments. */
export function upsetPlanner(dice) {
  const deal = dice.deck(
    Object.fromEntries(Object.keys(UPSETS).map(name => [name, 1])),
  );
  return number => ({
    play: UPSETS[deal()],
    number,
    // The first campaign stays open, so that one ledger grows for the whole run.
    fundraiser: dice.between(1, FUNDRAISERS - 1),
    call: dice.pick(['status', 'resend', 'quotes', 'networks']),
    callback: dice.pick(['once', 'repeated', 'lost']),
  });
}
