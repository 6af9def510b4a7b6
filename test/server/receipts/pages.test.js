import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#core/limits.js';
import { WORDS as PDF_WORDS } from '../../../server/documents/pdf/words.js';
import { WORDS as PAGE_WORDS } from '../../../server/pages/words.js';
import { ok } from '../../support/index.js';
import { hide } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import { postReceipts, spend, textOfHtml } from '../../support/receipts.js';
import { startWorld } from './world.js';

const APP_DOWNLOAD_URL = 'https://example.org/app';
const { bayana, nobody, owner, donor, raise } = await startWorld({
  env: { APP_DOWNLOAD_URL },
});

const textAt = async (url, headers) =>
  textOfHtml(await ok(nobody.get(url, headers)));
const allIn = (html, pattern) => [
  ...new Set(Array.from(html.matchAll(pattern), ([, found]) => found)),
];

test('the pages and the PDFs have the same words in both languages', () => {
  const namesIn = words =>
    Object.entries(words).map(([name, word]) => [
      name,
      typeof word === 'object' ? namesIn(word) : typeof word,
    ]);
  for (const { en, sw } of [PAGE_WORDS, PDF_WORDS])
    assert.deepEqual(namesIn(sw), namesIn(en));
});

test('a page has preview tags and links to the app, in the language asked for', async () => {
  const { campaign } = await raise(10_000, {
    photoKeys: [await uploadPhoto(owner)],
  });
  const html = await ok(
    nobody.get(`${campaign.shareUrl.toLowerCase()}?fbclid=x&lang=fr`),
  );
  assert.deepEqual(
    allIn(html, /"og:(?:title|description|url|image)" content="(.*?)"/g),
    [
      campaign.title,
      'Collected: TSh 10,000 of TSh 1,000,000',
      campaign.shareUrl,
      campaign.photos[0].mediumUrl,
    ],
  );
  assert.deepEqual(allIn(html, /(?:href|src)="(\w+:.*?)"/g), [
    `bayana://c/${campaign.code}`,
    APP_DOWNLOAD_URL,
  ]);
  assert.match(
    await textAt(campaign.shareUrl, { 'accept-language': 'sw-TZ' }),
    /Changia kwenye programu/,
  );
  assert.match(
    await textAt(`${campaign.shareUrl}?lang=en`, { 'accept-language': 'sw' }),
    /Donate in the app/,
  );
});

test('a full page is under 30 KB even uncompressed, and leads to its older receipts', async () => {
  const longest = limit => 'x'.repeat(LIMITS[limit].max);
  const { campaign } = await raise(500_000, {
    title: longest('title'),
    story: longest('story'),
  });
  for (let count = 0; count < 9; count += 1)
    await bayana.donate(donor, campaign);
  await spend(owner, campaign, 1, 'The oldest');
  const receipts = Array(8).fill({
    spentTzs: 50_000,
    note: longest('receiptNote'),
  });
  await ok(
    postReceipts(owner, campaign, receipts, { text: longest('updateText') }),
  );

  const html = await ok(nobody.get(`${campaign.shareUrl}?lang=sw`));
  const assets = await Promise.all(
    allIn(html, /"(\/assets\/.*?)"/g).map(url => ok(nobody.get(url))),
  );
  const bytes = [html, ...assets].reduce(
    (sum, part) => sum + Buffer.byteLength(part),
    0,
  );
  assert.ok(assets.length > 0 && bytes < 30_000, `${bytes} bytes`);

  const [older] = allIn(html, /href="([^"]*list=receipts.*?)"/g);
  assert.doesNotMatch(html, /The oldest/);
  assert.match(
    await textAt(older.replaceAll('&amp;', '&')),
    /Risiti The oldest #11/,
  );
});

test('a closed campaign shows strangers only its ledger, and a hidden one only its entries', async () => {
  const { campaign, donation, path } = await raise(10_000, {
    photoKeys: [await uploadPhoto(owner)],
  });
  await spend(owner, campaign, 4_000, 'Cement');
  assert.match(
    await textAt(donation.receipt.url),
    new RegExp(`${campaign.title} This entry is in the ledger TSh 10,000`),
  );

  await ok(owner.post(`${path}/close`));
  const withheld = [
    campaign.title,
    campaign.story,
    campaign.photoKeys[0],
    'Test ',
    'test update',
    'bayana://',
  ];
  for (const url of [
    campaign.shareUrl,
    `${campaign.shareUrl}?list=entries`,
    donation.receipt.url,
  ]) {
    const html = await ok(nobody.get(url));
    assert.deepEqual(
      withheld.filter(part => html.includes(part)),
      [],
      url,
    );
  }
  assert.match(await textAt(campaign.shareUrl), /Ended.*TSh 10,000.*Cement/);

  await hide(bayana, donor, 'campaign', campaign);
  assert.equal((await nobody.get(campaign.shareUrl)).status, 404);
  assert.match(
    await textAt(donation.receipt.url),
    /This entry is in the ledger/,
  );
});

test("a reversed donation's page says so, and an unknown hash confirms nothing", async () => {
  const { donation } = await raise(10_000);
  await bayana.aggregator.reverse(donation.reference);
  const text = await textAt(donation.receipt.url);
  assert.match(text, /This donation was reversed/);
  assert.doesNotMatch(text, /is in the ledger|Test Donor/);

  const { status, body } = await nobody.get(`/r/${'f'.repeat(64)}`);
  assert.equal(status, 404);
  assert.match(body, /that receipt is not confirmed/);
});
