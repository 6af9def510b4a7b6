import { availableTzsOf } from '#core/ledger/totals.js';
import { PROBLEMS } from '#core/problems.js';
import { WITHDRAWAL_OPEN } from '#core/states.js';
import { now } from '../clock.js';
import { newId } from '../db/index.js';
import { refusal } from '../http/index.js';
import { newReference } from '../networks/index.js';
import { refuseCampaign, refuseWallet } from './stops.js';

const withdrawalOpen = refusal(409, 'withdrawal_open', {
  en: 'This campaign already has a withdrawal under way. Wait for it to finish.',
  sw: 'Kampeni hii tayari ina ombi la kutoa pesa. Subiri likamilike.',
});

const insufficientBalance = refusal(
  422,
  'insufficient_balance',
  PROBLEMS.amount_over_balance,
);

export async function requireWithdrawable(
  trx,
  campaign,
  { amountTzs, walletId },
) {
  const open = await trx('withdrawals')
    .where({ campaignId: campaign.id })
    .whereIn('status', WITHDRAWAL_OPEN)
    .first('id');
  const availableTzs = availableTzsOf(campaign);
  const firstRefusal =
    refuseCampaign(campaign) ??
    (open ? withdrawalOpen() : await refuseWallet(trx, campaign, walletId)) ??
    (amountTzs > availableTzs ? insufficientBalance({ availableTzs }) : null);
  if (firstRefusal) throw firstRefusal;
}

export async function reserve(trx, book, columns) {
  const withdrawal = {
    id: newId(),
    createdAt: now(),
    ...newReference(),
    ...columns,
  };
  await trx('withdrawals').insert(withdrawal);
  book.add(withdrawal.campaignId, {
    type: 'withdrawal.requested',
    amountTzs: withdrawal.amountTzs,
    ref: withdrawal.id,
  });
  return withdrawal;
}
