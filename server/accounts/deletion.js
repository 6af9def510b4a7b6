import { totalsOf } from '#core/ledger/totals.js';
import { logAction } from '../actions/index.js';
import { write } from '../db/index.js';
import { holdAccount, refusal } from '../http/index.js';
import { eraseAccount } from './erase.js';

const balanceRemaining = refusal(409, 'balance_remaining', {
  en: 'A campaign of yours still holds money, or has a payment on its way.',
  sw: 'Kampeni yako bado ina pesa, au ina malipo yanayoendelea.',
});

/** The user's campaigns that hold money, or may be about to. */
export async function deletionBlockers(db, user) {
  // Only a donation that waits for its payer has an expiry.
  const inFlight = db('donations')
    .whereNotNull('expiresAt')
    .select('campaignId');
  const campaigns = await db('campaigns')
    .where({ ownerId: user.id })
    .where(query =>
      query
        .whereRaw('"raisedTzs" > "withdrawnTzs"')
        .orWhere('pendingTzs', '>', 0)
        .orWhereIn('id', inFlight),
    )
    .orderBy('serial', 'desc');
  return campaigns.map(campaign => {
    const { availableTzs, pendingTzs } = totalsOf(campaign);
    return { id: campaign.id, title: campaign.title, availableTzs, pendingTzs };
  });
}

export const deleteAccount = (db, user) =>
  write(db, async trx => {
    const account = await holdAccount(trx, user);
    // Stronger than `locked`: it also waits for a donation that is being stored.
    await trx('campaigns')
      .where({ ownerId: user.id })
      .orderBy('id')
      .forUpdate()
      .pluck('id');
    const campaigns = await deletionBlockers(trx, user);
    if (campaigns.length > 0) throw balanceRemaining({ campaigns });

    await eraseAccount(trx, account);
    await logAction(trx, {
      actorId: user.id,
      action: 'account.delete',
      targetId: user.id,
    });
  });
