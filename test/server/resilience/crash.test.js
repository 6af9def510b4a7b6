import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually, ok, startBayana } from '../../support/index.js';

const DONATIONS = 600;
const SENDERS = 32;
const AMOUNT_TZS = 10_000;

let bayana;
let owner;

before(async () => {
  // With no rechecks, nothing brings back a credit that a crash lost.
  bayana = await startBayana({
    spawn: true,
    env: { RECHECK_AFTER_S: '86400' },
  });
  owner = await bayana.signIn();
});
after(() => bayana.close());

async function inRush(items, work) {
  const queue = items.values();
  const keepWorking = async () => {
    for (const item of queue) await work(item);
  };
  await Promise.all(Array.from({ length: SENDERS }, keepWorking));
}

const creditedIds = async campaign =>
  (
    await ok(bayana.nobody.get(`/campaigns/${campaign.id}/ledger?limit=1000`))
  ).items.map(({ ref }) => ref);

test('kill -9 in a rush loses no acknowledged webhook, and repeating them all doubles none', async () => {
  const { aggregator } = bayana;
  const campaign = await bayana.openCampaign(owner);
  const donor = await bayana.signIn();
  const donations = [];
  await inRush(Array(DONATIONS), async () =>
    donations.push(
      await bayana.startDonation(donor, campaign, { amountTzs: AMOUNT_TZS }),
    ),
  );

  const acknowledged = [];
  for (const rush of [
    donations.slice(0, DONATIONS / 2),
    donations.slice(DONATIONS / 2),
  ]) {
    const killAt = acknowledged.length + rush.length / 3;
    await inRush(rush, async ({ id, reference }) => {
      const { status } = await aggregator.approve(reference);
      if (status === 200 && acknowledged.push(id) === killAt)
        process.kill(bayana.server.pid, 'SIGKILL');
    });
    await bayana.restart({ signal: 'SIGKILL' });

    const credited = new Set(await creditedIds(campaign));
    assert.deepEqual(
      acknowledged.filter(id => !credited.has(id)),
      [],
    );
    assert.ok(
      acknowledged.length >= killAt && rush.some(({ id }) => !credited.has(id)),
      'The kill came mid-rush',
    );
  }

  await inRush(donations, async ({ reference }) =>
    assert.equal((await aggregator.resend(reference)).status, 200),
  );

  assert.deepEqual(
    (await creditedIds(campaign)).sort(),
    donations.map(({ id }) => id).sort(),
  );
  const { raisedTzs, donorCount } = await bayana.totalsOf(campaign);
  assert.deepEqual([raisedTzs, donorCount], [DONATIONS * AMOUNT_TZS, 1]);
  assert.equal((await bayana.run('audit')).code, 0);
});

test('kill -9 while a payout is being sent pays it once, under its first reference', async () => {
  const { aggregator } = bayana;
  const campaign = await bayana.openCampaign(owner);
  await bayana.donate(owner, campaign, { amountTzs: 50_000 });
  aggregator.misbehave('payouts', 'timeoutAfterTaking');
  const { id, reference } = await bayana.sendWithdrawal(
    owner,
    campaign,
    50_000,
  );

  await bayana.restart({ signal: 'SIGKILL' });
  assert.equal((await bayana.totalsOf(campaign)).pendingTzs, 50_000);
  await aggregator.approve(reference, { callback: 'lost' });
  await ok(
    (await bayana.signInStaff()).post(`/staff/payments/${reference}/recheck`),
  );

  await eventually(
    async () => (await ok(owner.get(`/withdrawals/${id}`))).status === 'paid',
  );
  assert.deepEqual(
    new Set(aggregator.calls('payouts').map(call => call.reference)),
    new Set([reference]),
  );
  assert.equal((await bayana.totalsOf(campaign)).withdrawnTzs, 50_000);
});
