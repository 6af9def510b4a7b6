import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertRows, newId, write } from '../../../server/db/index.js';
import {
  eventually,
  ok,
  refused,
  watch,
  withKey,
} from '../../support/index.js';
import { hide, idsAt, newsOf } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import {
  postReceipts,
  spend,
  upload,
  voidReceipt,
} from '../../support/receipts.js';
import { startWorld } from './world.js';

const { bayana, nobody, owner, donor, staff, raise } = await startWorld();

const statusesOf = async requests =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

async function whoWasTold(campaign) {
  await eventually(
    async () => !(await bayana.db('updates').whereNotNull('notifyAt').first()),
  );
  const told = bayana
    .db('notifications')
    .where({ type: 'update.posted', targetId: campaign.id });
  return (await told.pluck('userId')).sort();
}

test('an update books its receipts, tells watchers, and notifies a donor once', async t => {
  const { campaign, path } = await raise(10_000);
  await bayana.donate(donor, campaign);
  const watcher = await watch(bayana, campaign);
  t.after(watcher.close);

  const photoKeys = [await uploadPhoto(owner)];
  const update = await ok(
    postReceipts(owner, campaign, [{ spentTzs: 5_000, note: 'Medicine' }], {
      photoKeys,
    }),
  );
  const [receipt] = update.receipts;
  const { updateId, totals } = await watcher.frame('update.posted');
  assert.deepEqual(
    [updateId, totals.spentTzs, totals.spentAheadTzs],
    [update.id, 5_000, 5_000],
  );

  const { type, amountTzs, ref, fileSha256 } = (
    await ok(nobody.get(`${path}/ledger`))
  ).items.at(-1);
  assert.deepEqual(
    [type, amountTzs, ref, fileSha256],
    ['receipt', 5_000, receipt.id, receipt.sha256],
  );
  assert.deepEqual((await ok(nobody.get(`${path}/updates`))).items, [
    { ...update, photoKeys },
  ]);
  assert.deepEqual((await ok(nobody.get(`${path}/receipts`))).items, [receipt]);
  assert.deepEqual(await whoWasTold(campaign), [donor.id]);
});

test('a crowd of donors is told once each, across a restart', async () => {
  const { campaign } = await raise(10_000);
  const refunded = await bayana.signIn();
  await bayana.aggregator.reverse(
    (await bayana.donate(refunded, campaign)).reference,
  );
  const ids = Array.from({ length: 1_700 }, () => newId());
  await write(bayana.db, async trx => {
    await insertRows(
      trx,
      'users',
      ids.map(id => ({ id, createdAt: campaign.createdAt, language: 'sw' })),
    );
    await insertRows(
      trx,
      'donors',
      ids.map(donorId => ({
        donorId,
        campaignId: campaign.id,
        donationCount: 1,
        lastAnonymous: false,
      })),
    );
  });

  await ok(postReceipts(owner, campaign, []));
  await bayana.donate(await bayana.signIn(), campaign);
  await bayana.restart();
  assert.deepEqual(await whoWasTold(campaign), [donor.id, ...ids].sort());
});

test('repeats of one Idempotency-Key post once', async () => {
  const { campaign, path } = await raise(10_000);
  const body = {
    text: 'Paid',
    receipts: [{ fileKey: await uploadPhoto(owner), spentTzs: 6_000 }],
  };
  const key = withKey();
  const copies = Array.from({ length: 4 }, () =>
    owner.post(`${path}/updates`, body, key),
  );
  assert.deepEqual(await statusesOf(copies), [200, 200, 200, 201]);
  await refused(
    owner.post(`${path}/updates`, { ...body, text: 'Other' }, key),
    409,
    'idempotency_conflict',
  );
  assert.equal((await bayana.totalsOf(campaign)).spentTzs, 6_000);
});

