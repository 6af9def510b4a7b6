import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPage } from '../../../dev/page/index.js';
import {
  createClient,
  donationBody,
  eventually,
  ok,
  refused,
  startBayana,
  withKey,
} from '../../support/index.js';

const bayana = await startBayana();
const served = await startPage({
  aggregator: bayana.aggregator,
  sms: bayana.sms,
});
after(() => Promise.all([served.close(), bayana.close()]));

const page = createClient(served.url);
const press = (action, fields) => ok(page.post(`/actions/${action}`, fields));
const shown = () => ok(page.get('/state'));
const person = await bayana.signIn();

test("the payer's phone shows the sign-in code", async () => {
  const { phone } = await bayana.signIn();
  const [{ to, code }] = (await shown()).messages;
  assert.deepEqual([to, code], [phone, bayana.sms.codeFor(phone)]);
});

test('a chosen misbehaviour happens once, and a second charge can be refunded', async () => {
  const campaign = await bayana.openCampaign(person);
  await press('misbehave', { call: 'collections', how: 'errorAfterTaking' });
  await press('setNextCallback', { callback: 'lost' });
  await refused(
    person.post('/donations', donationBody(person, campaign), withKey()),
    503,
    'payment_unavailable',
  );
  const [{ reference }] = (await shown()).collections;

  assert.deepEqual((await press('approve', { reference })).statuses, []);
  assert.deepEqual((await press('resend', { reference })).statuses, [200]);
  await press('chargeAgain', { reference });
  const [{ secondCharge }] = (await shown()).collections;
  await press('reverse', { reference, providerRef: secondCharge });

  const { armed, collections } = await shown();
  assert.deepEqual([armed, collections[0].secondCharge], [[], undefined]);
  assert.equal((await bayana.totalsOf(campaign)).raisedTzs, 10_000);
});

test('payouts are paid at once, unless they are held in the queue', async () => {
  const campaign = await bayana.openCampaign(person);
  await bayana.donate(person, campaign, { amountTzs: 30_000 });
  await bayana.sendWithdrawal(person, campaign, 10_000);
  await eventually(
    async () => (await bayana.totalsOf(campaign)).withdrawnTzs === 10_000,
  );

  await press('setPayoutsQueued', { on: true });
  const { reference } = await bayana.sendWithdrawal(person, campaign, 20_000);
  await press('decline', { reference });

  assert.equal((await bayana.totalsOf(campaign)).availableTzs, 20_000);
});
