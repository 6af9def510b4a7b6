import { nextEntry } from '#core/ledger/chain.js';
import { applyEntry, HEAD_FIELDS } from '#core/ledger/totals.js';
import { now } from '../clock.js';
import { announce, insertRows, locked, updateRows } from '../db/index.js';
import { sha256 } from '../sha256.js';

const SAVED_COLUMNS = ['id', ...HEAD_FIELDS, 'donorCount', 'recentDonorCount'];
const READ_COLUMNS = [
  ...SAVED_COLUMNS,
  'ownerId',
  'orgId',
  'status',
  'hiddenAt',
  'heldAt',
];

/**
 * The only way that money moves. Locks some campaigns, lets `work(book)` add entries to them, then
 * stores those entries with the totals that follow from them, all in the caller's transaction.
 *
 * @param campaignIds a list, or a query that selects one
 * @param {(book: Book) => any} work
 *
 * @typedef {object} Book
 * @property {string} at the time that its entries carry
 * @property {(id: string) => object} campaign with its totals as of the last entry added. Its two
 *   donor counts are stored along with them
 * @property {(campaignId: string, movement: {type: string, amountTzs: number, ref: string,
 *   fileSha256?: string}) => import('#core/ledger/chain.js').Entry} add
 */
export async function withBook(trx, campaignIds, work) {
  // Every writer locks in the same order, so two cannot wait for each other.
  const rows = await locked(
    trx('campaigns')
      .whereIn('id', campaignIds)
      .orderBy('id')
      .select(READ_COLUMNS),
  );
  const campaigns = new Map(rows.map(campaign => [campaign.id, campaign]));
  const entries = [];
  const at = now();

  const result = await work({
    at,
    campaign: id => campaigns.get(id),
    add(campaignId, movement) {
      const campaign = campaigns.get(campaignId);
      const entry = nextEntry(
        campaign,
        { campaignId, at, ...movement },
        sha256,
      );
      Object.assign(campaign, applyEntry(campaign, entry));
      entries.push(entry);
      return entry;
    },
  });

  if (entries.length > 0) {
    const changedIds = [...new Set(entries.map(entry => entry.campaignId))];
    await insertRows(trx, 'entries', entries);
    await updateRows(
      trx,
      'campaigns',
      'id',
      changedIds.map(id => campaigns.get(id)),
      SAVED_COLUMNS,
    );
    await announce(trx, changedIds);
  }
  return result;
}
