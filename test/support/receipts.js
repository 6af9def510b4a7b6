import { extractText } from 'unpdf';
import { ok } from './client.js';
import { uploadPhoto } from './photos.js';

export function upload(person, bytes, kind = 'photo') {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'file.jpg');
  return person.post(`/media?kind=${kind}`, form);
}

/** Posts an update with `{spentTzs, note?}` receipts, each on a new file unless it has a `fileKey`. */
export async function postReceipts(owner, campaign, receipts, fields) {
  const withFile = async receipt => ({
    ...receipt,
    fileKey: receipt.fileKey ?? (await uploadPhoto(owner)),
  });
  return owner.post(`/campaigns/${campaign.id}/updates`, {
    text: 'A test update.',
    receipts: await Promise.all(receipts.map(withFile)),
    ...fields,
  });
}

/** A booked receipt. */
export const spend = async (owner, campaign, spentTzs, note) =>
  (await ok(postReceipts(owner, campaign, [{ spentTzs, note }]))).receipts[0];

export const voidReceipt = (person, { id }, fields) =>
  person.post(`/receipts/${id}/void`, { reason: 'Entered wrongly', ...fields });

/** A PDF's words, on one line. */
export async function textOfPdf(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.join(' ').replace(/\s+/g, ' ');
}

/** A page's words, on one line. */
export const textOfHtml = html =>
  html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
