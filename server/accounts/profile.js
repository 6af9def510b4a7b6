import { logAction } from '../actions/index.js';
import { write } from '../db/index.js';
import { errors, holdAccount } from '../http/index.js';

export const presentUser = account => ({
  id: account.id,
  phone: account.phone,
  email: account.email,
  displayName: account.displayName,
  region: account.region,
  language: account.language,
  role: account.role,
  createdAt: account.createdAt,
  deletedAt: account.deletedAt,
});

export async function findAccount(db, { id }) {
  const account = await db('users').where({ id, deletedAt: null }).first();
  if (!account) throw errors.unauthenticated();
  return account;
}

export const editProfile = (db, user, details) =>
  write(db, async trx => {
    const account = await holdAccount(trx, user);
    const changed = Object.keys(details).filter(
      name => details[name] !== account[name],
    );
    if (changed.length > 0) {
      await trx('users').where({ id: user.id }).update(details);
      await logAction(trx, {
        actorId: user.id,
        action: 'account.edit',
        targetId: user.id,
        reason: changed.join(', '),
      });
    }
    return presentUser({ ...account, ...details });
  });
