import { withdrawalStates } from '#core/states.js';
import { updateRows } from '../db/index.js';
import { notify } from '../notifications/index.js';
import { netTzsOf, noticeOf } from './present.js';

const SAVED_COLUMNS = [
  'serial',
  'status',
  'reason',
  'providerRef',
  'failedAt',
  'settledAt',
  'reversedAt',
  'sendAt',
  'recheckAt',
  'seq',
];

function startSettling(book) {
  const notices = [];

  const move = ({ id, campaignId }, type, amountTzs) =>
    amountTzs > 0 && book.add(campaignId, { type, amountTzs, ref: id });

  function conclude(withdrawal, outcome, { alsoBySms = false } = {}) {
    Object.assign(withdrawal, outcome, { sendAt: null, recheckAt: null });
    notices.push({ ...noticeOf(book, withdrawal), alsoBySms });
  }

  function failed(withdrawal, { reason }) {
    if (withdrawal.status !== 'processing') return;
    move(withdrawal, 'withdrawal.released', withdrawal.amountTzs);
    conclude(withdrawal, { status: 'failed', reason, failedAt: book.at });
  }

  return {
    pending() {},

    failed,

    succeeded(withdrawal) {
      if (
        withdrawal.reversedAt ||
        !withdrawalStates.allows(withdrawal.status, 'paid')
      )
        return;
      const wasReportedFailed = withdrawal.status === 'failed';
      if (wasReportedFailed)
        move(withdrawal, 'withdrawal.reinstated', withdrawal.amountTzs);
      const { seq } = move(withdrawal, 'withdrawal.paid', netTzsOf(withdrawal));
      move(withdrawal, 'fee', withdrawal.feeTzs);
      conclude(
        withdrawal,
        { status: 'paid', reason: null, settledAt: book.at, seq },
        { alsoBySms: wasReportedFailed },
      );
    },

    reversed(withdrawal) {
      withdrawal.reversedAt ??= book.at;
      if (withdrawal.status !== 'paid') {
        failed(withdrawal, { reason: 'reversed' });
        return;
      }
      move(withdrawal, 'withdrawal.reversed', netTzsOf(withdrawal));
      move(withdrawal, 'fee.reversed', withdrawal.feeTzs);
      conclude(withdrawal, { status: 'failed', reason: 'reversed' });
    },

    async save(trx, withdrawals) {
      await updateRows(
        trx,
        'withdrawals',
        'serial',
        withdrawals,
        SAVED_COLUMNS,
      );
      await notify(trx, notices);
    },
  };
}

/** Returns the money of a payout that the aggregator did not take. */
export async function failPayout(trx, book, withdrawal, reason) {
  const settling = startSettling(book);
  settling.failed(withdrawal, { reason });
  await settling.save(trx, [withdrawal]);
}

/** @type {import('../payments/kinds.js').PaymentKind} */
export const payouts = {
  table: 'withdrawals',
  expectedTzs: netTzsOf,
  wasSent: withdrawal => withdrawal.sentAt !== null,
  select: db => db('withdrawals'),
  startSettling,
};
