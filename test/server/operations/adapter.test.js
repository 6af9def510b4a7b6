import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import express from 'express';
import { startAggregator } from '../../../dev/aggregator/index.js';
import { serveOnLoopback } from '../../../dev/support/loopback.js';
import {
  newPhone,
  ok,
  refused,
  runCommand,
  startBayana,
} from '../../support/index.js';

const orders = new Map();
const madeUpAggregator = await serveOnLoopback(
  express()
    .use(express.json())
    .post('/order', ({ body }, res) => {
      res.status(orders.has(body.orderId) ? 409 : 200).json({});
      if (!orders.has(body.orderId))
        orders.set(body.orderId, { ...body, state: 'QUEUED' });
    })
    .post('/query', ({ body }, res) =>
      res
        .status(orders.has(body.orderId) ? 200 : 404)
        .json(orders.get(body.orderId) ?? {}),
    )
    .post('/tariff', (_req, res) => res.json({ charge: '700.00' }))
    .post('/report', (_req, res) =>
      res.json({ orders: [...orders.values()], hasMore: false }),
    ),
);
const exampleSettings = {
  AGGREGATOR_ADAPTER: path.join(
    import.meta.dirname,
    '../../../docs/examples/aggregator-adapter.js',
  ),
  EXAMPLE_URL: madeUpAggregator.url,
  EXAMPLE_KEY: 'key',
};
after(() => madeUpAggregator.close());

test("the manual's example adapter takes a donation, and believes no callback unchecked", async context => {
  const bayana = await startBayana({
    env: { ...exampleSettings, AGGREGATOR_URL: '', AGGREGATOR_SECRET: '' },
  });
  context.after(() => bayana.close());
  const person = await bayana.signIn();
  const wallet = await bayana.addWallet(person, { accountName: 'Test Person' });
  await bayana.review('wallet', wallet.id);
  const campaign = await bayana.openCampaign(person, {
    payoutWalletId: wallet.id,
  });
  const { reference } = await bayana.startDonation(person, campaign);
  const callBack = orderId =>
    bayana.nobody.post('/webhooks/aggregator', { orderId, state: 'SETTLED' });

  await refused(callBack('BYFORGED'), 401, 'bad_signature');
  await ok(callBack(reference));
  assert.equal((await bayana.totalsOf(campaign)).raisedTzs, 0);
  Object.assign(orders.get(reference), { state: 'SETTLED', receiptNo: 81234 });
  await ok(callBack(reference));
  assert.equal((await bayana.totalsOf(campaign)).raisedTzs, 10_000);

  const check = await bayana.run(
    'check-adapter',
    '--phone',
    newPhone(),
    '--collect',
    '1,000',
  );
  assert.equal(check.code, 0, check.stdout);
});

test('check-adapter moves money only when told to, and names what fails', async context => {
  const aggregator = await startAggregator({});
  context.after(() => aggregator.close());
  const env = {
    AGGREGATOR_URL: aggregator.url,
    AGGREGATOR_TOKEN: aggregator.token,
    AGGREGATOR_SECRET: aggregator.secret,
  };
  const wallet = ['--phone', newPhone()];

  const harmless = await runCommand(['check-adapter', ...wallet], env);
  assert.deepEqual(
    [harmless.code, aggregator.payments()],
    [0, []],
    harmless.stdout + harmless.stderr,
  );

  const paying = [
    'check-adapter',
    ...wallet,
    '--pay-out',
    '1000',
    '--name',
    'Test Person',
  ];
  assert.equal(
    (await runCommand(paying, { ...env, PUBLIC_URL: aggregator.url })).code,
    0,
  );
  assert.deepEqual(
    aggregator.payments().map(({ kind }) => kind),
    ['payout'],
  );

  const refusedToken = await runCommand(['check-adapter'], {
    ...env,
    AGGREGATOR_TOKEN: 'wrong',
  });
  assert.equal(refusedToken.code, 1);
  assert.match(refusedToken.stdout, /FAILED +networks: .*401/);
});
