import { createSharedReads } from '../db/index.js';
import {
  decodeCursor,
  emptyPage,
  prepareJson,
  readPage,
} from '../http/index.js';
import { perServer } from '../perServer.js';
import { searchCondition } from '../search/index.js';
import { findVisibleCampaign, isOwnerOrStaff } from './access.js';
import { findCampaignByCode } from './codes.js';
import { readFeaturedPage } from './featured.js';
import { feedQuery, presentFeedItem } from './feed.js';
import {
  campaignsQuery,
  cardsQuery,
  presentCard,
  presentOwnersPart,
} from './present.js';
import { presentTotals } from './totals.js';

const sharedReads = perServer(createSharedReads);

async function loadCards({ db, settings }, query) {
  const { category, region, orgId, q, featured } = query;
  const cards = cardsQuery(db).where({
    'campaigns.status': 'active',
    'campaigns.hiddenAt': null,
  });
  if (category) cards.where({ category });
  if (region) cards.where('campaigns.region', region);
  if (orgId) cards.where({ orgId }).whereNotNull('orgs.name');
  if (q) {
    const byCode = await findCampaignByCode(db, q.replaceAll(' ', ''));
    cards.where(
      await searchCondition(db, 'campaigns', q, byCode && [byCode.serial]),
    );
  }
  const present = row => presentCard(settings, row);
  return featured
    ? readFeaturedPage(db, cards, query, present)
    : readPage(cards, query, { by: 'campaigns.serial', present });
}

/** The same for everyone, so those who ask together share one read and one reply. */
export const listActive = (services, query) =>
  sharedReads(services)(JSON.stringify(query), async () =>
    prepareJson(await loadCards(services, query)),
  );

export const listOwn = ({ db, settings }, query, user) =>
  readPage(campaignsQuery(db).where('campaigns.ownerId', user.id), query, {
    by: 'campaigns.serial',
    present: row => ({
      ...presentCard(settings, row),
      ...presentTotals(row),
      ...presentOwnersPart(row),
    }),
  });

export async function listFeed({ db }, id, query, user) {
  const { campaign, view } = await findVisibleCampaign(db, id, user);
  if (view === 'ledger') return emptyPage();

  const seesMessages = isOwnerOrStaff(campaign, user);
  // SQLite seeks to only one of two bounds on a column, so the feed's own must be the cursor's.
  const seq = query.cursor ? decodeCursor(query.cursor, 1)[0] : campaign.seq;
  return readPage(feedQuery(db, { id, seq }), query, {
    by: 'seq',
    present: row => ({
      ...presentFeedItem(row),
      ...(seesMessages && { message: row.message }),
    }),
  });
}
