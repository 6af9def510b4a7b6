import { now } from '../clock.js';
import { withoutPersonalDetails } from './personalDetails.js';

export { redactorFor } from './personalDetails.js';

/**
 * Records a staff decision or an account change in a log that cannot be edited. It outlives
 * deleted accounts, so it holds ids, and never a name or a number.
 *
 * @param {{actorId: ?string, action: string, targetId: string, reason?: ?string}} action
 *   `actorId` is null for the operator's commands
 */
export async function logAction(
  trx,
  { actorId, action, targetId, reason = null },
) {
  await trx('actions').insert({
    at: now(),
    actorId,
    action,
    targetId,
    reason: await withoutPersonalDetails(trx, targetId, reason),
  });
}
