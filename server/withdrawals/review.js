import { WITHDRAWAL_OPEN, withdrawalStates } from '#core/states.js';
import { presentTotals } from '../campaigns/index.js';
import { DAY_S, secondsFromNow } from '../clock.js';
import { write } from '../db/index.js';
import { errors, readPage } from '../http/index.js';
import { notify } from '../notifications/index.js';
import { noticeOf, presentWithdrawal } from './present.js';
import {
  findOwnWithdrawal,
  readWithdrawal,
  withdrawalsWithWallet,
  withWithdrawal,
} from './queries.js';
import { failPayout } from './settle.js';
import { refuseCampaign, refusePayout } from './stops.js';

const WEEK_S = 7 * DAY_S;

async function reject(trx, book, { id, campaignId, amountTzs }, reason) {
  book.add(campaignId, { type: 'withdrawal.released', amountTzs, ref: id });
  await trx('withdrawals')
    .where({ id })
    .update({ status: 'rejected', reason, decidedAt: book.at, sendAt: null });
}

async function approve(trx, book, withdrawal) {
  const refusal = await refusePayout(
    trx,
    book.campaign(withdrawal.campaignId),
    withdrawal,
  );
  if (refusal) throw refusal;
  await trx('withdrawals')
    .where({ id: withdrawal.id })
    .update({ status: 'approved', decidedAt: book.at, sendAt: book.at });
}

export async function cancelWithdrawal(db, id, user) {
  const { userId } = await findOwnWithdrawal(db, id, user);
  if (userId !== user.id) throw errors.forbidden();
  await write(db, trx =>
    withWithdrawal(trx, id, (withdrawal, book) => {
      if (withdrawal.status !== 'requested') throw errors.wrongState();
      return reject(trx, book, withdrawal, 'cancelled');
    }),
  );
}

// One that was approved and then stopped comes back to staff, who alone can release its money.
const isWaiting = query =>
  query
    .whereIn('withdrawals.status', WITHDRAWAL_OPEN)
    .where(either =>
      either
        .where('withdrawals.status', 'requested')
        .orWhereNotNull('withdrawals.stoppedAt'),
    );

/** Only a payout that the aggregator put off or never got is sent again, and so can be stopped. */
const isUntaken = ({ status, stoppedAt }) =>
  status === 'processing' && stoppedAt !== null;

function presentForReview(row, campaign, owner) {
  const warnings = {
    wallet_changed: row.walletId !== campaign.approvedWalletId,
    phone_changed: owner.phoneChangedAt > secondsFromNow(-WEEK_S),
    payouts_stopped: refuseCampaign(campaign) !== null,
  };
  const { id, code, title, beneficiary, status } = campaign;
  return {
    ...presentWithdrawal(row),
    campaign: {
      id,
      code,
      title,
      beneficiary,
      status,
      totals: presentTotals(campaign),
    },
    owner: { id: owner.id, displayName: owner.displayName, phone: owner.phone },
    warnings: Object.keys(warnings).filter(warning => warnings[warning]),
  };
}

export const withdrawalReview = {
  waiting: db => isWaiting(db('withdrawals')),

  async list({ db }, paging) {
    const page = await readPage(isWaiting(withdrawalsWithWallet(db)), paging, {
      by: 'withdrawals.serial',
      order: 'asc',
    });
    const related = async (table, column) => {
      const rows = await db(table).whereIn(
        'id',
        page.items.map(item => item[column]),
      );
      return new Map(rows.map(row => [row.id, row]));
    };
    const campaigns = await related('campaigns', 'campaignId');
    const owners = await related('users', 'userId');
    return {
      ...page,
      items: page.items.map(row =>
        presentForReview(
          row,
          campaigns.get(row.campaignId),
          owners.get(row.userId),
        ),
      ),
    };
  },

  decide: (trx, { id, decision, reason, staff }) =>
    withWithdrawal(trx, id, async (withdrawal, book) => {
      const status = decision === 'approve' ? 'approved' : 'rejected';
      if (book.campaign(withdrawal.campaignId).ownerId === staff.id)
        throw errors.ownDecision();
      if (decision === 'reject' && isUntaken(withdrawal)) {
        // Failed, not rejected: it was sent once, so word that it was paid must still be booked.
        await failPayout(trx, book, withdrawal, reason);
        return readWithdrawal(trx, id);
      }
      if (!withdrawalStates.allows(withdrawal.status, status))
        throw errors.wrongState();

      await (decision === 'approve' ? approve : reject)(
        trx,
        book,
        withdrawal,
        reason,
      );
      await notify(trx, [noticeOf(book, { ...withdrawal, status })]);
      return readWithdrawal(trx, id);
    }),
};
