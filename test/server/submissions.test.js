import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  campaignBody,
  ok,
  refused,
  startBayana,
  withKey,
} from '../support/index.js';
import { orgBody, report } from '../support/moderation.js';
import { postReceipts, voidReceipt } from '../support/receipts.js';

const bayana = await startBayana({ env: { SUBMISSIONS_PER_DAY: '2' } });
after(() => bayana.close());

const threeOf = make => Promise.all([make(), make(), make()]);

async function fundraiser() {
  const owner = await bayana.signIn();
  const campaign = await bayana.openCampaign(owner);
  await bayana.donate(owner, campaign, { amountTzs: 100_000 });
  return { owner, campaign };
}

const threeCampaigns = async () =>
  (await threeOf(fundraiser)).map(({ campaign }) => campaign);

/** Each gives a function that sends a new user's first, second and third. */
const SENDERS = {
  async campaigns() {
    const owner = await bayana.signIn();
    const { id: payoutWalletId } = await bayana.addWallet(owner);
    return index =>
      owner.post(
        '/campaigns',
        campaignBody({ payoutWalletId, draft: index > 0 }),
      );
  },

  async NGOs() {
    const manager = await bayana.signIn();
    return () => manager.post('/orgs', orgBody());
  },

  async reports() {
    const reporter = await bayana.signIn();
    const targets = await threeCampaigns();
    return index =>
      reporter.post('/reports', {
        targetType: 'campaign',
        targetId: targets[index].id,
        reason: 'A test report',
      });
  },

  async updates() {
    const { owner, campaign } = await fundraiser();
    return () => postReceipts(owner, campaign, []);
  },

  async voids() {
    const { owner, campaign } = await fundraiser();
    const { receipts } = await ok(
      postReceipts(owner, campaign, Array(3).fill({ spentTzs: 1000 })),
    );
    return index => voidReceipt(owner, receipts[index]);
  },

  async withdrawals() {
    const { owner, campaign } = await fundraiser();
    return async () => {
      const reply = await owner.post('/withdrawals', {
        campaignId: campaign.id,
        amountTzs: 10_000,
        walletId: campaign.payoutWalletId,
      });
      if (reply.status === 201)
        await ok(owner.post(`/withdrawals/${reply.body.id}/cancel`));
      return reply;
    };
  },
};

for (const [kind, makeSender] of Object.entries(SENDERS)) {
  test(`${kind} past a day's limit wait for the next day`, async () => {
    const send = await makeSender();
    await ok(send(0));
    await ok(send(1));
    const { message } = await refused(send(2), 429, 'rate_limited');
    assert.match(message, /Try again in 24 hours/);

    await bayana
      .db('allowances')
      .update({ resetsAt: new Date().toISOString() });
    await ok(send(2));
  });
}

test('of many sent at once, only the limit is stored', async () => {
  const manager = await bayana.signIn();
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => manager.post('/orgs', orgBody())),
  );
  assert.deepEqual(
    replies.map(({ status }) => status).sort(),
    [201, 201, 429, 429, 429],
  );
  assert.equal((await ok(manager.get('/me/orgs'))).items.length, 2);
});

test('a refusal or a repeat is not counted, and a repeat is answered at the limit', async () => {
  const manager = await bayana.signIn();
  const key = withKey();
  const first = await ok(manager.post('/orgs', orgBody(), key));
  await ok(manager.post('/orgs', orgBody(), key));
  await refused(
    manager.post('/orgs', orgBody({ generalCampaignId: first.id })),
    422,
    'invalid',
  );
  await ok(manager.post('/orgs', orgBody()));
  assert.equal((await ok(manager.post('/orgs', orgBody(), key))).id, first.id);
});

test('staff may report more than the limit', async () => {
  const staff = await bayana.signInStaff();
  for (const campaign of await threeCampaigns())
    assert.equal((await report(staff, 'campaign', campaign)).status, 'open');
});
