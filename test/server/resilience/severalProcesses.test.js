import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  createClient,
  createDatabase,
  donationBody,
  eventually,
  newPhone,
  ok,
  runCommand,
  spawnServer,
  startBayana,
  watch,
  withKey,
} from '../../support/index.js';

let bayana;
let servers;
let owner;
let donor;

before(async () => {
  bayana = await startBayana({ spawn: true, env: { JOB_INTERVAL_MS: '20' } });
  servers = [bayana.server, await bayana.addProcess()];
  [owner, donor] = await Promise.all([bayana.signIn(), bayana.signIn()]);
});
after(() => bayana.close());

const overBoth = (count, send) =>
  Promise.all(
    Array.from({ length: count }, (_, turn) => send(servers[turn % 2], turn)),
  );

const webhookAt = server => ({ url: `${server.url}/webhooks/aggregator` });

async function fundedCampaign() {
  const campaign = await bayana.openCampaign(owner);
  await bayana.donate(donor, campaign, { amountTzs: 500_000 });
  return campaign;
}

test('twenty withdrawal requests over two processes open one', async () => {
  const campaign = await fundedCampaign();
  const body = {
    campaignId: campaign.id,
    walletId: campaign.payoutWalletId,
    amountTzs: 10_000,
  };

  const answers = await overBoth(20, server =>
    owner.at(server).post('/withdrawals', body),
  );

  assert.deepEqual(
    answers.map(answer => answer.body.error?.code ?? answer.status).sort(),
    [201, ...Array(19).fill('withdrawal_open')],
  );
  const { pendingTzs, availableTzs } = await bayana.totalsOf(campaign);
  assert.deepEqual([pendingTzs, availableTzs], [10_000, 490_000]);
});

test('taps and webhook copies spread over two processes prompt once and credit once', async () => {
  const campaign = await bayana.openCampaign(owner);
  const body = donationBody(donor, campaign, { payerPhone: newPhone() });
  const key = withKey();

  const taps = await overBoth(10, server =>
    ok(donor.at(server).post('/donations', body, key)),
  );
  const { payment } = await bayana.aggregator.approve(taps[0].reference, {
    callback: 'lost',
  });
  const copies = await overBoth(50, server =>
    bayana.aggregator.sendWebhook(payment, webhookAt(server)),
  );

  assert.equal(
    bayana.aggregator.payments({ phone: body.payerPhone }).length,
    1,
  );
  assert.deepEqual(new Set(copies.map(({ status }) => status)), new Set([200]));
  const { raisedTzs, seq } = await bayana.totalsOf(campaign);
  assert.deepEqual([raisedTzs, seq], [body.amountTzs, 1]);
});

test('a webhook at either process reaches the watchers at the other', async t => {
  const campaign = await bayana.openCampaign(owner);
  for (const [told, watched] of [servers, servers.toReversed()]) {
    const watcher = await watch(watched, campaign);
    t.after(watcher.close);
    const { id, reference } = await bayana.startDonation(donor, campaign);

    await bayana.aggregator.approve(reference, webhookAt(told));

    const frame = await watcher.frame('donation.succeeded');
    assert.deepEqual(
      frame.donations.map(item => item.id),
      [id],
    );
    assert.deepEqual(frame.totals, await bayana.totalsOf(campaign));
  }
});

test('approving at one process and rejecting at the other has one outcome', async () => {
  const staff = await overBoth(2, () => bayana.signInStaff());
  const campaign = await fundedCampaign();
  let paidTzs = 0;

  for (let round = 0; round < 6; round++) {
    const { id, reference } = await bayana.requestWithdrawal(
      owner,
      campaign,
      10_000,
    );
    const [, rejection] = await overBoth(2, (server, turn) =>
      staff[turn].at(server).post('/staff/reviews', {
        type: 'withdrawal',
        id,
        decision: ['approve', 'reject'][turn],
        reason: 'Decided in a test',
      }),
    );

    if (rejection.status === 409) {
      await eventually(() => bayana.aggregator.approve(reference));
      paidTzs += 10_000;
    }
    const { status } = await ok(owner.get(`/withdrawals/${id}`));
    assert.equal(status, rejection.status === 409 ? 'paid' : 'rejected');
    assert.equal(
      bayana.aggregator.calls('payouts', { reference }).length,
      status === 'paid' ? 1 : 0,
    );
  }

  const { withdrawnTzs, availableTzs } = await bayana.totalsOf(campaign);
  assert.deepEqual([withdrawnTzs, availableTzs], [paidTzs, 500_000 - paidTzs]);
});

test('each payout and each text is sent by one process only', async () => {
  const { aggregator, sms } = bayana;
  const campaigns = await overBoth(8, fundedCampaign);
  const payouts = await Promise.all(
    campaigns.map(campaign => bayana.withdraw(owner, campaign, 20_000)),
  );

  const lateDonors = await overBoth(8, async () => {
    const late = await bayana.signIn();
    const { reference } = await bayana.startDonation(late, campaigns[0]);
    await aggregator.decline(reference);
    await aggregator.approve(reference);
    return late;
  });
  const textsAfterCode = () =>
    lateDonors.map(({ phone }) => sms.messages(phone).length - 1);
  await eventually(() => !textsAfterCode().includes(0));
  // A process finishes its jobs before it stops, so any second send has arrived by then.
  await bayana.restart({ meanwhile: () => servers[1].stop() });
  servers = [bayana.server, await bayana.addProcess()];

  assert.deepEqual(textsAfterCode(), Array(8).fill(1));
  assert.deepEqual(
    payouts.map(
      ({ reference }) => aggregator.calls('payouts', { reference }).length,
    ),
    Array(8).fill(1),
  );
  assert.equal((await bayana.run('audit')).code, 0);
});

test('four processes start at once on an empty database', async t => {
  const database = await createDatabase();
  const env = { ...bayana.env, ...database.env, PORT: '0' };

  const starts = await Promise.allSettled(
    Array.from({ length: 4 }, () => spawnServer(env)),
  );
  t.after(async () => {
    await Promise.all(starts.map(({ value }) => value?.stop()));
    await database.drop();
  });

  assert.deepEqual(
    starts.filter(({ reason }) => reason),
    [],
  );
  const [first, ...others] = starts.map(({ value }) => createClient(value.url));
  for (const other of others) {
    const phone = newPhone();
    await ok(first.post('/auth/otp', { phone }));
    await ok(
      other.post('/auth/verify', { phone, code: bayana.sms.codeFor(phone) }),
    );
  }
  assert.equal((await runCommand(['audit'], env)).code, 0);
});
