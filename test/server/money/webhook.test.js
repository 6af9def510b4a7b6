import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newSecret, signWebhook } from '../../../dev/aggregator/signing.js';
import { eventually, ok, refused } from '../../support/index.js';
import { atOnce, startWorld, successOf } from './world.js';

const world = await startWorld();
const {
  bayana,
  aggregator,
  owner,
  donor,
  staff,
  read,
  assertTotals,
  movementsOf,
  exceptionKindsOf,
} = world;

async function pendingDonation(payer = donor) {
  const campaign = await bayana.openCampaign(owner);
  return { campaign, donation: await bayana.startDonation(payer, campaign) };
}
const send = async (donation, changes) =>
  assert.equal(
    (await aggregator.sendWebhook(successOf(donation, changes))).status,
    200,
  );

test('fifty copies of a webhook at once credit once', async () => {
  const { campaign, donation } = await pendingDonation();
  await atOnce(50, () => send(donation));
  assert.deepEqual(await movementsOf(campaign), ['donation 10000']);
  assert.deepEqual(await exceptionKindsOf(donation), []);
});

test('an unsigned, wrongly signed, altered or stale webhook gets 401', async () => {
  const { campaign, donation } = await pendingDonation();
  const body = JSON.stringify(successOf(donation));
  const nowS = Math.floor(Date.now() / 1000);
  const post = headers =>
    bayana.nobody.post('/webhooks/aggregator', body, headers);
  for (const headers of [
    {},
    signWebhook(newSecret(), body),
    signWebhook(aggregator.secret, `${body} `),
    signWebhook(aggregator.secret, body, { timestamp: nowS - 400 }),
    signWebhook(aggregator.secret, body, { timestamp: nowS + 600 }),
    { ...signWebhook(aggregator.secret, body), 'webhook-signature': 'v1,' },
  ]) {
    await refused(post(headers), 401, 'bad_signature');
  }
  await assertTotals(campaign, { seq: 0 });

  const signed = signWebhook(aggregator.secret, body);
  await ok(
    post({
      ...signed,
      'webhook-signature': `v1,b2xk ${signed['webhook-signature']}`,
    }),
  );
  await assertTotals(campaign, { raisedTzs: 10_000 });
});

test('an amount may come as text, and a body that is no payment is malformed', async () => {
  const { campaign, donation } = await pendingDonation();
  assert.equal(
    (
      await aggregator.sendWebhook(
        successOf(donation, { amountTzs: undefined }),
      )
    ).status,
    400,
  );
  await send(donation, { amountTzs: '10000.00', reason: 'ok\0\ud83d' });
  await assertTotals(campaign, { raisedTzs: 10_000 });
});

test('"pending" or "failed" after a success changes nothing', async () => {
  const { donation } = await pendingDonation();
  for (const status of ['succeeded', 'pending', 'failed'])
    await send(donation, { status });
  assert.equal((await read(donation)).status, 'succeeded');
});

test('a success after a failure, or after the campaign ended, is booked and texted', async () => {
  const payer = await bayana.signIn();
  const { campaign, donation: declined } = await pendingDonation(payer);
  const slow = await bayana.startDonation(payer, campaign);
  await aggregator.decline(declined.reference, 'wrong_pin');
  assert.equal((await read(declined)).reason, 'wrong_pin');
  await aggregator.approve(declined.reference);
  await ok(owner.post(`/campaigns/${campaign.id}/close`));
  await aggregator.approve(slow.reference);

  await assertTotals(campaign, { raisedTzs: 20_000, donorCount: 1 });
  assert.equal((await read(declined)).reason, null);
  await eventually(
    () =>
      bayana.sms
        .messages(payer.phone)
        .filter(({ text }) => text.includes('10,000')).length === 2,
  );
});

test('a reversal is a new entry, takes the donation off the feed, and is final', async () => {
  const { campaign, donation } = await pendingDonation();
  const other = await bayana.donate(donor, campaign, { amountTzs: 3_000 });
  for (const status of ['succeeded', 'reversed', 'reversed', 'succeeded'])
    await send(donation, { status });
  assert.deepEqual(await movementsOf(campaign), [
    'donation 3000',
    'donation 10000',
    'donation.reversed 10000',
  ]);
  const detail = await ok(bayana.nobody.get(`/campaigns/${campaign.id}`));
  assert.deepEqual(
    [detail.donorCount, detail.donations.map(({ id }) => id)],
    [1, [other.id]],
  );

  await aggregator.reverse(other.reference);
  await assertTotals(campaign, { raisedTzs: 0, donorCount: 0 });
});

