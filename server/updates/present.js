import { isImage, presentPhoto, urlsOf } from '../media/index.js';

/** Selects what `presentReceipt` needs. */
export const receiptsQuery = db =>
  db('receipts')
    .join('media', 'media.id', 'receipts.fileKey')
    .join('updates', 'updates.id', 'receipts.updateId')
    .select('receipts.*', 'mime', 'takenDownAt', 'hiddenAt');

export const presentReceipt = (settings, row) => ({
  id: row.id,
  updateId: row.updateId,
  campaignId: row.campaignId,
  seq: row.seq,
  fileKey: row.fileKey,
  ...urlsOf(settings, row.fileKey, isImage(row.mime) && !row.takenDownAt),
  mime: row.mime,
  sha256: row.fileSha256,
  spentTzs: row.spentTzs,
  // Hiding an update hides its words. What it booked stays in the ledger.
  note: row.hiddenAt ? null : row.note,
  voided: Boolean(row.voidSeq),
  voidReason: row.voidReason,
  voidedAt: row.voidedAt,
  correctsId: row.correctsId,
  correctedToTzs: row.correctedToTzs,
  takenDown: Boolean(row.takenDownAt),
  createdAt: row.createdAt,
});

/** @returns {Promise<Map<string, object>>} presented receipts, by id */
export async function findReceipts(db, settings, ids) {
  const rows =
    ids.length > 0 ? await receiptsQuery(db).whereIn('receipts.id', ids) : [];
  return new Map(rows.map(row => [row.id, presentReceipt(settings, row)]));
}

/** Gives the entries that book or void a receipt its `url`, and its note or reason as `note`. */
export async function withReceiptNotes(db, settings, entries) {
  const refs = entries
    .filter(({ type }) => type.startsWith('receipt'))
    .map(({ ref }) => ref);
  const receipts = await findReceipts(db, settings, refs);
  return entries.map(entry => {
    const receipt = receipts.get(entry.ref);
    if (!receipt) return entry;
    const note = entry.type === 'receipt' ? receipt.note : receipt.voidReason;
    return { ...entry, note, url: receipt.url };
  });
}

export async function presentUpdates(db, settings, rows) {
  const receipts = await receiptsQuery(db)
    .whereIn(
      'updateId',
      rows.map(({ id }) => id),
    )
    .orderBy('seq');
  return rows.map(({ id, campaignId, text, hiddenAt, createdAt, ...row }) => {
    const photoKeys = JSON.parse(row.photoKeys);
    return {
      id,
      campaignId,
      text,
      photoKeys,
      photos: photoKeys.map(key => presentPhoto(settings, key)),
      receipts: receipts
        .filter(({ updateId }) => updateId === id)
        .map(receipt => presentReceipt(settings, receipt)),
      hidden: Boolean(hiddenAt),
      createdAt,
    };
  });
}

export const findUpdates = async (db, settings, ids) =>
  presentUpdates(db, settings, await db('updates').whereIn('id', ids));
