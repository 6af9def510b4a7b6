import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { eventually, ok } from '../support/index.js';
import {
  box,
  fundCampaign,
  openDashboard,
  seeBalance,
  seeDisabled,
  seeFact,
  type,
} from './support/fundraisingSteps.js';
import { see, setOffline, startBayanaWithApp, tap } from './support/index.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());
afterEach(() => bayana.aggregator.behave());

async function openWithdraw(t, ...amounts) {
  const scene = await fundCampaign(bayana, amounts);
  const page = await bayana.openPhone(t, { as: scene.owner });
  await openDashboard(page, scene.campaign);
  await tap(page, 'Withdraw');
  const withdrawals = async () =>
    (await ok(scene.owner.get(`/campaigns/${scene.campaign.id}/withdrawals`)))
      .items;
  return { ...scene, page, withdrawals };
}

async function review(page, amount) {
  await type(page, 'Amount', amount);
  await tap(page, 'Continue');
  await see(page, 'Check and confirm');
}

test('20,000 cannot be withdrawn from 10,000, and the message names the balance', async t => {
  const { page, withdrawals } = await openWithdraw(t, 10_000);
  await type(page, 'Amount', '20,000');
  await tap(page, 'Continue');
  await see(page, 'That is more than the available balance of TSh 10,000.');
  await type(page, 'Amount', '9999');
  await see(page, 'The minimum is TSh 10,000.');
  assert.deepEqual(await withdrawals(), []);
});

test('a withdrawal shows its fee and net first, and is followed through to paid', async t => {
  const { page, withdrawals } = await openWithdraw(t, 150_000);
  await type(page, 'Amount', '100,000/=');
  await seeFact(page, 'Fee', 'TSh 1,868');
  await seeFact(page, 'You receive', 'TSh 98,132');
  await tap(page, 'Continue');
  await tap(page, 'Request withdrawal');
  await see(page, 'Waiting for staff to approve it.');

  const [{ id, reference }] = await withdrawals();
  await bayana.review('withdrawal', id);
  await eventually(() => Boolean(bayana.aggregator.payment(reference)));
  await bayana.aggregator.approve(reference);
  await see(page, 'The money is in your wallet');
  assert.equal(bayana.aggregator.payment(reference).amountTzs, 98_132);

  await tap(page, 'Done');
  await seeFact(page, 'Awaiting receipts', 'TSh 98,132');
  await seeBalance(page, 'TSh 50,000');
  await tap(page, 'Withdrawals', 'tab');
  await seeFact(page, 'You received', 'TSh 98,132');
  await seeFact(page, 'Reference', reference);
});

test('a small remainder is warned of, and a request can be cancelled', async t => {
  const { page, campaign } = await openWithdraw(t, 25_000);
  await review(page, '20000');
  await see(page, 'This leaves only TSh 5,000');
  await tap(page, 'Make it TSh 25,000');
  await seeFact(page, 'You receive', 'TSh 24,020');
  await tap(page, 'Continue');
  await tap(page, 'Request withdrawal');

  await tap(page, 'Cancel request');
  await tap(page, 'Yes, cancel it');
  await see(page, 'TSh 25,000 went back to the balance');
  assert.equal((await bayana.totalsOf(campaign)).availableTzs, 25_000);

  await tap(page, 'Make another withdrawal');
  await tap(page, 'Withdraw all');
  await tap(page, 'Continue');
  await tap(page, 'Request withdrawal');
  await see(page, 'Waiting for staff to approve it.');
  assert.equal((await bayana.totalsOf(campaign)).pendingTzs, 25_000);
});

test('"all" stops at the most that the network moves', async t => {
  const { page } = await openWithdraw(t, 5_000_000, 4_000);
  await tap(page, 'Withdraw the maximum');
  assert.equal(await box(page, 'Amount').inputValue(), '5,000,000');
  await tap(page, 'Continue');
  await tap(page, 'Make it TSh 4,994,000');
  await type(page, 'Amount', '5,000,001');
  await see(page, 'The maximum is TSh 5,000,000.');
});

test('a fee that has changed is shown, and is charged only once accepted', async t => {
  const { page, withdrawals } = await openWithdraw(t, 50_000);
  const earlierQuote = {
    amountTzs: 20_000,
    feeTzs: 700,
    netTzs: 19_300,
    maxTzs: 5_000_000,
  };
  await page.route(
    /quotes\/withdrawal.*amountTzs=20000/,
    route => route.fulfill({ json: earlierQuote }),
    { times: 1 },
  );
  await review(page, '20000');
  await tap(page, 'Request withdrawal');
  await see(page, 'The fee is now TSh 980.');
  await seeFact(page.getByRole('dialog'), 'You receive', 'TSh 19,020');
  assert.deepEqual(await withdrawals(), []);

  await tap(page, 'Request withdrawal');
  await see(page, 'Waiting for staff to approve it.');
  assert.equal((await withdrawals())[0].feeTzs, 980);
});

test('an outage is explained, and each retry carries the same key', async t => {
  const { page, withdrawals } = await openWithdraw(t, 50_000);
  const keys = [];
  page.on(
    'request',
    request =>
      request.method() === 'POST' &&
      request.url().endsWith('/withdrawals') &&
      keys.push(request.headers()['idempotency-key']),
  );
  await review(page, '20000');
  bayana.aggregator.misbehave('quotes', 'error', {
    when: ({ amountTzs }) => amountTzs === 20_000,
  });
  await tap(page, 'Request withdrawal');
  await see(page, /payment service/i);
  await tap(page, 'Request withdrawal');
  await see(page, 'Waiting for staff to approve it.');

  assert.match(keys[0], /^[\da-f-]{36}$/);
  assert.deepEqual(keys, [keys[0], keys[0]]);
  assert.equal((await withdrawals()).length, 1);
});

test('a request whose reply is lost turns up by itself', async t => {
  const { page, withdrawals } = await openWithdraw(t, 50_000);
  await page.route(
    ({ pathname }) => pathname === '/withdrawals',
    async route => {
      await route.fetch();
      await route.abort();
    },
  );
  await review(page, '20000');
  await tap(page, 'Request withdrawal');
  await see(page, 'Waiting for staff to approve it.');
  assert.equal((await withdrawals()).length, 1);
});

test('what stands in the way is explained, and follows the balance live', async t => {
  const { page, owner, donor, campaign } = await openWithdraw(t, 4_000);
  await see(page, 'You can withdraw once the balance reaches TSh 10,000.');
  const donation = await bayana.donate(donor, campaign, { amountTzs: 20_000 });
  await see(page, 'Withdraw all');
  await tap(page, 'Back');

  await bayana.withdraw(owner, campaign, 19_000);
  await ok(owner.post(`/campaigns/${campaign.id}/close`));
  await see(page, 'This campaign has ended');
  await tap(page, 'Withdraw');
  await see(page, `Give support the campaign code ${campaign.code}`);
  await bayana.aggregator.reverse(donation.reference);
  await see(page, 'The balance is below zero');
});

test('offline, withdrawing is disabled with an explanation', async t => {
  const { page } = await openWithdraw(t, 50_000);
  await tap(page, 'Withdraw all');
  await seeFact(page, 'Fee', 'TSh 1,460');
  await setOffline(page, true);
  await seeDisabled(page, 'Continue');
  await tap(page, 'Back');
  await seeDisabled(page, 'Withdraw');
  await see(page, 'You need a connection to withdraw.');
  await tap(page, 'Back');
  await seeDisabled(page, 'Start a campaign');
  await see(page, 'You need a connection to start a campaign.');
});
