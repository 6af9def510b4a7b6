import { logAction } from '../actions/index.js';
import { write } from '../db/index.js';
import { errors, holdAccount, readPage } from '../http/index.js';

export const listDevices = (db, user, page) =>
  readPage(db('devices').where({ userId: user.id }), page, {
    present: ({ id, name, createdAt, lastSeenAt }) => ({
      id,
      name,
      createdAt,
      lastSeenAt,
      current: id === user.deviceId,
    }),
  });

/** The device's tokens and push tokens go with its row. */
export const removeDevice = (db, user, id) =>
  write(db, async trx => {
    await holdAccount(trx, user);
    const removed = await trx('devices').where({ id, userId: user.id }).del();
    if (removed === 0) throw errors.notFound();
    await logAction(trx, {
      actorId: user.id,
      action: 'device.remove',
      targetId: id,
    });
  });
