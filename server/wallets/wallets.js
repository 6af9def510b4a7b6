import { WITHDRAWAL_OPEN } from '#core/states.js';
import { logAction } from '../actions/index.js';
import { now } from '../clock.js';
import { locked, newId, write } from '../db/index.js';
import { errors, holdAccount, invalid, refusal } from '../http/index.js';
import { notify } from '../notifications/index.js';
import { lookUpToAdd } from './lookups.js';

// They all fit on a list's first page, so a picker needs no paging.
const MOST_WALLETS = 20;

const tooManyWallets = refusal(409, 'wrong_state', {
  en: `You can keep ${MOST_WALLETS} wallets. Remove one first.`,
  sw: `Unaweza kuwa na pochi ${MOST_WALLETS} tu. Ondoa moja kwanza.`,
});
const walletInUse = refusal(409, 'wrong_state', {
  en: 'A withdrawal to this wallet is still open. Remove the wallet once it is paid or cancelled.',
  sw: 'Kuna ombi la kutoa pesa kwenda pochi hii. Iondoe baada ya ombi kulipwa au kughairiwa.',
});

export const walletsOf = (db, user) =>
  db('wallets').where({ userId: user.id, removedAt: null });

/** The wallet that an earlier copy of this request added, if any. */
const findSame = (wallets, { network, phone, accountName }) =>
  wallets.find(
    wallet =>
      wallet.network === network &&
      wallet.phone === phone &&
      (wallet.status === 'verified' ||
        (wallet.status === 'pending' && wallet.accountName === accountName)),
  );

async function storeWallet(trx, user, details) {
  const account = await holdAccount(trx, user);
  const wallets = await walletsOf(trx, user);
  const same = findSame(wallets, details);
  if (same) return same;
  if (wallets.length >= MOST_WALLETS) throw tooManyWallets();

  const [wallet] = await trx('wallets')
    .insert({ id: newId(), createdAt: now(), userId: user.id, ...details })
    .returning('*');
  await logAction(trx, {
    actorId: user.id,
    action: 'wallet.add',
    targetId: wallet.id,
  });
  // Whoever added it can also mark a notice as read, so a wallet on another number is texted too.
  const alsoBySms = wallet.phone !== account.phone;
  await notify(trx, [
    { userId: user.id, type: 'wallet.added', targetId: wallet.id, alsoBySms },
  ]);
  return wallet;
}

export async function addWallet(services, user, typed) {
  const same = findSame(await walletsOf(services.db, user), typed);
  if (same) return same;

  const found = await lookUpToAdd(services, user, typed);
  const accountName = found.accountName ?? typed.accountName;
  if (!accountName) throw invalid({ accountName: { code: 'required' } });

  const status = found.supported ? 'verified' : 'pending';
  return write(services.db, trx =>
    storeWallet(trx, user, { ...typed, accountName, status }),
  );
}

/** The row stays, since past withdrawals say where their money went. */
export const removeWallet = (db, user, id) =>
  write(db, async trx => {
    await holdAccount(trx, user);
    if (!(await locked(walletsOf(trx, user).where({ id })).first('id')))
      throw errors.notFound();
    const inUse = await trx('withdrawals')
      .where({ walletId: id })
      .whereIn('status', WITHDRAWAL_OPEN)
      .first('id');
    if (inUse) throw walletInUse();

    await trx('wallets').where({ id }).update({ removedAt: now() });
    await logAction(trx, {
      actorId: user.id,
      action: 'wallet.remove',
      targetId: id,
    });
  });
