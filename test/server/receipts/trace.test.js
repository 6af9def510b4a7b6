import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ok, refused } from '../../support/index.js';
import { spend, voidReceipt } from '../../support/receipts.js';
import { assertTracesAgree } from '../../support/traces.js';
import { startWorld } from './world.js';

const { bayana, nobody, owner, donor, raise } = await startWorld();

const traceOf = ({ id }) => ok(donor.get(`/donations/${id}/trace`));
const sharesIn = list => list.map(({ note, amountTzs }) => [note, amountTzs]);

test('a donation is followed to its receipts, and moves up when an earlier one is reversed', async () => {
  const { campaign, donation: first } = await raise(15_000);
  const second = await bayana.donate(donor, campaign, { amountTzs: 10_000 });
  assert.equal((await bayana.withdraw(owner, campaign, 20_000)).feeTzs, 980);
  await spend(owner, campaign, 16_000, 'Medicine');
  const bus = await spend(owner, campaign, 4_000, 'Bus');

  const { spent, spentAhead, ...parts } = await traceOf(second);
  assert.deepEqual(parts, {
    seq: 7,
    amountTzs: 10_000,
    availableTzs: 5_000,
    pendingTzs: 0,
    feesTzs: 245,
    awaitingReceiptsTzs: 0,
    spentTzs: 4_755,
  });
  assert.deepEqual(sharesIn(spent), [
    ['Medicine', 1_735],
    ['Bus', 3_020],
  ]);
  assert.deepEqual(sharesIn(spentAhead), [['Bus', 980]]);
  assert.deepEqual([spent[1].receiptId, spent[1].url], [bus.id, bus.url]);

  await bayana.aggregator.reverse(first.reference);
  assert.deepEqual(sharesIn((await traceOf(second)).spent), [
    ['Medicine', 9_510],
  ]);
  await refused(donor.get(`/donations/${first.id}/trace`), 409, 'wrong_state');
  await refused(owner.get(`/donations/${second.id}/trace`), 404, 'not_found');
});

test('traces agree with the totals through reversals, voids and spending ahead', async () => {
  const { campaign, donation, path } = await raise(50_000);
  const donations = [donation];
  const payouts = [];
  const liveReceipts = async () =>
    (await ok(nobody.get(`${path}/receipts?limit=100`))).items.filter(
      ({ voided }) => !voided,
    );
  const reverseOneOf = (payments, pick) =>
    payments.length > 0 &&
    bayana.aggregator.reverse(
      payments.splice(pick % payments.length, 1)[0].reference,
    );
  const voidOne = async (pick, corrected) => {
    const receipts = await liveReceipts();
    const receipt = receipts[pick % receipts.length];
    return (
      receipt &&
      (await voidReceipt(owner, receipt, corrected?.(receipt))).status === 200
    );
  };

  const steps = {
    donate: async amountTzs =>
      donations.push(await bayana.donate(donor, campaign, { amountTzs })),
    withdraw: async (tzs, { availableTzs }) =>
      tzs <= availableTzs &&
      payouts.push(await bayana.withdraw(owner, campaign, tzs)),
    spend: (tzs, { raisedTzs, spentTzs }) =>
      tzs <= raisedTzs - spentTzs && spend(owner, campaign, tzs),
    reverseDonation: pick => reverseOneOf(donations, pick),
    reversePayout: pick => reverseOneOf(payouts, pick),
    void: pick => voidOne(pick),
    correct: pick =>
      voidOne(pick, ({ spentTzs }) => ({ spentTzs: spentTzs - 1 })),
  };
  const names = [
    ...Object.keys(steps),
    'donate',
    'donate',
    'withdraw',
    'spend',
  ];
  const anyStep = fc.noBias(
    fc.tuple(
      fc.constantFrom(...names),
      fc.integer({ min: 10_000, max: 40_000 }),
    ),
  );

  const seen = new Set();
  async function checkTraces() {
    const totals = await bayana.totalsOf(campaign);
    assertTracesAgree(
      await Promise.all(donations.map(traceOf)),
      totals,
      await liveReceipts(),
    );
    if (totals.spentAheadTzs > 0) seen.add('spentAhead');
    return totals;
  }
  for (const [name, number] of fc.sample(anyStep, { seed: 4, numRuns: 50 }))
    if (await steps[name](number, await checkTraces())) seen.add(name);
  await bayana.requestWithdrawal(owner, campaign, 10_000);
  await checkTraces();
  assert.deepEqual(seen, new Set([...names, 'spentAhead']));
});
