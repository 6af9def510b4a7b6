import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { campaignStates } from '#core/states.js';
import {
  donationBody,
  ok,
  refused,
  startBayana,
  watch,
  withKey,
} from '../../support/index.js';
import { hide, idsAt } from '../../support/moderation.js';

const bayana = await startBayana();
after(() => bayana.close());

const { nobody } = bayana;
const owner = await bayana.signIn({ displayName: 'Test Owner' });
const donor = await bayana.signIn({ displayName: 'Test Donor' });
const stranger = await bayana.signIn();
const staff = await bayana.signInStaff();

const MOVES = ['submit', 'approve', 'reject', 'pause', 'resume', 'close'];
const STATES = {
  draft: { path: [], allows: { submit: 'pending_review' } },
  pending_review: {
    path: ['submit'],
    allows: { approve: 'active', reject: 'rejected' },
  },
  rejected: {
    path: ['submit', 'reject'],
    allows: { submit: 'pending_review' },
  },
  active: {
    path: ['submit', 'approve'],
    allows: { pause: 'paused', close: 'ended' },
  },
  paused: {
    path: ['submit', 'approve', 'pause'],
    allows: { resume: 'active', close: 'ended' },
  },
  ended: { path: ['submit', 'approve', 'close'], allows: {} },
};

const make = (move, { id }) =>
  move === 'approve' || move === 'reject'
    ? staff.post('/staff/reviews', {
        type: 'campaign',
        id,
        decision: move,
        reason: 'A test',
      })
    : owner.post(`/campaigns/${id}/${move}`);

const read = (person, { id }) => person.get(`/campaigns/${id}`);

async function campaignIn(status) {
  const campaign = await bayana.submitCampaign(owner, { draft: true });
  for (const move of STATES[status].path) await ok(make(move, campaign));
  return campaign;
}

for (const status of campaignStates.statuses) {
  test(`${status} allows its own moves and refuses every other`, async () => {
    for (const move of MOVES) {
      const campaign = await campaignIn(status);
      const next = STATES[status].allows[move];
      if (next) await ok(make(move, campaign));
      else await refused(make(move, campaign), 409, 'wrong_state');
      assert.equal(
        (await ok(read(owner, campaign))).status,
        next ?? status,
        move,
      );
    }
  });
}

test('only an active campaign is listed or takes donations', async () => {
  const answers = {
    draft: 404,
    pending_review: 404,
    rejected: 404,
    active: 201,
    paused: 409,
    ended: 409,
  };
  for (const [status, answer] of Object.entries(answers)) {
    const campaign = await campaignIn(status);
    assert.equal(
      (await donor.post('/donations', donationBody(donor, campaign), withKey()))
        .status,
      answer,
      status,
    );
    assert.equal(
      (await read(stranger, campaign)).status,
      answer === 404 ? 404 : 200,
      status,
    );
    assert.equal(
      (await idsAt(nobody, '/campaigns')).includes(campaign.id),
      status === 'active',
      status,
    );
    assert.equal(
      (await ok(owner.get('/me/campaigns'))).items[0].status,
      status,
    );
  }
});

test('an ended campaign cannot be edited', async () => {
  const { id } = await campaignIn('ended');
  await refused(
    owner.patch(`/campaigns/${id}`, { goalTzs: 60_000 }),
    409,
    'wrong_state',
  );
});

test('watchers hear of a new status', async t => {
  const campaign = await campaignIn('active');
  const watcher = await watch(bayana, campaign);
  t.after(watcher.close);
  await ok(make('pause', campaign));
  assert.equal((await watcher.frame('campaign.status')).status, 'paused');
});

test('people who ask at the same moment each get their own view of an ended campaign', async () => {
  const campaign = await campaignIn('active');
  await bayana.donate(donor, campaign);
  await ok(make('close', campaign));

  const views = await Promise.all(
    [nobody, stranger, donor, owner, staff].map(person =>
      ok(read(person, campaign)),
    ),
  );
  assert.deepEqual(
    views.map(seen => [
      seen.view,
      seen.raisedTzs,
      'payoutWalletId' in seen,
      seen.viewer?.isOwner,
      seen.viewer?.hasDonated,
    ]),
    [
      ['ledger', 10_000, false, undefined, undefined],
      ['ledger', 10_000, false, false, false],
      ['full', 10_000, false, false, true],
      ['full', 10_000, true, true, false],
      ['full', 10_000, true, false, false],
    ],
  );
  const feed = await ok(stranger.get(`/campaigns/${campaign.id}/donations`));
  assert.doesNotMatch(
    JSON.stringify([views[0], views[1], feed]),
    /Test |story/,
  );
});

test('a hidden campaign is gone for strangers, and its donors keep the ledger', async () => {
  const campaign = await campaignIn('active');
  await bayana.donate(donor, campaign);
  await hide(bayana, stranger, 'campaign', campaign);

  for (const path of [
    campaign.id,
    `${campaign.id}/donations`,
    `by-code/${campaign.code}`,
  ]) {
    await refused(stranger.get(`/campaigns/${path}`), 404, 'not_found');
  }
  assert.equal((await ok(read(donor, campaign))).view, 'ledger');
  assert.equal(
    (await ok(donor.get('/notifications'))).items[0].subject,
    campaign.code,
  );
  assert.equal((await ok(read(owner, campaign))).hidden, true);
});

test('the feed gives messages to the owner and staff, and an anonymous name to nobody', async () => {
  const campaign = await campaignIn('active');
  await bayana.donate(donor, campaign, {
    anonymous: true,
    message: 'Get well',
  });

  for (const [person, message] of [
    [nobody],
    [stranger],
    [owner, 'Get well'],
    [staff, 'Get well'],
  ]) {
    const { items } = await ok(
      person.get(`/campaigns/${campaign.id}/donations`),
    );
    assert.deepEqual(
      items.map(item => [item.donorName, item.message]),
      [[null, message]],
    );
  }
  const seen = await ok(
    donor.get(`/campaigns/by-code/${campaign.code.toLowerCase()}`),
  );
  assert.deepEqual(seen.viewer, {
    isOwner: false,
    hasDonated: true,
    lastAnonymous: true,
  });
});

test('the list and the detail answer 304 until a donation comes', async () => {
  const campaign = await campaignIn('active');
  for (const path of ['/campaigns', `/campaigns/${campaign.id}`]) {
    const known = {
      'if-none-match': (await nobody.get(path)).headers.get('etag'),
    };
    assert.equal((await nobody.get(path, known)).status, 304);
    await bayana.donate(donor, campaign);
    assert.equal((await nobody.get(path, known)).status, 200);
  }
});
