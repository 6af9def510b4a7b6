import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, eastAfricaDate } from '#core/dates.js';
import { ok } from '../support/index.js';
import { report } from '../support/moderation.js';
import {
  fundCampaign,
  openDashboard,
  seeBalance,
  seeDisabled,
  seeFact,
} from './support/fundraisingSteps.js';
import { see, shown, startBayanaWithApp, tap } from './support/index.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

async function openAsOwner(t, { owner, campaign }) {
  const page = await bayana.openPhone(t, { as: owner });
  await openDashboard(page, campaign);
  return page;
}

test('totals, the chart and the donor list follow donations live', async t => {
  const scene = await fundCampaign(bayana, []);
  const page = await openAsOwner(t, scene);
  await seeBalance(page, 'TSh 0');
  await bayana.donate(scene.donor, scene.campaign, {
    amountTzs: 30_000,
    message: 'Get well soon',
  });
  await seeBalance(page, 'TSh 30,000');
  await seeFact(page, 'Collected', 'TSh 30,000');
  await tap(page, /: TSh 30,000$/, 'radio');
  await see(page, '1 donation');

  await tap(page, 'Donors', 'tab');
  await see(page, 'Get well soon');
  const shy = await bayana.signIn({ displayName: 'Test Shy Donor' });
  await bayana.donate(shy, scene.campaign, {
    anonymous: true,
    message: 'From a friend',
  });
  await see(page, 'From a friend');
  await see(page, 'Anonymous');
  assert.doesNotMatch(await page.content(), /Shy/);
});

test('the chart pages back as far as the first donation', async t => {
  const scene = await fundCampaign(bayana, [10_000]);
  await bayana.db('dailyTotals').insert({
    campaignId: scene.campaign.id,
    date: addDays(eastAfricaDate(), -10),
    amountTzs: 75_000,
    count: 3,
  });
  const page = await openAsOwner(t, scene);
  await seeDisabled(page, 'Week after');
  await tap(page, 'Week before');
  await tap(page, /: TSh 75,000$/, 'radio');
  await see(page, '3 donations');
  await seeDisabled(page, 'Week before');
});

test('the history says in plain words why a withdrawal was not paid', async t => {
  const { owner, campaign } = await fundCampaign(bayana, [90_000]);
  const refused = await bayana.requestWithdrawal(owner, campaign, 10_000);
  await bayana.review(
    'withdrawal',
    refused.id,
    'reject',
    'Post a receipt first',
  );
  for (const reason of ['limit_exceeded', 'ERR_9041']) {
    const { reference } = await bayana.sendWithdrawal(owner, campaign, 20_000);
    await bayana.aggregator.decline(reference, reason);
  }
  const page = await openAsOwner(t, { owner, campaign });
  await tap(page, 'Withdrawals', 'tab');
  await see(page, 'Staff did not approve it: “Post a receipt first”');
  await see(page, 'The wallet has reached its limit.');
  await see(page, 'The network did not complete the payment.');
  await seeBalance(page, 'TSh 90,000');
  assert.doesNotMatch(await page.content(), /limit_exceeded|ERR_9041/);
});

test('the owner pauses, resumes and closes a campaign', async t => {
  const scene = await fundCampaign(bayana, [20_000]);
  const page = await openAsOwner(t, scene);
  for (const [action, confirmation, chip] of [
    ['Pause campaign', 'Pause', 'Paused'],
    ['Resume campaign', 'Resume', 'Active'],
    ['Close campaign', 'Close for good', 'Ended'],
  ]) {
    await tap(page, action);
    await tap(page, confirmation);
    await see(page, chip, { exact: true });
    const { status } = await ok(
      scene.owner.get(`/campaigns/${scene.campaign.id}`),
    );
    assert.equal(status, chip.toLowerCase());
  }
  assert.equal(await shown(page, 'Edit campaign').count(), 0);
  await tap(page, 'Withdraw');
  await see(page, 'Withdraw all');
});

test('a campaign paused by reports can be neither resumed nor withdrawn from', async t => {
  const scene = await fundCampaign(bayana, [20_000]);
  const page = await openAsOwner(t, scene);
  for (let count = 0; count < 3; count++) {
    await report(await bayana.signIn(), 'campaign', scene.campaign);
  }
  await see(page, 'Paused by reports');
  assert.equal(await shown(page, 'Resume campaign').count(), 0);
  await tap(page, 'Withdraw');
  await see(page, 'Withdrawals are stopped');
});
