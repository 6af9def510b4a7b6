import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { ok, watch } from '../../support/index.js';
import { atOnce, startWorld } from '../money/world.js';

const { bayana, aggregator, owner, donor, fundedCampaign } = await startWorld();

test('a watcher gets a snapshot, then each kind of frame with absolute totals', async () => {
  const campaign = await fundedCampaign();
  const watcher = await watch(bayana, campaign);
  const [snapshot] = watcher.frames;
  assert.deepEqual(
    [snapshot.type, snapshot.status, snapshot.donations[0].id],
    ['snapshot', 'active', campaign.donation.id],
  );
  assert.deepEqual(snapshot.totals, await bayana.totalsOf(campaign));

  const gift = await bayana.donate(donor, campaign, {
    anonymous: true,
    message: 'For the owner only',
  });
  const { totals, donations } = await watcher.frame('donation.succeeded');
  assert.equal(totals.raisedTzs, 110_000);
  assert.deepEqual(donations, [
    {
      id: gift.id,
      seq: 2,
      amountTzs: 10_000,
      anonymous: true,
      donorName: null,
      at: gift.settledAt,
    },
  ]);

  await bayana.requestWithdrawal(owner, campaign, 20_000);
  assert.equal(
    (await watcher.frame('ledger.changed')).totals.pendingTzs,
    20_000,
  );
  const update = await ok(
    owner.post(`/campaigns/${campaign.id}/updates`, {
      text: 'The operation is booked.',
    }),
  );
  assert.equal((await watcher.frame('update.posted')).updateId, update.id);
  await ok(owner.post(`/campaigns/${campaign.id}/pause`));
  assert.equal((await watcher.frame('campaign.status')).status, 'paused');
  watcher.socket.send('still there?');
  assert.equal((await watcher.frame('heartbeat')).totals.seq, 3);
  assert.equal(watcher.frames.length, 6);
});

test('a rush is merged into frames of at most 20 donations, and the total never goes back', async () => {
  const campaign = await bayana.openCampaign(owner);
  const pending = await atOnce(100, () =>
    bayana.startDonation(donor, campaign),
  );
  const watcher = await watch(bayana, campaign);
  const [latecomer] = await Promise.all([
    watch(bayana, campaign),
    ...pending.map(({ reference }) => aggregator.approve(reference)),
  ]);

  for (const { frames, frame } of [watcher, latecomer]) {
    await frame(({ totals }) => totals.raisedTzs === 1_000_000);
    assert.ok(frames.length < 100);
    frames.slice(1).forEach(({ totals, donations }, index) => {
      const previousSeq = frames[index].totals.seq;
      assert.equal(donations[0].seq, totals.seq);
      assert.equal(donations.length, Math.min(20, totals.seq - previousSeq));
    });
  }
});

test('the socket carries only what a stranger may see', async () => {
  await assert.rejects(
    watch(bayana, await bayana.submitCampaign(owner)),
    /404/,
  );
  await assert.rejects(watch(bayana, { id: '%00' }), /404/);

  const campaign = await fundedCampaign();
  const report = await ok(
    donor.post('/reports', {
      targetType: 'campaign',
      targetId: campaign.id,
      reason: 'Not true',
    }),
  );
  await ok(owner.post(`/campaigns/${campaign.id}/close`));
  const watcher = await watch(bayana, campaign);
  assert.deepEqual(
    [watcher.frames[0].totals.raisedTzs, watcher.frames[0].donations],
    [100_000, []],
  );

  await Promise.all([
    once(watcher.socket, 'close'),
    bayana.review('report', report.id),
  ]);
  await assert.rejects(watch(bayana, campaign), /404/);
});
