import { NOTIFICATIONS } from '#core/notifications.js';
import { now } from '../clock.js';
import { insertRows, newId } from '../db/index.js';

function rowOf(notice, createdAt) {
  if (!NOTIFICATIONS[notice.type])
    throw new Error(`The notification ${notice.type} has no words`);
  return {
    id: newId(),
    createdAt,
    userId: notice.userId,
    type: notice.type,
    targetId: notice.targetId,
    campaignId: notice.campaignId ?? null,
    amountTzs: notice.amountTzs ?? null,
    reason: notice.reason ?? null,
    textAt: notice.alsoBySms ? createdAt : null,
    pushAt: createdAt,
  };
}

/**
 * Tells users what happened, in the transaction that made it happen.
 *
 * @param {{userId: string, type: string, targetId: string, campaignId?: string, amountTzs?: number,
 *   reason?: string, alsoBySms?: boolean}[]} notices `reason` is in staff's own words
 */
export async function notify(trx, notices) {
  const createdAt = now();
  await insertRows(
    trx,
    'notifications',
    notices.map(notice => rowOf(notice, createdAt)),
  );
}

export const forgetNotificationsOf = (trx, userId) =>
  trx('notifications').where({ userId }).delete();
