import { DONATION_IN_FLIGHT, donationStates } from '#core/states.js';
import { updateRows } from '../db/index.js';
import { notify } from '../notifications/index.js';
import { updateTallies } from './tallies.js';
import { markFailed, markPending } from './transitions.js';

const SAVED_COLUMNS = [
  'serial',
  'status',
  'reason',
  'providerRef',
  'sentAt',
  'failedAt',
  'settledAt',
  'reversedAt',
  'expiresAt',
  'recheckAt',
  'seq',
  'hash',
  'raisedBeforeTzs',
  'reversalSeq',
];
const READ_COLUMNS = [
  ...[
    ...SAVED_COLUMNS,
    'id',
    'reference',
    'campaignId',
    'donorId',
    'amountTzs',
    'anonymous',
  ].map(name => `donations.${name}`),
  ...['donationCount', 'givenTzs', 'lastAnonymous', 'recentUntil'].map(
    name => `donors.${name}`,
  ),
];
const NO_LONGER_WAITING = { reason: null, expiresAt: null, recheckAt: null };

function startSettling(book) {
  const changes = [];
  const notices = [];

  function record(donation, { entryType, sign, alsoBySms }) {
    const { id, campaignId, donorId, amountTzs, status } = donation;
    changes.push({ donation, sign });
    notices.push({
      userId: donorId,
      type: `donation.${status}`,
      targetId: id,
      campaignId,
      amountTzs,
      alsoBySms,
    });
    return book.add(campaignId, { type: entryType, amountTzs, ref: id });
  }

  return {
    pending: donation => markPending(donation, book.at),

    failed: (donation, { reason }) => markFailed(donation, book.at, reason),

    succeeded(donation) {
      if (donation.seq || !donationStates.allows(donation.status, 'succeeded'))
        return;
      const campaign = book.campaign(donation.campaignId);
      const isLate =
        !DONATION_IN_FLIGHT.includes(donation.status) ||
        campaign.status !== 'active';
      Object.assign(donation, NO_LONGER_WAITING, {
        status: 'succeeded',
        settledAt: book.at,
        raisedBeforeTzs: campaign.raisedTzs,
      });
      const { seq, hash } = record(donation, {
        entryType: 'donation',
        sign: 1,
        alsoBySms: isLate,
      });
      Object.assign(donation, { seq, hash });
    },

    reversed(donation) {
      if (!donationStates.allows(donation.status, 'reversed')) return;
      Object.assign(donation, NO_LONGER_WAITING, {
        status: 'reversed',
        reversedAt: book.at,
      });
      // A reversal that overtook its success has nothing to undo.
      if (donation.seq)
        donation.reversalSeq = record(donation, {
          entryType: 'donation.reversed',
          sign: -1,
        }).seq;
    },

    async save(trx, donations) {
      await updateRows(trx, 'donations', 'serial', donations, SAVED_COLUMNS);
      await updateTallies(trx, book, changes);
      await notify(trx, notices);
    },
  };
}

/** @type {import('../payments/kinds.js').PaymentKind} */
export const collections = {
  table: 'donations',
  expectedTzs: donation => donation.amountTzs,
  wasSent: () => true,
  select: db =>
    db('donations')
      .leftJoin('donors', {
        'donors.campaignId': 'donations.campaignId',
        'donors.donorId': 'donations.donorId',
      })
      .select(READ_COLUMNS),
  startSettling,
};
