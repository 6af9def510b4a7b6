import { campaignStates } from '#core/states.js';
import { announce } from '../db/index.js';
import { errors } from '../http/index.js';
import { notify } from '../notifications/index.js';
import { keepIndexed } from '../search/index.js';
import { isListed } from './access.js';

/**
 * The one way that a campaign changes, money aside, so that search and watchers keep up with it.
 * The caller holds its lock. Returns the campaign as it now is.
 */
export async function changeCampaign(trx, before, changes) {
  const after = { ...before, ...changes };
  await trx('campaigns').where({ id: before.id }).update(changes);
  await keepIndexed(trx, 'campaigns', { before, after, isListed });
  if (after.status !== before.status || after.hiddenAt !== before.hiddenAt)
    await announce(trx, [before.id]);
  return after;
}

export function requireMove(campaign, status) {
  if (!campaignStates.allows(campaign.status, status))
    throw errors.wrongState();
}

export const tellOwner = (trx, { id, ownerId }, type, reason) =>
  notify(trx, [
    { userId: ownerId, type, targetId: id, campaignId: id, reason },
  ]);
