import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, eastAfricaDate } from '#core/dates.js';
import {
  campaignBody,
  ok,
  refused,
  startBayana,
  withKey,
} from '../../support/index.js';
import { idsAt, openOrg, orgBody } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';

const bayana = await startBayana();
after(() => bayana.close());

const owner = await bayana.signIn();
const stranger = await bayana.signIn();
owner.wallet = await bayana.addWallet(owner);

const create = (fields, headers) =>
  owner.post(
    '/campaigns',
    campaignBody({ payoutWalletId: owner.wallet.id, ...fields }),
    headers,
  );

async function refusedFor(name, request) {
  assert.deepEqual(
    Object.keys((await refused(request, 422, 'invalid')).fields),
    [name],
  );
}

test('each limit allows its edges and refuses what lies past them', async () => {
  const letters = count => 'a'.repeat(count);
  const emoji = count => '🙏'.repeat(count);
  for (const [name, make, min, max] of [
    ['title', letters, 10, 80],
    ['title', emoji, 10, 80],
    ['story', letters, 50, 5000],
    ['beneficiary', letters, 1, 100],
    ['goalTzs', Number, 50_000, 500_000_000],
  ]) {
    for (const size of [min, max])
      assert.equal(
        (await ok(create({ [name]: make(size) })))[name],
        make(size),
      );
    for (const size of [min - 1, max + 1])
      await refusedFor(name, create({ [name]: make(size) }));
  }
  assert.equal((await idsAt(owner, '/me/campaigns')).length, 10);
});

test("a campaign takes up to eight of its owner's photos, in order", async () => {
  const keys = [];
  while (keys.length < 9) keys.push(await uploadPhoto(owner));
  await refusedFor('photoKeys', create({ photoKeys: keys }));
  await refusedFor(
    'photoKeys',
    create({ photoKeys: [await uploadPhoto(stranger)] }),
  );

  const campaign = await ok(create({ photoKeys: keys.slice(1) }));
  assert.deepEqual(campaign.photoKeys, keys.slice(1));
  assert.equal(campaign.coverUrl, campaign.photos[0].thumbUrl);

  await bayana.review('campaign', campaign.id);
  const edited = await ok(
    owner.patch(`/campaigns/${campaign.id}`, { photoKeys: [] }),
  );
  assert.deepEqual([edited.coverUrl, edited.edited], [null, true]);
});

test("the wallet must be the owner's, and the NGO theirs and approved", async () => {
  await refusedFor(
    'payoutWalletId',
    create({ payoutWalletId: (await bayana.addWallet(stranger)).id }),
  );
  await refusedFor(
    'orgId',
    create({ orgId: (await openOrg(bayana, stranger)).id }),
  );

  const org = await ok(owner.post('/orgs', orgBody()));
  await refusedFor('orgId', create({ orgId: org.id }));
  await bayana.review('org', org.id);
  assert.deepEqual((await ok(create({ orgId: org.id }))).org, {
    id: org.id,
    name: org.name,
    verified: true,
  });
});

test('ten taps with one key make one campaign', async () => {
  const key = withKey();
  const body = campaignBody();
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => create(body, key)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    ...Array(9).fill(200),
    201,
  ]);
  assert.equal(new Set(replies.map(reply => reply.body.id)).size, 1);
  await refused(
    create({ ...body, goalTzs: 60_000 }, key),
    409,
    'idempotency_conflict',
  );
});

test('approval locks what people gave to, and marks a changed story', async () => {
  const org = await openOrg(bayana, owner);
  const campaign = await bayana.openCampaign(owner, { orgId: org.id });
  const edit = fields => owner.patch(`/campaigns/${campaign.id}`, fields);

  for (const change of [
    { title: 'Quite another purpose' },
    { category: 'education' },
    { beneficiary: 'Someone Else' },
    { orgId: null },
  ]) {
    const error = await refused(
      edit({ ...change, goalTzs: 70_000 }),
      409,
      'locked',
    );
    assert.deepEqual(error.lockedFields, Object.keys(change));
  }
  const unchanged = await ok(edit(campaign));
  assert.deepEqual(
    [unchanged.goalTzs, unchanged.updatedAt],
    [campaign.goalTzs, campaign.updatedAt],
  );

  const raised = await ok(edit({ goalTzs: 2_000_000 }));
  assert.deepEqual(
    [raised.goalTzs, raised.edited, raised.orgId],
    [2_000_000, false, org.id],
  );
  const retold = await ok(edit({ story: `${campaign.story} And more.` }));
  assert.deepEqual([retold.status, retold.edited], ['active', true]);
});

test('a rejected campaign shows why, and can be edited and sent again', async () => {
  const { id } = await ok(create());
  await bayana.review('campaign', id, 'reject', 'Name the hospital');

  const edited = await ok(
    owner.patch(`/campaigns/${id}`, { title: 'An operation at Test Hospital' }),
  );
  assert.deepEqual(
    [edited.status, edited.rejectReason],
    ['rejected', 'Name the hospital'],
  );
  const sent = await ok(owner.post(`/campaigns/${id}/submit`));
  assert.deepEqual(
    [sent.status, sent.rejectReason, sent.title],
    ['pending_review', null, edited.title],
  );
});

test('a draft whose end date has crept too close needs a new one', async () => {
  const { id, endDate } = await ok(create({ draft: true }));
  await bayana
    .db('campaigns')
    .where({ id })
    .update({ endDate: addDays(eastAfricaDate(), 3) });
  await refusedFor('endDate', owner.post(`/campaigns/${id}/submit`));

  await ok(owner.patch(`/campaigns/${id}`, { endDate }));
  assert.equal(
    (await ok(owner.post(`/campaigns/${id}/submit`))).status,
    'pending_review',
  );
});
