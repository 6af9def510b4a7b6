import { HEAD_FIELDS } from '#core/ledger/totals.js';
import {
  feedQuery,
  presentFeedItem,
  presentTotals,
  strangersView,
} from '../campaigns/index.js';
import { createBatcher } from '../db/index.js';
import { entriesOf } from '../ledger/index.js';

const FEED_LENGTH = 20;
const COLUMNS = [
  'id',
  ...HEAD_FIELDS,
  'donorCount',
  'updateCount',
  'status',
  'hiddenAt',
];

export const encodeFrame = (campaign, type, more) =>
  Buffer.from(
    JSON.stringify({ type, totals: presentTotals(campaign), ...more }),
  );

/** Returns `read(id)`, which gives a campaign that strangers may see, or null. */
export const createCampaignReader = db =>
  createBatcher(
    async ids => {
      const rows = await db('campaigns').whereIn('id', ids).select(COLUMNS);
      const visible = new Map(
        rows.filter(strangersView).map(row => [row.id, row]),
      );
      return ids.map(id => visible.get(id) ?? null);
    },
    { maxWaiting: Infinity },
  );

const readFeed = (db, campaign, afterSeq) =>
  feedQuery(db, campaign)
    .where('seq', '>', afterSeq)
    .orderBy('seq', 'desc')
    .limit(FEED_LENGTH);

const forStrangers = (campaign, feed) =>
  strangersView(campaign) === 'full' ? feed.map(presentFeedItem) : [];

export async function readSnapshot(db, campaign) {
  const donations = forStrangers(campaign, await readFeed(db, campaign, 0));
  return encodeFrame(campaign, 'snapshot', {
    status: campaign.status,
    donations,
  });
}

/**
 * The frames that take a watcher from one reading of a campaign to a later one. They come from
 * what is committed, so it does not matter which process wrote it, or whether word of it was lost.
 */
export async function readFramesBetween(db, before, campaign) {
  const frames = [];
  const add = (type, more) => frames.push(encodeFrame(campaign, type, more));

  if (campaign.seq > before.seq) {
    const feed = await readFeed(db, campaign, before.seq);
    if (feed.length > 0)
      add('donation.succeeded', { donations: forStrangers(campaign, feed) });
    const otherEntries = entriesOf(db, campaign)
      .where('seq', '>', before.seq)
      .whereNot({ type: 'donation' });
    if (feed.length < campaign.seq - before.seq && (await otherEntries.first()))
      add('ledger.changed');
  }
  if (campaign.updateCount > before.updateCount) {
    const updateIds = await db('updates')
      .where({ campaignId: campaign.id })
      .orderBy('serial')
      .offset(before.updateCount)
      .limit(campaign.updateCount - before.updateCount)
      .pluck('id');
    updateIds.forEach(updateId => add('update.posted', { updateId }));
  }
  if (campaign.status !== before.status)
    add('campaign.status', { status: campaign.status });
  return frames;
}
