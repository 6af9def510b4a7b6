/*
 * Follow my shilling: an allocation, first in first out. Donations lie end to end on a line, and
 * the same line is covered by the paid withdrawals, then the pending one, then what is available.
 * A span is `[from, to)` on that line, in shillings.
 */

const sumOf = (items, field) =>
  items.reduce((sum, item) => sum + item[field], 0);

const overlap = ([from, to], [otherFrom, otherTo]) =>
  Math.max(0, Math.min(to, otherTo) - Math.max(from, otherFrom));

/** Each withdrawal's fee is spread evenly over it, rounding down. */
function feesUpTo(point, withdrawals) {
  let feesTzs = 0;
  let from = 0;
  for (const { amountTzs, feeTzs } of withdrawals) {
    if (from >= point) break;
    const covered = Math.min(amountTzs, point - from);
    // The product can pass 2^53, where a number would round.
    feesTzs += Number((BigInt(feeTzs) * BigInt(covered)) / BigInt(amountTzs));
    from += amountTzs;
  }
  return feesTzs;
}

/** The share of each receipt that falls in a span, with the receipts laid end to end from 0. */
function sharesIn(span, receipts) {
  const shares = [];
  let from = 0;
  for (const { id, spentTzs } of receipts) {
    const amountTzs = overlap(span, [from, from + spentTzs]);
    if (amountTzs > 0) shares.push({ receiptId: id, amountTzs });
    from += spentTzs;
  }
  return shares;
}

/**
 * Where one donation stands. Its parts sum to it exactly; `spentAhead` is outside that sum.
 *
 * @param {{fromTzs: number, amountTzs: number}} donation `fromTzs` is the sum of the unreversed
 *   donations before it
 * @param {object} campaign
 * @param {{amountTzs: number, feeTzs: number}[]} campaign.withdrawals paid and unreversed, gross,
 *   in the order paid
 * @param {number} campaign.pendingTzs
 * @param {{id: string, spentTzs: number}[]} campaign.receipts unvoided, in the order entered
 */
export function traceDonation(
  { fromTzs, amountTzs },
  { withdrawals, pendingTzs, receipts },
) {
  const span = [fromTzs, fromTzs + amountTzs];
  const withdrawnTzs = sumOf(withdrawals, 'amountTzs');
  const paidOutTzs = withdrawnTzs - sumOf(withdrawals, 'feeTzs');

  // With the fees taken out, the line is the one that receipts cover.
  const [netFrom, netTo] = span.map(end => end - feesUpTo(end, withdrawals));
  const paidOut = [netFrom, netTo].map(end => Math.min(end, paidOutTzs));
  const spent = sharesIn(paidOut, receipts);
  const spentTzs = sumOf(spent, 'amountTzs');

  return {
    amountTzs,
    availableTzs: overlap(span, [withdrawnTzs + pendingTzs, Infinity]),
    pendingTzs: overlap(span, [withdrawnTzs, withdrawnTzs + pendingTzs]),
    feesTzs: amountTzs - (netTo - netFrom),
    awaitingReceiptsTzs: paidOut[1] - paidOut[0] - spentTzs,
    spentTzs,
    spent,
    spentAhead: sharesIn([Math.max(netFrom, paidOutTzs), netTo], receipts),
  };
}
