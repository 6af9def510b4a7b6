import assert from 'node:assert/strict';
import { test } from 'node:test';
import { now, secondsFromNow } from '../../../server/clock.js';
import {
  donationBody,
  eventually,
  newPhone,
  ok,
  refused,
  withKey,
} from '../../support/index.js';
import { atOnce, startWorld } from './world.js';

const world = await startWorld({
  RECHECK_AFTER_S: '1',
  PROMPTS_PER_10_MIN: '5',
});
const { bayana, aggregator, owner, staff, read, becomes, assertTotals } = world;

const alter = ({ id }, columns) =>
  bayana.db('donations').where({ id }).update(columns);
const search = async (q, more = '') =>
  ok(staff.get(`/staff/payments?q=${encodeURIComponent(q)}${more}`));

async function pendingDonation() {
  const [campaign, donor] = [
    await bayana.openCampaign(owner),
    await bayana.signIn(),
  ];
  return {
    campaign,
    donor,
    donation: await bayana.startDonation(donor, campaign),
  };
}

test('an unanswered prompt expires after ten minutes, and a late success is still booked', async () => {
  const { campaign, donation } = await pendingDonation();
  assert.equal(
    Math.round(
      (Date.parse(donation.expiresAt) - Date.parse(donation.createdAt)) /
        60_000,
    ),
    10,
  );
  await alter(donation, { expiresAt: now() });
  await becomes(donation, 'expired');
  await assertTotals(campaign, { seq: 0 });

  await aggregator.approve(donation.reference);
  await assertTotals(campaign, { raisedTzs: 10_000 });
  const [{ history }] = (await search(donation.reference.toLowerCase())).items;
  assert.deepEqual(
    history.map(({ status }) => status),
    ['initiated', 'pending', 'expired', 'succeeded'],
  );
});

test('a lost success is asked for again, and a lost failure is taken at its word', async () => {
  const [paid, declined] = [
    (await pendingDonation()).donation,
    (await pendingDonation()).donation,
  ];
  await aggregator.approve(paid.reference, { callback: 'lost' });
  await aggregator.decline(declined.reference, 'insufficient_funds', {
    callback: 'lost',
  });
  await becomes(paid, 'succeeded');
  await becomes(declined, 'failed');
  assert.equal((await read(declined)).reason, 'insufficient_funds');
});

test('a success that two resends do not confirm is not booked, and goes to staff', async () => {
  const { campaign, donation } = await pendingDonation();
  aggregator.misbehave('resend', 'ignore', { times: Infinity });
  await aggregator.approve(donation.reference, { callback: 'lost' });
  await eventually(async () =>
    assert.deepEqual(await world.exceptionKindsOf(donation), ['unconfirmed']),
  );
  assert.ok(
    aggregator.calls('resend', { reference: donation.reference }).length >= 2,
  );
  await assertTotals(campaign, { seq: 0 });
});

test('a donation is asked about for a day, and its prompt is never resent by a job', async () => {
  const [campaign, donor] = [
    await bayana.openCampaign(owner),
    await bayana.signIn(),
  ];
  aggregator.misbehave('collections', 'error');
  const { donationId: id } = await refused(
    donor.post('/donations', donationBody(donor, campaign), withKey()),
    503,
    'payment_unavailable',
  );
  await alter({ id }, { createdAt: secondsFromNow(-86_400) });
  await eventually(
    async () =>
      (await bayana.db('donations').where({ id }).first()).recheckAt === null,
  );
  const { reference } = await read({ id });
  assert.ok(aggregator.calls('status', { reference }).length > 0);
  assert.equal(aggregator.calls('collections', { reference }).length, 1);
});

test("staff's recheck finds a reversal whose webhook was lost", async () => {
  const { donation } = await pendingDonation();
  await aggregator.approve(donation.reference);
  await aggregator.reverse(donation.reference, { callback: 'lost' });
  assert.equal(
    (await staff.post(`/staff/payments/${donation.reference}/recheck`)).status,
    202,
  );
  await becomes(donation, 'reversed');
  await refused(
    staff.post('/staff/payments/BYNOSUCH/recheck'),
    404,
    'not_found',
  );
});

test('staff find a payment by whatever its payer can tell them', async () => {
  const { campaign, donor, donation: first } = await pendingDonation();
  const second = await bayana.donate(donor, campaign, {
    payerPhone: newPhone(),
  });
  const idsOf = page => page.items.map(({ id }) => id);
  for (const q of [
    second.payerPhone.replace('+255', '0'),
    second.providerRef,
    second.receipt.number.toLowerCase(),
  ]) {
    assert.deepEqual(idsOf(await search(q)), [second.id], q);
  }
  const page = await search(donor.phone, '&limit=1');
  const rest = await search(donor.phone, `&cursor=${page.nextCursor}`);
  assert.deepEqual(
    [idsOf(page), idsOf(rest), rest.nextCursor],
    [[second.id], [first.id], null],
  );
  assert.deepEqual(idsOf(await search("%' or 1=1")), []);
});

test('unpaid prompts are limited for each user and for each number, and paid ones are not', async () => {
  const campaign = await bayana.openCampaign(owner);
  const [pest, accomplice, payerPhone] = [
    await bayana.signIn(),
    await bayana.signIn(),
    newPhone(),
  ];
  const prompt = (user, fields) =>
    user.post('/donations', donationBody(user, campaign, fields), withKey());

  const replies = await atOnce(8, () => prompt(pest, { payerPhone }));
  assert.deepEqual(
    replies.map(({ status }) => status).sort(),
    [201, 201, 201, 201, 201, 429, 429, 429],
  );
  assert.ok(
    replies.find(({ status }) => status === 429).headers.get('retry-after') > 0,
  );
  await refused(prompt(pest), 429, 'rate_limited');
  await refused(prompt(accomplice, { payerPhone }), 429, 'rate_limited');

  await aggregator.approve(
    replies.find(({ status }) => status === 201).body.reference,
  );
  await ok(prompt(pest, { payerPhone }));
});

test('a donor counts towards featured for a week after their newest donation', async () => {
  const { campaign, donor, donation } = await pendingDonation();
  const recentDonors = async () =>
    (await bayana.db('campaigns').where({ id: campaign.id }).first())
      .recentDonorCount;
  await aggregator.approve(donation.reference);
  assert.equal(await recentDonors(), 1);

  await alter(donation, { settledAt: secondsFromNow(-8 * 86_400) });
  await bayana
    .db('donors')
    .where({ campaignId: campaign.id })
    .update({ recentUntil: now() });
  await eventually(async () => (await recentDonors()) === 0);
  const again = await bayana.donate(donor, campaign);
  assert.equal(await recentDonors(), 1);
  await aggregator.reverse(again.reference);
  assert.equal(await recentDonors(), 0);
  await assertTotals(campaign, { donorCount: 1 });
});
