import { readFileSync } from 'node:fs';
import {
  receiptPdf,
  receiptPhoto,
  scenePhoto,
} from '../../../dev/demo/artwork/index.js';
import { ok } from '../../support/client.js';
import { eventually } from '../../support/eventually.js';
import { upload } from '../../support/receipts.js';
import { openLink, pickFiles, tap } from './gestures.js';
import { linkTo } from './givingSteps.js';

/** Looks up the app's words for a key, so that one walk through the screens serves both languages. */
export const wordsIn = language => key => {
  const [feature, ...path] = key.split('.');
  const file = new URL(
    `../../../app/src/i18n/${language}/${feature}.json`,
    import.meta.url,
  );
  return path.reduce(
    (words, name) => words[name],
    JSON.parse(readFileSync(file)),
  );
};

const asPicked = async (name, blob) => ({
  name,
  mimeType: blob.type,
  buffer: Buffer.from(await blob.arrayBuffer()),
});

export const photoFile = async scene =>
  asPicked(`${scene}.jpg`, await scenePhoto(scene));
export const slipFile = async receipt =>
  asPicked('slip.jpg', await receiptPhoto(receipt));
export const pdfFile = async receipt =>
  asPicked('Ankara ya duka №7.pdf', await receiptPdf(receipt));

const keyOf = async (person, kind, blob) =>
  (await ok(upload(person, await blob, kind))).key;

/** Posts through the API. Each receipt is `{note, spentTzs, isPdf?}`, and gets a file that says so. */
export async function postUpdate(
  owner,
  campaign,
  { text = 'A test update', scenes = [], receipts = [] },
) {
  const body = { text, photoKeys: [], receipts: [] };
  for (const scene of scenes)
    body.photoKeys.push(await keyOf(owner, 'photo', scenePhoto(scene)));
  for (const { isPdf, ...receipt } of receipts) {
    const file = isPdf ? receiptPdf(receipt) : receiptPhoto(receipt);
    body.receipts.push({
      ...receipt,
      fileKey: await keyOf(owner, 'receipt', file),
    });
  }
  return ok(owner.post(`/campaigns/${campaign.id}/updates`, body));
}

/** From an app that has just started to a campaign's page. */
export async function visit(page, campaign) {
  await page.getByRole('tab').first().waitFor();
  await openLink(page, linkTo(campaign));
  await page
    .getByTestId(/^raised/)
    .first()
    .waitFor();
  return page;
}

export const addFiles = async (page, button, ...files) =>
  pickFiles(page, () => tap(page, button), await Promise.all(files));

export async function publish(page) {
  await tap(page, 'Review and publish');
  await tap(page, 'Publish');
}

/** Waits for the ledger's picture to show these amounts, by the name of each total. */
export const seeTotals = (page, totals) =>
  eventually(async () => {
    for (const [name, amountTzs] of Object.entries(totals)) {
      const shown = await page
        .getByTestId(name)
        .filter({ visible: true })
        .textContent();
      if (shown !== `TSh ${amountTzs.toLocaleString('en')}`)
        throw new Error(`${name} shows ${shown}, not ${amountTzs}`);
    }
  });

/** The addresses of the requests that the app makes from now on, where they match. */
export function recordRequests(page, pattern) {
  const urls = [];
  page.on(
    'request',
    request => pattern.test(request.url()) && urls.push(new URL(request.url())),
  );
  return urls;
}
