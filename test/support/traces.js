import assert from 'node:assert/strict';
import { MONEY_PARTS, moneyPartsOf } from '#core/ledger/words.js';

export const sumOf = (items, field) =>
  items.reduce((sum, item) => sum + item[field], 0);

/** Each trace sums to its donation, and together they come to the totals and the live receipts. */
export function assertTracesAgree(traces, totals, receipts) {
  for (const trace of traces) {
    const parts = MONEY_PARTS.map(field => trace[field]);
    assert.ok(
      parts.every(part => Number.isInteger(part) && part >= 0),
      String(parts),
    );
    assert.equal(
      parts.reduce((sum, part) => sum + part),
      trace.amountTzs,
    );
    assert.equal(sumOf(trace.spent, 'amountTzs'), trace.spentTzs);
  }
  assert.equal(sumOf(traces, 'amountTzs'), totals.raisedTzs);
  // After a reversal, spending can lie past the last donation, where it belongs to none.
  if (totals.availableTzs < 0) return;
  for (const { field, amountTzs } of moneyPartsOf(totals))
    assert.equal(sumOf(traces, field), amountTzs, field);

  const ahead = traces.flatMap(trace => trace.spentAhead);
  const heldTzs = totals.availableTzs + totals.pendingTzs;
  assert.equal(
    sumOf(ahead, 'amountTzs'),
    Math.min(heldTzs, totals.spentAheadTzs),
  );
  if (totals.spentAheadTzs > heldTzs) return;
  const shares = [...traces.flatMap(trace => trace.spent), ...ahead];
  for (const { id, spentTzs } of receipts)
    assert.equal(
      sumOf(
        shares.filter(share => share.receiptId === id),
        'amountTzs',
      ),
      spentTzs,
    );
}
