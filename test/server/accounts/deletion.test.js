import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  donationBody,
  eventually,
  ok,
  refused,
  startBayana,
  withKey,
} from '../../support/index.js';
import { liveFullLife } from './fullLife.js';

const bayana = await startBayana();
after(() => bayana.close());

const tableNames = () =>
  bayana.env.DATABASE_URL
    ? bayana.db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')
    : bayana.db('sqlite_master').where({ type: 'table' }).pluck('name');

/** Each `table.column` in the whole database that holds a match. */
async function placesOf(pattern) {
  const places = new Set();
  for (const table of await tableNames()) {
    for (const [column, value] of (await bayana.db(table)).flatMap(
      Object.entries,
    )) {
      if (pattern.test(value)) places.add(`${table}.${column}`);
    }
  }
  return [...places];
}

test('deletion waits for a donation in flight, for money available and for money reserved', async () => {
  const owner = await bayana.signIn();
  const campaign = await bayana.openCampaign(owner);
  async function assertBlocked(availableTzs, pendingTzs) {
    const expected = [
      { id: campaign.id, title: campaign.title, availableTzs, pendingTzs },
    ];
    assert.deepEqual(
      (await refused(owner.delete('/me'), 409, 'balance_remaining')).campaigns,
      expected,
    );
    assert.deepEqual(
      (await ok(owner.get('/me/deletion-blockers'))).items,
      expected,
    );
  }

  const donation = await bayana.startDonation(await bayana.signIn(), campaign);
  await assertBlocked(0, 0);
  await bayana.aggregator.approve(donation.reference);
  await assertBlocked(10_000, 0);
  const withdrawal = await bayana.sendWithdrawal(owner, campaign, 10_000);
  await assertBlocked(0, 10_000);
  await bayana.aggregator.approve(withdrawal.reference);
  await ok(owner.delete('/me'));
});

test('after a full life', async t => {
  const life = await liveFullLife(bayana);
  const { person, other, campaign, traces } = life;

  await t.test(
    'the copy of their data has every part of it, and nothing of their donors',
    async () => {
      const { exportedAt, user, ...lists } = await ok(person.get('/me/export'));
      assert.deepEqual([user.id, user.phone], [person.id, person.phone]);
      const { notifications, actions, ...counts } = Object.fromEntries(
        Object.entries(lists).map(([name, rows]) => [name, rows.length]),
      );
      assert.ok(notifications > 0 && actions > 0);
      assert.deepEqual(counts, {
        devices: 1,
        pushTokens: 1,
        wallets: 3,
        donations: 2,
        campaigns: 3,
        withdrawals: 2,
        updates: 1,
        orgs: 1,
        files: 5,
        reports: 1,
      });
      for (const othersDetail of [
        other.id,
        other.phone,
        other.user.displayName,
      ])
        assert.ok(!JSON.stringify(lists).includes(othersDetail));
    },
  );

  await t.test(
    'deletion leaves their name, e-mail and numbers in no table',
    async () => {
      assert.ok((await placesOf(traces)).length > 20);
      await ok(person.delete('/me'));
      await bayana.aggregator.approve(life.unpaid.reference);
      assert.deepEqual(await placesOf(traces), []);
    },
  );

  await t.test(
    'they are signed out, and their number starts afresh',
    async () => {
      await refused(person.get('/me'), 401, 'unauthenticated');
      await refused(
        bayana.nobody.post('/auth/refresh', person),
        401,
        'unauthenticated',
      );
      const again = await bayana.signIn({
        phone: person.phone,
        displayName: null,
      });
      assert.deepEqual(
        [again.id === person.id, again.user.displayName],
        [false, null],
      );
      assert.deepEqual((await ok(again.get('/me/donations'))).items, []);
    },
  );

  await t.test(
    'the feed keeps their amounts with no name, and staff still find the reference',
    async () => {
      const { donations, raisedTzs } = await ok(
        other.get(`/campaigns/${life.othersCampaign.id}`),
      );
      assert.deepEqual(
        donations.map(({ donorName }) => donorName),
        [null, 'Test Neighbour', null],
      );
      assert.equal(raisedTzs, 30_000);
      const staff = await bayana.signInStaff();
      assert.equal(
        (await ok(staff.get(`/staff/payments?q=${life.gift.reference}`)))
          .items[0].amountTzs,
        10_000,
      );
    },
  );

  await t.test(
    'their donors keep the story, the trace and the receipts',
    async () => {
      const { status, title, ownerName, photos } = await ok(
        other.get(`/campaigns/${campaign.id}`),
      );
      assert.deepEqual(
        [status, title, ownerName],
        ['ended', 'Surgery for […]', null],
      );
      assert.equal(
        (await ok(other.get(`/donations/${life.received.id}/trace`))).spent[0]
          .amountTzs,
        4000,
      );

      await eventually(() =>
        refused(other.get(life.unapproved.photos[0].url), 404, 'not_found'),
      );
      for (const url of [
        photos[0].url,
        life.update.receipts[0].url,
        `/c/${campaign.code}`,
        `/campaigns/${campaign.id}/statement.pdf`,
      ])
        await ok(other.get(url));
    },
  );

  await t.test(
    'what was never published stays out of sight, and the audit passes',
    async () => {
      await refused(
        bayana.nobody.get(`/campaigns/${life.unapproved.id}`),
        404,
        'not_found',
      );
      assert.deepEqual((await ok(bayana.nobody.get('/orgs'))).items, []);
      const { code, stdout, stderr } = await bayana.run('audit');
      assert.equal(code, 0, stdout + stderr);
    },
  );
});

test("a number leaves someone else's unsent donation too, which can still be retried", async () => {
  const [payer, donor] = [await bayana.signIn(), await bayana.signIn()];
  const [body, key] = [
    donationBody(payer, await bayana.openCampaign(donor)),
    withKey(),
  ];
  bayana.aggregator.misbehave('collections', 'error');
  await refused(
    donor.post('/donations', body, key),
    503,
    'payment_unavailable',
  );

  await ok(payer.delete('/me'));
  assert.deepEqual([...(await placesOf(new RegExp(payer.phone.slice(4))))], []);

  const { reference } = await ok(donor.post('/donations', body, key));
  assert.equal(bayana.aggregator.payment(reference).phone, payer.phone);
});
