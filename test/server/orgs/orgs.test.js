import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok, refused, startBayana, withKey } from '../../support/index.js';
import { idsAt, newsOf, openOrg, orgBody } from '../../support/moderation.js';

const bayana = await startBayana();
after(() => bayana.close());

const { nobody } = bayana;
const manager = await bayana.signIn();
const donor = await bayana.signIn();
const staff = await bayana.signInStaff();

const edit = ({ id }, fields) => manager.patch(`/orgs/${id}`, fields);

test('each limit allows its edge and refuses what lies past it', async () => {
  const register = fields => manager.post('/orgs', orgBody(fields));
  for (const [name, max] of Object.entries({
    name: 100,
    mission: 2000,
    registrationNo: 60,
  })) {
    assert.equal((await register({ [name]: 'a'.repeat(max) })).status, 201);
    for (const value of ['', 'a'.repeat(max + 1)]) {
      assert.ok(
        (await refused(register({ [name]: value }), 422, 'invalid')).fields[
          name
        ],
      );
    }
  }
  for (const fields of [
    { categories: [] },
    { categories: ['sport'] },
    { logoKey: 'none' },
    { generalCampaignId: 'none' },
  ]) {
    assert.deepEqual(
      Object.keys((await refused(register(fields), 422, 'invalid')).fields),
      Object.keys(fields),
    );
  }
});

test('registering again with the same key gives the same NGO', async () => {
  const key = withKey();
  const first = await ok(manager.post('/orgs', orgBody(), key));
  const { status, body } = await manager.post('/orgs', orgBody(), key);
  assert.deepEqual([status, body.id], [200, first.id]);
});

test('an NGO is public and verified only once approved, and is decided once', async () => {
  const org = await ok(manager.post('/orgs', orgBody()));
  const decide = decision =>
    staff.post('/staff/reviews', {
      type: 'org',
      id: org.id,
      decision,
      reason: 'Wrong number',
    });
  const refusesBothDecisions = async () => {
    for (const decision of ['approve', 'reject'])
      await refused(decide(decision), 409, 'wrong_state');
  };
  assert.deepEqual([org.status, org.verified], ['pending', false]);
  await refused(donor.get(`/orgs/${org.id}`), 404, 'not_found');

  await ok(decide('reject'));
  await refusesBothDecisions();
  assert.equal(
    (await ok(manager.get('/me/orgs'))).items[0].rejectReason,
    'Wrong number',
  );

  const resent = await ok(edit(org, { mission: 'A clearer mission' }));
  assert.deepEqual([resent.status, resent.rejectReason], ['pending', null]);
  await ok(decide('approve'));
  await refusesBothDecisions();
  assert.equal((await ok(nobody.get(`/orgs/${org.id}`))).verified, true);
  assert.deepEqual(await newsOf(manager, org), [
    'org.rejected',
    'org.approved',
  ]);
  await refused(
    staff.patch(`/orgs/${org.id}`, { name: 'Taken over' }),
    403,
    'forbidden',
  );
});

test('a new name or number loses the badge until staff have seen it', async () => {
  const org = await openOrg(bayana, manager);
  const campaign = await bayana.openCampaign(manager, { orgId: org.id });
  const badge = async () =>
    (await ok(nobody.get(`/campaigns/${campaign.id}`))).org;
  assert.equal(
    (await ok(edit(org, orgBody({ mission: 'Another mission' })))).status,
    'approved',
  );

  for (const change of [
    { name: 'Renamed Foundation' },
    { registrationNo: 'TEST/0002' },
  ]) {
    const edited = await ok(edit(org, change));
    assert.deepEqual(
      [edited.status, edited.verified, await badge()],
      ['pending', false, null],
    );
    await bayana.review('org', org.id);
    assert.equal((await badge()).name, 'Renamed Foundation');
  }
});

test('the list is searched by name and region, and filtered by category', async () => {
  const { id } = await openOrg(bayana, manager, {
    name: 'Maji Safi Trust',
    region: 'TZ-19',
    categories: ['medical', 'community'],
  });
  for (const query of [
    'q=+SAFI++trust',
    'q=coast',
    'category=community',
    'category=medical&q=maji',
  ]) {
    assert.deepEqual(await idsAt(nobody, `/orgs?${query}`), [id], query);
  }
  assert.deepEqual(await idsAt(nobody, '/orgs?category=education&q=maji'), []);
});

test('totals include ended campaigns and count a donor once', async () => {
  const org = await openOrg(bayana, manager);
  const first = await bayana.openCampaign(manager, { orgId: org.id });
  const second = await bayana.openCampaign(manager, { orgId: org.id });
  await bayana.submitCampaign(manager, { orgId: org.id });
  await bayana.donate(donor, first);
  await bayana.donate(donor, second);
  await bayana.donate(staff, second, { amountTzs: 5000 });
  await ok(manager.post(`/campaigns/${first.id}/close`));

  assert.deepEqual((await ok(nobody.get(`/orgs/${org.id}`))).totals, {
    raisedTzs: 25_000,
    campaignCount: 2,
    donorCount: 2,
  });
  assert.deepEqual(await idsAt(nobody, `/campaigns?orgId=${org.id}`), [
    second.id,
  ]);
});

test("Support leads to one of the NGO's own campaigns, while it is active", async () => {
  const org = await openOrg(bayana, manager);
  const general = await bayana.openCampaign(manager, { orgId: org.id });
  await refused(
    edit(org, { generalCampaignId: (await bayana.openCampaign(manager)).id }),
    422,
    'invalid',
  );

  assert.equal(
    (await ok(edit(org, { generalCampaignId: general.id }))).generalCampaign.id,
    general.id,
  );
  await ok(manager.post(`/campaigns/${general.id}/pause`));
  assert.equal((await ok(nobody.get(`/orgs/${org.id}`))).generalCampaign, null);
});
