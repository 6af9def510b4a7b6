import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPhone, ok, refused, withKey } from '../../support/index.js';
import { atOnce, startWorld } from './world.js';

const world = await startWorld();
const {
  bayana,
  aggregator,
  owner,
  donor,
  staff,
  read,
  fundedCampaign,
  assertTotals,
  movementsOf,
} = world;

const request = (campaign, fields, key) =>
  owner.post(
    '/withdrawals',
    {
      campaignId: campaign.id,
      walletId: campaign.payoutWalletId,
      amountTzs: 50_000,
      ...fields,
    },
    key,
  );
const quote = (campaign, amountTzs) =>
  owner.get(
    `/quotes/withdrawal?campaignId=${campaign.id}&walletId=${campaign.payoutWalletId}&amountTzs=${amountTzs}`,
  );
const decide = ({ id }, decision, reviewer = staff) =>
  reviewer.post('/staff/reviews', {
    type: 'withdrawal',
    id,
    decision,
    reason: 'Checked',
  });

test('a withdrawal is quoted, reserved, approved, sent net of its fee, and paid', async () => {
  const campaign = await fundedCampaign();
  assert.deepEqual(await ok(quote(campaign, 50_000)), {
    amountTzs: 50_000,
    feeTzs: 1_460,
    netTzs: 48_540,
    maxTzs: 5_000_000,
  });
  const withdrawal = await bayana.sendWithdrawal(owner, campaign, 50_000);
  assert.equal(withdrawal.status, 'processing');
  assert.equal(aggregator.payment(withdrawal.reference).amountTzs, 48_540);
  await assertTotals(campaign, {
    pendingTzs: 50_000,
    availableTzs: 50_000,
    withdrawnTzs: 0,
  });
  await refused(decide(withdrawal, 'reject'), 409, 'wrong_state');
  await refused(
    owner.post(`/withdrawals/${withdrawal.id}/cancel`),
    409,
    'wrong_state',
  );

  // The campaign pays the fee that it was quoted, whatever the aggregator then charges.
  await aggregator.approve(withdrawal.reference, {
    feeTzs: 2_000,
    callback: 'twiceAtOnce',
  });
  assert.deepEqual((await movementsOf(campaign)).slice(1), [
    'withdrawal.requested 50000',
    'withdrawal.paid 48540',
    'fee 1460',
  ]);
  await assertTotals(campaign, {
    withdrawnTzs: 50_000,
    feesTzs: 1_460,
    pendingTzs: 0,
    awaitingReceiptsTzs: 48_540,
  });
});

test('refusals come in their order, and reserve nothing', async () => {
  const campaign = await fundedCampaign(30_000);
  const unverified = await bayana.addWallet(owner, {
    network: 'halopesa',
    phone: newPhone(),
    accountName: 'Test Person',
  });
  const allWrong = { walletId: unverified.id, amountTzs: 40_000, feeTzs: 1 };
  const open = await ok(request(campaign, { amountTzs: 10_000 }));

  await bayana
    .db('campaigns')
    .where({ id: campaign.id })
    .update({ heldAt: campaign.createdAt });
  await refused(request(campaign, allWrong), 409, 'payouts_stopped');
  await refused(decide(open, 'approve'), 409, 'payouts_stopped');
  await bayana
    .db('campaigns')
    .where({ id: campaign.id })
    .update({ heldAt: null });
  await refused(request(campaign, allWrong), 409, 'withdrawal_open');
  assert.equal(
    (await ok(owner.post(`/withdrawals/${open.id}/cancel`))).status,
    'rejected',
  );
  await refused(request(campaign, allWrong), 409, 'wallet_unverified');
  const short = await refused(
    request(campaign, { amountTzs: 30_001, feeTzs: 1 }),
    422,
    'insufficient_balance',
  );
  assert.equal(short.availableTzs, 30_000);
  assert.equal(
    (
      await refused(
        request(campaign, { amountTzs: 30_000, feeTzs: 1 }),
        409,
        'fee_changed',
      )
    ).feeTzs,
    980,
  );

  assert.ok(
    (await refused(request(campaign, { amountTzs: 9_999 }), 422, 'invalid'))
      .fields.amountTzs,
  );
  const strangers = await bayana.addWallet(donor);
  assert.ok(
    (
      await refused(
        request(campaign, { walletId: strangers.id }),
        422,
        'invalid',
      )
    ).fields.walletId,
  );
  aggregator.misbehave('quotes', 'error');
  await refused(
    request(campaign, { amountTzs: 30_000 }),
    503,
    'payment_unavailable',
  );
  await assertTotals(campaign, { availableTzs: 30_000, pendingTzs: 0 });
});

