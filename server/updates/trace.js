import { traceDonation } from '#core/ledger/trace.js';
import { snapshot } from '../db/index.js';
import { findOwnDonation } from '../donations/index.js';
import { errors } from '../http/index.js';
import { findReceipts } from './present.js';

/** What was raised before a donation, less the part of that which has since been reversed. */
async function placeOf(trx, { campaignId, seq, raisedBeforeTzs }) {
  const { reversedTzs } = await trx('donations')
    .where({ campaignId })
    .where('reversalSeq', '>', seq)
    // In the sum and not the filter, so that only the small index of reversals can be chosen.
    .sum({
      reversedTzs: trx.raw('case when seq < ? then "amountTzs" end', [seq]),
    })
    .first();
  return raisedBeforeTzs - (reversedTzs ?? 0);
}

async function readSpending(trx, campaignId) {
  const { seq, pendingTzs } = await trx('campaigns')
    .where({ id: campaignId })
    .first('seq', 'pendingTzs');
  const withdrawals = await trx('withdrawals')
    .where({ campaignId })
    .select('seq', 'status', 'amountTzs', 'feeTzs');
  return {
    seq,
    pendingTzs,
    withdrawals: withdrawals
      .filter(({ status }) => status === 'paid')
      .sort((one, other) => one.seq - other.seq),
    receipts: await trx('receipts')
      .where({ campaignId, voidSeq: null })
      .orderBy('seq')
      .select('id', 'spentTzs'),
  };
}

async function describeShares(trx, settings, shares) {
  const ids = shares.map(({ receiptId }) => receiptId);
  const receipts = await findReceipts(trx, settings, ids);
  return shares.map(share => {
    const {
      spentTzs,
      note,
      url,
      mediumUrl,
      thumbUrl,
      mime,
      takenDown,
      createdAt,
    } = receipts.get(share.receiptId);
    const file = { url, mediumUrl, thumbUrl, mime, takenDown };
    return { ...share, spentTzs, note, ...file, createdAt };
  });
}

/** Follow my shilling, as of the campaign's newest entry. No other live donation is read. */
export const readTrace = ({ db, settings }, donationId, user) =>
  snapshot(db, async trx => {
    const donation = await findOwnDonation(trx, donationId, user);
    if (donation.status !== 'succeeded') throw errors.wrongState();

    const spending = await readSpending(trx, donation.campaignId);
    const trace = traceDonation(
      { fromTzs: await placeOf(trx, donation), amountTzs: donation.amountTzs },
      spending,
    );
    return {
      seq: spending.seq,
      ...trace,
      spent: await describeShares(trx, settings, trace.spent),
      spentAhead: await describeShares(trx, settings, trace.spentAhead),
    };
  });
