import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually, ok } from '../support/index.js';
import { openOrg } from '../support/moderation.js';
import {
  addPhotos,
  box,
  fundCampaign,
  openDashboard,
  seeDisabled,
  seeFact,
  type,
} from './support/fundraisingSteps.js';
import { openAsDonor } from './support/givingSteps.js';
import {
  see,
  setOffline,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

async function approvedOrg(fields) {
  const manager = await bayana.signIn();
  return { manager, org: await openOrg(bayana, manager, fields) };
}

async function openProfile(t, org, person) {
  const page = await bayana.openPhone(t, {
    as: person ?? (await bayana.signIn()),
  });
  await tap(page, 'NGOs', 'tab');
  await tap(page, new RegExp(org.name));
  return page;
}

async function openRegistration(page) {
  await tap(page, 'Profile', 'tab');
  await tap(page, /My NGOs/);
  await tap(page, 'Register an NGO');
}

async function fillRegistration(page, name) {
  await type(page, 'Registered name', name);
  await type(page, 'Registration number', 'TEST/001');
  await type(page, 'Mission', 'Wells for test villages.');
  await tap(page, 'Community', 'checkbox');
  await tap(page, 'Emergency', 'checkbox');
  await addPhotos(page, ['navy']);
}

const reasonsAgainst = (targetType, { id }) =>
  bayana.db('reports').where({ targetType, targetId: id }).pluck('reason');

test('an NGO is registered from Profile, rejected, and sent again', async t => {
  const manager = await bayana.signIn();
  const page = await bayana.openPhone(t, { as: manager });
  await openRegistration(page);
  await fillRegistration(page, 'Test Water Trust');
  await tap(page, 'Send for review');
  await see(page, 'Staff are checking the registration.');
  const [org] = (await ok(manager.get('/me/orgs'))).items;
  assert.deepEqual(
    [org.name, org.status, org.categories],
    ['Test Water Trust', 'pending', ['community', 'emergency']],
  );
  assert.ok(org.logoUrl);

  await bayana.review(
    'org',
    org.id,
    'reject',
    'The number is not on the register',
  );
  const later = await bayana.openPhone(t, { as: manager });
  await tap(later, 'Profile', 'tab');
  await tap(later, /My NGOs/);
  await tap(later, /Test Water Trust/);
  await see(later, 'The number is not on the register');
  await tap(later, 'Edit NGO');
  await type(later, 'Registration number', 'TEST/002');
  await tap(later, 'Send for review');
  await see(later, 'Staff are checking the registration.');
  await seeFact(later, 'Registration number', 'TEST/002');
  assert.equal((await ok(manager.get(`/orgs/${org.id}`))).logoKey, org.logoKey);
});

test('an unsent NGO outlasts a restart, and its draft goes once it is sent', async t => {
  const manager = await bayana.signIn();
  const page = await bayana.openPhone(t, { as: manager });
  await openRegistration(page);
  await fillRegistration(page, 'Test Draft Trust');
  await page.reload();
  await openRegistration(page);
  await see(page, 'This is the draft that you left unsent.');
  await tap(page, 'Send for review');
  await see(page, 'Staff are checking the registration.');
  const [org] = (await ok(manager.get('/me/orgs'))).items;
  assert.deepEqual(
    [org.name, org.mission, org.categories],
    [
      'Test Draft Trust',
      'Wells for test villages.',
      ['community', 'emergency'],
    ],
  );
  assert.ok(org.logoUrl);

  await tap(page, 'Back');
  await tap(page, 'Register an NGO');
  assert.equal(await box(page, 'Registered name').inputValue(), '');
});

test("an NGO's unsent edit lies over what has changed since, and can be discarded", async t => {
  const { manager, org } = await approvedOrg({ name: 'Test Seed Bank' });
  const page = await openProfile(t, org, manager);
  await tap(page, 'Edit NGO');
  await type(page, 'Registered name', 'Test Seed Union');
  await ok(manager.patch(`/orgs/${org.id}`, { mission: 'Test seeds.' }));
  await page.reload();
  await tap(page, 'NGOs', 'tab');
  await tap(page, new RegExp(org.name));
  await see(page, 'Test seeds.');
  await tap(page, 'Edit NGO');
  const typed = () =>
    Promise.all(
      ['Registered name', 'Mission'].map(name => box(page, name).inputValue()),
    );
  await eventually(async () =>
    assert.deepEqual(await typed(), ['Test Seed Union', 'Test seeds.']),
  );

  await tap(page, 'Discard draft');
  await tap(page.getByRole('dialog'), 'Discard draft');
  await shown(page, 'Discard draft').waitFor({ state: 'hidden' });
  assert.deepEqual(await typed(), ['Test Seed Bank', 'Test seeds.']);
});

test('Support waits for a general campaign, which can be linked by editing, and for a connection', async t => {
  const { manager, org } = await approvedOrg({ name: 'Test Health Society' });
  const campaign = await bayana.submitCampaign(manager, {
    title: 'Test general fund',
  });
  const managers = await bayana.openPhone(t, { as: manager });
  await openDashboard(managers, campaign);
  await tap(managers, 'Edit campaign');
  await tap(managers, 'Edit: The cause');
  await tap(managers, /^Run by/);
  await tap(managers, org.name, 'radio');
  await tap(managers, 'Next');
  await tap(managers, 'Save changes');
  await tap(managers, 'NGOs', 'tab');
  await bayana.review('campaign', campaign.id);

  await tap(managers, new RegExp(org.name));
  await seeDisabled(managers, 'Support');
  await tap(managers, 'Edit NGO');
  await tap(managers, /^General campaign/);
  await tap(managers, campaign.title, 'radio');
  await tap(managers, 'Save changes');
  await see(managers, 'Goes to “Test general fund”');

  await setOffline(managers, true);
  await seeDisabled(managers, 'Support');
});

test('NGOs are found by name and by category', async t => {
  await approvedOrg({
    name: 'Test Library Friends',
    categories: ['education'],
  });
  const page = await bayana.openPhone(t, { as: await bayana.signIn() });
  await tap(page, 'NGOs', 'tab');
  await tap(page, 'Religious', 'radio');
  await see(page, 'No NGO matches');
  await tap(page, 'Education', 'radio');
  await see(page, 'Test Library Friends');
  await page.getByRole('searchbox').fill('orphanage');
  await see(page, 'No NGO matches');
  await page.getByRole('searchbox').fill(' LIBRARY ');
  await see(page, 'Test Library Friends');
});

test('a campaign is reported, with a concern and details', async t => {
  const { campaign } = await fundCampaign(bayana, []);
  const { page } = await openAsDonor(t, bayana, campaign);
  await tap(page, 'Report');
  await tap(page, 'It is false or a scam', 'radio');
  await type(page, 'What should staff know?', 'The photo is from elsewhere.');
  await tap(page, 'Send report');
  await see(page, 'Staff have your report');
  assert.deepEqual(await reasonsAgainst('campaign', campaign), [
    'It is false or a scam\nThe photo is from elsewhere.',
  ]);
  await tap(page, 'Done');
  await see(page, campaign.story);
});

test('reporting an NGO for something else needs the details', async t => {
  const { org } = await approvedOrg({ name: 'Test Doubtful Fund' });
  const page = await openProfile(t, org);
  await tap(page, 'Report this NGO');
  await tap(page, 'Something else', 'radio');
  await tap(page, 'Send report');
  await see(page, 'This is required.');
  await type(page, 'What should staff know?', 'Its office has closed.');
  await tap(page, 'Send report');
  await see(page, 'Staff have your report');
  assert.deepEqual(await reasonsAgainst('org', org), [
    'Its office has closed.',
  ]);
});

test('an update is reported from its campaign', async t => {
  const { owner, campaign } = await fundCampaign(bayana, []);
  const update = await ok(
    owner.post(`/campaigns/${campaign.id}/updates`, { text: 'A test update' }),
  );
  const { page } = await openAsDonor(t, bayana, campaign);
  await tap(page, 'Updates', 'tab');
  await tap(page, 'Report this update');
  await tap(page, 'It is offensive or harmful', 'radio');
  await tap(page, 'Send report');
  await see(page, 'Staff have your report');
  assert.deepEqual(await reasonsAgainst('update', update), [
    'It is offensive or harmful',
  ]);
});
