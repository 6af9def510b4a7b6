import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eastAfricaDate } from '#core/dates.js';
import { donationBody, ok, refused, withKey } from '../../support/index.js';
import { atOnce, startWorld } from './world.js';

const { bayana, aggregator, owner, donor, read, assertTotals } =
  await startWorld({ SUPPORT_CONTACT: 'help@example.com' });
const pay = (campaign, fields, key = withKey(), payer = donor) =>
  payer.post('/donations', donationBody(payer, campaign, fields), key);

test('a donation is pending until its webhook, and then has a receipt', async () => {
  const campaign = await bayana.openCampaign(owner);
  const { status, body: donation } = await pay(campaign, {
    payerPhone: '0754 000 111',
  });
  assert.deepEqual(
    [status, donation.status, donation.payerPhone],
    [201, 'pending', '+255754000111'],
  );
  assert.match(donation.reference, /^[A-Z0-9]{1,20}$/);
  assert.equal(donation.supportContact, 'help@example.com');
  assert.deepEqual(await read(donation), donation);
  await assertTotals(campaign, { raisedTzs: 0, seq: 0 });

  await aggregator.approve(donation.reference);
  const { receipt } = await read(donation);
  assert.equal(receipt.number, `${campaign.code}-1`);
  assert.equal(
    (await ok(bayana.nobody.get(`/entries/${receipt.hash}`))).ref,
    donation.id,
  );
  await assertTotals(campaign, {
    raisedTzs: 10_000,
    donorCount: 1,
    hash: receipt.hash,
  });
});

test('ten taps on Pay send one prompt', async () => {
  const campaign = await bayana.openCampaign(owner);
  const key = withKey();
  const replies = await atOnce(10, () => pay(campaign, {}, key));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    ...Array(9).fill(200),
    201,
  ]);
  assert.equal(
    new Set(replies.map(({ body }) => body.id + body.status)).size,
    1,
  );
  assert.equal(
    aggregator.calls('collections', { reference: replies[0].body.reference })
      .length,
    1,
  );
});

test('a key belongs to one user and one request, and outlasts the campaign', async () => {
  const campaign = await bayana.openCampaign(owner);
  const key = withKey();
  const first = await ok(pay(campaign, {}, key));
  await refused(
    pay(campaign, { amountTzs: 20_000 }, key),
    409,
    'idempotency_conflict',
  );
  assert.equal((await pay(campaign, {}, key, owner)).status, 201);

  await ok(owner.post(`/campaigns/${campaign.id}/pause`));
  const sameInOtherWords = {
    payerPhone: donor.phone.replace('+255', '0'),
    anonymous: false,
    message: null,
  };
  assert.equal((await ok(pay(campaign, sameInOtherWords, key))).id, first.id);
  await refused(pay(campaign), 409, 'wrong_state');
});

test('bad input is refused by field, and changes nothing', async () => {
  const campaign = await bayana.openCampaign(owner);
  const callsBefore = aggregator.calls('collections').length;
  const badValues = {
    amountTzs: [999, 5_000_001, 1000.5, -1000, '10000', null],
    network: ['tigo', undefined],
    payerPhone: ['022 211 2345', '+254712345678'],
    message: ['x'.repeat(201), 5],
    anonymous: ['yes'],
    campaignId: [7],
  };
  for (const [name, values] of Object.entries(badValues)) {
    for (const value of values) {
      const { fields } = await refused(
        pay(campaign, { [name]: value }),
        422,
        'invalid',
      );
      assert.deepEqual(Object.keys(fields), [name]);
    }
  }
  for (const key of [{}, withKey('short'), withKey('k'.repeat(101))]) {
    assert.ok(
      (await refused(pay(campaign, {}, key), 422, 'invalid')).fields[
        'Idempotency-Key'
      ],
    );
  }
  await refused(
    donor.post('/donations', '{"amountTzs":', withKey()),
    400,
    'malformed',
  );
  await refused(pay({ id: 'nosuchcampaign' }), 404, 'not_found');
  await refused(pay(await bayana.submitCampaign(owner)), 404, 'not_found');

  assert.equal(aggregator.calls('collections').length, callsBefore);
  assert.deepEqual(
    await bayana.db('donations').where({ campaignId: campaign.id }),
    [],
  );
});

