import { after, test } from 'node:test';
import { CATEGORIES } from '#core/limits.js';
import { scenePhoto } from '../../dev/demo/artwork/index.js';
import { ok } from '../support/index.js';
import { amountBox, linkTo, waitingPrompt } from './support/givingSteps.js';
import {
  checkScreen,
  openLink,
  see,
  setOffline,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import { wordsIn } from './support/words.js';

const bayana = await startBayanaWithApp({
  env: { SUPPORT_CONTACT: 'help@bayana.example' },
});
after(() => bayana.close());

const LONG_NAME = 'Test Donor With A Very Long Family Name';
const LONG_TITLE =
  'Test fund for a heart operation and a long stay at the national referral clinic';

const owner = await bayana.signIn({ displayName: 'Test Organiser' });
const org = await ok(
  owner.post('/orgs', {
    name: 'Test Foundation for Community Health',
    mission: 'Exists only in a test.',
    region: 'TZ-02',
    registrationNo: 'TEST/1',
    categories: ['medical'],
  }),
);
await bayana.review('org', org.id);
for (const category of CATEGORIES.slice(1)) {
  await bayana.openCampaign(owner, {
    category,
    title: `Test ${category} fund`,
  });
}
const photoKeys = [];
for (const scene of ['clinic', 'school', 'well']) {
  const form = new FormData();
  form.set('file', await scenePhoto(scene));
  photoKeys.push((await ok(owner.post('/media', form))).key);
}
const large = await bayana.openCampaign(owner, {
  title: LONG_TITLE,
  goalTzs: 500_000_000,
  region: 'TZ-15',
  orgId: org.id,
  photoKeys,
});
const patron = await bayana.signIn({ displayName: LONG_NAME });
for (let count = 0; count < 25; count++) {
  await bayana.donate(patron, large, {
    amountTzs: 4_999_999,
    anonymous: count % 2 === 1,
  });
}

for (const language of ['sw', 'en']) {
  const { auth, common, home, campaign, donate, activity } = wordsIn(language);
  const check = async (page, name, text) => {
    await see(page, text);
    await checkScreen(page, name);
  };

  test(`Home and a campaign read well in ${language}`, async t => {
    const page = await bayana.openPhone(t, {
      as: await bayana.signIn({ displayName: LONG_NAME }),
      language,
    });
    await check(page, 'home', home.featured);
    await page.getByRole('searchbox').fill('fund');
    await check(page, 'home-results', home.results);
    await page.getByRole('searchbox').fill('nothing like it');
    await check(page, 'home-no-matches', home.noMatches.title);
    await tap(page, common.tabs.Activity, 'tab');
    await check(page, 'activity-empty', activity.empty.title);

    await openLink(page, linkTo(large));
    await check(page, 'campaign', common.live);
    await tap(page, campaign.tabs.donations, 'tab');
    await check(page, 'campaign-feed', common.anonymous);
    await tap(page, campaign.feed.all);
    await check(page, 'campaign-all-donations', common.anonymous);
    await tap(page, common.back);
    await tap(page, campaign.tabs.story, 'tab');
    await setOffline(page, true);
    await check(page, 'campaign-offline', donate.offline);
  });

  test(`Welcome names the campaign of a shared link in ${language}`, async t => {
    const page = await bayana.openPhone(t, { language, link: linkTo(large) });
    await see(page, LONG_TITLE);
    await check(page, 'welcome-linked', auth.welcome.linked);
  });

  test(`a campaign that is not open reads well in ${language}`, async t => {
    const paused = await bayana.openCampaign(owner, { category: 'education' });
    await bayana.donate(patron, paused);
    await ok(owner.post(`/campaigns/${paused.id}/pause`));

    const owners = await bayana.openPhone(t, {
      as: owner,
      language,
      link: linkTo(paused),
    });
    await check(owners, 'campaign-owner', campaign.owner.withdraw);
    const strangers = await bayana.openPhone(t, {
      as: await bayana.signIn(),
      language,
      link: linkTo(paused),
    });
    await check(strangers, 'campaign-stranger', campaign.states.paused.title);
    await openLink(strangers, 'bayana://c/NOSUCH');
    await check(strangers, 'campaign-gone', campaign.gone.title);
  });

  test(`each step of a donation reads well in ${language}`, async t => {
    const donor = await bayana.signIn({ displayName: LONG_NAME });
    const page = await bayana.openPhone(t, {
      as: donor,
      language,
      link: linkTo(large),
    });
    const pay = () => tap(page, `${donate.pay} TSh 4,999,999`);

    await tap(page, donate.title);
    await check(page, 'donate-empty', donate.noPin);
    await amountBox(page).fill('4999999');
    await tap(page, donate.anonymous.label, 'switch');
    await check(page, 'donate-filled', donate.anonymous.on);

    await page.route('**/donations', route => route.abort(), { times: 1 });
    await pay();
    await check(page, 'donate-unanswered', donate.unanswered);
    bayana.aggregator.misbehave('collections', 'error');
    await tap(page, common.retry);
    await check(page, 'donate-unavailable', donate.unavailable.message);
    await tap(page, common.retry);
    await check(page, 'donate-waiting', donate.waiting.title);
    await tap(page, donate.noPrompt.action);
    await check(page, 'donate-no-prompt', donate.noPrompt.warning);
    await tap(page, donate.startOver);
    await check(page, 'donate-again', donate.earlier.openTitle);

    await pay();
    await see(page, donate.waiting.title);
    await bayana.aggregator.decline(
      await waitingPrompt(bayana, donor.phone),
      'insufficient_funds',
    );
    await check(page, 'donate-failed', donate.notPaid.failed);
    await tap(page, common.retry);
    // The first prompt is still unanswered, although the second has failed.
    await see(page, donate.earlier.openTitle);
    await pay();
    await see(page, donate.waiting.title);
    await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));
    await check(page, 'donate-thanks', donate.thanks.title);

    await tap(page, common.done);
    await tap(page, common.back);
    await tap(page, new RegExp(common.tabs.Activity), 'tab');
    await check(page, 'activity', common.status.donation.failed);

    await bayana
      .db('donations')
      .where({ donorId: donor.id })
      .update({ expiresAt: new Date().toISOString() });
    await tap(page, new RegExp(common.status.donation.expired));
    await check(page, 'donate-expired', donate.notPaid.expired);
  });
}
