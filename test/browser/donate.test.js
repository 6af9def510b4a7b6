import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually, newPhone, ok } from '../support/index.js';
import {
  amountBox,
  openAsDonor,
  payTenThousand,
  promptsTo,
  seeRaised,
  seeWaiting,
  waitingPrompt,
} from './support/givingSteps.js';
import { see, setInFront, startBayanaWithApp, tap } from './support/index.js';

const bayana = await startBayanaWithApp({
  env: { SUPPORT_CONTACT: 'help@bayana.example' },
});
after(() => bayana.close());

const owner = await bayana.signIn();

test('an amount over the network’s limit keeps Pay disabled and names the limit', async t => {
  const { page } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
  );
  const pay = page.getByRole('button', { name: /^Pay/ });
  await tap(page, 'Donate');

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

test('a payer is shown the reference, the menu, support and the time left, and then a receipt', async t => {
  const campaign = await bayana.openCampaign(owner);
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

test('a payer’s phone lets go of the socket in a rush, and its polls cost only headers', async t => {
  const campaign = await bayana.openCampaign(owner);
  const sockets = [];
  const { page, donor } = await openAsDonor(t, bayana, campaign, {
    prepare: phone => phone.on('websocket', socket => sockets.push(socket)),
  });
  await see(page, 'Live', { exact: true });
  await payTenThousand(page);
  await seeWaiting(page);

  for (let count = 0; count < 5; count++) await bayana.donate(owner, campaign);
  await eventually(() => sockets.every(socket => socket.isClosed()));
  await page.waitForResponse(
    answer => answer.url().includes('/donations/') && answer.status() === 304,
  );

  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));
  await tap(page, 'Done');
  await seeRaised(page, 'TSh 60,000');
});

test('a phone whose clock is wrong shows the time left, and a refusal as soon as its payer is back', async t => {
  const { page, donor } = await openAsDonor(
    t,
    bayana,
    await bayana.openCampaign(owner),
    {
      prepare: phone =>
        phone.addInitScript(() => {
          const now = Date.now;
          Date.now = () => now() + 3_600_000;
          // No poll can be what finds the refusal.
          window.setInterval = () => 0;
        }),
    },
  );
  await payTenThousand(page);
  await see(page, /^(10|\d):\d\d left$/);

  await bayana.aggregator.decline(await waitingPrompt(bayana, donor.phone));
  await setInFront(page, true);
  await see(page, 'The prompt was cancelled on the phone.');
});
