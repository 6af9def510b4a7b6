import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  donationBody,
  eventually,
  ok,
  refused,
  startBayana,
  watch,
  withKey,
} from '../../support/index.js';
import { startPostgres } from '../../support/postgres.js';

const skip = !process.env.TEST_DATABASE_URL && 'runs with the PostgreSQL tests';

test(
  'two processes answer 503 while PostgreSQL restarts, and their watchers catch up',
  { skip },
  async t => {
    const postgres = await startPostgres();
    const starting = startBayana({
      spawn: true,
      postgresUrl: postgres.url,
      env: { LOG_LEVEL: 'silent' },
    });
    t.after(() =>
      starting.then(started => started.close()).finally(postgres.close),
    );
    const bayana = await starting;
    const { aggregator } = bayana;
    const servers = [bayana.server, await bayana.addProcess()];
    const donor = await bayana.signIn();
    const campaign = await bayana.openCampaign(await bayana.signIn());
    const watchers = await Promise.all(
      servers.map(server => watch(server, campaign)),
    );
    const allSee = raisedTzs =>
      Promise.all(
        watchers.map(watcher =>
          watcher.frame(({ totals }) => totals.raisedTzs === raisedTzs),
        ),
      );
    const { id, reference } = await bayana.startDonation(donor, campaign, {
      amountTzs: 10_000,
    });

    await postgres.stop();
    try {
      assert.equal((await aggregator.approve(reference)).status, 503);
      for (const client of servers.map(donor.at)) {
        assert.equal((await client.get('/health')).status, 503);
        await refused(client.get('/me'), 503, 'busy');
        await refused(client.get(`/campaigns/${campaign.id}`), 503, 'busy');
        await refused(
          client.post('/auth/refresh', { refreshToken: donor.refreshToken }),
          503,
          'busy',
        );
        await refused(
          client.post('/donations', donationBody(donor, campaign), withKey()),
          503,
          'busy',
        );
      }
    } finally {
      await postgres.start();
    }

    await eventually(
      async () => (await aggregator.resend(reference)).status === 200,
    );
    for (const frame of await allSee(10_000)) {
      assert.deepEqual(
        frame.donations.map(item => item.id),
        [id],
      );
    }
    for (const client of servers.map(donor.at))
      await eventually(() => ok(client.get('/me')));
    await bayana.donate(donor, campaign, { amountTzs: 5000 });
    await allSee(15_000);
    assert.equal((await bayana.run('audit')).code, 0);
  },
);
