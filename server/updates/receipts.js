import { formatTzs } from '#core/money.js';
import { logAction } from '../actions/index.js';
import { countSubmission } from '../allowances/index.js';
import { findOwnCampaign } from '../campaigns/index.js';
import { newId, write } from '../db/index.js';
import { errors, refusal } from '../http/index.js';
import { withBook } from '../ledger/index.js';
import { notify } from '../notifications/index.js';

const spentExceedsRaised = refusal(
  422,
  'spent_exceeds_raised',
  ({ remainingTzs }) => ({
    en: `Receipts cannot come to more than the campaign has collected. ${formatTzs(remainingTzs)} is left to account for, so enter only the part paid from this campaign.`,
    sw: `Jumla ya risiti haiwezi kuzidi zilizokusanywa. Zimebaki ${formatTzs(remainingTzs)} za kutolea risiti, kwa hiyo weka tu kiasi kilicholipwa na kampeni hii.`,
  }),
);

const receiptDuplicate = refusal(409, 'receipt_duplicate', {
  en: 'This file already backs a receipt in this campaign.',
  sw: 'Faili hili tayari limetumika kwa risiti katika kampeni hii.',
});

async function requireUnusedFiles(trx, campaignId, receipts) {
  const used = await trx('receipts')
    .where({ campaignId, voidSeq: null })
    .whereIn(
      'fileSha256',
      receipts.map(({ fileSha256 }) => fileSha256),
    )
    .pluck('fileSha256');
  for (const { fileKey, fileSha256 } of receipts) {
    if (used.includes(fileSha256)) throw receiptDuplicate({ fileKey });
    used.push(fileSha256);
  }
}

/** Stores receipts, each with its entry, unless they break a rule. */
export async function enterReceipts(trx, book, campaignId, receipts) {
  if (receipts.length === 0) return;
  await requireUnusedFiles(trx, campaignId, receipts);
  const campaign = book.campaign(campaignId);
  const remainingTzs = Math.max(0, campaign.raisedTzs - campaign.spentTzs);
  if (receipts.reduce((sum, { spentTzs }) => sum + spentTzs, 0) > remainingTzs)
    throw spentExceedsRaised({ remainingTzs });

  const rows = receipts.map(receipt => {
    const id = newId();
    const { seq } = book.add(campaignId, {
      type: 'receipt',
      amountTzs: receipt.spentTzs,
      ref: id,
      fileSha256: receipt.fileSha256,
    });
    return { ...receipt, id, campaignId, seq, createdAt: book.at };
  });
  await trx('receipts').insert(rows);
}

async function enterVoid(trx, book, receipt, { reason, spentTzs }) {
  const { id, campaignId, updateId, fileKey, fileSha256, note } = receipt;
  const { seq } = book.add(campaignId, {
    type: 'receipt.voided',
    amountTzs: receipt.spentTzs,
    ref: id,
  });
  const wasLive = await trx('receipts').where({ id, voidSeq: null }).update({
    voidSeq: seq,
    voidedAt: book.at,
    voidReason: reason,
    correctedToTzs: spentTzs,
  });
  if (!wasLive) throw errors.wrongState();
  if (!spentTzs) return;

  await enterReceipts(trx, book, campaignId, [
    { updateId, fileKey, fileSha256, note, spentTzs, correctsId: id },
  ]);
}

async function accountForStaff(trx, receipt, { staff, ownerId, reason }) {
  const { id, campaignId, spentTzs } = receipt;
  await logAction(trx, {
    actorId: staff.id,
    action: 'receipt.void',
    targetId: id,
    reason,
  });
  await notify(trx, [
    {
      userId: ownerId,
      type: 'receipt.voided',
      targetId: id,
      campaignId,
      amountTzs: spentTzs,
      reason,
    },
  ]);
}

/** Voids a receipt and, given `spentTzs`, enters the same file again at that amount. */
export const voidReceipt = ({ db, settings }, id, user, { reason, spentTzs }) =>
  write(db, async trx => {
    const receipt = await trx('receipts').where({ id }).first();
    if (!receipt) throw errors.notFound();
    const { ownerId } = await findOwnCampaign(trx, receipt.campaignId, user, {
      orStaff: true,
    });
    await countSubmission(trx, settings, user, 'voids');
    await withBook(trx, [receipt.campaignId], book =>
      enterVoid(trx, book, receipt, { reason, spentTzs }),
    );
    if (user.id !== ownerId)
      await accountForStaff(trx, receipt, { staff: user, ownerId, reason });
  });
