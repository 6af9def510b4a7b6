import { z } from 'zod';
import { id, oneOf, text } from '#core/fields.js';
import { now } from '../clock.js';
import { lockKeys, write } from '../db/index.js';
import {
  field,
  fields,
  holdAccount,
  orLeftOut,
  paging,
  readPage,
} from '../http/index.js';
import { sha256 } from '../sha256.js';
import { notificationsQuery, presentNotification } from './present.js';

const MOST_IDS = 1000;
const TOKEN_LENGTH = { min: 1, max: 4096 };

const unreadOf = (db, user) =>
  db('notifications').where({ userId: user.id, readAt: null });

/** A token belongs to whoever last signed in on its phone, and a device has one token. */
async function savePushToken(trx, user, { token, platform }) {
  const { id: userId, deviceId } = user;
  const tokenSha256 = sha256(token);
  await holdAccount(trx, user);
  await lockKeys(trx, [`pushToken:${tokenSha256}`]);
  await trx('pushTokens').where({ deviceId }).orWhere({ tokenSha256 }).delete();
  await trx('pushTokens').insert({
    deviceId,
    userId,
    platform,
    tokenSha256,
    token,
  });
}

export const routes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'Your notifications, and how many are unread',
    access: 'user',
    query: z.object(paging),
    async handle({ query, user }, { db }) {
      const page = await readPage(
        notificationsQuery(db).where({ userId: user.id }),
        query,
        {
          by: 'notifications.serial',
          present: presentNotification,
        },
      );
      return {
        ...page,
        ...(await unreadOf(db, user).count({ unreadCount: '*' }).first()),
      };
    },
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark some of your notifications as read, or all',
    access: 'user',
    body: z.object({ ids: orLeftOut(z.array(field(id)).max(MOST_IDS)) }),
    status: 204,
    handle: ({ body, user }, { db }) =>
      write(db, trx => {
        const unread = unreadOf(trx, user);
        if (body.ids) unread.whereIn('id', body.ids);
        return unread.update({ readAt: now() });
      }),
  },
  {
    method: 'post',
    path: '/me/push-tokens',
    summary: 'Say where pushes reach this device',
    access: 'user',
    body: z.object(
      fields({
        token: text(TOKEN_LENGTH),
        platform: oneOf(['android', 'ios', 'web']),
      }),
    ),
    status: 204,
    handle: ({ body, user }, { db }) =>
      write(db, trx => savePushToken(trx, user, body)),
  },
];
