import { lockKeys } from '../db/index.js';
import { errors } from './errors.js';

/**
 * The signed-in user's row, held until the transaction ends. A request may have been admitted just
 * before its device was signed out or its account deleted, and must then write nothing.
 */
export async function holdAccount(trx, { id, deviceId }) {
  await lockKeys(trx, [`user:${id}`]);
  const account = await trx('devices')
    .join('users', 'users.id', 'devices.userId')
    .where('devices.id', deviceId)
    .first('users.*');
  if (!account) throw errors.unauthenticated();
  return account;
}
