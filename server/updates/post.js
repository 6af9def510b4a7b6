import { wasApproved } from '#core/campaigns.js';
import { countSubmission } from '../allowances/index.js';
import { findOwnCampaign } from '../campaigns/index.js';
import { announce, newId, write } from '../db/index.js';
import { errors, findRepeat, holdAccount } from '../http/index.js';
import { withBook } from '../ledger/index.js';
import { attachMedia } from '../media/index.js';
import { donorsToNotify } from './notifyDonors.js';
import { enterReceipts } from './receipts.js';

async function attachReceiptFiles(trx, receipts, { user, campaignId }) {
  const attached = [];
  for (const [index, receipt] of receipts.entries()) {
    const [file] = await attachMedia(trx, {
      user,
      campaignId,
      field: `receipts.${index}.fileKey`,
      keys: [receipt.fileKey],
      allowPdf: true,
    });
    attached.push({ ...receipt, fileSha256: file.sha256 });
  }
  return attached;
}

async function publish(trx, campaign, { user, body, idempotency }) {
  const campaignId = campaign.id;
  const photoKeys = [...new Set(body.photoKeys)];
  const whose = { user, campaignId };
  await attachMedia(trx, { ...whose, field: 'photoKeys', keys: photoKeys });
  const receipts = await attachReceiptFiles(trx, body.receipts, whose);

  const updateId = newId();
  await withBook(trx, [campaignId], async book => {
    await trx('updates').insert({
      id: updateId,
      createdAt: book.at,
      campaignId,
      authorId: user.id,
      text: body.text,
      photoKeys: JSON.stringify(photoKeys),
      ...idempotency,
      ...(await donorsToNotify(trx, campaign)),
    });
    await enterReceipts(
      trx,
      book,
      campaignId,
      receipts.map(receipt => ({ ...receipt, updateId })),
    );
  });
  await trx('campaigns').where({ id: campaignId }).increment('updateCount');
  await announce(trx, [campaignId]);
  return updateId;
}

/** Publishes an update and books its receipts, all or nothing. */
export const postUpdate = ({ db, settings }, call) =>
  write(db, async trx => {
    const { params, user, idempotency } = call;
    await holdAccount(trx, user);
    const campaign = await findOwnCampaign(trx, params.id, user);
    const own = trx('updates').where({ authorId: user.id });
    const repeat = await findRepeat(own, idempotency);
    if (repeat) return { id: repeat.id, isRepeat: true };

    if (!wasApproved(campaign.status)) throw errors.wrongState();
    await countSubmission(trx, settings, user, 'updates');
    return { id: await publish(trx, campaign, call), isRepeat: false };
  });
