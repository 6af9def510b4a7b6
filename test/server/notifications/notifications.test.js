import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { eventually, ok, startBayana } from '../../support/index.js';
import { failures, pushes } from './pushAdapter.js';

const bayana = await startBayana({
  env: { PUSH_ADAPTER: path.join(import.meta.dirname, 'pushAdapter.js') },
});
after(() => bayana.close());

const owner = await bayana.signIn();
const campaign = await bayana.openCampaign(owner);

const register = (person, token) =>
  ok(person.post('/me/push-tokens', { token, platform: 'android' }));
const tokensOf = ({ id }) =>
  bayana.db('pushTokens').where({ userId: id }).pluck('token');
const allSent = column =>
  eventually(
    async () =>
      !(await bayana.db('notifications').whereNotNull(column).first()),
  );

test('notifications are counted until read, singly or all at once, by their user alone', async () => {
  const donor = await bayana.signIn();
  const inbox = () => ok(donor.get('/notifications?limit=1'));
  await bayana.donate(donor, campaign);
  const donation = await bayana.donate(donor, campaign, { amountTzs: 5000 });

  const {
    items: [{ id, createdAt, ...newest }],
  } = await inbox();
  assert.deepEqual(newest, {
    userId: donor.id,
    type: 'donation.succeeded',
    targetId: donation.id,
    campaignId: campaign.id,
    subject: campaign.title,
    amountTzs: 5000,
    reason: null,
    read: false,
  });

  for (const [reader, body, unreadCount] of [
    [owner, { ids: [id] }, 2],
    [donor, { ids: [] }, 2],
    [donor, { ids: [id] }, 1],
    [donor, undefined, 0],
  ]) {
    assert.equal((await reader.post('/notifications/read', body)).status, 204);
    const now = await inbox();
    assert.deepEqual(
      [now.unreadCount, now.items[0].read],
      [unreadCount, unreadCount < 2],
    );
  }
});

test("a late success is texted once in the donor's language, through a failure and a restart", async () => {
  const donor = await bayana.signIn({ language: 'sw' });
  const { reference } = await bayana.startDonation(donor, campaign);
  await bayana.aggregator.decline(reference);
  bayana.sms.failNext();
  await bayana.aggregator.approve(reference);
  await bayana.restart();

  await allSent('textAt');
  assert.deepEqual(
    bayana.sms
      .messages(donor.phone)
      .slice(1)
      .map(({ text }) => text),
    [`Bayana: Mchango wako wa TSh 10,000 umepokelewa (${campaign.code}).`],
  );
});

test("the push adapter gets each notification once with the user's tokens, even after failing", async () => {
  const donor = await bayana.signIn();
  const otherDevice = await bayana.signIn({ phone: donor.phone });
  await allSent('pushAt');
  await register(donor, 'live-token');
  await register(otherDevice, 'dead-token');
  failures.push(new Error('The provider is down'));
  const donation = await bayana.donate(donor, campaign);

  await allSent('pushAt');
  assert.deepEqual(
    pushes.map(({ notification, tokens }) => [
      notification.targetId,
      notification.text,
      tokens.map(({ token }) => token).sort(),
    ]),
    [
      [
        donation.id,
        'Your donation of TSh 10,000 was received',
        ['dead-token', 'live-token'],
      ],
    ],
  );
  assert.deepEqual([failures, await tokensOf(donor)], [[], ['live-token']]);
});

test('a push token follows whoever holds the phone, and goes at sign-out', async () => {
  const [lender, borrower] = [await bayana.signIn(), await bayana.signIn()];
  await register(lender, 'older-token');
  await register(lender, 'shared-token');
  await register(borrower, 'shared-token');
  assert.deepEqual(
    [await tokensOf(lender), await tokensOf(borrower)],
    [[], ['shared-token']],
  );

  await ok(borrower.post('/auth/sign-out'));
  assert.deepEqual(await tokensOf(borrower), []);
});
