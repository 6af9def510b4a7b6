import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '#core/dates.js';
import { LIMITS } from '#core/limits.js';
import { ok } from '../support/index.js';
import {
  box,
  fundCampaign,
  seeDisabled,
  type,
} from './support/fundraisingSteps.js';
import {
  deny,
  nextOpenedUrl,
  see,
  setOffline,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import {
  addFiles,
  pdfFile,
  photoFile,
  publish,
  recordRequests,
  slipFile,
  visit,
} from './support/receiptSteps.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());
const folder = await mkdtemp(path.join(tmpdir(), 'bayana-picked-'));
after(() => rm(folder, { recursive: true }));

const UPLOADS = /\/media\?kind=/;
const ADD_PHOTO = 'Gallery: add a photo';
const ADD_RECEIPT = 'File: add a receipt';
const AMOUNT = 'Paid from this campaign';
const CEMENT = { note: 'Cement', spentTzs: 6_000 };

async function openForm(page, campaign) {
  await visit(page, campaign);
  await tap(page, 'Post update');
}

async function startUpdate(t) {
  const { owner, campaign } = await fundCampaign(bayana, [10_000]);
  const page = await bayana.openPhone(t, { as: owner });
  await openForm(page, campaign);
  await type(page, 'What is new?', 'Work has begun.');
  const posted = async () =>
    (await ok(owner.get(`/campaigns/${campaign.id}/updates`))).items;
  const published = async () => {
    await publish(page);
    await page.getByRole('tab', { name: 'Updates', selected: true }).waitFor();
    return posted();
  };
  return {
    page,
    campaign,
    posted,
    published,
    uploads: recordRequests(page, UPLOADS),
  };
}

/** The server takes the next update, and its reply never arrives. */
const loseNextReply = page =>
  page.route(
    '**/campaigns/*/updates',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

/** On disk, where the browser reads it far faster than it could be sent it. */
async function saved({ name, buffer }, bytes = buffer.length) {
  const file = path.join(folder, name);
  await writeFile(file, Buffer.concat([buffer], bytes));
  return file;
}

const justWords = name =>
  saved({ name, buffer: Buffer.from('Just some words') });

test('oversized, disguised and surplus files are refused before any upload, and the rest are compressed', async t => {
  const { page, uploads, published } = await startUpdate(t);

  await addFiles(
    page,
    ADD_PHOTO,
    saved(await photoFile('well'), LIMITS.photoBytes + 1),
    justWords('fake.jpg'),
  );
  await see(page, 'well.jpg is too large, at 10.1 MB. The limit is 10 MB.');
  await see(page, 'fake.jpg could not be read.');
  await addFiles(
    page,
    ADD_RECEIPT,
    saved(
      { ...(await pdfFile(CEMENT)), name: 'scan.pdf' },
      LIMITS.receiptBytes + 1,
    ),
    justWords('fake.pdf'),
    justWords('notes.txt'),
  );
  await see(page, 'scan.pdf is too large, at 15.1 MB. The limit is 15 MB.');
  await see(page, 'fake.pdf could not be read.');
  await see(page, 'notes.txt cannot be a receipt.');
  assert.deepEqual(uploads, []);

  const slip = await slipFile(CEMENT);
  slip.buffer = await sharp(slip.buffer).resize(2_400).toBuffer();
  await addFiles(page, ADD_RECEIPT, saved(slip, LIMITS.receiptBytes));
  await see(page, /^\d+\sKB$/);
  await type(page, AMOUNT, '6000');
  await deny(page, 'photos');
  await tap(page, ADD_PHOTO);
  await addFiles(page, 'Pick a file', ...Array(8).fill(photoFile('school')));
  await see(page, '2 files were left out');

  const [update] = await published();
  assert.deepEqual(
    [update.photos.length, update.receipts.length, uploads.length],
    [6, 1, 7],
  );
});

test('a denied camera is explained, and a file can be picked instead', async t => {
  const { page, published } = await startUpdate(t);
  await deny(page, 'camera');
  await tap(page, 'Camera: take a photo');
  await see(page, 'Camera access is off');
  await see(
    page,
    'Bayana needs it only to add the photos and receipts that you choose.',
  );
  await tap(page, 'Allow it in Settings');
  assert.equal(await nextOpenedUrl(page), 'app-settings:');

  await addFiles(page, 'Pick a file', photoFile('well'));
  await see(page, '1/6');
  assert.equal((await published())[0].photos.length, 1);
});

test('an update cannot be published without a photo that is still being compressed', async t => {
  const { page, published } = await startUpdate(t);
  await page.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    const held = new Promise(resolve => (window.finishCompressing = resolve));
    OffscreenCanvas.prototype.convertToBlob = function (options) {
      return held.then(() => convertToBlob.call(this, options));
    };
  });
  await addFiles(page, ADD_PHOTO, photoFile('well'));
  await seeDisabled(page, 'Review and publish');

  await page.evaluate(() => window.finishCompressing());
  assert.equal((await published())[0].photos.length, 1);
});

