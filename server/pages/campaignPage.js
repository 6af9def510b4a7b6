import { moneyPartsOf } from '#core/ledger/words.js';
import {
  acceptsDonations,
  campaignsQuery,
  feedQuery,
  presentCampaign,
  presentFeedItem,
  presentTotals,
  shareUrl,
  strangersView,
} from '../campaigns/index.js';
import { PART_COLORS, qrCode } from '../documents/index.js';
import { entriesOf } from '../ledger/index.js';
import { presentReceipt, receiptsQuery } from '../updates/index.js';

const NEWEST_SHOWN = 8;
const OLDER_SHOWN = 50;

/** The newest rows before a seq, and where the older ones begin, if there are any. */
async function newestBefore(query, before, limit) {
  const rows = await query
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  return {
    items: rows.slice(0, limit),
    before: rows.length > limit ? rows[limit - 1].seq : null,
  };
}

export const LISTS = {
  entries: ({ db }, { id, seq }, before, limit) =>
    newestBefore(
      entriesOf(db, { id, seq: Math.min(seq, before) }),
      before,
      limit,
    ),

  async receipts({ db, settings }, { id }, before, limit) {
    const query = receiptsQuery(db).where('receipts.campaignId', id);
    const page = await newestBefore(query, before, limit);
    return {
      ...page,
      items: page.items.map(row => presentReceipt(settings, row)),
    };
  },
};

/** What only an active campaign shows to strangers. */
async function readStory({ db, settings }, row) {
  const feed = await feedQuery(db, row)
    .orderBy('seq', 'desc')
    .limit(NEWEST_SHOWN);
  return {
    ...presentCampaign(settings, row),
    feed: feed.map(presentFeedItem),
    update: await db('updates')
      .where({ campaignId: row.id, hiddenAt: null })
      .orderBy('serial', 'desc')
      .first('text', 'createdAt'),
  };
}

/** What `/c/:code` shows: the campaign, or a page of one of its lists. Null if strangers may not. */
export async function readCampaignPage(services, { code, list, before }) {
  const { db, settings } = services;
  const row = await campaignsQuery(db)
    .where('campaigns.code', code.toUpperCase())
    .first();
  const strangers = row && strangersView(row);
  if (!strangers) return null;

  const { id, seq, status } = row;
  const url = shareUrl(settings, row);
  const campaign = { id, code: row.code, status, url };
  const story = strangers === 'full' ? await readStory(services, row) : null;
  if (list) {
    const query = { list, before: before ?? seq + 1 };
    const page = await LISTS[list](services, row, query.before, OLDER_SHOWN);
    return { view: 'older', campaign, story, query, [list]: page };
  }

  const totals = presentTotals(row);
  return {
    view: 'campaign',
    campaign,
    story,
    totals,
    isOpen: acceptsDonations(row),
    parts: moneyPartsOf(totals).map(part => ({
      ...part,
      color: PART_COLORS[part.field],
    })),
    qr: qrCode(url),
    entries: await LISTS.entries(services, row, seq + 1, NEWEST_SHOWN),
    receipts: await LISTS.receipts(services, row, seq + 1, NEWEST_SHOWN),
  };
}
