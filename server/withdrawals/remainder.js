import { availableTzsOf } from '#core/ledger/totals.js';
import { LIMITS } from '#core/limits.js';
import { formatTzs } from '#core/money.js';
import { logAction } from '../actions/index.js';
import { findOwnCampaign } from '../campaigns/index.js';
import { write } from '../db/index.js';
import { errors, refusal } from '../http/index.js';
import { withBook } from '../ledger/index.js';
import { notify } from '../notifications/index.js';
import { noticeOf } from './present.js';
import { requireWithdrawable, reserve } from './reserve.js';
import { usableWallets } from './stops.js';

const noRemainder = refusal(409, 'wrong_state', {
  en: `Only a remainder under ${formatTzs(LIMITS.withdrawalTzs.min)} on an ended campaign can be settled.`,
  sw: `Salio linalolipwa hivi ni la chini ya ${formatTzs(LIMITS.withdrawalTzs.min)} kwenye kampeni iliyoisha.`,
});

/** Staff pay out what is too little to withdraw, free of fee, so that its owner can leave. */
export const settleRemainder = ({ db }, staff, campaignId) =>
  write(db, trx =>
    withBook(trx, [campaignId], async book => {
      const campaign = await findOwnCampaign(trx, campaignId, staff, {
        orStaff: true,
      });
      if (campaign.ownerId === staff.id) throw errors.ownDecision();
      const amountTzs = availableTzsOf(campaign);
      if (
        campaign.status !== 'ended' ||
        amountTzs <= 0 ||
        amountTzs >= LIMITS.withdrawalTzs.min
      )
        throw noRemainder();

      const walletIds = await usableWallets(trx, campaign)
        .orderBy('serial')
        .pluck('id');
      const walletId =
        walletIds.find(id => id === campaign.payoutWalletId) ??
        walletIds[0] ??
        null;
      await requireWithdrawable(trx, campaign, { amountTzs, walletId });

      const approved = {
        status: 'approved',
        decidedAt: book.at,
        sendAt: book.at,
      };
      const withdrawal = await reserve(trx, book, {
        campaignId,
        amountTzs,
        walletId,
        feeTzs: 0,
        ...approved,
      });
      await logAction(trx, {
        actorId: staff.id,
        action: 'withdrawal.settle',
        targetId: withdrawal.id,
      });
      await notify(trx, [noticeOf(book, withdrawal)]);
      return withdrawal.id;
    }),
  );
