import {
  campaignsQuery,
  changeCampaign,
  findVisibleCampaign,
  presentCampaign,
  presentOwnersPart,
  tellOwner,
} from '../campaigns/index.js';
import { locked } from '../db/index.js';
import { errors } from '../http/index.js';
import { notify } from '../notifications/index.js';
import { changeOrg, findVisibleOrg, presentOrg } from '../orgs/index.js';
import { findUpdates } from '../updates/index.js';
import { findById, findPeople } from './lookups.js';

/**
 * The kinds of thing that can be reported and hidden.
 *
 * @typedef {object} Target
 * @property {(trx, id: string, user: object) => Promise<object>} lock its row, with `ownerId`, or
 *   404 unless the user can see it
 * @property {(trx, row: object, changes: object) => Promise<object>} change
 * @property {(trx, row: object, type: string, reason?: string) => Promise<void>} tellOwner
 * @property {(services, ids: string[], staff: object) => Promise<object[]>} show all that staff need
 *   to judge each, in no order
 */

const campaign = {
  async lock(trx, id, user) {
    await locked(trx('campaigns').where({ id })).first('id');
    return (await findVisibleCampaign(trx, id, user)).campaign;
  },
  change: changeCampaign,
  tellOwner,
  async show({ db, settings }, ids) {
    const rows = await campaignsQuery(db).whereIn('campaigns.id', ids);
    const owners = await findPeople(
      db,
      rows.map(row => row.ownerId),
    );
    const wallets = await findById(
      db('wallets').select('id', 'network', 'phone', 'accountName', 'status'),
      rows.map(row => row.payoutWalletId),
    );
    return rows.map(row => ({
      ...presentCampaign(settings, row),
      ...presentOwnersPart(row),
      owner: owners.get(row.ownerId),
      wallet: wallets.get(row.payoutWalletId),
    }));
  },
};

const org = {
  lock: findVisibleOrg,
  change: changeOrg,
  tellOwner: (trx, { id, ownerId }, type, reason) =>
    notify(trx, [{ userId: ownerId, type, targetId: id, reason }]),
  async show({ db, settings }, ids, staff) {
    const rows = await db('orgs').whereIn('id', ids);
    const owners = await findPeople(
      db,
      rows.map(row => row.ownerId),
    );
    return rows.map(row => ({
      ...presentOrg(settings, row, staff),
      owner: owners.get(row.ownerId),
    }));
  },
};

const update = {
  async lock(trx, id, user) {
    const row = await locked(trx('updates').where({ id })).first();
    const seen = row && (await findVisibleCampaign(trx, row.campaignId, user));
    if (seen?.view !== 'full' || (row.hiddenAt && user.role !== 'staff'))
      throw errors.notFound();
    return { ...row, ownerId: seen.campaign.ownerId };
  },
  async change(trx, row, changes) {
    await trx('updates').where({ id: row.id }).update(changes);
    return { ...row, ...changes };
  },
  tellOwner: (trx, { campaignId, ownerId }, type, reason) =>
    tellOwner(trx, { id: campaignId, ownerId }, type, reason),
  async show({ db, settings }, ids) {
    const updates = await findUpdates(db, settings, ids);
    const campaigns = await findById(
      db('campaigns').select('id', 'code', 'title', 'ownerId'),
      updates.map(({ campaignId }) => campaignId),
    );
    return updates.map(shown => ({
      ...shown,
      campaign: campaigns.get(shown.campaignId),
    }));
  },
};

/** @type {Record<string, Target>} */
export const TARGETS = { campaign, org, update };

/** Gives each of these records, which have a `targetType` and a `targetId`, its `target`. */
export async function withTargets(services, records, staff) {
  const targets = new Map();
  for (const [type, { show }] of Object.entries(TARGETS)) {
    const ids = records
      .filter(record => record.targetType === type)
      .map(record => record.targetId);
    if (ids.length === 0) continue;
    for (const target of await show(services, ids, staff))
      targets.set(target.id, target);
  }
  return records.map(record => ({
    ...record,
    target: targets.get(record.targetId),
  }));
}

/** The locked row, unless it is this staff member's own. */
export async function lockForDecision(trx, type, id, staff) {
  const row = await TARGETS[type].lock(trx, id, staff);
  if (row.ownerId === staff.id) throw errors.ownDecision();
  return row;
}
