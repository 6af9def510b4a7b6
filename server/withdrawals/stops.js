import { availableTzsOf } from '#core/ledger/totals.js';
import { refusal } from '../http/index.js';

const CAUSES = {
  review: {
    en: 'Withdrawals are stopped until staff have reviewed this campaign.',
    sw: 'Utoaji wa pesa umesimamishwa hadi wakaguzi wakague kampeni hii.',
  },
  overdrawn: {
    en: 'Withdrawals are stopped while the balance is below zero.',
    sw: 'Utoaji wa pesa umesimamishwa kwa kuwa salio liko chini ya sifuri.',
  },
};

const payoutsStopped = refusal(
  409,
  'payouts_stopped',
  ({ cause = 'review' }) => CAUSES[cause],
);

const walletUnverified = refusal(409, 'wallet_unverified', {
  en: 'Money can only be sent to a verified wallet.',
  sw: 'Pesa hutumwa kwenye pochi iliyothibitishwa pekee.',
});

/* Each gives a refusal or null. Both are asked at the request, the approval and each send. */

export function refuseCampaign(campaign) {
  if (campaign.hiddenAt || campaign.heldAt)
    return payoutsStopped({ cause: 'review' });
  return availableTzsOf(campaign) < 0
    ? payoutsStopped({ cause: 'overdrawn' })
    : null;
}

export const usableWallets = (db, campaign) =>
  db('wallets').where({
    userId: campaign.ownerId,
    status: 'verified',
    removedAt: null,
  });

export async function refuseWallet(db, campaign, walletId) {
  // Shared, so that the wallet cannot be removed while a withdrawal is being opened on it.
  const wallet = await usableWallets(db, campaign)
    .where({ id: walletId })
    .forShare()
    .first('id');
  return wallet ? null : walletUnverified();
}

export const refusePayout = async (trx, campaign, { walletId }) =>
  refuseCampaign(campaign) ?? refuseWallet(trx, campaign, walletId);
