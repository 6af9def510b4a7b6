import assert from 'node:assert/strict';
import {
  CALLBACKS,
  isSlow,
  planFate,
  playFate,
  REQUEST_FAULTS,
} from './fates.js';
import { DONORS, FUNDRAISERS } from './world.js';

const FATES = {
  paid: 20,
  declined: 2,
  ignored: 1,
  paidLate: 2,
  paidAfterFailing: 1,
  paidThenReportedFailed: 1,
  paidAtOtherAmount: 1,
  reversed: 4,
  reversedLate: 2,
  reversedAfterFailing: 1,
  chargedTwice: 1,
  chargedTwiceAndRefunded: 2,
};

// A donation whose reply was lost exists even if its campaign paused before the donor's retry.
const madeUnseen = (world, payerPhone) =>
  world.readAll(
    world.staff[0],
    `/staff/payments?q=${encodeURIComponent(payerPhone)}`,
  );

async function donate(
  world,
  { number, donor, fundraiser, fault, taps, fields, steps },
) {
  const { aggregator } = world;
  const payerPhone = `+25571${String(number).padStart(7, '0')}`;
  const campaignId = world.fundraisers[fundraiser].campaign.id;
  let isAnswered = false;
  if (fault !== 'none') {
    world.note(`collection request ${fault}`);
    aggregator.misbehave('collections', fault, {
      when: ({ phone }) => phone === payerPhone && !isAnswered,
    });
  }

  world.event('donation');
  const tap = () =>
    world.call(world.donors[donor], 'POST', '/donations', {
      body: { ...fields, campaignId, payerPhone },
      key: `donation-${number}`,
      refusals:
        fields.amountTzs > aggregator.limits()[fields.network].maxTzs
          ? ['wrong_state', 'invalid']
          : ['wrong_state'],
    });
  const answers = await Promise.all(Array.from({ length: taps }, tap));
  isAnswered = true;
  const made = answers.filter(answer => !answer.error);
  assert.ok(
    new Set(made.map(({ id }) => id)).size <= 1,
    'One key made two donations',
  );
  if (made.length === 0) made.push(...(await madeUnseen(world, payerPhone)));
  if (made.length === 0) return null;

  const [{ id, reference }] = made;
  const record = {
    id,
    reference,
    campaignId,
    donor,
    amountTzs: fields.amountTzs,
    moves: [],
  };
  world.donations.push(record);
  if (aggregator.payment(reference)?.status !== 'pending') return null;
  const rest = () => playFate(world, record, steps);
  return isSlow(steps) ? rest : rest();
}

/** Gives a function that plans one more donation, from the form to its last callback. */
export function donationPlanner(dice) {
  const dealFault = dice.deck({ ...REQUEST_FAULTS, none: 50 });
  const dealFate = dice.deck(FATES);
  const dealCallback = dice.deck(CALLBACKS);

  return number => ({
    play: donate,
    number,
    donor: dice.between(0, DONORS - 1),
    // A third of all donors rush to one campaign.
    fundraiser: dice.chance(1 / 3) ? 0 : dice.between(0, FUNDRAISERS - 1),
    fault: dealFault(),
    taps: dice.chance(0.1) ? 3 : 1,
    fields: {
      amountTzs: dice.between(1000, dice.chance(0.1) ? 5_000_000 : 100_000),
      network: dice.pick(['mpesa', 'airtel', 'mixx', 'halopesa']),
      anonymous: dice.chance(0.2),
    },
    steps: planFate(dealFate(), dealCallback),
  });
}
