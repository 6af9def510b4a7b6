import { now } from '../clock.js';
import { insertRows, newId } from '../db/index.js';

/**
 * Tells users what happened, in the transaction that made it happen.
 *
 * @param {{userId: string, type: string, targetId: string, campaignId?: string, amountTzs?: number,
 *   alsoBySms?: boolean}[]} notices
 */
export async function notify(trx, notices) {
  const createdAt = now();
  const rows = notices.map(
    ({
      userId,
      type,
      targetId,
      campaignId = null,
      amountTzs = null,
      alsoBySms,
    }) => ({
      id: newId(),
      createdAt,
      userId,
      type,
      targetId,
      campaignId,
      amountTzs,
      textAt: alsoBySms ? createdAt : null,
    }),
  );
  await insertRows(trx, 'notifications', rows);
}