test("the limits are ours, within each network's own", async () => {
  const campaign = await bayana.openCampaign(owner);
  const { items } = await ok(bayana.nobody.get('/networks'));
  assert.deepEqual(
    items.find(({ network }) => network === 'halopesa'),
    { network: 'halopesa', minTzs: 1_000, maxTzs: 3_000_000 },
  );
  await ok(pay(campaign, { amountTzs: 1_000 }));
  await ok(pay(campaign, { amountTzs: 5_000_000, message: '🙏'.repeat(200) }));
  const overLimit = pay(
    campaign,
    { network: 'halopesa', amountTzs: 3_000_001 },
    { ...withKey(), 'accept-language': 'sw' },
  );
  assert.equal(
    (await refused(overLimit, 422, 'invalid')).fields.amountTzs,
    'Kiasi cha juu ni TSh 3,000,000.',
  );
});

test('a refusal fails the donation, with its reason', async () => {
  aggregator.misbehave('collections', 'refuse', { reason: 'limit_exceeded' });
  const { status, body } = await pay(await bayana.openCampaign(owner));
  assert.deepEqual(
    [status, body.status, body.reason],
    [201, 'failed', 'limit_exceeded'],
  );
});

for (const how of [
  'error',
  'errorAfterTaking',
  'disconnectAfterTaking',
  'garbledAfterTaking',
]) {
  test(`after "${how}" the outcome is unknown, and a retry reuses the reference`, async () => {
    const campaign = await bayana.openCampaign(owner);
    const key = withKey();
    aggregator.misbehave('collections', how);
    const { donationId } = await refused(
      pay(campaign, {}, key),
      503,
      'payment_unavailable',
    );
    const { status, reference } = await read({ id: donationId });
    assert.equal(status, 'initiated');

    const retry = await pay(campaign, {}, key);
    assert.deepEqual(
      [retry.status, retry.body.id, retry.body.status],
      [200, donationId, 'pending'],
    );
    const [first, second] = aggregator.calls('collections', { reference });
    assert.equal(first.uuid, second.uuid);
  });
}

test('a webhook that comes before the reply is not undone by it', async () => {
  aggregator.misbehave('collections', 'callbackFirst');
  const donation = await ok(pay(await bayana.openCampaign(owner)));
  assert.deepEqual([donation.status, donation.receipt.seq], ['succeeded', 1]);
});

test("the dashboard and the donor's history add up what was credited", async () => {
  const campaign = await bayana.openCampaign(owner);
  const giver = await bayana.signIn();
  await bayana.donate(giver, campaign, { amountTzs: 5_000 });
  await bayana.donate(giver, campaign, { amountTzs: 7_000 });
  await aggregator.reverse((await bayana.donate(giver, campaign)).reference);
  await bayana.startDonation(giver, campaign);

  const history = await ok(giver.get('/me/donations'));
  assert.deepEqual(
    history.items.map(({ status }) => status),
    ['pending', 'reversed', 'succeeded', 'succeeded'],
  );
  assert.deepEqual(history.totals, {
    givenTzs: 12_000,
    donationCount: 2,
    campaignCount: 1,
  });

  const { totals, daily } = await ok(
    owner.get(`/campaigns/${campaign.id}/dashboard`),
  );
  assert.deepEqual([totals.raisedTzs, totals.donorCount], [12_000, 1]);
  assert.equal(
    daily.reduce((sum, day) => sum + day.amountTzs, 0),
    12_000,
  );
  assert.equal(daily[0].date, eastAfricaDate(history.items[3].settledAt));
});
