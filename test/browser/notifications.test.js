import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { NOTIFICATIONS } from '#core/notifications.js';
import { write } from '../../server/db/index.js';
import { notify } from '../../server/notifications/index.js';
import { ok } from '../support/index.js';
import { openOrg } from '../support/moderation.js';
import {
  checkScreen,
  pressBack,
  see,
  setOffline,
  startBayanaWithApp,
  tap,
} from './support/index.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const BELL = { en: /^Notifications/, sw: /^Arifa/ };

const seeTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).waitFor();

test("an update raises a donor's badge while the app is open, and opening it clears the badge", async t => {
  const owner = await bayana.signIn();
  const donor = await bayana.signIn();
  const campaign = await bayana.openCampaign(owner);
  await bayana.donate(donor, campaign);
  const page = await bayana.openPhone(t, { as: donor, language: 'en' });
  await seeTab(page, 'Activity, 1 unread');

  await ok(
    owner.post(`/campaigns/${campaign.id}/updates`, {
      text: 'The operation went well.',
    }),
  );
  await seeTab(page, 'Activity, 2 unread');
  await tap(page, BELL.en);
  await tap(page, /has a new update/);
  await see(page, 'The operation went well.');
  await pressBack(page);
  await seeTab(page, 'Activity, 1 unread');

  await tap(page, 'Mark all as read');
  await seeTab(page, 'Activity');
  assert.equal((await ok(donor.get('/notifications'))).unreadCount, 0);
});

test('each notification opens what it is about', async t => {
  const owner = await bayana.signIn();
  const org = await openOrg(bayana, owner);
  const campaign = await bayana.openCampaign(owner);
  const donation = await bayana.donate(owner, campaign, { amountTzs: 50_000 });
  const withdrawal = await bayana.requestWithdrawal(owner, campaign, 20_000);
  await bayana.review('withdrawal', withdrawal.id, 'reject', 'Ring us first');
  await bayana.review(
    'campaign',
    (await bayana.submitCampaign(owner)).id,
    'reject',
    'Too vague',
  );
  await bayana.signIn({ phone: owner.phone, deviceName: 'Test Tablet' });

  const page = await bayana.openPhone(t, { as: owner, language: 'en' });
  await tap(page, BELL.en);
  for (const [notification, opened] of [
    [/A new device/, 'Test Tablet'],
    [/Your campaign was rejected/, 'Edit and send again'],
    [/Your withdrawal of TSh 20,000 was rejected/, 'Available balance'],
    [/Your donation of TSh 50,000/, donation.receipt.number],
    [/A payout wallet was added/, 'Payout wallets'],
    [/Your NGO was approved/, org.mission],
  ]) {
    await tap(page, notification);
    await see(page, opened);
    await pressBack(page);
  }
});

for (const [language, empty, markAll] of [
  ['en', 'No notifications yet', 'Mark all as read'],
  ['sw', 'Bado hakuna arifa', 'Nimesoma zote'],
]) {
  test(`notifications read well in ${language}: none, every type, and offline`, async t => {
    const title =
      'Upasuaji wa moyo kwa mtoto wa majaribio katika hospitali ya rufaa ya kanda';
    const campaign = await bayana.openCampaign(await bayana.signIn(), {
      title,
    });
    const reader = await bayana.signIn();
    const page = await bayana.openPhone(t, { as: reader, language });
    await tap(page, BELL[language]);
    await see(page, empty);
    await checkScreen(page, 'notifications-empty');

    const notices = Object.keys(NOTIFICATIONS).map(type => ({
      type,
      userId: reader.id,
      targetId: campaign.id,
      campaignId: campaign.id,
      amountTzs: 123_456_789,
      reason: /rejected|hidden/.test(type)
        ? 'Jina la pochi halilingani na jina la mwenye kampeni.'
        : null,
    }));
    await write(bayana.db, trx => notify(trx, notices));
    await see(page, 'Jina la pochi');
    await checkScreen(page, 'notifications');

    await setOffline(page, true);
    await page.getByRole('button', { name: markAll, disabled: true }).waitFor();
    await checkScreen(page, 'notifications-offline');
  });
}
