import { logAction } from '../actions/index.js';
import { locked, lockKeys, write } from '../db/index.js';
import { OperatorError } from '../OperatorError.js';

/** The account on each number, if any, held until the transaction ends. The first must exist. */
async function holdAccountsOn(trx, phones) {
  const accountsOn = () => trx('users').whereIn('phone', phones);
  const ids = await accountsOn().pluck('id');
  await lockKeys(
    trx,
    ids.map(id => `user:${id}`),
  );
  const held = await locked(accountsOn());
  const accounts = phones.map(phone =>
    held.find(account => account.phone === phone),
  );
  if (!accounts[0])
    throw new OperatorError(
      `No account has the number ${phones[0]}. It must sign in first.`,
    );
  return accounts;
}

export const setRole = (db, phone, role) =>
  write(db, async trx => {
    const [{ id, role: earlierRole }] = await holdAccountsOn(trx, [phone]);
    if (earlierRole === role) return;
    await trx('users').where({ id }).update({ role });
    await logAction(trx, {
      actorId: null,
      action: role === 'staff' ? 'staff.grant' : 'staff.revoke',
      targetId: id,
    });
  });

export const listStaff = db =>
  db('users').where({ role: 'staff' }).orderBy('serial');