test('an upload shows its progress, and one that fails is retried alone', async t => {
  const { page, uploads, published } = await startUpdate(t);
  const second = new Promise(resolve => {
    let count = 0;
    page.route(UPLOADS, route =>
      ++count === 2 ? resolve(route) : route.continue(),
    );
  });
  await addFiles(
    page,
    ADD_PHOTO,
    ...['clinic', 'school', 'well'].map(photoFile),
  );
  await page.getByRole('progressbar', { name: 'Uploading: Photo 2' }).waitFor();
  await see(page, 'Your files are still uploading.');
  await (await second).abort();

  await see(page, 'Photo 2 was not uploaded');
  await page
    .getByRole('progressbar', { name: 'Uploading: Photo 3' })
    .waitFor({ state: 'detached' });
  await seeDisabled(page, 'Review and publish');
  assert.equal(uploads.length, 3);
  await tap(page, 'Try again: Photo 2');

  assert.equal((await published())[0].photos.length, 3);
  assert.equal(uploads.length, 4);
});

test('a draft, with a file added offline, survives a restart and is gone once published', async t => {
  const { page, campaign, uploads, published } = await startUpdate(t);
  await addFiles(page, ADD_PHOTO, photoFile('school'));
  await see(page, '1/6');
  await tap(page, 'Review and publish');
  await tap(page, 'Keep editing');
  await setOffline(page, true);
  await addFiles(page, ADD_RECEIPT, pdfFile(CEMENT));
  await type(page, AMOUNT, '6000');
  await type(page, 'What it paid for', 'Cement');
  await see(page, 'Publishing needs a connection.');
  await tap(page, 'Back');
  await tap(page, 'Post update');
  assert.equal(await box(page, 'What it paid for').inputValue(), 'Cement');

  await page.reload();
  await page.getByRole('tab').first().waitFor();
  await setOffline(page, false);
  await openForm(page, campaign);
  assert.equal(await box(page, AMOUNT).inputValue(), '6,000');
  const [{ text, photos, receipts }] = await published();
  assert.deepEqual(
    [
      text,
      photos.length,
      receipts.map(({ note, spentTzs, mime }) => ({ note, spentTzs, mime })),
    ],
    ['Work has begun.', 1, [{ ...CEMENT, mime: 'application/pdf' }]],
  );
  assert.equal(uploads.length, 2);

  await tap(page, 'Post update');
  await see(page, '0/6');
  assert.equal(await box(page, 'What is new?').inputValue(), '');
});

test('a draft so old that the server has cleared its files uploads them again', async t => {
  const { page, campaign, uploads, published } = await startUpdate(t);
  await addFiles(page, ADD_PHOTO, photoFile('school'));
  await see(page, '1/6');
  await tap(page, 'Review and publish');

  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await openForm(page, campaign);
  assert.equal((await published())[0].photos.length, 1);
  assert.equal(uploads.length, 2);
});

test('an update whose reply was lost is published once, also after a restart', async t => {
  const { page, campaign, published } = await startUpdate(t);
  await addFiles(page, ADD_RECEIPT, slipFile(CEMENT));
  await type(page, AMOUNT, '6000');
  await loseNextReply(page);
  await publish(page);
  await see(page, 'Bayana could not be reached.');

  await page.reload();
  await openForm(page, campaign);
  assert.equal((await published()).length, 1);
  assert.equal((await bayana.totalsOf(campaign)).spentTzs, 6_000);
});

test('editing an update that was published unawares does not post it twice', async t => {
  const { page, posted } = await startUpdate(t);
  await loseNextReply(page);
  await publish(page);
  await see(page, 'Bayana could not be reached.');
  await type(page, 'What is new?', 'Work has begun today.');
  await publish(page);

  await see(page, 'Your earlier try was published, without these changes.');
  assert.deepEqual(
    (await posted()).map(({ text }) => text),
    ['Work has begun.'],
  );
  assert.equal(
    await box(page, 'What is new?').inputValue(),
    'Work has begun today.',
  );
});

test('a missing, unclear or excessive amount and a repeated file are each named, and nothing is lost', async t => {
  const { page, published } = await startUpdate(t);
  const invoice = await pdfFile(CEMENT);
  await addFiles(page, ADD_RECEIPT, invoice);
  await see(page, 'Receipt 1');
  await tap(page, 'Review and publish');
  await see(page, 'This is required.');
  await type(page, AMOUNT, '6.000');
  await see(page, 'The separator could mean thousands or cents.');
  await type(page, AMOUNT, '10,001');
  await see(
    page,
    'Only TSh 10,000 of what was collected is left to account for.',
  );
  await seeDisabled(page, 'Review and publish');
  await type(page, AMOUNT, '6,000');

  await addFiles(page, ADD_RECEIPT, invoice);
  await see(page, 'Receipt 2');
  await type(page, AMOUNT, '1,000');
  await publish(page);
  await see(page, 'This file already backs a receipt in this campaign.');
  await tap(page, 'Remove: Receipt 1');

  const [{ receipts }] = await published();
  assert.deepEqual(
    receipts.map(({ spentTzs }) => spentTzs),
    [1_000],
  );
});
