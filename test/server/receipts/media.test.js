import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { LIMITS } from '#core/limits.js';
import { digestOfMedia } from '../../../server/media/index.js';
import { sha256 } from '../../../server/sha256.js';
import { eventually, ok, refused } from '../../support/index.js';
import { newsOf } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import { postReceipts, upload } from '../../support/receipts.js';
import { startWorld } from './world.js';

const { bayana, nobody, owner, donor, staff, raise } = await startWorld();

const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);
const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  });
const padded = (bytes, length) => Buffer.concat([bytes], length);
const incoming = () => readdir(path.join(bayana.env.DATA_DIR, 'incoming'));

/** An upload that has sent its first bytes, and waits. */
function beginUpload(length) {
  const begun = request(`${bayana.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': length,
    },
  });
  begun.on('error', () => {});
  begun.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\nstart',
  );
  return begun;
}

test('a photo is turned upright, stripped of its location and kept to 2048 px', async () => {
  const sideways = await noise(300, 100)
    .resize(3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 48/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const stored = await ok(upload(owner, sideways));
  const { body, headers } = await nobody.get(stored.url);

  const { width, height, exif } = await sharp(body).metadata();
  assert.deepEqual([width, height, exif], [683, 2048, undefined]);
  assert.deepEqual(
    [stored.mime, stored.bytes, stored.sha256],
    [headers.get('content-type'), body.length, sha256(body)],
  );
  assert.match(headers.get('cache-control'), /max-age=31536000, immutable/);
});

test('the smaller versions keep to their sizes, even for pure noise', async () => {
  const stored = await ok(
    upload(owner, await noise(640, 640).png().toBuffer()),
  );
  for (const [url, format, mostBytes] of [
    [stored.thumbUrl, 'webp', 16_000],
    [stored.mediumUrl, 'jpeg', 100_000],
  ]) {
    const { body, headers } = await nobody.get(url);
    assert.equal((await sharp(body).metadata()).format, format);
    assert.equal(headers.get('content-type'), `image/${format}`);
    assert.ok(body.length <= mostBytes, `${body.length} bytes`);
  }
});

test('the type is read from the bytes, and every usual kind of image is taken', async () => {
  const files = [
    [noise(9, 9).webp(), 'image/jpeg'],
    [noise(9, 9).toColourspace('cmyk').jpeg(), 'image/jpeg'],
    [
      noise(9, 9).toColourspace('b-w').jpeg({ progressive: true }),
      'image/jpeg',
    ],
    [noise(9, 9).ensureAlpha(0.5).toColourspace('rgb16').png(), 'image/png'],
    [noise(9000, 1).png(), 'image/png'],
  ];
  for (const [image, mime] of files)
    assert.equal((await ok(upload(owner, await image.toBuffer()))).mime, mime);

  const pdf = await ok(upload(owner, PDF, 'receipt'));
  assert.deepEqual(
    [pdf.mime, pdf.thumbUrl, await ok(nobody.get(pdf.url))],
    ['application/pdf', null, PDF],
  );
  await refused(nobody.get(`${pdf.url}/small`), 404, 'not_found');
});

test('a disguised or broken file is refused with the cause, and nothing is left', async () => {
  const jpeg = await noise(200, 200).jpeg().toBuffer();
  const png = await noise(200, 200).png().toBuffer();
  const files = [
    [
      'photo',
      '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
      /must be a JPEG/,
    ],
    ['photo', PDF, /must be a JPEG/],
    ['photo', '', /must be a JPEG/],
    ['receipt', '<html><script>alert(1)</script>', /or a PDF/],
    ['receipt', padded(Buffer.from('PK\x03\x04'), 300), /or a PDF/],
    ['receipt', await noise(9, 9).gif().toBuffer(), /or a PDF/],
    ['receipt', await noise(9, 9).webp().toBuffer(), /or a PDF/],
    ['photo', jpeg.subarray(0, jpeg.length / 2), /damaged/],
    ['photo', jpeg.subarray(0, 20), /damaged/],
    ['receipt', png.subarray(0, png.length / 2), /damaged/],
    ['receipt', PDF.subarray(0, 30), /damaged/],
  ];
  for (const [kind, bytes, cause] of files)
    assert.match(
      (await refused(upload(owner, bytes, kind), 415, 'unsupported_type'))
        .message,
      cause,
    );
  assert.ok(
    (await refused(owner.post('/media', {}), 422, 'invalid')).fields.file,
  );
  await refused(
    owner.post('/media', '--b\r\ncut', {
      'content-type': 'multipart/form-data; boundary=b',
    }),
    400,
    'malformed',
  );
  assert.deepEqual(await incoming(), []);
});

test('an image of enormous dimensions is refused by its header', async () => {
  const png = await noise(9, 9).png().toBuffer();
  png.writeUInt32BE(19_000, 16);
  png.writeUInt32BE(19_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  assert.match(
    (await refused(upload(owner, png), 413, 'too_large')).message,
    /19000 × 19000/,
  );
});

test('a file may be as large as its limit, and no larger', async () => {
  const jpeg = await noise(9, 9).jpeg().toBuffer();
  for (const [kind, start, limit] of [
    ['photo', jpeg, LIMITS.photoBytes],
    ['receipt', PDF, LIMITS.receiptBytes],
  ]) {
    await ok(upload(owner, padded(start, limit), kind));
    for (const length of [limit + 1, 2 * limit])
      assert.equal(
        (
          await refused(
            upload(owner, padded(start, length), kind),
            413,
            'too_large',
          )
        ).maxBytes,
        limit,
      );
  }

  const huge = beginUpload(2 ** 32);
  assert.equal((await once(huge, 'response'))[0].statusCode, 413);
  huge.destroy();
});

test('uploads past the bound are told that the server is busy, and dropped ones leave nothing', async () => {
  const stalled = Array.from({ length: 32 }, () => beginUpload(1000));
  await eventually(async () => (await incoming()).length === stalled.length);
  await refused(upload(owner, PDF, 'receipt'), 503, 'busy');
  await uploadPhoto(donor);

  stalled.forEach(begun => begun.destroy());
  await eventually(async () => (await incoming()).length === 0);
  await uploadPhoto(owner);
});

test('a file that was never attached is cleared away', async () => {
  const [unused, cover] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  const { campaign } = await raise(1_000, { photoKeys: [cover] });
  await bayana
    .db('media')
    .whereNotNull('clearAt')
    .update({ clearAt: new Date(0).toISOString() });

  await refused(
    postReceipts(owner, campaign, [], { photoKeys: [unused] }),
    422,
    'invalid',
  );
  await eventually(async () =>
    assert.equal(await digestOfMedia(bayana.env, unused), null),
  );
  await refused(nobody.get(`/media/${unused}`), 404, 'not_found');
  await ok(nobody.get(`/media/${cover}`));
});

test('a file that staff take down is erased, and its entry stays', async () => {
  const key = await uploadPhoto(owner);
  const { campaign, path: route } = await raise(5_000, { photoKeys: [key] });
  await ok(
    postReceipts(owner, campaign, [{ fileKey: key, spentTzs: 900 }], {
      photoKeys: [key],
    }),
  );
  for (const reason of ['Shows an ID number', 'Sent twice'])
    await ok(staff.post(`/staff/media/${key}/takedown`, { reason }));

  for (const version of ['', '/small', '/medium'])
    await refused(nobody.get(`/media/${key}${version}`), 410, 'taken_down');
  assert.equal(await digestOfMedia(bayana.env, key), null);
  const { photoKeys, spentTzs } = await ok(nobody.get(route));
  const [{ photos, receipts }] = (await ok(nobody.get(`${route}/updates`)))
    .items;
  assert.deepEqual(
    [photoKeys, photos, spentTzs, receipts[0].takenDown],
    [[], [], 900, true],
  );
  assert.deepEqual(await newsOf(owner, { id: key }), ['media.taken_down']);
  await refused(
    postReceipts(owner, campaign, [], { photoKeys: [key] }),
    422,
    'invalid',
  );
});
