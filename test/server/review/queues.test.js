import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newPhone, ok, refused, startBayana } from '../../support/index.js';
import {
  hide,
  newsOf,
  openOrg,
  orgBody,
  report,
} from '../../support/moderation.js';

const bayana = await startBayana();
after(() => bayana.close());

const owner = await bayana.signIn();
const donor = await bayana.signIn({ displayName: 'Test Donor' });
const staff = await bayana.signInStaff();

const decide = (type, { id }, fields) =>
  staff.post('/staff/reviews', { type, id, decision: 'approve', ...fields });

test('each queue is counted, and shows the thing itself', async () => {
  const waiting = await bayana.submitCampaign(owner);
  const active = await bayana.openCampaign(owner);
  await ok(owner.post('/orgs', orgBody()));
  await bayana.addWallet(owner, {
    network: 'halopesa',
    phone: newPhone(),
    accountName: 'Test Holder',
  });
  await bayana.donate(donor, active);
  await bayana.requestWithdrawal(owner, active, 10_000);
  await report(donor, 'campaign', active);
  await report(staff, 'campaign', active);
  await report(
    donor,
    'update',
    await ok(
      owner.post(`/campaigns/${active.id}/updates`, { text: 'Some news' }),
    ),
  );
  await hide(
    bayana,
    donor,
    'org',
    await openOrg(bayana, owner, { name: 'Hidden Trust' }),
  );
  await bayana.aggregator.collectStray(5000);

  const counts = await ok(staff.get('/staff/queue/counts'));
  assert.deepEqual(counts, {
    campaign: 1,
    org: 1,
    wallet: 1,
    withdrawal: 1,
    report: 3,
    hidden: 1,
    exception: 1,
  });
  const queues = {};
  for (const [type, count] of Object.entries(counts)) {
    queues[type] = (await ok(staff.get(`/staff/queue?type=${type}`))).items;
    assert.equal(queues[type].length, count, type);
  }

  const [campaign] = queues.campaign;
  assert.deepEqual(
    [campaign.story, campaign.owner.phone, campaign.wallet.status],
    [waiting.story, owner.phone, 'verified'],
  );
  assert.deepEqual(
    [queues.org[0].registrationNo, queues.org[0].owner.id],
    ['TEST/0001', owner.id],
  );
  assert.deepEqual(
    queues.report.map(({ target, reporter, openReportCount }) => [
      target.title ?? target.text,
      reporter.displayName,
      openReportCount,
    ]),
    [
      [active.title, 'Test Donor', 2],
      [active.title, 'Test Staff', 2],
      ['Some news', 'Test Donor', 1],
    ],
  );
  assert.deepEqual(
    [queues.hidden[0].target.name, queues.hidden[0].reason],
    ['Hidden Trust', 'Hidden in a test'],
  );
});

test('rejecting needs a reason, and is logged with who and why', async () => {
  const campaign = await bayana.submitCampaign(owner);
  const error = await refused(
    decide('campaign', campaign, { decision: 'reject', reason: '  ' }),
    422,
    'invalid',
  );
  assert.deepEqual(Object.keys(error.fields), ['reason']);

  await ok(
    decide('campaign', campaign, { decision: 'reject', reason: 'Too vague' }),
  );
  assert.deepEqual(
    await bayana
      .db('actions')
      .where({ targetId: campaign.id })
      .select('actorId', 'action', 'reason'),
    [{ actorId: staff.id, action: 'campaign.reject', reason: 'Too vague' }],
  );
});

test('approving and rejecting at once have one outcome', async () => {
  const campaign = await bayana.submitCampaign(owner);
  const replies = await Promise.all(
    ['approve', 'reject'].map(decision =>
      decide('campaign', campaign, { decision, reason: 'A test' }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await newsOf(owner, campaign)).length, 1);
});

test('what was edited while the reviewer read it is not approved unseen', async () => {
  const campaign = await bayana.submitCampaign(owner);
  const readAs = '2020-01-01T00:00:00.000Z';
  await bayana
    .db('campaigns')
    .where({ id: campaign.id })
    .update({ updatedAt: readAs });
  const { updatedAt } = await ok(
    owner.patch(`/campaigns/${campaign.id}`, { beneficiary: 'Someone Else' }),
  );

  await refused(
    decide('campaign', campaign, { updatedAt: readAs }),
    409,
    'wrong_state',
  );
  assert.equal(
    (await ok(decide('campaign', campaign, { updatedAt }))).status,
    'active',
  );
});

test('staff do not decide on what is their own', async () => {
  const hidden = await bayana.openCampaign(staff);
  await hide(bayana, donor, 'campaign', hidden);
  const own = {
    campaign: await bayana.submitCampaign(staff),
    org: await ok(staff.post('/orgs', orgBody())),
    report: await report(donor, 'campaign', await bayana.openCampaign(staff)),
    hidden,
  };
  for (const [type, record] of Object.entries(own)) {
    for (const decision of ['approve', 'reject'])
      await refused(
        decide(type, record, { decision, reason: 'Mine' }),
        403,
        'forbidden',
      );
  }
});
