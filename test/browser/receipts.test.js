import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { eventually, ok } from '../support/index.js';
import { newsOf } from '../support/moderation.js';
import { fundCampaign, type } from './support/fundraisingSteps.js';
import {
  nextOpenedUrl,
  nextSavedFile,
  nextShare,
  pressBack,
  see,
  setOffline,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import {
  addFiles,
  photoFile,
  postUpdate,
  seeTotals,
  slipFile,
  visit,
} from './support/receiptSteps.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const openAs = async (t, as, campaign) =>
  visit(await bayana.openPhone(t, { as }), campaign);

const countButtons = (page, name) => page.getByRole('button', { name }).count();

const seeTrace = (page, parts) =>
  eventually(async () =>
    assert.deepEqual(
      await page.getByTestId('trace-part').allTextContents(),
      parts,
    ),
  );

/** What a camera pointed at the screen would read. */
async function scan(page) {
  await page
    .getByRole('img', { name: 'QR code of this receipt' })
    .scrollIntoViewIfNeeded();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('a receipt reaches its donor, is followed and corrected, and the ledger checks out', async t => {
  const { owner, donor, campaign } = await fundCampaign(bayana, [10_000]);
  const { feeTzs } = await bayana.withdraw(owner, campaign, 10_000);
  assert.equal(feeTzs, 642);

  const owners = await openAs(t, owner, campaign);
  await tap(owners, 'Post update');
  await type(owners, 'What is new?', 'The medicine has been bought.');
  await addFiles(owners, 'Camera: take a photo', photoFile('clinic'));
  await addFiles(
    owners,
    'Gallery: add a receipt',
    slipFile({ note: 'Medicine', spentTzs: 4_500 }),
  );
  await type(owners, 'Paid from this campaign', '5,000/=');
  await type(owners, 'What it paid for', 'Tablets');
  await tap(owners, 'Review and publish');
  await see(owners, 'Are these amounts right?');
  await see(owners, 'TotalTSh 5,000');
  assert.equal((await bayana.totalsOf(campaign)).spentTzs, 0);
  await tap(owners, 'Publish');
  await owners.getByRole('button', { name: /^Tablets/ }).waitFor();
  assert.equal(await countButtons(owners, 'Photo 1'), 1);

  await eventually(async () =>
    (await newsOf(donor, campaign)).includes('update.posted'),
  );
  const donors = await bayana.openPhone(t, { as: donor });
  await tap(donors, /^Activity/, 'tab');
  await tap(donors, 'Follow my shilling');
  await seeTrace(donors, [
    '5,000 paid for this receipt',
    '4,358 is with the fundraiser and awaits receipts',
    '642 went on fees',
  ]);
  await tap(donors, /^Tablets/);
  await donors.getByRole('button', { name: 'Enlarge the receipt' }).waitFor();
  assert.equal(await countButtons(donors, 'Correct the amount'), 0);
  await tap(donors, 'Back');
  await tap(donors, 'Back');
  await tap(donors, /^Notifications/, 'tab');
  await shown(donors, 'A campaign you gave to has a new update').click();
  await tap(donors, 'Ledger', 'tab');
  await seeTotals(donors, { spentTzs: 5_000 });

  await tap(owners, /^Tablets/);
  await tap(owners, 'Correct the amount');
  await type(owners, 'The right amount', '4500');
  await type(owners, 'Reason, which everyone will see', 'I misread the slip.');
  await tap(owners, 'Correct to TSh 4,500');
  await seeTotals(donors, { spentTzs: 4_500 });

  await tap(donors, 'Check this ledger');
  await see(donors, 'This ledger passed the check');
  await see(donors, 'All 7 entries are intact and in order.');
  await see(donors, 'Your donation is there, as on your receipt.');
  await see(donors, (await bayana.totalsOf(campaign)).hash);

  await tap(donors, /^Receipt voided/);
  await see(donors, 'Corrected to TSh 4,500');
  await see(donors, 'I misread the slip.');
  await tap(donors, 'Back');
  await tap(donors, 'Back');
  await tap(donors, 'Donations', 'tab');
  await tap(donors, 'Follow my shilling');
  await seeTrace(donors, [
    '4,500 paid for this receipt',
    '4,858 is with the fundraiser and awaits receipts',
    '642 went on fees',
  ]);
});

test('the donor’s receipt is saved and shared as a PDF, shows offline, and says when it is reversed', async t => {
  const { donor, campaign } = await fundCampaign(bayana, []);
  const { receipt, reference } = await bayana.donate(donor, campaign);
  const page = await bayana.openPhone(t, { as: donor });
  const openReceipt = async () => {
    await tap(page, /^Activity/, 'tab');
    await tap(page, /TSh 10,000$/);
    await see(page, receipt.number);
  };
  await openReceipt();

  await tap(page, 'Confirm it on the web');
  assert.equal(await nextOpenedUrl(page), receipt.url);
  await tap(page, 'Save PDF');
  const saved = await nextSavedFile(page);
  await see(page, 'The file is saved.');
  await tap(page, 'Share PDF');
  for (const file of [saved, (await nextShare(page)).files[0]]) {
    assert.equal(file.name, `bayana-${receipt.number}.pdf`);
    assert.match(atob(file.base64), /^%PDF-/);
  }

  await page.route('**/receipt.pdf*', route =>
    route.fulfill({ contentType: 'text/html', body: 'Buy a bundle' }),
  );
  await tap(page, 'Save PDF');
  await see(page, 'Bayana could not be reached.');
  await setOffline(page, true);
  await see(page, 'Downloading needs a connection.');
  assert.equal(await scan(page), receipt.url);
  await setOffline(page, false);

  await bayana.aggregator.reverse(reference);
  await page.reload();
  await openReceipt();
  await see(page, 'This donation was reversed');
  assert.equal(await countButtons(page, 'Follow my shilling'), 0);
});

test('staff void a receipt and take files down, and a stranger sees both after the campaign ends', async t => {
  const { owner, campaign } = await fundCampaign(bayana, [50_000]);
  const update = await postUpdate(owner, campaign, {
    scenes: ['clinic', 'well'],
    receipts: [
      { note: 'Hospital card', spentTzs: 8_000 },
      { note: 'Bus fare', spentTzs: 3_000, isPdf: true },
    ],
  });
  const page = await openAs(t, await bayana.signInStaff(), campaign);
  const takeDown = async () => {
    await tap(page, 'Take the file down');
    await type(page, 'Reason', 'It shows a patient number.');
    await tap(page, 'Take it down');
  };

  await tap(page, 'Updates', 'tab');
  await tap(page, 'Photo 1');
  await tap(page, 'Next photo');
  await see(page, '2 of 2');
  await takeDown();
  await tap(page, /^Hospital card/);
  await takeDown();
  await see(page, 'Staff took this file down');
  await tap(page, 'Back');
  await tap(page, /^Bus fare/);
  await tap(page, /^Open the PDF/);
  assert.equal(await nextOpenedUrl(page), update.receipts[1].url);
  await tap(page, 'Void this receipt');
  await type(page, 'Reason, which everyone will see', 'Not for this campaign.');
  await tap(page, 'Void it');
  await see(page, /^Voided on/);
  const statuses = await Promise.all(
    [...update.photos, ...update.receipts].map(
      async ({ url }) => (await bayana.nobody.get(url)).status,
    ),
  );
  assert.deepEqual(statuses, [200, 410, 410, 200]);

  await ok(owner.post(`/campaigns/${campaign.id}/close`));
  const strangers = await openAs(t, await bayana.signIn(), campaign);
  await seeTotals(strangers, { spentTzs: 8_000, spentAheadTzs: 8_000 });
  await tap(strangers, 'Receipts', 'radio');
  await strangers
    .getByRole('button', { name: /^Hospital card.*File taken down/ })
    .waitFor();
  await tap(strangers, /^Bus fare.*Voided/);
  await see(strangers, 'Not for this campaign.');
  await pressBack(strangers);
  assert.equal(await strangers.getByText(update.text).count(), 0);
});

test('an update appears while the timeline is open, and can be reported', async t => {
  const { owner, donor, campaign } = await fundCampaign(bayana, [10_000]);
  const page = await openAs(t, donor, campaign);
  await tap(page, 'Updates', 'tab');
  await see(page, 'No updates yet');
  await see(page, 'Live', { exact: true });

  const text = '<b>Roof</b> *done* =1+1 {{count}} 🎉';
  const update = await postUpdate(owner, campaign, { text });
  await see(page, text, { exact: true });
  await tap(page, 'Report this update');
  await tap(page, 'It is false or a scam', 'radio');
  await type(page, 'What should staff know?', 'The roof is not done.');
  await tap(page, 'Send report');
  await see(page, 'Staff have your report');
  const reports = await bayana.db('reports').where({ targetId: update.id });
  assert.deepEqual(
    reports.map(({ targetType }) => targetType),
    ['update'],
  );
});
