import { decodeCursor, encodeCursor, LARGEST_PAGE } from '../http/index.js';

// A cursor names each ranked campaign, so past this many the rest follow newest first.
const MOST_RANKED = 500;

async function firstPlace(db) {
  const { newest } = await db('campaigns')
    .where({ status: 'active' })
    .max({ newest: 'serial' })
    .first();
  return [newest + 1];
}

/**
 * One page of `cards`, the most recent donors first. Donations reorder them between pages, so a
 * cursor holds those already shown, and a serial that all the others are `below`.
 */
export async function readFeaturedPage(db, cards, { cursor, limit }, present) {
  const [below, ...shown] = cursor
    ? decodeCursor(cursor, 2, MOST_RANKED + LARGEST_PAGE)
    : await firstPlace(db);
  const isRanked = shown.length < MOST_RANKED;
  if (isRanked) {
    // The "+ 0" keeps SQLite on the ranking's index. Without it, it sorts every campaign.
    cards
      .whereRaw('campaigns.serial + 0 < ?', [below])
      .orderBy('recentDonorCount', 'desc');
  } else {
    cards.where('campaigns.serial', '<', below);
  }
  const rows = await cards
    .whereNotIn('campaigns.serial', shown)
    .orderBy('campaigns.serial', 'desc')
    .limit(limit + 1);

  const page = rows.slice(0, limit);
  const serials = page.map(row => row.serial);
  const next = isRanked
    ? [below, ...shown, ...serials]
    : [serials.at(-1), ...shown];
  return {
    items: page.map(present),
    nextCursor: rows.length > limit ? encodeCursor(next) : null,
  };
}
