import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../../../server/features.js';
import { version } from '../../../server/operations/index.js';
import {
  createClient,
  createDatabase,
  donationBody,
  eventually,
  ok,
  refused,
  runCommand,
  startBayana,
  watch,
  withKey,
} from '../../support/index.js';
import { onFreePort } from '../../support/processes.js';

test('serve names every missing or bad setting, and never its value', async () => {
  const { code, stderr } = await runCommand(['serve'], {
    PORT: 'eighty',
    TOKEN_SECRET: 'too-short',
    DATABASE_URL: 'mysql://x',
  });
  assert.equal(code, 1);
  for (const name of [
    'PORT',
    'PUBLIC_URL',
    'TOKEN_SECRET',
    'DATABASE_URL',
    'SMS_URL',
    'AGGREGATOR_URL',
    'AGGREGATOR_TOKEN',
    'AGGREGATOR_SECRET',
  ]) {
    assert.match(stderr, new RegExp(`^  ${name} `, 'm'));
  }
  assert.ok(!stderr.includes('too-short'));
});

test('a command pointed at a folder with no database says so, and does not pass', async context => {
  const { env, drop } = await createDatabase(null);
  context.after(drop);
  const { code, stderr } = await runCommand(['audit'], env);
  assert.deepEqual([code, /no database/.test(stderr)], [1, true]);
});

test('--version and --help need no settings', async () => {
  assert.equal((await runCommand(['--version'])).stdout.trim(), version);
  const { stdout } = await runCommand(['--help']);
  for (const command of [
    'serve',
    'staff',
    'account',
    'audit',
    'verify',
    'reconcile',
    'backup',
    'restore',
    'check-adapter',
  ]) {
    assert.match(stdout, new RegExp(`^  ${command} `, 'm'));
  }
});

test('on SIGTERM the server finishes the request that it took, and exits 0', async context => {
  const bayana = await startBayana({ spawn: true });
  context.after(() => bayana.close());
  const person = await bayana.signIn();
  const campaign = await bayana.openCampaign(person);
  await watch(bayana, campaign);

  const until = eventually(() => bayana.server.output().includes('"stopping"'));
  bayana.aggregator.misbehave('collections', 'heldAfterTaking', { until });
  const reply = person.post(
    '/donations',
    donationBody(person, campaign),
    withKey(),
  );
  await eventually(() => bayana.aggregator.payments().length === 1);
  assert.equal(await bayana.server.stop('SIGTERM'), 0);
  assert.equal((await ok(reply)).status, 'pending');
});

test('metrics are on their own port only, and the API describes each of its routes', async context => {
  const bayana = await onFreePort(port =>
    startBayana({ env: { METRICS_PORT: String(port) } }),
  );
  context.after(() => bayana.close());
  const api = await ok(bayana.nobody.get('/openapi.json'));
  assert.equal(
    Object.values(api.paths).flatMap(Object.keys).length,
    routes.length,
  );
  const donation =
    api.paths['/donations'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(donation.properties.amountTzs, {
    type: 'integer',
    minimum: 1_000,
    maximum: 5_000_000,
  });
  assert.deepEqual(donation.required, [
    'campaignId',
    'amountTzs',
    'network',
    'payerPhone',
  ]);

  await refused(bayana.nobody.get('/metrics'), 404, 'not_found');
  const metrics = await ok(
    createClient(`http://127.0.0.1:${bayana.env.METRICS_PORT}`).get('/metrics'),
  );
  assert.ok(
    metrics.includes(
      'bayana_request_seconds_count{route="GET /openapi.json",status="200"} 1',
    ),
  );
  assert.ok(metrics.includes('bayana_open_exceptions 0'));
});
