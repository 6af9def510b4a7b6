import { DAY_S, HOUR_S, now, secondsFromNow, secondsSince } from '../clock.js';
import { refusal } from '../http/index.js';

/*
 * An allowance counts something for 24 hours from its first use. It is kept in the database, so it
 * holds across processes and restarts.
 */

/** Uses one of `perDay`, or throws `refuse({retryAfterS})`, which undoes the transaction. */
export async function spendAllowance(trx, { key, perDay, refuse }) {
  await trx('allowances').where({ key }).where('resetsAt', '<=', now()).del();
  const [{ used, resetsAt }] = await trx('allowances')
    .insert({ key, used: 1, resetsAt: secondsFromNow(DAY_S) })
    .onConflict('key')
    .merge({ used: trx.raw('allowances.used + 1') })
    .returning(['used', 'resetsAt']);
  if (used > perDay)
    throw refuse({
      retryAfterS: Math.max(1, Math.ceil(-secondsSince(resetsAt))),
    });
}

/** Gives one use back. Resolves to whether there was one to give. */
export async function refundAllowance(trx, { key }) {
  const changed = await trx('allowances')
    .where({ key })
    .where('used', '>', 0)
    .decrement('used');
  return changed > 0;
}

/** Declares the 429 of a daily limit, which gives the wait in hours. */
export const dailyLimit = ({ en, sw }) =>
  refusal(429, 'rate_limited', ({ retryAfterS }) => {
    const hours = Math.ceil(retryAfterS / HOUR_S);
    return {
      en: `${en} Try again in ${hours === 1 ? 'an hour' : `${hours} hours`}.`,
      sw: `${sw} Jaribu tena baada ya saa ${hours}.`,
    };
  });