test('"all" stops at the most that the network moves', async () => {
  const campaign = await fundedCampaign(5_000_000);
  await bayana.donate(donor, campaign);
  assert.equal((await ok(quote(campaign, 5_010_000))).amountTzs, 5_000_000);
  assert.match(
    (await refused(request(campaign, { amountTzs: 5_000_001 }), 422, 'invalid'))
      .fields.amountTzs,
    /5,000,000/,
  );
});

test('twenty requests at once open one, and the database would refuse a second', async () => {
  const campaign = await fundedCampaign();
  const replies = await atOnce(20, () =>
    request(campaign, { amountTzs: 10_000 }),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    201,
    ...Array(19).fill(409),
  ]);

  const { serial, ...row } = await bayana
    .db('withdrawals')
    .where({ campaignId: campaign.id })
    .first();
  await assert.rejects(
    bayana
      .db('withdrawals')
      .insert({ ...row, id: 'second', reference: 'SECOND' }),
    /unique/i,
  );
});

test('copies of a request with one key all get the same withdrawal', async () => {
  const campaign = await fundedCampaign();
  const key = withKey();
  const replies = await atOnce(5, () => request(campaign, {}, key));
  assert.deepEqual(
    replies.map(({ status }) => status).sort(),
    [200, 200, 200, 200, 201],
  );
  await refused(
    request(campaign, { amountTzs: 20_000 }, key),
    409,
    'idempotency_conflict',
  );
  await assertTotals(campaign, { pendingTzs: 50_000 });
});

test('approving and rejecting at once have one outcome', async () => {
  for (let round = 0; round < 5; round += 1) {
    const campaign = await fundedCampaign();
    const withdrawal = await ok(request(campaign));
    const [, rejection] = await Promise.all([
      decide(withdrawal, 'approve'),
      decide(withdrawal, 'reject'),
    ]);
    const wasRejected = rejection.status === 200;
    await world.becomes(withdrawal, wasRejected ? 'rejected' : 'processing');
    await assertTotals(campaign, { pendingTzs: wasRejected ? 0 : 50_000 });
    if (wasRejected)
      assert.deepEqual(
        aggregator.calls('payouts', { reference: withdrawal.reference }),
        [],
      );
  }
});

test('the reviewer is warned of another wallet, and never decides on their own', async () => {
  const campaign = await bayana.openCampaign(staff);
  await bayana.donate(donor, campaign);
  const { id: walletId } = await bayana.addWallet(staff, { phone: newPhone() });
  const withdrawal = await bayana.requestWithdrawal(
    staff,
    { ...campaign, payoutWalletId: walletId },
    10_000,
  );
  const { items } = await ok(
    staff.get('/staff/queue?type=withdrawal&limit=100'),
  );
  assert.deepEqual(items.find(({ id }) => id === withdrawal.id).warnings, [
    'wallet_changed',
  ]);
  await refused(decide(withdrawal, 'approve'), 403, 'forbidden');
});

test("staff settle an ended campaign's small remainder, free of fee", async () => {
  const campaign = await fundedCampaign(9_999);
  const settle = () =>
    staff.post('/staff/settlements', { campaignId: campaign.id });
  await refused(settle(), 409, 'wrong_state');
  await ok(owner.post(`/campaigns/${campaign.id}/close`));
  aggregator.misbehave('payouts', 'callbackFirst', {
    when: payout => payout.amountTzs === 9_999,
  });
  const settlement = await ok(settle());
  await world.becomes(settlement, 'paid');
  assert.deepEqual((await movementsOf(campaign)).slice(1), [
    'withdrawal.requested 9999',
    'withdrawal.paid 9999',
  ]);
  assert.equal((await read(settlement)).feeTzs, 0);
  await refused(settle(), 409, 'wrong_state');
});
