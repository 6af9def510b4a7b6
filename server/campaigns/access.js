import { eastAfricaDate } from '#core/dates.js';
import { locked } from '../db/index.js';
import { errors } from '../http/index.js';

/**
 * @typedef {'full' | 'ledger' | null} View how much of a campaign someone may see. `ledger` is its
 *   code, status, totals, entries and receipts, with no title, story, photo, name or update
 */

/** @returns {View} */
export function strangersView({ status, hiddenAt }) {
  if (hiddenAt) return null;
  if (status === 'active') return 'full';
  return status === 'paused' || status === 'ended' ? 'ledger' : null;
}

export const isListed = campaign => strangersView(campaign) === 'full';

export const isOwnerOrStaff = ({ ownerId }, user) =>
  user?.role === 'staff' || user?.id === ownerId;

/** @returns {View} */
export function viewFor(campaign, user, isDonor) {
  if (isOwnerOrStaff(campaign, user)) return 'full';
  if (!isDonor) return strangersView(campaign);
  return campaign.hiddenAt ? 'ledger' : 'full';
}

async function viewOf(db, campaign, user) {
  const view = viewFor(campaign, user, false);
  if (!user || view === 'full') return view;

  const donor = await db('donors')
    .where({ campaignId: campaign.id, donorId: user.id })
    .first('serial');
  return viewFor(campaign, user, Boolean(donor));
}

async function requireView(db, query, user) {
  const campaign = await query.first();
  const view = campaign && (await viewOf(db, campaign, user));
  if (!view) throw errors.notFound();
  return { campaign, view };
}

/** The campaign and the user's view of it, or 404. */
export const findVisibleCampaign = (db, id, user) =>
  requireView(db, db('campaigns').where({ id }), user);

/** The user's own campaign, or 403, or 404. In a transaction it is also locked. */
export async function findOwnCampaign(db, id, user, { orStaff = false } = {}) {
  const query = db('campaigns').where({ id });
  const { campaign } = await requireView(
    db,
    db.isTransaction ? locked(query) : query,
    user,
  );
  if (campaign.ownerId !== user.id && !(orStaff && user.role === 'staff'))
    throw errors.forbidden();
  return campaign;
}

/** The end date counts from its last second, however late the job that ends campaigns runs. */
export const isPastEndDate = ({ endDate }) => endDate < eastAfricaDate();

export const acceptsDonations = campaign =>
  isListed(campaign) && !isPastEndDate(campaign);
