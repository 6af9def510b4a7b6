import { after, test } from 'node:test';
import { addDays, eastAfricaDate } from '#core/dates.js';
import { campaignBody, eventually, ok } from '../support/index.js';
import { hide, openOrg, report } from '../support/moderation.js';
import {
  addPhotos,
  openDashboard,
  openMyCampaigns,
  type,
} from './support/fundraisingSteps.js';
import {
  checkScreen,
  see,
  setOffline,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import { wordsIn } from './support/words.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const LONG_NAME = 'Test Person With A Very Long Family Name';
const LONG_TITLE =
  'Test fund for six classrooms and a kitchen at a school that the floods destroyed';
const { story } = campaignBody();

/** Checks the screen with `text` scrolled into view. */
async function check(page, name, text) {
  await shown(page, text).evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await checkScreen(page, name);
}

async function largeCampaign(language) {
  const owner = await bayana.signIn({ displayName: LONG_NAME });
  bayana.aggregator.setWallet(owner.phone, LONG_NAME.toUpperCase());
  const org = await openOrg(bayana, owner, {
    name: `Test Foundation for Rural Schools and Community Health ${language}`,
    mission: story,
    categories: ['education', 'community', 'medical'],
  });
  const campaign = await bayana.openCampaign(owner, {
    title: LONG_TITLE,
    goalTzs: 500_000_000,
    category: 'education',
    orgId: org.id,
  });
  await ok(owner.patch(`/orgs/${org.id}`, { generalCampaignId: campaign.id }));
  for (let count = 0; count < 25; count++) {
    await bayana.donate(owner, campaign, {
      amountTzs: 4_999_999,
      anonymous: count % 2 === 1,
      message: count % 3 ? null : story,
    });
  }
  await bayana.db('dailyTotals').insert(
    [1, 2, 4, 5, 9].map(days => ({
      campaignId: campaign.id,
      date: addDays(eastAfricaDate(), -1 - days),
      amountTzs: 90_000_000 / days,
      count: 20,
    })),
  );
  return { owner, org, campaign };
}

for (const language of ['sw', 'en']) {
  const words = wordsIn(language);
  const { common, myCampaigns, campaignForm, dashboard, withdraw, orgs } =
    words;
  let made;
  const scene = () => (made ??= largeCampaign(language));

  test(`the dashboard and Withdraw read well in ${language}`, async t => {
    const { owner, campaign } = await scene();
    await bayana.withdraw(owner, campaign, 5_000_000);
    await bayana.aggregator.decline(
      (await bayana.sendWithdrawal(owner, campaign, 4_500_000)).reference,
      'limit_exceeded',
    );
    const page = await bayana.openPhone(t, { as: owner, language });
    await openDashboard(page, campaign);
    await see(page, /^\d+ \w+ – /);
    await check(page, 'dashboard', common.live);
    await tap(page, dashboard.moves.close.action);
    await check(page, 'dashboard-close', dashboard.moves.close.title);
    await tap(page, common.cancel);
    await tap(page, dashboard.tabs.donors, 'tab');
    await check(page, 'dashboard-donors', story);

    await tap(page, withdraw.title);
    await check(page, 'withdraw', withdraw.most);
    await tap(page, withdraw.most);
    await see(page, withdraw.net);
    await check(page, 'withdraw-quoted', withdraw.howItWorks);
    await tap(page, withdraw.review);
    await check(page, 'withdraw-confirm', withdraw.confirm.title);
    await tap(page, withdraw.confirm.action);
    await check(page, 'withdraw-requested', withdraw.outcome.open.message);
    const [{ id, reference }] = (
      await ok(owner.get(`/campaigns/${campaign.id}/withdrawals`))
    ).items;
    await bayana.review('withdrawal', id);
    await eventually(() => bayana.aggregator.approve(reference));
    await check(page, 'withdraw-paid', withdraw.outcome.paid.title);
    await tap(page, common.done);
    await tap(page, dashboard.tabs.withdrawals, 'tab');
    await check(page, 'dashboard-withdrawals', withdraw.failure.limit_exceeded);
    await setOffline(page, true);
    await check(page, 'dashboard-offline', dashboard.available);
  });

  test(`campaigns in every state read well in ${language}`, async t => {
    const owner = await bayana.signIn();
    const open = title =>
      bayana.openCampaign(owner, { title, category: 'emergency' });
    const [hidden, held, small, approved] = [
      await open('Test hidden fund'),
      await open('Test reported fund'),
      await open('Test small fund'),
      await open('Test approved fund'),
    ];
    await hide(bayana, await bayana.signIn(), 'campaign', hidden);
    for (let count = 0; count < 3; count++)
      await report(await bayana.signIn(), 'campaign', held);
    await bayana.donate(owner, small, { amountTzs: 25_000 });
    const rejected = await bayana.submitCampaign(owner, { title: LONG_TITLE });
    await bayana.review('campaign', rejected.id, 'reject', story);

    const page = await bayana.openPhone(t, { as: owner, language });
    await openDashboard(page, rejected);
    await check(page, 'dashboard-rejected', story);
    await tap(page, common.back);
    await see(page, myCampaigns.held);
    await check(page, 'my-campaigns', story);
    await openDashboard(page, approved);
    await check(page, 'dashboard-approved', dashboard.firstStep.title);
    await tap(page, common.back);
    await openDashboard(page, held);
    await see(page, dashboard.chart.quietWeek);
    await check(page, 'dashboard-held', myCampaigns.standing.held.title);
    await tap(page, withdraw.title);
    await check(page, 'withdraw-stopped', withdraw.obstacle.stopped.title);

    const largeText = await bayana.openPhone(t, {
      as: owner,
      language,
      fontScale: 1.3,
    });
    await openDashboard(largeText, small);
    await check(largeText, 'dashboard-large-text', common.live);
    await tap(largeText, withdraw.title);
    await type(largeText, common.amount, '20000');
    await tap(largeText, withdraw.review);
    await check(
      largeText,
      'withdraw-remainder-large-text',
      withdraw.confirm.title,
    );
  });

  test(`the campaign form reads well in ${language}`, async t => {
    const owner = await bayana.signIn();
    await bayana.addWallet(owner);
    await openOrg(bayana, owner);
    const page = await bayana.openPhone(t, { as: owner, language });
    const checkStep = step =>
      check(page, `campaign-form-${step}`, campaignForm.steps[step].heading);
    await openMyCampaigns(page);
    await check(page, 'my-campaigns-empty', myCampaigns.empty.title);
    await tap(page, myCampaigns.start);
    await tap(page, common.category.community, 'radio');
    await type(page, campaignForm.title, LONG_TITLE);
    await checkStep('cause');
    await tap(page, common.back);
    await check(page, 'my-campaigns-draft', myCampaigns.draftOnPhone);
    await tap(page, myCampaigns.continueDraft);
    await tap(page, common.next);
    await checkStep('story');
    await type(page, campaignForm.beneficiary, LONG_NAME);
    await tap(page, campaignForm.consent, 'checkbox');
    await type(page, campaignForm.story, story.repeat(4));
    await addPhotos(page, [
      'teal',
      'orange',
      'navy',
      'olive',
      'tan',
      'plum',
      'gold',
      'coral',
    ]);
    await tap(page, common.next);
    await type(page, campaignForm.goal, '500000000');
    await tap(page, campaignForm.days.replace('{{days}}', 30), 'radio');
    await checkStep('goal');
    await tap(page, common.next);
    await page
      .getByRole('button', { name: campaignForm.submit, disabled: false })
      .waitFor();
    await checkStep('review');
  });

  test(`NGOs and Report read well in ${language}`, async t => {
    const { owner, org } = await scene();
    const page = await bayana.openPhone(t, {
      as: await bayana.signIn(),
      language,
    });
    await tap(page, common.tabs.Orgs, 'tab');
    await see(page, common.verifiedOrg);
    await checkScreen(page, 'orgs');
    await tap(page, new RegExp(org.name));
    await see(page, LONG_TITLE);
    await check(page, 'org', orgs.raised);
    await tap(page, words.report.title.org);
    await tap(page, words.report.concerns.privacy, 'radio');
    await check(page, 'report', words.report.intro);
    await tap(page, words.report.send);
    await check(page, 'report-sent', words.report.sent.title);
    await tap(page, common.done);
    await tap(page, common.back);

    await tap(page, common.tabs.Profile, 'tab');
    await tap(page, new RegExp(words.profile.orgs));
    await check(page, 'my-orgs-empty', orgs.mine.emptyTitle);
    await tap(page, orgs.form.newTitle);
    await check(page, 'org-form', orgs.form.name);
    await tap(page, campaignForm.submit);
    await check(page, 'org-form-errors', orgs.form.categories);

    const managers = await bayana.openPhone(t, { as: owner, language });
    await tap(managers, common.tabs.Profile, 'tab');
    await tap(managers, new RegExp(words.profile.orgs));
    await check(managers, 'my-orgs', org.name);
    await tap(managers, common.back);
    await tap(managers, common.tabs.Orgs, 'tab');
    await tap(managers, new RegExp(org.name));
    await tap(managers, orgs.form.editTitle);
    await type(managers, orgs.registrationNo, 'TEST/0002');
    await check(managers, 'org-form-edit', orgs.form.generalHint);
    await tap(managers, common.back);
    await tap(managers, orgs.form.editTitle);
    await check(managers, 'org-form-draft', common.draft.restored);
  });
}
