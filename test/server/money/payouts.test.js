import assert from 'node:assert/strict';
import { test } from 'node:test';
import { secondsFromNow } from '../../../server/clock.js';
import { eventually, ok, refused } from '../../support/index.js';
import { idsAt } from '../../support/moderation.js';
import { startWorld } from './world.js';

const world = await startWorld({
  RECHECK_AFTER_S: '1',
  AGGREGATOR_TIMEOUT_MS: '5000',
});
const {
  bayana,
  aggregator,
  owner,
  donor,
  staff,
  read,
  becomes,
  fundedCampaign,
  assertTotals,
  exceptionKindsOf,
} = world;

const afterRequest = async campaign =>
  (await world.movementsOf(campaign)).slice(2);
const sendsOf = ({ reference }) => aggregator.calls('payouts', { reference });

async function approvedWithdrawal(how, options) {
  const campaign = await fundedCampaign();
  const withdrawal = await bayana.requestWithdrawal(owner, campaign, 100_000);
  aggregator.misbehave('payouts', how, {
    when: ({ reference }) => reference === withdrawal.reference,
    ...options,
  });
  await bayana.review('withdrawal', withdrawal.id);
  return { campaign, withdrawal };
}

test('a refused payout fails, and its money returns', async () => {
  const { campaign, withdrawal } = await approvedWithdrawal('refuse', {
    reason: 'wallet_unknown',
  });
  await becomes(withdrawal, 'failed');
  assert.equal((await read(withdrawal)).reason, 'wallet_unknown');
  await assertTotals(campaign, { availableTzs: 100_000 });
});

test('a payout that timed out stays reserved, and is never sent again once the aggregator has it', async () => {
  const { campaign, withdrawal } =
    await approvedWithdrawal('timeoutAfterTaking');
  await eventually(
    () =>
      aggregator.calls('status', { reference: withdrawal.reference }).length >
      0,
  );
  await assertTotals(campaign, { pendingTzs: 100_000 });
  await aggregator.approve(withdrawal.reference, { callback: 'lost' });
  await becomes(withdrawal, 'paid');
  assert.equal(
    aggregator.calls('payouts', { description: `Bayana ${campaign.code}` })
      .length,
    1,
  );
});

for (const [how, options] of [['error'], ['cooldown', { retryAfterS: 1 }]]) {
  test(`a payout that met "${how}" is sent again under the same reference`, async () => {
    const { campaign, withdrawal } = await approvedWithdrawal(how, options);
    await eventually(() => Boolean(aggregator.payment(withdrawal.reference)));
    const [first, second] = sendsOf(withdrawal);
    assert.equal(first.uuid, second.uuid);
    assert.equal(
      aggregator.payments({
        description: `Bayana ${campaign.code}`,
        kind: 'payout',
      }).length,
      1,
    );
  });
}

/** A payout that the aggregator put off, and that a reversed donation then stopped. */
async function stoppedWithdrawal() {
  const { campaign, withdrawal } = await approvedWithdrawal('cooldown', {
    retryAfterS: 1,
    times: Infinity,
  });
  await eventually(() => sendsOf(withdrawal).length > 0);
  await aggregator.reverse(campaign.donation.reference);
  await eventually(
    async () =>
      (await bayana.db('withdrawals').where({ id: withdrawal.id }).first())
        .stoppedAt,
  );
  aggregator.behave();
  return { campaign, withdrawal };
}

test('what stops payouts is checked again before a resend', async () => {
  const { campaign, withdrawal } = await stoppedWithdrawal();
  assert.deepEqual(await exceptionKindsOf(campaign.donation), [
    'negative_balance',
  ]);
  const body = {
    campaignId: campaign.id,
    walletId: campaign.payoutWalletId,
    amountTzs: 10_000,
  };
  await refused(owner.post('/withdrawals', body), 409, 'payouts_stopped');
  assert.ok(!aggregator.payment(withdrawal.reference));

  await bayana.donate(donor, campaign, { amountTzs: 100_000 });
  await eventually(() => Boolean(aggregator.payment(withdrawal.reference)));
});

