import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eastAfricaDate } from '#core/dates.js';
import { serveOnLoopback } from '../../../dev/support/loopback.js';
import { openAggregator } from '../../../server/adapters/aggregator/index.js';
import { runCommand } from '../../support/index.js';
import { startWorld, successOf } from './world.js';

const { bayana, aggregator, owner, donor, read, exceptionsOf } =
  await startWorld();
const campaign = await bayana.openCampaign(owner);

for (const oddity of [
  { feeTzs: '' },
  { at: 1_799_314_200 },
  { reason: 0 },
  { amountTzs: '10,000.00' },
]) {
  test(`a success with ${JSON.stringify(oddity)} is booked`, async () => {
    const donation = await bayana.startDonation(donor, campaign);
    const { status } = await aggregator.sendWebhook(
      successOf(donation, oddity),
    );
    assert.equal(status, 200);
    assert.equal((await read(donation)).status, 'succeeded');
  });
}

test('a fee quoted with cents is charged in whole shillings', async t => {
  const bridge = await serveOnLoopback((_req, res) =>
    res.end('{"feeTzs": "642.50"}'),
  );
  t.after(bridge.close);
  const { quote } = await openAggregator({
    ...bayana.server.services.settings,
    AGGREGATOR_URL: bridge.url,
  });
  assert.deepEqual(await quote({ network: 'mpesa', amountTzs: 10_000 }), {
    feeTzs: 642,
  });
});

/** Reports one trouble, has staff close it, and reports another twice. Gives what is then open. */
async function openAfter(first, second) {
  await aggregator.sendWebhook(first);
  const [{ id }] = await exceptionsOf(first);
  await bayana.review('exception', id, 'approve', 'Dealt with');
  await aggregator.sendWebhook(second);
  await aggregator.sendWebhook(second);
  return (await exceptionsOf(second)).map(({ reportedStatus, reportedTzs }) => [
    reportedStatus,
    reportedTzs,
  ]);
}

test('closing an exception about a pending payment does not hide its money when it moves', async () => {
  const stray = successOf({ reference: 'STRAY1', amountTzs: 7000 });
  assert.deepEqual(await openAfter({ ...stray, status: 'pending' }, stray), [
    ['succeeded', 7000],
  ]);
});

test('closing an exception about one part refund does not hide the next', async () => {
  const donation = await bayana.donate(donor, campaign);
  const refund = amountTzs =>
    successOf(donation, {
      providerRef: donation.providerRef,
      status: 'reversed',
      amountTzs,
    });
  assert.deepEqual(await openAfter(refund(2000), refund(3000)), [
    ['reversed', 3000],
  ]);
});

test('reconcile reads no webhook, so it does not ask for their secret', async () => {
  const { stdout, stderr } = await runCommand(['reconcile', eastAfricaDate()], {
    ...bayana.env,
    AGGREGATOR_SECRET: '',
  });
  assert.match(stdout, /Payments on the statement/, stderr);
});
