import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually, newPhone, ok } from '../support/index.js';
import {
  amountBox,
  bytesOf,
  openAsDonor,
  payTenThousand,
  promptsTo,
  seeRaised,
  seeWaiting,
  waitingPrompt,
} from './support/givingSteps.js';
import { see, startBayanaWithApp, tap } from './support/index.js';

const bayana = await startBayanaWithApp({
  env: { SUPPORT_CONTACT: 'help@bayana.example' },
});
after(() => bayana.close());

const owner = await bayana.signIn();

test('an amount out of range keeps Pay disabled and names the limit', async t => {
  const { page } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
  );
  const pay = page.getByRole('button', { name: /^Pay/ });
  await tap(page, 'Donate');

  await amountBox(page).fill('500');
  await see(page, 'The minimum is TSh 1,000.');
  assert.equal(await pay.isDisabled(), true);

  await amountBox(page).fill('TSh 4,000,000/=');
  await see(page, 'Pay TSh 4,000,000');
  await tap(page, 'HaloPesa', 'radio');
  await see(page, 'The maximum is TSh 3,000,000.');
  assert.equal(await pay.isDisabled(), true);
});

test('a problem in a field that is out of sight is scrolled into it', async t => {
  const { page } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
    { width: 320 },
  );
  await tap(page, 'Donate');
  await page.getByRole('textbox', { name: 'Message' }).fill('x'.repeat(201));
  await amountBox(page).fill('10000');
  await tap(page, 'Pay TSh 10,000');

  const problem = page.getByText('Write at most 200 characters.');
  await eventually(() =>
    problem.evaluate(text => {
      const { x, y } = text.getBoundingClientRect();
      return document.elementFromPoint(x + 2, y + 2) === text;
    }),
  );
});

test('a donation ends in a receipt, and moves a second phone with no reload', async t => {
  const campaign = await bayana.openCampaign(owner);
  const watcher = (await openAsDonor(t, bayana, campaign)).page;
  await tap(watcher, 'Donations', 'tab');
  await see(watcher, 'Live', { exact: true });
  // From here on only the socket can tell the watcher anything.
  await watcher.route('**/campaigns/**', route => route.abort());
  const { page, donor } = await openAsDonor(t, bayana, campaign);

  await payTenThousand(page);
  await seeWaiting(page);
  const reference = await waitingPrompt(bayana, donor.phone);
  for (const text of [
    reference,
    '*150*00#',
    'help@bayana.example',
    /\d+:\d\d left/,
  ])
    await see(page, text);
  await bayana.aggregator.approve(reference);
  await see(page, `${campaign.code}-1`);
  await tap(page, 'Done');
  await tap(page, 'Donations', 'tab');

  for (const phone of [page, watcher]) {
    await seeRaised(phone, 'TSh 10,000');
    await see(phone, '1 donor', { exact: true });
    await see(phone, 'Test Donor');
  }

  await bayana.aggregator.resend(reference);
  await bayana.donate(donor, campaign, { amountTzs: 1_000 });
  await seeRaised(watcher, 'TSh 11,000');
  await see(watcher, '1 donor', { exact: true });
});

test('ten taps on Pay send one prompt', async t => {
  const { page, donor } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
  );
  await tap(page, 'Donate');
  await tap(page, '10,000', 'radio');

  await page
    .getByRole('button', { name: 'Pay TSh 10,000' })
    .evaluate(async button => {
      for (let count = 0; count < 10; count++) {
        button.click();
        if (count > 4) await new Promise(resolve => setTimeout(resolve));
      }
    });

  await seeWaiting(page);
  assert.equal(promptsTo(bayana, donor.phone).length, 1);
  assert.equal((await ok(donor.get('/me/donations'))).items.length, 1);
});

test('an anonymous donor stays so in the feed, and on their next visit to the form', async t => {
  const { page, donor } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
  );
  await tap(page, 'Donate');
  await tap(page, '10,000', 'radio');
  await tap(page, 'Give anonymously', 'switch');
  await tap(page, 'Pay TSh 10,000');
  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));
  await tap(page, 'Done');

  await tap(page, 'Donations', 'tab');
  await see(page, 'Anonymous');
  assert.equal(
    await page.getByText('Test Donor').filter({ visible: true }).count(),
    0,
  );

  await tap(page, 'Donate');
  assert.equal(await page.getByRole('switch').isChecked(), true);
  await tap(page, 'Give anonymously', 'switch');
  await see(page, 'You chose differently last time.');
});

test('a refusal is put in plain words, and trying again is a new donation', async t => {
  const campaign = await bayana.openCampaign(owner);
  const { page, donor } = await openAsDonor(t, bayana, campaign);
  await payTenThousand(page);
  await bayana.aggregator.decline(
    await waitingPrompt(bayana, donor.phone),
    'insufficient_funds',
  );
  await see(page, 'There is not enough money in this M-Pesa wallet.');

  await tap(page, 'Try again');
  await see(page, 'Pay TSh 10,000');
  assert.equal(await page.getByText('may still go through').count(), 0);
  await tap(page, 'Pay TSh 10,000');
  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));

  await see(page, 'Thank you!');
  assert.deepEqual(
    promptsTo(bayana, donor.phone).map(({ status }) => status),
    ['failed', 'succeeded'],
  );
});

test('after a wrong number the form warns of the first payment, until it is known', async t => {
  const { page, donor } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
  );
  await payTenThousand(page);
  await tap(page, 'No prompt, or wrong number');
  await tap(page, 'Start a new donation');
  await see(page, 'Your earlier payment may still go through');

  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));
  await see(page, 'Your earlier payment went through');

  const airtelPhone = newPhone().replace('+25575', '+25568');
  await page
    .getByRole('textbox', { name: 'Number to pay from' })
    .fill(airtelPhone.replace('+255', '0'));
  await tap(page, 'Pay TSh 10,000');
  await seeWaiting(page);
  assert.deepEqual(
    promptsTo(bayana, airtelPhone).map(({ network }) => network),
    ['airtel'],
  );
});

test('a donation costs under 15 KB from the form to the receipt', async t => {
  const { page, donor } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
  );
  await see(page, 'Live', { exact: true });
  const exchanges = [];
  page.on('requestfinished', request => exchanges.push(request));
  const isPoll = request => /\/donations\/[^/]+$/.test(request.url());

  await payTenThousand(page);
  await eventually(() => exchanges.some(isPoll));
  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));
  await see(page, 'Thank you!');

  // The preview's own files, and its polling for notifications, are not on a phone.
  const once = exchanges.filter(
    request =>
      !isPoll(request) && !/\/app\/|\/notifications/.test(request.url()),
  );
  const onceBytes = await bytesOf(once);
  const pollBytes = Math.max(
    ...(await Promise.all(
      exchanges.filter(isPoll).map(poll => bytesOf([poll])),
    )),
  );
  // A payer who takes a minute causes four polls and the receipt, three heartbeats and one frame.
  const SOCKET_BYTES = 2_000;
  const total = onceBytes + 5 * pollBytes + SOCKET_BYTES;
  t.diagnostic(`${total} bytes: ${onceBytes} once, ${pollBytes} for each poll`);
  assert.ok(total < 15_000, `${total} bytes`);
});
