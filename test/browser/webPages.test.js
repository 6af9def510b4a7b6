import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import readQrCode from 'jsqr';
import sharp from 'sharp';
import { LANGUAGES } from '#core/limits.js';
import { eventually, ok, startBayana } from '../support/index.js';
import { hide } from '../support/moderation.js';
import { uploadPhoto } from '../support/photos.js';
import { spend, voidReceipt } from '../support/receipts.js';
import { launchChromium } from './support/chromium.js';
import { see, tap } from './support/gestures.js';

const bayana = await startBayana();
const browser = await launchChromium();
after(() => Promise.all([browser.close(), bayana.close()]));
const owner = await bayana.signIn();
const donor = await bayana.signIn({ displayName: '<i>Test</i> Donor' });

async function open(t, url, options) {
  const page = await browser.newPage({
    viewport: { width: 320, height: 680 },
    locale: 'en',
    ...options,
  });
  t.after(() => page.close());
  page.setDefaultTimeout(60_000);
  const requested = [];
  const errors = [];
  page.on('request', request => requested.push(request.url()));
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => errors.push(message.text()));
  await page.goto(url);
  return Object.assign(page, { requested, errors });
}

const wordsOn = page => page.locator('main').innerText();

for (const lang of LANGUAGES) {
  test(`donations move the page as a fresh one would show them, without fetching it (${lang})`, async t => {
    const campaign = await bayana.openCampaign(owner);
    const url = `${campaign.shareUrl}?lang=${lang}`;
    const page = await open(t, url);
    await page.locator('.live').waitFor();
    for (let count = 1; count <= 10; count += 1)
      await bayana.donate(donor, campaign, {
        amountTzs: count * 1_000,
        anonymous: count % 2 === 0,
      });

    await see(page, 'TSh 55,000');
    await see(page, '<i>Test</i> Donor');
    const fresh = await open(t, url);
    await eventually(async () =>
      assert.equal(await wordsOn(page), await wordsOn(fresh)),
    );
    assert.deepEqual(
      page.requested.filter(
        address => !address.startsWith(`${bayana.url}/assets/`),
      ),
      [url],
    );
    assert.deepEqual(page.errors, []);
  });
}

test('a quiet page tests its line, and the server answers', async t => {
  const campaign = await bayana.openCampaign(owner);
  const page = await open(t, 'about:blank');
  const types = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) =>
      types.push(JSON.parse(payload).type),
    ),
  );
  await page.clock.install();
  await page.goto(campaign.shareUrl);
  await page.locator('body.connected').waitFor();
  await page.clock.fastForward(45_000);
  await eventually(() => types.includes('heartbeat'));
});

test('the page follows a receipt, a reversal, a restart, a pause and a hiding', async t => {
  const campaign = await bayana.openCampaign(owner);
  const first = await bayana.donate(donor, campaign, { amountTzs: 7_000 });
  await bayana.donate(donor, campaign, { amountTzs: 30_000 });
  const page = await open(t, campaign.shareUrl);

  await spend(owner, campaign, 12_000, 'Cement');
  await see(page, 'Cement');
  await bayana.aggregator.reverse(first.reference);
  await see(page, 'Donation reversed');
  assert.doesNotMatch(await page.locator('#feed').innerText(), /7,000/);

  await bayana.restart();
  await bayana.donate(donor, campaign, { amountTzs: 1_500 });
  await see(page, 'TSh 31,500');
  await ok(owner.post(`/campaigns/${campaign.id}/pause`));
  await see(page, 'Paused');
  assert.doesNotMatch(await wordsOn(page), /Test|Donate in the app/);
  await hide(bayana, donor, 'campaign', campaign);
  await see(page, 'Campaign not found');
});

test("without JavaScript, a receipt's page leads to the ledger and a spending receipt", async t => {
  const campaign = await bayana.openCampaign(owner);
  const { receipt } = await bayana.donate(donor, campaign);
  const spending = await spend(owner, campaign, 4_000, 'Cement');
  const page = await open(t, receipt.url, { javaScriptEnabled: false });

  await see(page, receipt.number);
  await tap(page, 'Kiswahili', 'link');
  await tap(page, 'Fungua daftari la kampeni', 'link');
  await see(page, 'Zilizokusanywa');
  await see(page, 'TSh 10,000');
  await tap(page, 'Cement', 'link');
  await page.waitForURL(spending.url);
});

test('both pages fit a phone and a projector, pass an accessibility check, and the QR code scans', async t => {
  const campaign = await bayana.openCampaign(owner, {
    title: 'W'.repeat(80),
    goalTzs: 500_000_000,
    photoKeys: [await uploadPhoto(owner)],
  });
  const { receipt } = await bayana.donate(donor, campaign, {
    amountTzs: 5_000_000,
  });
  await ok(
    voidReceipt(
      owner,
      await spend(owner, campaign, 4_000_000, 'W'.repeat(200)),
    ),
  );

  const page = await open(t, campaign.shareUrl, { deviceScaleFactor: 3 });
  const picture = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const { data, info } = await sharp(picture)
    .extend({ top: 9, right: 9, bottom: 9, left: 9, background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  assert.equal(
    readQrCode(data, info.width, info.height)?.data,
    campaign.shareUrl,
  );

  for (const url of [campaign.shareUrl, receipt.url]) {
    for (const [lang, width] of [
      ['sw', 320],
      ['en', 1920],
    ]) {
      await page.setViewportSize({ width, height: 1080 });
      await page.goto(`${url}?lang=${lang}`);
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run());
      assert.deepEqual(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        [],
      );
      assert.equal(
        await page.evaluate(() => document.documentElement.scrollWidth),
        width,
      );
    }
  }
});