test('a refused update leaves nothing behind', async () => {
  const { campaign, path } = await raise(10_000);
  const first = await spend(owner, campaign, 4_000);
  const post = (receipts, fields) =>
    postReceipts(owner, campaign, receipts, fields);
  const fieldsOf = async request =>
    Object.keys((await refused(request, 422, 'invalid')).fields);

  const excess = await refused(
    post([{ spentTzs: 3_000 }, { spentTzs: 3_001 }]),
    422,
    'spent_exceeds_raised',
  );
  assert.equal(excess.remainingTzs, 6_000);
  const copy = await ok(
    upload(owner, await ok(nobody.get(first.url)), 'receipt'),
  );
  await refused(
    post([{ fileKey: copy.key, spentTzs: 1 }]),
    409,
    'receipt_duplicate',
  );
  const twice = { fileKey: await uploadPhoto(owner), spentTzs: 1 };
  await refused(post([twice, twice]), 409, 'receipt_duplicate');

  const foreign = await uploadPhoto(donor);
  const pdf = await ok(upload(owner, '%PDF-1.4\n%%EOF', 'receipt'));
  assert.deepEqual(
    await fieldsOf(post([twice, { fileKey: foreign, spentTzs: 1 }])),
    ['receipts.1.fileKey'],
  );
  assert.deepEqual(await fieldsOf(post([{ spentTzs: 0 }], { text: ' ' })), [
    'text',
    'receipts.0.spentTzs',
  ]);
  for (const photoKeys of [[foreign], [pdf.key], Array(7).fill(twice.fileKey)])
    assert.deepEqual(await fieldsOf(post([], { photoKeys })), ['photoKeys']);
  await refused(
    postReceipts(owner, await bayana.submitCampaign(owner), []),
    409,
    'wrong_state',
  );

  assert.deepEqual(await idsAt(nobody, `${path}/updates`), [first.updateId]);
  assert.deepEqual(
    await statusesOf([
      post([{ spentTzs: 6_000 }]),
      post([{ spentTzs: 6_000 }]),
    ]),
    [201, 422],
  );
});

test('a receipt is corrected or voided once, and stays listed with the reason', async () => {
  const { campaign, path } = await raise(10_000);
  const wrong = await spend(owner, campaign, 9_000, 'Cement');
  await refused(voidReceipt(donor, wrong), 403, 'forbidden');
  await refused(
    voidReceipt(owner, wrong, { spentTzs: 10_001 }),
    422,
    'spent_exceeds_raised',
  );
  const correct = () => voidReceipt(owner, wrong, { spentTzs: 10_000 });
  assert.deepEqual(await statusesOf([correct(), correct()]), [200, 409]);

  const [right, voided] = (await ok(nobody.get(`${path}/receipts`))).items;
  assert.deepEqual(
    [voided.voided, voided.voidReason, voided.correctedToTzs],
    [true, 'Entered wrongly', 10_000],
  );
  assert.deepEqual(
    [right.voided, right.correctsId, right.url, right.note],
    [false, wrong.id, wrong.url, 'Cement'],
  );
  assert.equal((await bayana.totalsOf(campaign)).spentTzs, 10_000);

  await ok(voidReceipt(staff, right));
  assert.equal((await bayana.totalsOf(campaign)).spentTzs, 0);
  assert.deepEqual(await newsOf(owner, right), ['receipt.voided']);
  assert.deepEqual(
    await bayana.db('actions').where({ targetId: right.id }).pluck('actorId'),
    [staff.id],
  );
  await ok(
    postReceipts(owner, campaign, [{ fileKey: wrong.fileKey, spentTzs: 500 }]),
  );
});

test('after the end, updates go on for donors, and receipts for everyone', async () => {
  const { campaign, path } = await raise(10_000);
  await ok(owner.post(`${path}/close`));
  const receipt = await spend(owner, campaign, 1_000);
  assert.deepEqual(await idsAt(donor, `${path}/updates`), [receipt.updateId]);
  assert.deepEqual(await idsAt(nobody, `${path}/updates`), []);
  assert.deepEqual(await idsAt(nobody, `${path}/receipts`), [receipt.id]);
});

test("hiding an update hides its words, and not its receipts' amounts", async () => {
  const { campaign, path } = await raise(10_000);
  const update = await ok(
    postReceipts(owner, campaign, [{ spentTzs: 1_000, note: 'Rude note' }], {
      text: 'Rude text',
    }),
  );
  await hide(bayana, donor, 'update', update);

  for (const route of [
    `${path}/updates`,
    `${path}/receipts`,
    `${path}/ledger.csv`,
    campaign.shareUrl,
  ])
    assert.doesNotMatch(
      JSON.stringify(await ok(nobody.get(route))),
      /Rude/,
      route,
    );
  assert.equal(
    (await ok(nobody.get(`/receipts/${update.receipts[0].id}`))).spentTzs,
    1_000,
  );
  assert.deepEqual(await idsAt(owner, `${path}/updates`), [update.id]);
});
