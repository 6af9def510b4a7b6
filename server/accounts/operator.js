import { logAction } from '../actions/index.js';
import { locked, lockKeys, write } from '../db/index.js';
import { OperatorError } from '../OperatorError.js';
import { walletsOf } from '../wallets/index.js';
import { setNumber } from './changeNumber.js';
import { eraseAccount } from './erase.js';

const SIGNS_OF_USE = {
  donations: 'donorId',
  campaigns: 'ownerId',
  orgs: 'ownerId',
  wallets: 'userId',
  reports: 'reporterId',
};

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

async function isUnused(trx, { id, role }) {
  for (const [table, column] of Object.entries(SIGNS_OF_USE)) {
    if (await trx(table).where(column, id).first('id')) return false;
  }
  return role !== 'staff';
}

/**
 * For a lost SIM. Its owner has often signed in with the new number before asking for help, so an
 * unused account there gives way. Resolves to the wallets, which the finder may have added to.
 */
export const moveAccount = (db, oldPhone, newPhone) =>
  write(db, async trx => {
    if (oldPhone === newPhone)
      throw new OperatorError('The two numbers are the same.');
    const [account, occupant] = await holdAccountsOn(trx, [oldPhone, newPhone]);
    if (occupant) {
      if (!(await isUnused(trx, occupant))) {
        throw new OperatorError(
          `${newPhone} has an account that is in use. Its holder must first delete it in the app.`,
        );
      }
      await eraseAccount(trx, occupant);
      await logAction(trx, {
        actorId: null,
        action: 'account.delete',
        targetId: occupant.id,
      });
    }
    await setNumber(trx, account, newPhone, {
      actorId: null,
      action: 'account.move',
    });
    await trx('devices').where({ userId: account.id }).del();
    return walletsOf(trx, account).orderBy('serial');
  });
