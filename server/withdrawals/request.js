import { formatTzs } from '#core/money.js';
import { countSubmission } from '../allowances/index.js';
import { findOwnCampaign } from '../campaigns/index.js';
import { write } from '../db/index.js';
import { findRepeat, holdAccount, refusal } from '../http/index.js';
import { withBook } from '../ledger/index.js';
import { networkLimits, refuseOutsideLimits } from '../networks/index.js';
import { findOwnersWallet, quoteWithdrawal } from './quote.js';
import { requireWithdrawable, reserve } from './reserve.js';

const feeChanged = refusal(409, 'fee_changed', ({ feeTzs }) => ({
  en: `The fee is now ${formatTzs(feeTzs)}. Check it and submit again.`,
  sw: `Makato sasa ni ${formatTzs(feeTzs)}. Yaangalie kisha utume tena.`,
}));

/** Reserves an amount for its owner, or finds the withdrawal that this request already made. */
export async function requestWithdrawal(
  services,
  user,
  { feeTzs: shownFeeTzs, ...request },
  idempotency,
) {
  const { db, settings } = services;
  const { campaignId, amountTzs } = request;
  const campaign = await findOwnCampaign(db, campaignId, user);

  const unlessRefusedOrRepeated = proceed =>
    write(db, async trx => {
      await holdAccount(trx, user);
      return withBook(trx, [campaignId], async book => {
        const earlier = await findRepeat(trx('withdrawals'), idempotency);
        if (earlier) return { id: earlier.id, isNew: false };
        const wallet = await findOwnersWallet(trx, campaign, request.walletId);
        await requireWithdrawable(trx, book.campaign(campaignId), request);
        return proceed({ trx, book, wallet });
      });
    });

  // The quote is a call out, so it stands between two transactions, and each checks everything.
  const { wallet, ...repeat } = await unlessRefusedOrRepeated(found => ({
    wallet: found.wallet,
  }));
  if (!wallet) return repeat;

  const outsideLimits = refuseOutsideLimits(await networkLimits(services), {
    network: wallet.network,
    amountTzs,
  });
  if (outsideLimits) throw outsideLimits;
  const { feeTzs, netTzs } = await quoteWithdrawal(services, wallet, amountTzs);
  if ((shownFeeTzs ?? feeTzs) !== feeTzs) throw feeChanged({ feeTzs, netTzs });

  return unlessRefusedOrRepeated(async ({ trx, book }) => {
    await countSubmission(trx, settings, user, 'withdrawals');
    const { id } = await reserve(trx, book, {
      ...request,
      ...idempotency,
      feeTzs,
      status: 'requested',
    });
    return { id, isNew: true };
  });
}