test('a reversal that overtakes its success leaves nothing to book', async () => {
  const { campaign, donation } = await pendingDonation();
  for (const status of ['reversed', 'succeeded'])
    await send(donation, { status });
  assert.equal((await read(donation)).status, 'reversed');
  assert.deepEqual(await movementsOf(campaign), []);
});

test('what does not match is kept once as an exception, books nothing, and spares its neighbours', async () => {
  const { campaign, donation: short } = await pendingDonation();
  const [paid, impostor, sound] = await atOnce(3, () =>
    bayana.startDonation(donor, campaign),
  );
  const stray = { reference: 'BYNOSUCHPAYMENT', amountTzs: 5_000 };
  await send(paid);
  const sendAll = () =>
    Promise.all([
      send(stray),
      send(short, { amountTzs: '9999.50' }),
      send(impostor, { providerRef: successOf(paid).providerRef }),
      send(sound),
    ]);
  await sendAll();
  await sendAll();

  assert.deepEqual(
    await Promise.all([stray, short, impostor, sound].map(exceptionKindsOf)),
    [['unknown_reference'], ['amount_mismatch'], ['provider_ref_taken'], []],
  );
  await assertTotals(campaign, { raisedTzs: 20_000 });
});

test('a payer charged twice is credited once, and the refund leaves the donation alone', async () => {
  const { campaign, donation } = await pendingDonation();
  await send(donation);
  await send(donation, { providerRef: 'SECOND-CHARGE' });
  await send(donation, { providerRef: 'SECOND-CHARGE', status: 'reversed' });
  assert.deepEqual(await movementsOf(campaign), ['donation 10000']);

  const [exception, ...others] = await world.exceptionsOf(donation);
  assert.deepEqual(
    [exception.kind, exception.providerRef, others],
    ['charged_twice', 'SECOND-CHARGE', []],
  );
  const closing = { type: 'exception', id: exception.id, decision: 'approve' };
  await refused(staff.post('/staff/reviews', closing), 422, 'invalid');
  await ok(
    staff.post('/staff/reviews', { ...closing, reason: 'Refunded as R-1' }),
  );
  await refused(
    staff.post('/staff/reviews', { ...closing, reason: 'Again' }),
    409,
    'wrong_state',
  );
  assert.deepEqual(await exceptionKindsOf(donation), []);
});

test('totals are exact past 2,147,483,647', async () => {
  const campaign = await bayana.openCampaign(owner);
  for (let round = 0; round < 9; round += 1) {
    await atOnce(50, async () =>
      send(
        await bayana.startDonation(donor, campaign, { amountTzs: 4_999_999 }),
      ),
    );
  }
  await bayana.withdraw(owner, campaign, 1_000_001);
  await assertTotals(campaign, {
    raisedTzs: 2_249_999_550,
    availableTzs: 2_248_999_549,
    donorCount: 1,
  });
  const { daily } = await ok(owner.get(`/campaigns/${campaign.id}/dashboard`));
  assert.equal(
    daily.reduce((sum, day) => sum + day.amountTzs, 0),
    2_249_999_550,
  );
});

test('the database itself refuses to change, remove or replace an entry, or to hold part of a shilling', async () => {
  const campaign = await world.fundedCampaign();
  const entries = () => bayana.db('entries').where({ campaignId: campaign.id });
  const [entry] = await entries();
  await assert.rejects(entries().update({ amountTzs: 1 }), /only be added to/);
  await assert.rejects(entries().delete(), /only be added to/);
  const bypass = bayana.env.DATABASE_URL
    ? 'truncate entries'
    : 'insert or replace into entries select * from entries';
  await assert.rejects(bayana.db.raw(bypass), /only be added to/);
  await assert.rejects(
    bayana
      .db('entries')
      .insert({ ...entry, seq: 2, hash: 'other', amountTzs: 1.5 }),
  );
  assert.deepEqual(await entries(), [entry]);
});
