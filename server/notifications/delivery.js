import { describeNotification } from '#core/notifications.js';
import { sendText } from '../adapters/sms/index.js';
import { DAY_S, secondsFromNow, secondsSince } from '../clock.js';
import { claimDue, updateRows, write } from '../db/index.js';
import { notificationsQuery, presentNotification } from './present.js';

const LEASE_S = 300;
const GIVE_UP_AFTER_S = DAY_S;

/**
 * Sends the notifications whose time in `column` has come. One that fails waits as long again as
 * it has waited so far, and after a day is left to Activity alone.
 *
 * @param {(rows: object[]) => Promise<Function> | Function} senderFor gives `send(row)`
 */
async function deliverDue({ db, log }, { column, limit, senderFor }) {
  const claimed = await claimDue(db, {
    table: 'notifications',
    column,
    leaseS: LEASE_S,
    limit,
  });
  if (claimed.length === 0) return false;

  const rows = await notificationsQuery(db)
    .join('users', 'users.id', 'notifications.userId')
    .whereIn(
      'notifications.serial',
      claimed.map(row => row.serial),
    )
    .select('users.phone', 'users.language');
  const send = await senderFor(rows);

  const outcomes = await Promise.all(
    rows.map(async row => {
      const ageS = secondsSince(row.createdAt);
      try {
        if (ageS < GIVE_UP_AFTER_S) await send(row);
        return { serial: row.serial, [column]: null };
      } catch (err) {
        log.warn({ err, id: row.id }, 'a notification was not sent');
        return { serial: row.serial, [column]: secondsFromNow(ageS + 1) };
      }
    }),
  );
  await write(db, trx => updateRows(trx, 'notifications', 'serial', outcomes));
  return claimed.length === limit;
}

/** Names a campaign by its code, since a title may be too long for one message, or hold emoji. */
export const textOf = row =>
  `Bayana: ${describeNotification(row, row.language)}${row.code ? ` (${row.code})` : ''}.`;

export const textJob = {
  name: 'text notifications',
  run: services =>
    deliverDue(services, {
      column: 'textAt',
      limit: 20,
      senderFor: () => row =>
        row.phone && sendText(services, { to: row.phone, text: textOf(row) }),
    }),
};

async function pushSenderFor({ db, push }, rows) {
  const everyonesTokens = await db('pushTokens').whereIn(
    'userId',
    rows.map(row => row.userId),
  );
  return async row => {
    const tokens = everyonesTokens
      .filter(({ userId }) => userId === row.userId)
      .map(({ token, platform }) => ({ token, platform }));
    if (tokens.length === 0) return;

    const notification = {
      ...presentNotification(row),
      text: describeNotification(row, row.language),
    };
    const deadTokens = await push.send({ notification, tokens });
    if (deadTokens.length > 0) {
      await write(db, trx =>
        trx('pushTokens')
          .where({ userId: row.userId })
          .whereIn('token', deadTokens)
          .delete(),
      );
    }
  };
}

export const pushJob = {
  name: 'push notifications',
  run: async services =>
    services.push &&
    deliverDue(services, {
      column: 'pushAt',
      limit: 200,
      senderFor: rows => pushSenderFor(services, rows),
    }),
};
