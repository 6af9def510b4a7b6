import { locked } from '../db/index.js';
import { errors, readPage } from '../http/index.js';
import { notify } from '../notifications/index.js';
import { presentWallet } from './present.js';

const waiting = db =>
  db('wallets').where({ status: 'pending', removedAt: null });

const presentForStaff = row => ({
  ...presentWallet(row),
  ownerId: row.userId,
  ownerName: row.ownerName,
  ownerPhone: row.ownerPhone,
});

/** Wallets on a network with no name lookup, which staff check instead. */
export const walletReview = {
  waiting,

  list: ({ db }, page) =>
    readPage(
      waiting(db)
        .join('users', 'users.id', 'wallets.userId')
        .select(
          'wallets.*',
          'displayName as ownerName',
          'users.phone as ownerPhone',
        ),
      page,
      { by: 'wallets.serial', order: 'asc', present: presentForStaff },
    ),

  async decide(trx, { id, decision, reason, staff }) {
    const wallet = await locked(trx('wallets').where({ id })).first();
    if (!wallet) throw errors.notFound();
    if (wallet.userId === staff.id) throw errors.ownDecision();
    if (wallet.status !== 'pending' || wallet.removedAt)
      throw errors.wrongState();

    const isApproved = decision === 'approve';
    const outcome = isApproved
      ? { status: 'verified' }
      : { status: 'rejected', rejectReason: reason };
    await trx('wallets').where({ id }).update(outcome);
    await notify(trx, [
      {
        userId: wallet.userId,
        type: isApproved ? 'wallet.approved' : 'wallet.rejected',
        targetId: id,
        reason: outcome.rejectReason,
      },
    ]);
    return presentWallet({ ...wallet, ...outcome });
  },
};
