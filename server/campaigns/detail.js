import { createBatcher, createSharedReads } from '../db/index.js';
import { errors, prepareJson } from '../http/index.js';
import { perServer } from '../perServer.js';
import { isOwnerOrStaff, viewFor } from './access.js';
import { feedQuery, presentFeedItem } from './feed.js';
import {
  campaignsQuery,
  presentCampaign,
  presentLedgerView,
  presentOwnersPart,
} from './present.js';

const FEED_LENGTH = 20;

const sharedReads = perServer(createSharedReads);

async function loadCampaign(db, column, value) {
  const campaign = await campaignsQuery(db)
    .where(`campaigns.${column}`, value)
    .first();
  if (!campaign) throw errors.notFound();
  const feed = await feedQuery(db, campaign)
    .orderBy('seq', 'desc')
    .limit(FEED_LENGTH);
  return { campaign, feed, replies: new Map() };
}

const donorFinder = perServer(({ db }) =>
  createBatcher(async pairs => {
    const rows = await db
      .from(
        db.raw(`(values ${pairs.map(() => '(?, ?)')}) as wanted`, pairs.flat()),
      )
      .join('donors', { campaignId: 'column1', donorId: 'column2' })
      .select('campaignId', 'donorId', 'donationCount', 'lastAnonymous');
    const donors = new Map(
      rows.map(row => [`${row.campaignId},${row.donorId}`, row]),
    );
    return pairs.map(pair => donors.get(pair.join()));
  }),
);

/** All that makes one person's answer differ from another's. */
async function standingOf(services, campaign, user) {
  const donor = user && (await donorFinder(services)([campaign.id, user.id]));
  const view = viewFor(campaign, user, Boolean(donor));
  if (!view) throw errors.notFound();
  if (!user) return { view };
  return {
    view,
    getsOwnersPart: isOwnerOrStaff(campaign, user),
    viewer: {
      isOwner: user.id === campaign.ownerId,
      hasDonated: donor?.donationCount > 0,
      lastAnonymous: Boolean(donor?.lastAnonymous),
    },
  };
}

const presentDetail = (
  settings,
  { campaign, feed },
  { view, getsOwnersPart, viewer },
) =>
  view === 'ledger'
    ? { ...presentLedgerView(settings, campaign), donations: [], viewer }
    : {
        ...presentCampaign(settings, campaign),
        ...(getsOwnersPart && presentOwnersPart(campaign)),
        donations: feed.map(presentFeedItem),
        viewer,
      };

/** A campaign as this user may see it. */
export async function readDetail(services, id, user) {
  const loaded = await loadCampaign(services.db, 'id', id);
  return presentDetail(
    services.settings,
    loaded,
    await standingOf(services, loaded.campaign, user),
  );
}

/** The same for a crowd: those who ask together share one read, and one reply for each standing. */
export async function replyWithDetail(services, column, value, user) {
  const loaded = await sharedReads(services)(`${column}:${value}`, () =>
    loadCampaign(services.db, column, value),
  );
  const standing = await standingOf(services, loaded.campaign, user);
  const key = JSON.stringify(standing);
  if (!loaded.replies.has(key))
    loaded.replies.set(
      key,
      prepareJson(presentDetail(services.settings, loaded, standing)),
    );
  return loaded.replies.get(key);
}
