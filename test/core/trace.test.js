import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { totalsOf } from '#core/ledger/totals.js';
import { traceDonation } from '#core/ledger/trace.js';
import { assertTracesAgree, sumOf } from '../support/traces.js';

const SEEDED = { seed: 4, numRuns: 1000 };

function anyCampaign(mostTzs) {
  const tzs = fc.integer({ min: 1, max: mostTzs });
  const withdrawal = fc
    .tuple(tzs, tzs)
    .map(([amountTzs, fee]) => ({ amountTzs, feeTzs: fee % amountTzs }));
  return fc.record({
    donations: fc.array(fc.record({ amountTzs: tzs }), { maxLength: 12 }),
    withdrawals: fc.array(withdrawal, { maxLength: 4 }),
    pendingTzs: fc.option(tzs, { nil: 0, freq: 2 }),
    receipts: fc
      .array(tzs, { maxLength: 5 })
      .map(all => all.map((spentTzs, id) => ({ id, spentTzs }))),
  });
}

const tracesOf = ({ donations, ...spending }) =>
  donations.map(({ amountTzs }, index) =>
    traceDonation(
      { amountTzs, fromTzs: sumOf(donations.slice(0, index), 'amountTzs') },
      spending,
    ),
  );

/** The same allocation the slow way: the fate of each shilling on the line, in turn. */
function fatesOf({ donations, withdrawals, pendingTzs, receipts }) {
  const toPay = receipts.flatMap(({ id, spentTzs }) =>
    Array(spentTzs).fill(id),
  );
  const fates = [];
  for (const { amountTzs, feeTzs } of withdrawals) {
    const feesIn = count => Math.floor((feeTzs * count) / amountTzs);
    for (let count = 0; count < amountTzs; count += 1) {
      if (feesIn(count + 1) > feesIn(count)) fates.push({ part: 'feesTzs' });
      else if (toPay.length > 0)
        fates.push({ part: 'spentTzs', spent: toPay.shift() });
      else fates.push({ part: 'awaitingReceiptsTzs' });
    }
  }
  for (let held = 0; fates.length < sumOf(donations, 'amountTzs'); held += 1)
    fates.push({
      part: held < pendingTzs ? 'pendingTzs' : 'availableTzs',
      spentAhead: toPay.shift(),
    });
  return fates;
}

function tally(fates) {
  const trace = {
    amountTzs: fates.length,
    availableTzs: 0,
    pendingTzs: 0,
    feesTzs: 0,
    awaitingReceiptsTzs: 0,
    spentTzs: 0,
    spent: [],
    spentAhead: [],
  };
  for (const fate of fates) {
    trace[fate.part] += 1;
    for (const list of ['spent', 'spentAhead'].filter(
      name => fate[name] !== undefined,
    )) {
      if (trace[list].at(-1)?.receiptId !== fate[list])
        trace[list].push({ receiptId: fate[list], amountTzs: 0 });
      trace[list].at(-1).amountTzs += 1;
    }
  }
  return trace;
}

test('a trace is what following each shilling in turn gives', () => {
  fc.assert(
    fc.property(anyCampaign(40), campaign => {
      const fates = fatesOf(campaign);
      const expected = campaign.donations.map(({ amountTzs }) =>
        tally(fates.splice(0, amountTzs)),
      );
      assert.deepEqual(tracesOf(campaign), expected);
    }),
    SEEDED,
  );
});

test('traces sum to their donations, and together to the totals, at any size', () => {
  fc.assert(
    fc.property(
      fc.oneof(anyCampaign(40), anyCampaign(2_000_000_000)),
      campaign => {
        const { donations, withdrawals, pendingTzs, receipts } = campaign;
        const totals = totalsOf({
          raisedTzs: sumOf(donations, 'amountTzs'),
          withdrawnTzs: sumOf(withdrawals, 'amountTzs'),
          feesTzs: sumOf(withdrawals, 'feeTzs'),
          spentTzs: sumOf(receipts, 'spentTzs'),
          pendingTzs,
        });
        assertTracesAgree(tracesOf(campaign), totals, receipts);
      },
    ),
    SEEDED,
  );
});
