import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { campaignBody, ok } from '../support/index.js';
import {
  box,
  END_DATE,
  fillCampaignSteps,
  fundCampaign,
  openDashboard,
  openMyCampaigns,
  seeDisabled,
  seeFact,
  type,
} from './support/fundraisingSteps.js';
import {
  pressBack,
  see,
  setOffline,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const { story } = campaignBody();

const campaignsOf = async owner => (await ok(owner.get('/me/campaigns'))).items;

async function startForm(t, { hasWallet = true } = {}) {
  const owner = await bayana.signIn();
  if (hasWallet) await bayana.addWallet(owner);
  const page = await bayana.openPhone(t, { as: owner });
  await openMyCampaigns(page);
  await tap(page, 'Start a campaign');
  return { owner, page };
}

async function passSteps(page, ...numbers) {
  for (const number of numbers) {
    await see(page, `${number} of 4`);
    await tap(page, 'Next');
  }
}

test('every answer is saved, with photos and a wallet added on the way', async t => {
  const { owner, page } = await startForm(t, { hasWallet: false });
  await fillCampaignSteps(page, 'Test surgery fund', ['teal', 'orange']);
  await tap(page, 'Add a wallet');
  await type(page, 'Wallet number', owner.phone);
  await tap(page, 'Check the name');
  await tap(page, 'Yes, add this wallet');
  await tap(page, 'Next');
  await seeFact(page, 'Goal', 'TSh 1,000,000');
  // The list has to show the campaign without waiting for its own reload.
  await page.route('**/me/campaigns', () => {});
  await tap(page, 'Send for review');
  await see(page, 'Pending review');
  await see(page, 'Start a campaign');

  const [{ id }] = await campaignsOf(owner);
  const saved = await ok(owner.get(`/campaigns/${id}`));
  assert.deepEqual(saved, {
    ...saved,
    ...campaignBody({ title: 'Test surgery fund', endDate: END_DATE }),
    status: 'pending_review',
  });
  assert.equal(saved.photos.length, 2);
});

test('a step is not left until its fields are within their limits', async t => {
  const { page } = await startForm(t);
  await fillCampaignSteps(page, 'Test limits');
  await type(page, 'Goal', '49,999');
  await tap(page, 'Next');
  await see(page, 'The minimum is TSh 50,000.');
  await type(page, 'Goal', '500,000,001');
  await see(page, 'The maximum is TSh 500,000,000.');

  await pressBack(page);
  await type(page, 'Beneficiary', 'Another Test Beneficiary');
  await type(page, 'Story', 'x'.repeat(49));
  await tap(page, 'Next');
  await see(page, 'Write at least 50 characters.');
  await see(page, 'This is required.');

  await pressBack(page);
  await type(page, 'Title', 'x'.repeat(81));
  await tap(page, 'Next');
  await see(page, 'Write at most 80 characters.');
  await see(page, '1 of 4');
});

test('a draft outlasts a restart, and waits for a connection', async t => {
  const { owner, page } = await startForm(t);
  await fillCampaignSteps(page, 'Test draft fund');
  await passSteps(page, 3);
  await page.reload();
  await openMyCampaigns(page);
  await see(page, 'Draft on this phone');
  await setOffline(page, true);
  await tap(page, 'Continue your draft');
  await passSteps(page, 1, 2, 3);
  await seeDisabled(page, 'Send for review');
  await see(page, 'Your draft is saved on this phone.');

  await setOffline(page, false);
  await tap(page, 'Send for review');
  await see(page, 'Pending review');
  assert.equal((await campaignsOf(owner))[0].title, 'Test draft fund');
});

test('a draft can be discarded', async t => {
  const { page } = await startForm(t);
  await type(page, 'Title', 'Test second thoughts');
  await tap(page, 'Back');
  await tap(page, /Test second thoughts/);
  await tap(page, 'Discard draft');
  await tap(page.getByRole('dialog'), 'Discard draft');
  await shown(page, 'Discard draft').waitFor({ state: 'hidden' });
  assert.equal(await box(page, 'Title').inputValue(), '');
});

test('a lost reply, a restart and a changed title still make one campaign', async t => {
  const { owner, page } = await startForm(t);
  await fillCampaignSteps(page, 'Test first title');
  await passSteps(page, 3);
  let isLost = false;
  await page.route(
    ({ pathname }) => pathname === '/campaigns',
    async route => {
      if (isLost || route.request().method() !== 'POST')
        return route.continue();
      isLost = true;
      await route.fetch();
      return route.abort();
    },
  );
  await tap(page, 'Send for review');
  await see(page, 'Bayana could not be reached.');

  await page.reload();
  await openMyCampaigns(page);
  await tap(page, 'Continue your draft');
  await type(page, 'Title', 'Test second title');
  await passSteps(page, 1, 2, 3);
  await tap(page, 'Send for review');
  await see(page, 'Start a campaign');
  assert.deepEqual(
    (await campaignsOf(owner)).map(({ title }) => title),
    ['Test second title'],
  );
});

test('a rejected campaign shows the reason, and is edited and sent again', async t => {
  const owner = await bayana.signIn();
  const campaign = await bayana.submitCampaign(owner);
  await bayana.review('campaign', campaign.id, 'reject', 'Name the hospital');
  const page = await bayana.openPhone(t, { as: owner });
  await openDashboard(page, campaign);
  await see(page, 'Name the hospital');
  await tap(page, 'Edit and send again');
  await tap(page, 'Edit: The cause');
  await type(page, 'Title', 'Test fund at the test hospital');
  await tap(page, 'Next');
  await tap(page, 'Send for review');
  await see(page, 'Pending review');

  const [{ status, title }] = await campaignsOf(owner);
  assert.deepEqual(
    [status, title],
    ['pending_review', 'Test fund at the test hospital'],
  );
});

test('after approval the story can change, and what people gave to cannot', async t => {
  const { owner, campaign } = await fundCampaign(bayana, []);
  const page = await bayana.openPhone(t, { as: owner });
  await openDashboard(page, campaign);
  await tap(page, 'Edit campaign');
  await tap(page, 'Edit: The cause');
  await seeDisabled(page, `Title: ${campaign.title}`);
  await seeDisabled(page, 'Category: Medical');
  await pressBack(page);
  await tap(page, 'Edit: The story');
  await seeDisabled(page, 'Beneficiary: Test Beneficiary');
  await type(page, 'Story', `${story} The date is set.`);
  await tap(page, 'Next');
  await tap(page, 'Save changes');
  await see(page, 'Available balance');

  const saved = await ok(owner.get(`/campaigns/${campaign.id}`));
  assert.deepEqual(
    [saved.status, saved.edited, saved.story],
    ['active', true, `${story} The date is set.`],
  );
});
