import { collections } from '../donations/index.js';
import { payouts } from '../withdrawals/index.js';

/**
 * A payment is the aggregator's account of some money. A record is ours: a donation or a withdrawal.
 *
 * @typedef {object} PaymentKind
 * @property {string} table
 * @property {(db: object) => object} select a query for its records, with all that settling needs
 * @property {(record: object) => number} expectedTzs what the aggregator should have moved
 * @property {(record: object) => boolean} wasSent
 * @property {(book: object) => object} startSettling gives a method for each status of a payment,
 *   `(record, payment)`, which books it in memory; and `save(trx, records)`
 */

/** @type {Record<string, PaymentKind>} by the aggregator's name for each */
export const KINDS = { collection: collections, payout: payouts };

/** The kind of exception that a payment is, beside the record that it names. Null if they agree. */
export function mismatchOf(payment, record) {
  const kind = KINDS[payment.kind];
  if (!record) return 'unknown_reference';
  if (!kind.wasSent(record)) return 'never_sent';
  if (payment.amountTzs !== kind.expectedTzs(record)) return 'amount_mismatch';

  const isOtherMovement =
    record.providerRef &&
    payment.providerRef &&
    record.providerRef !== payment.providerRef;
  if (!isOtherMovement || !hasMoved(payment)) return null;
  return payment.kind === 'collection' ? 'charged_twice' : 'paid_twice';
}

export const hasMoved = ({ status }) =>
  status === 'succeeded' || status === 'reversed';

/** Whether a record already shows the movement that a payment reports. A reversal is final. */
export const isBooked = (payment, record) =>
  Boolean(
    record.reversedAt || (payment.status === 'succeeded' && record.settledAt),
  );
