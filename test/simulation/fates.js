import { setTimeout as sleep } from 'node:timers/promises';
import { asPayment } from '../../dev/aggregator/book.js';

/** How often each way of delivering a callback is dealt. */
export const CALLBACKS = {
  once: 10,
  lost: 2,
  repeated: 2,
  twiceAtOnce: 2,
  outOfOrder: 2,
  amountAsText: 2,
  withoutAmount: 1,
  unsigned: 1,
};

/** How often a request to collect or pay out is mishandled in each way. */
export const REQUEST_FAULTS = {
  error: 1,
  errorAfterTaking: 1,
  timeout: 1,
  timeoutAfterTaking: 1,
  disconnect: 1,
  disconnectAfterTaking: 1,
  garbledAfterTaking: 1,
  refuse: 1,
  callbackFirst: 2,
};

/** What becomes of a payment that the aggregator has taken, as steps. */
const FATES = {
  paid: ['approve'],
  declined: ['decline'],
  ignored: [],
  paidLate: ['wait', 'approve'],
  paidAfterFailing: ['decline', 'wait', 'approve'],
  paidThenReportedFailed: ['approve', 'reportFailure'],
  paidAtOtherAmount: ['approveOtherAmount'],
  paidAtOtherFee: ['approveOtherFee'],
  reversed: ['approve', 'reverse'],
  reversedLate: ['approve', 'wait', 'reverse'],
  reversedAfterFailing: ['decline', 'approve', 'reverse'],
  chargedTwice: ['approve', 'chargeAgain'],
  chargedTwiceAndRefunded: ['approve', 'chargeAgain', 'refund'],
};

const LATE_MS = 2500;

/** The steps of a fate, each with the way that its callback is delivered. */
export const planFate = (fate, dealCallback) =>
  FATES[fate].map(step => ({ step, callback: dealCallback() }));

export const isSlow = steps => steps.some(({ step }) => step === 'wait');

/** Plays a fate's steps on a pending payment, and notes on its record what the server was told. */
export async function playFate(world, record, steps) {
  const { aggregator } = world;
  const { reference } = record;
  const payment = aggregator.payment(reference);
  const newestCharge = () => record.moves.at(-1).providerRef;
  const acts = {
    approve: how => aggregator.approve(reference, how),
    approveOtherAmount: how =>
      aggregator.approve(reference, {
        ...how,
        amountTzs: payment.amountTzs - 1,
      }),
    approveOtherFee: how =>
      aggregator.approve(reference, { ...how, feeTzs: 777 }),
    decline: how => aggregator.decline(reference, 'insufficient_funds', how),
    reportFailure: how =>
      aggregator.sendWebhook(
        { ...asPayment(payment), status: 'failed', reason: 'declined' },
        how,
      ),
    reverse: how => aggregator.reverse(reference, how),
    chargeAgain: how => aggregator.chargeAgain(reference, how),
    refund: how =>
      aggregator.reverse(reference, { ...how, providerRef: newestCharge() }),
  };

  for (const { step, callback } of steps) {
    if (step === 'wait') {
      // Long enough for a donation to expire. Nothing that is checked depends on it.
      await sleep(LATE_MS);
    } else {
      record.moves.push(
        await world.move(`${payment.kind} ${step}`, callback, acts[step]),
      );
    }
  }
  record.isOver = true;
}
