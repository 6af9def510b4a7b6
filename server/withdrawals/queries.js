import { locked } from '../db/index.js';
import { errors } from '../http/index.js';
import { withBook } from '../ledger/index.js';
import { presentWithdrawal } from './present.js';

export const withdrawalsWithWallet = db =>
  db('withdrawals')
    .join('wallets', 'wallets.id', 'withdrawals.walletId')
    .select(
      'withdrawals.*',
      'wallets.userId',
      'wallets.network',
      'wallets.phone',
      'wallets.accountName',
    );

export const readWithdrawal = async (db, id) =>
  presentWithdrawal(
    await withdrawalsWithWallet(db).where('withdrawals.id', id).first(),
  );

/** A withdrawal is for its campaign's owner and staff. To anyone else it does not exist. */
export async function findOwnWithdrawal(db, id, user) {
  const withdrawal = await withdrawalsWithWallet(db)
    .where('withdrawals.id', id)
    .first();
  if (!withdrawal || (withdrawal.userId !== user.id && user.role !== 'staff'))
    throw errors.notFound();
  return withdrawal;
}

/** Runs `work(withdrawal, book)` with the withdrawal and its campaign locked. */
export const withWithdrawal = (trx, id, work) =>
  withBook(
    trx,
    trx('withdrawals').where({ id }).select('campaignId'),
    async book => {
      const withdrawal = await locked(trx('withdrawals').where({ id })).first();
      if (!withdrawal) throw errors.notFound();
      return work(withdrawal, book);
    },
  );