test('staff can release a stopped payout that the aggregator never took, and no other', async () => {
  const { campaign, withdrawal } = await stoppedWithdrawal();
  assert.ok(
    (await idsAt(staff, '/staff/queue?type=withdrawal')).includes(
      withdrawal.id,
    ),
  );
  const { status, reason } = await bayana.review(
    'withdrawal',
    withdrawal.id,
    'reject',
    'Overdrawn',
  );
  assert.deepEqual([status, reason], ['failed', 'Overdrawn']);
  await assertTotals(campaign, { pendingTzs: 0, availableTzs: 0 });

  const { id } = await bayana.sendWithdrawal(
    owner,
    await fundedCampaign(),
    10_000,
  );
  const review = { type: 'withdrawal', id, decision: 'reject', reason };
  await refused(staff.post('/staff/reviews', review), 409, 'wrong_state');
});

test('a payout reported failed that turns out paid is reinstated, even past the balance', async () => {
  const campaign = await fundedCampaign();
  const first = await bayana.sendWithdrawal(owner, campaign, 100_000);
  await aggregator.decline(first.reference);
  await bayana.requestWithdrawal(owner, campaign, 20_000);
  await aggregator.approve(first.reference, { callback: 'repeated' });

  assert.deepEqual(await afterRequest(campaign), [
    'withdrawal.released 100000',
    'withdrawal.requested 20000',
    'withdrawal.reinstated 100000',
    'withdrawal.paid 98132',
    'fee 1868',
  ]);
  await assertTotals(campaign, { availableTzs: -20_000 });
  assert.deepEqual(await exceptionKindsOf(first), ['negative_balance']);
});

test('a reversed payout fails for good, and returns its whole amount', async () => {
  const campaign = await fundedCampaign();
  const withdrawal = await bayana.withdraw(owner, campaign, 100_000);
  const { payment } = await aggregator.reverse(withdrawal.reference, {
    callback: 'repeated',
  });
  await aggregator.sendWebhook({ ...payment, status: 'succeeded' });

  assert.equal((await read(withdrawal)).status, 'failed');
  assert.deepEqual((await afterRequest(campaign)).slice(2), [
    'withdrawal.reversed 98132',
    'fee.reversed 1868',
  ]);
  await assertTotals(campaign, { availableTzs: 100_000, feesTzs: 0 });
});

test('word of a payout that was never sent books nothing', async () => {
  const withdrawal = await bayana.requestWithdrawal(
    owner,
    await fundedCampaign(),
    10_000,
  );
  const { reference, netTzs } = withdrawal;
  await aggregator.sendWebhook({
    kind: 'payout',
    reference,
    providerRef: 'EARLY',
    status: 'succeeded',
    amountTzs: netTzs,
  });
  assert.equal((await read(withdrawal)).status, 'requested');
  assert.deepEqual(await exceptionKindsOf(withdrawal), ['never_sent']);
});

test('staff hear of a payout an hour in processing', async () => {
  const withdrawal = await bayana.sendWithdrawal(
    owner,
    await fundedCampaign(),
    10_000,
  );
  await bayana
    .db('withdrawals')
    .where({ id: withdrawal.id })
    .update({ sentAt: secondsFromNow(-3600) });
  await eventually(async () =>
    assert.deepEqual(await exceptionKindsOf(withdrawal), ['payout_stuck']),
  );
  const [found] = (
    await ok(staff.get(`/staff/payments?q=${withdrawal.reference}`))
  ).items;
  assert.deepEqual(
    [found.type, found.exceptions[0].kind],
    ['withdrawal', 'payout_stuck'],
  );
});

test('staff hear of money that reaches a campaign whose owner is gone', async () => {
  const leaver = await bayana.signIn();
  const campaign = await bayana.openCampaign(leaver);
  const donation = await bayana.startDonation(donor, campaign);
  await aggregator.decline(donation.reference);
  await ok(leaver.delete('/me'));
  await aggregator.approve(donation.reference);
  await assertTotals(campaign, { availableTzs: 10_000 });
  assert.deepEqual(await exceptionKindsOf(donation), ['owner_gone']);
});
