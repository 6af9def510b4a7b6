import {
  campaignsQuery,
  presentCampaign,
  presentOwnersPart,
} from '../campaigns/index.js';
import { now } from '../clock.js';
import { donationsWithCampaign, presentDonation } from '../donations/index.js';
import { mediaUrl } from '../media/index.js';
import { presentOrg } from '../orgs/index.js';
import { findUpdates } from '../updates/index.js';
import { presentWallet } from '../wallets/index.js';
import {
  presentWithdrawal,
  withdrawalsWithWallet,
} from '../withdrawals/index.js';
import { findAccount, presentUser } from './profile.js';

/** Everything held about a user, oldest first, and nothing about those who gave to them. */
export async function copyOfData({ db, settings }, user) {
  const account = await findAccount(db, user);
  const theirs = (table, column, query = db(table)) =>
    query.where(column, user.id).orderBy(`${table}.serial`);
  const each = async (query, present) => (await query).map(present);

  return {
    exportedAt: now(),
    user: { ...presentUser(account), phoneChangedAt: account.phoneChangedAt },
    devices: await theirs('devices', 'userId').select(
      'id',
      'name',
      'createdAt',
      'lastSeenAt',
    ),
    pushTokens: await db('pushTokens')
      .where({ userId: user.id })
      .select('deviceId', 'platform', 'token'),
    wallets: await each(theirs('wallets', 'userId'), row => ({
      ...presentWallet(row),
      removedAt: row.removedAt,
    })),
    donations: await each(
      theirs('donations', 'donorId', donationsWithCampaign(db)),
      row => presentDonation(settings, row),
    ),
    campaigns: await each(
      theirs('campaigns', 'campaigns.ownerId', campaignsQuery(db)),
      row => ({
        ...presentCampaign(settings, row),
        ...presentOwnersPart(row),
      }),
    ),
    withdrawals: await each(
      theirs('withdrawals', 'userId', withdrawalsWithWallet(db)),
      presentWithdrawal,
    ),
    updates: await findUpdates(
      db,
      settings,
      theirs('updates', 'authorId').select('id'),
    ),
    orgs: await each(theirs('orgs', 'ownerId'), row =>
      presentOrg(settings, row, user),
    ),
    files: await each(
      theirs('media', 'uploaderId'),
      ({ id, mime, createdAt }) => ({
        key: id,
        url: mediaUrl(settings, id),
        mime,
        createdAt,
      }),
    ),
    reports: await theirs('reports', 'reporterId').select(
      'id',
      'targetType',
      'targetId',
      'reason',
      'createdAt',
      'resolvedAt',
    ),
    notifications: await theirs('notifications', 'userId').select(
      'id',
      'type',
      'targetId',
      'amountTzs',
      'reason',
      'createdAt',
      'readAt',
    ),
    // Without reasons: a staff member's are about other people.
    actions: await theirs('actions', 'actorId')
      .orWhere({ targetId: user.id })
      .select('at', 'action', 'targetId'),
  };
}
