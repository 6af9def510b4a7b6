import { parsePhone } from '#core/phones.js';
import { donationsWithCampaign, presentDonation } from '../donations/index.js';
import { decodeCursor, encodeCursor } from '../http/index.js';
import {
  presentWithdrawal,
  withdrawalsWithWallet,
} from '../withdrawals/index.js';
import { exceptionsWithCampaign, presentException } from './exceptions.js';

const RECEIPT_NUMBER = /^([A-Z0-9]+)[-–](\d{1,12})$/;
const FROM_THE_NEWEST = [Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];

export const tidyReference = text => text.replaceAll(' ', '').toUpperCase();

/** Every way to read what staff typed, as conditions on donations and on withdrawals. */
async function interpret(db, text) {
  const tidy = tidyReference(text);
  const providerRefs = [...new Set([text, tidy])];
  // A second charge is known only to its exception.
  const references = await db('exceptions')
    .whereIn('providerRef', providerRefs)
    .limit(20)
    .pluck('reference');
  const either = [
    ...[tidy, ...references].map(reference => ({ reference })),
    ...providerRefs.map(providerRef => ({ providerRef })),
  ];
  const conditions = { donations: [...either], withdrawals: [...either] };

  const [, code, seq] = RECEIPT_NUMBER.exec(tidy) ?? [];
  const campaign = code && (await db('campaigns').where({ code }).first('id'));
  if (campaign)
    conditions.donations.push({ campaignId: campaign.id, seq: Number(seq) });

  const { value: phone } = parsePhone(text);
  if (phone) {
    const userIds = await db('users').where({ phone }).pluck('id');
    const wallets = db('wallets').where({ phone });
    userIds.forEach(userId => wallets.orWhere({ userId }));
    const walletIds = await wallets.limit(100).pluck('id');
    conditions.donations.push(
      { payerPhone: phone },
      ...userIds.map(donorId => ({ donorId })),
    );
    conditions.withdrawals.push(...walletIds.map(walletId => ({ walletId })));
  }
  return conditions;
}

function historyOf(row) {
  const isDonation = row.type === 'donation';
  const times = {
    [isDonation ? 'initiated' : 'requested']: row.createdAt,
    [row.status === 'rejected' ? 'rejected' : 'approved']: row.decidedAt,
    [isDonation ? 'pending' : 'processing']: row.sentAt,
    expired: row.expiredAt,
    failed: row.failedAt,
    [isDonation ? 'succeeded' : 'paid']: row.settledAt,
    reversed: row.reversedAt,
  };
  return Object.entries(times)
    .filter(([, at]) => at)
    .map(([status, at]) => ({ status, at }))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

function present(settings, row, exceptions) {
  const record =
    row.type === 'donation'
      ? { ...presentDonation(settings, row), donorName: row.displayName }
      : {
          ...presentWithdrawal(row),
          campaign: { id: row.campaignId, code: row.code, title: row.title },
        };
  return {
    type: row.type,
    ...record,
    history: historyOf(row),
    recheckAt: row.recheckAt,
    exceptions: exceptions
      .filter(({ reference }) => reference === row.reference)
      .map(presentException),
  };
}

/** A page of the donations and withdrawals that match a phone, a reference or a receipt number. */
export async function searchPayments({ db, settings }, { q, cursor, limit }) {
  const conditions = await interpret(db, q);
  const [donationsBefore, withdrawalsBefore] = cursor
    ? decodeCursor(cursor, 2)
    : FROM_THE_NEWEST;

  async function find(type, table, query, before) {
    // Found first, on their own: beside the order and the limit, PostgreSQL would scan for them.
    const matches = await db.union(
      conditions[table].map(condition =>
        db(table).where(condition).select('serial'),
      ),
    );
    const serials = matches
      .map(({ serial }) => serial)
      .filter(serial => serial < before)
      .sort((first, second) => second - first);
    const rows = await query
      .whereIn(`${table}.serial`, serials.slice(0, limit + 1))
      .orderBy(`${table}.serial`, 'desc');
    return rows.map(row => ({ ...row, type }));
  }
  const withDonor = donationsWithCampaign(db)
    .join('users', 'users.id', 'donorId')
    .select('displayName');
  const withCampaign = withdrawalsWithWallet(db)
    .join('campaigns', 'campaigns.id', 'campaignId')
    .select('code', 'title');
  const donations = await find(
    'donation',
    'donations',
    withDonor,
    donationsBefore,
  );
  const withdrawals = await find(
    'withdrawal',
    'withdrawals',
    withCampaign,
    withdrawalsBefore,
  );

  // The two lists are merged, newest first, and the cursor keeps a place in each.
  const rows = [];
  const place = { donation: donationsBefore, withdrawal: withdrawalsBefore };
  while (rows.length < limit && donations.length + withdrawals.length > 0) {
    const row = (
      (donations[0]?.createdAt ?? '') >= (withdrawals[0]?.createdAt ?? '')
        ? donations
        : withdrawals
    ).shift();
    place[row.type] = row.serial;
    rows.push(row);
  }
  const exceptions = await exceptionsWithCampaign(db)
    .whereIn(
      'reference',
      rows.map(row => row.reference),
    )
    .orderBy('exceptions.serial');
  return {
    items: rows.map(row => present(settings, row, exceptions)),
    nextCursor:
      donations.length + withdrawals.length > 0
        ? encodeCursor([place.donation, place.withdrawal])
        : null,
  };
}
