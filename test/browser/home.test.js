import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually, newPhone, ok } from '../support/index.js';
import { uploadPhoto } from '../support/photos.js';
import { signInThroughScreens } from './support/accountSteps.js';
import {
  bytesOf,
  linkTo,
  openAsDonor,
  seeRaised,
  untilSaved,
} from './support/givingSteps.js';
import {
  see,
  setOffline,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import { seeTotals } from './support/receiptSteps.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const owner = await bayana.signIn();
const oldest = await bayana.openCampaign(owner, {
  title: "Test fund for ng'ombe",
  category: 'community',
  region: 'TZ-19',
});
for (let number = 1; number <= 22; number++) {
  const school = await bayana.openCampaign(owner, {
    title: `Test school fund ${number}`,
    category: 'education',
    photoKeys: [await uploadPhoto(owner)],
  });
  // Featured and recent then share no cover, which is the costliest Home.
  if (number <= 5) await bayana.donate(owner, school);
}
const newest = await bayana.openCampaign(owner, {
  title: 'Test fund for a clinic',
  photoKeys: [await uploadPhoto(owner)],
});

const openHome = async (t, options) => {
  const page = await bayana.openPhone(t, {
    as: await bayana.signIn(),
    ...options,
  });
  await see(page, newest.title);
  return page;
};

const seeOnly = (page, titles) =>
  eventually(async () =>
    assert.deepEqual(
      await page.getByText(/^Test (school )?fund/).allTextContents(),
      titles,
    ),
  );

test('Home filters by category, and searches title and region as people type them', async t => {
  const page = await openHome(t);

  for (const typed of ['  NG’OMBE ', 'pwani', 'Coast']) {
    await tap(page, 'Medical', 'radio');
    await seeOnly(page, [newest.title]);
    await page.getByRole('searchbox').fill(typed);
    await see(page, 'No campaigns found');
    await tap(page, 'All', 'radio');
    await seeOnly(page, [oldest.title]);
    await tap(page, 'Clear search');
  }
});

test('Home loads the next page as it is scrolled', async t => {
  const page = await openHome(t);
  await page.mouse.move(180, 200);
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return shown(page, oldest.title).isVisible();
  });
});

test('offline, Home and an opened campaign stay readable, also after a cold start', async t => {
  const page = await openHome(t);
  const donate = page.getByRole('button', { name: 'Donate', exact: true });
  await shown(page, newest.title).click();
  await untilSaved(page, newest.story);

  await setOffline(page, true);
  await see(page, 'Donating needs a connection.');
  assert.equal(await donate.isDisabled(), true);

  await page.reload();
  await see(page, 'Offline', { exact: true });
  await shown(page, newest.title).click();
  await see(page, newest.story);
  await see(page, 'Donating needs a connection.');
  assert.equal(await donate.isDisabled(), true);

  await bayana.donate(owner, newest);
  await setOffline(page, false);
  await seeRaised(page, 'TSh 10,000');
  assert.equal(await donate.isEnabled(), true);
});

test("Home's first screen stays under 200 KB with the heaviest covers", async t => {
  const HEAVIEST_COVER_BYTES = 16 * 1024;
  const requests = [];
  const page = await openHome(t, {
    width: 430,
    prepare: phone =>
      phone.on('requestfinished', request => requests.push(request)),
  });
  await eventually(() =>
    requests.some(
      request =>
        request.resourceType() === 'image' && !request.url().includes('/app/'),
    ),
  );
  await page.waitForLoadState('networkidle');

  const fetched = requests.filter(request => !request.url().includes('/app/'));
  const covers = new Set(
    fetched
      .filter(request => request.resourceType() === 'image')
      .map(request => request.url()),
  );
  const total = (await bytesOf(fetched)) + covers.size * HEAVIEST_COVER_BYTES;
  t.diagnostic(`${total} bytes with ${covers.size} covers`);
  assert.ok(covers.size > 0 && total < 200_000, `${total} bytes`);
});

test('Home costs under 5 KB after a cold start when nothing has changed', async t => {
  const page = await openHome(t);
  await untilSaved(page, '{"list":{}}');
  await untilSaved(page, '"featured":true');

  const answers = [/\/campaigns$/, /\/campaigns\?featured/, /\/me$/].map(url =>
    page.waitForResponse(url),
  );
  await page.reload();
  const responses = await Promise.all(answers);

  assert.deepEqual(
    responses.slice(0, 2).map(response => response.status()),
    [304, 304],
  );
  const total = await bytesOf(responses.map(response => response.request()));
  t.diagnostic(`${total} bytes`);
  assert.ok(total < 5_000, `${total} bytes`);
});

test('a list that fails to load says so, and loads when asked again', async t => {
  const isList = url => url.pathname === '/campaigns';
  const page = await bayana.openPhone(t, {
    as: await bayana.signIn(),
    prepare: phone => phone.route(isList, route => route.abort()),
  });
  await see(page, 'Bayana could not be reached.');

  await page.unroute(isList);
  await tap(page, 'Try again');
  await see(page, newest.title);
});

test('a shared link survives sign-in and profile setup', async t => {
  const page = await bayana.openPhone(t, { link: linkTo(oldest) });
  await see(page, 'Sign in to open this campaign');
  await see(page, oldest.title);
  await signInThroughScreens(bayana, page, newPhone(), {
    displayName: 'Test Newcomer',
  });

  await page.getByRole('heading', { name: oldest.title }).waitFor();
  await tap(page, 'Back');
  await see(page, 'Recent campaigns');
});

test('when a campaign is paused, a stranger who is watching keeps only its ledger', async t => {
  const campaign = await bayana.openCampaign(owner, {
    category: 'emergency',
    title: 'Test flood appeal',
  });
  const { page } = await openAsDonor(t, bayana, campaign);

  await ok(owner.post(`/campaigns/${campaign.id}/pause`));

  await see(page, 'This campaign is paused');
  await see(page, `Campaign ${campaign.code}`);
  assert.equal(await shown(page, campaign.story).count(), 0);
  assert.equal(
    await page.getByRole('button', { name: 'Donate', exact: true }).count(),
    0,
  );
});

test('when staff hide a campaign, a stranger loses it and its donor keeps the ledger', async t => {
  const campaign = await bayana.openCampaign(owner, {
    title: 'Test appeal to be hidden',
  });
  const stranger = await openAsDonor(t, bayana, campaign);
  const giver = await openAsDonor(t, bayana, campaign);
  await bayana.donate(giver.donor, campaign);

  const report = await ok(
    stranger.donor.post('/reports', {
      targetType: 'campaign',
      targetId: campaign.id,
      reason: 'A test report',
    }),
  );
  await bayana.review('report', report.id, 'approve', 'A test decision');

  await see(stranger.page, 'This campaign is not available');
  await see(giver.page, 'Staff have hidden this campaign');
  await seeTotals(giver.page, { raisedTzs: 10_000 });
  assert.equal(await shown(giver.page, campaign.story).count(), 0);
});
