import { availableTzsOf } from '#core/ledger/totals.js';
import { LIMITS } from '#core/limits.js';
import { formatTzs } from '#core/money.js';
import { WITHDRAWAL_OPEN } from '#core/states.js';
import { logAction } from '../actions/index.js';
import { findOwnCampaign } from '../campaigns/index.js';
import { now } from '../clock.js';
import { newId, write } from '../db/index.js';
import { holdAccount } from '../holdAccount.js';
import { errors, findRepeat, refusal } from '../http/index.js';
import { withBook } from '../ledger/index.js';
import {
  networkLimits,
  newReference,
  refuseOutsideLimits,
} from '../networks/index.js';
import { notify } from '../notifications/index.js';
import { noticeOf } from './present.js';
import { findOwnersWallet, quoteWithdrawal } from './quote.js';
import { refuseCampaign, refuseWallet, usableWallets } from './stops.js';

const withdrawalOpen = refusal(409, 'withdrawal_open', {
  en: 'This campaign already has a withdrawal under way. Wait for it to finish.',
  sw: 'Kampeni hii tayari ina ombi la kutoa pesa. Subiri likamilike.',
});

const insufficientBalance = refusal(
  422,
  'insufficient_balance',
  ({ availableTzs }) => ({
    en: `That is more than the available balance of ${formatTzs(availableTzs)}.`,
    sw: `Kiasi hiki kinazidi salio lililopo la ${formatTzs(availableTzs)}.`,
  }),
);

const feeChanged = refusal(409, 'fee_changed', ({ feeTzs }) => ({
  en: `The fee is now ${formatTzs(feeTzs)}. Check it and submit again.`,
  sw: `Makato sasa ni ${formatTzs(feeTzs)}. Yaangalie kisha utume tena.`,
}));

const noRemainder = refusal(409, 'wrong_state', {
  en: `Only a remainder under ${formatTzs(LIMITS.withdrawalTzs.min)} on an ended campaign can be settled.`,
  sw: `Salio linalolipwa hivi ni la chini ya ${formatTzs(LIMITS.withdrawalTzs.min)} kwenye kampeni iliyoisha.`,
});

async function requireWithdrawable(trx, campaign, { amountTzs, walletId }) {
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

async function reserve(trx, book, columns) {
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

/** Reserves an amount for its owner, or finds the withdrawal that this request already made. */
export async function requestWithdrawal(
  services,
  user,
  { feeTzs: shownFeeTzs, ...request },
  idempotency,
) {
  const { db } = services;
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
    const { id } = await reserve(trx, book, {
      ...request,
      ...idempotency,
      feeTzs,
      status: 'requested',
    });
    return { id, isNew: true };
  });
}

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
