import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  donationBody,
  ok,
  refused,
  startBayana,
  withKey,
} from '../../support/index.js';
import {
  hide,
  idsAt,
  newsOf,
  openOrg,
  report,
} from '../../support/moderation.js';

const bayana = await startBayana();
after(() => bayana.close());

const owner = await bayana.signIn();
const reporters = [
  await bayana.signIn(),
  await bayana.signIn(),
  await bayana.signIn(),
];
const [stranger] = reporters;

const reportThrice = campaign =>
  Promise.all(
    reporters.map(reporter => report(reporter, 'campaign', campaign)),
  );
const dismiss = ({ id }) => bayana.review('report', id, 'reject', 'Unfounded');
const withdraw = campaign =>
  owner.post('/withdrawals', {
    campaignId: campaign.id,
    amountTzs: 10_000,
    walletId: campaign.payoutWalletId,
  });

async function stateOf({ id }) {
  const { status, held } = await ok(owner.get(`/campaigns/${id}`));
  return held ? `${status}, held` : status;
}

test('three different people pause a campaign and stop its payouts, until all are dismissed', async () => {
  const campaign = await bayana.openCampaign(owner);
  await bayana.donate(owner, campaign);
  const body = {
    targetType: 'campaign',
    targetId: campaign.id,
    reason: 'Doubtful',
  };
  const repeats = await Promise.all(
    [1, 2, 3].map(() => stranger.post('/reports', body)),
  );
  assert.deepEqual(repeats.map(({ status }) => status).sort(), [200, 200, 201]);
  const second = await report(reporters[1], 'campaign', campaign);
  assert.equal(await stateOf(campaign), 'active');

  const third = await report(reporters[2], 'campaign', campaign);
  await dismiss(repeats[0].body);
  await dismiss(second);
  assert.equal(await stateOf(campaign), 'paused, held');
  await refused(
    owner.post(`/campaigns/${campaign.id}/resume`),
    409,
    'wrong_state',
  );
  await refused(withdraw(campaign), 409, 'payouts_stopped');

  await dismiss(third);
  assert.equal(await stateOf(campaign), 'active');
  await ok(withdraw(campaign));
  assert.deepEqual(await newsOf(owner, campaign), [
    'campaign.approved',
    'campaign.held',
    'campaign.released',
  ]);
});

test('pausing or closing first does not escape a hold, and dismissal undoes neither', async () => {
  for (const [move, status] of [
    ['pause', 'paused'],
    ['close', 'ended'],
  ]) {
    const campaign = await bayana.openCampaign(owner);
    await ok(owner.post(`/campaigns/${campaign.id}/${move}`));
    const reports = await reportThrice(campaign);
    assert.equal(await stateOf(campaign), `${status}, held`);
    await Promise.all(reports.map(dismiss));
    assert.equal(await stateOf(campaign), status);
  }
});

test('approving a report hides the campaign and settles its other reports, and staff can undo it', async () => {
  const campaign = await bayana.openCampaign(owner, {
    title: 'A doubtful appeal',
  });
  const [first, second] = await reportThrice(campaign);
  assert.equal((await bayana.review('report', first.id)).status, 'resolved');

  const staff = await bayana.reviewer;
  await refused(
    staff.post('/staff/reviews', {
      type: 'report',
      id: second.id,
      decision: 'approve',
    }),
    409,
    'wrong_state',
  );
  await refused(
    stranger.post('/donations', donationBody(stranger, campaign), withKey()),
    404,
    'not_found',
  );
  await refused(withdraw(campaign), 409, 'payouts_stopped');
  await bayana.review('hidden', campaign.id, 'reject', 'Still doubtful');
  assert.deepEqual(await idsAt(staff, '/staff/queue?type=hidden'), [
    campaign.id,
  ]);

  await bayana.review('hidden', campaign.id);
  assert.equal(await stateOf(campaign), 'active');
  assert.deepEqual(await idsAt(stranger, '/campaigns?q=doubtful'), [
    campaign.id,
  ]);
  assert.deepEqual(await idsAt(staff, '/staff/queue?type=hidden'), []);
  assert.deepEqual((await newsOf(owner, campaign)).slice(-2), [
    'campaign.hidden',
    'campaign.restored',
  ]);
});

test('a hidden NGO leaves the list and takes its badge along', async () => {
  const org = await openOrg(bayana, owner);
  const campaign = await bayana.openCampaign(owner, { orgId: org.id });
  await hide(bayana, stranger, 'org', org);
  await refused(stranger.get(`/orgs/${org.id}`), 404, 'not_found');
  assert.deepEqual(await idsAt(stranger, '/orgs'), []);
  assert.equal((await ok(stranger.get(`/campaigns/${campaign.id}`))).org, null);

  await bayana.review('hidden', org.id);
  assert.deepEqual(await idsAt(stranger, '/orgs?q=foundation'), [org.id]);
  assert.deepEqual(await newsOf(owner, org), [
    'org.approved',
    'org.hidden',
    'org.restored',
  ]);
});

test("a hidden update leaves the timeline, and its owner gets staff's reason", async () => {
  const path = `/campaigns/${(await bayana.openCampaign(owner)).id}/updates`;
  const update = await ok(owner.post(path, { text: 'An unkind word' }));
  await hide(bayana, stranger, 'update', update);
  assert.deepEqual(await idsAt(stranger, path), []);
  const [told] = (await ok(owner.get('/notifications'))).items;
  assert.deepEqual(
    [told.type, told.reason],
    ['update.hidden', 'Hidden in a test'],
  );

  await bayana.review('hidden', update.id);
  assert.deepEqual(await idsAt(stranger, path), [update.id]);
});

test('a report needs a reason, and something that the reporter can see', async () => {
  const unseen = await bayana.submitCampaign(owner);
  for (const targetType of ['campaign', 'org', 'update']) {
    await refused(
      stranger.post('/reports', {
        targetType,
        targetId: unseen.id,
        reason: 'Doubtful',
      }),
      404,
      'not_found',
    );
  }
  const targetId = (await bayana.openCampaign(owner)).id;
  const send = length =>
    stranger.post('/reports', {
      targetType: 'campaign',
      targetId,
      reason: 'a'.repeat(length),
    });
  for (const length of [0, 1001]) await refused(send(length), 422, 'invalid');
  assert.equal((await send(1000)).status, 201);
});
