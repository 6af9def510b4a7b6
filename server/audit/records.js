import { applyEntry, EMPTY_HEAD } from '#core/ledger/totals.js';
import { WITHDRAWAL_OPEN } from '#core/states.js';
import { digestOfMedia } from '../media/index.js';

/*
 * Each check holds a campaign's entries against one kind of record. `entries(page)` looks from the
 * ledger to the records, and `rest(head)` looks back, for records that no entry accounts for.
 */

const ofType = (entries, pattern) =>
  entries.filter(({ type }) => pattern.test(type));

async function withRecords(query, idColumn, entries) {
  if (entries.length === 0) return [];
  const rows = await query.whereIn(
    idColumn,
    entries.map(({ ref }) => ref),
  );
  const records = new Map(rows.map(row => [row.id, row]));
  return entries.map(entry => [entry, records.get(entry.ref)]);
}

function agrees(report, entry, record, expected) {
  const differing = Object.entries({
    campaignId: entry.campaignId,
    ...expected,
  }).find(([column, value]) => record?.[column] !== value);
  if (!differing) return true;
  const [column, value] = differing;
  report.difference(
    entry.seq,
    `the record of ${entry.type} ${entry.ref} ${record ? `has ${column} ${record[column]}, not ${value}` : 'is missing'}`,
  );
  return false;
}

export function checkDonations({ trx, campaign, report }) {
  let entryCount = 0;
  return {
    async entries(page) {
      const donations = trx('donations').select(
        'id',
        'campaignId',
        'amountTzs',
        'status',
        'seq',
        'hash',
        'reversalSeq',
      );
      for (const [entry, donation] of await withRecords(
        donations,
        'id',
        ofType(page, /^donation/),
      )) {
        const { seq, hash, amountTzs } = entry;
        const place =
          entry.type === 'donation' ? { seq, hash } : { reversalSeq: seq };
        agrees(report, entry, donation, {
          amountTzs,
          ...place,
          status: donation?.reversalSeq ? 'reversed' : 'succeeded',
        });
        entryCount += 1;
      }
    },
    async rest(head) {
      const counted = await trx('donations')
        .where({ campaignId: campaign.id })
        .whereNotNull('seq')
        .count({ credits: 'seq', reversals: 'reversalSeq' })
        .first(
          trx.raw(
            'count(distinct "donorId") filter (where "reversalSeq" is null) as donors',
          ),
        );
      if (counted.credits + counted.reversals !== entryCount) {
        report.difference(
          head.seq,
          `donations name ${counted.credits + counted.reversals} entries, but the ledger has ${entryCount}`,
        );
      }
      if (counted.donors !== campaign.donorCount) {
        report.difference(
          head.seq,
          `donorCount is stored as ${campaign.donorCount}, but the donations give ${counted.donors}`,
        );
      }
    },
  };
}

export function checkWithdrawals({ trx, campaign, report }) {
  // What each withdrawal's own entries come to.
  const sums = new Map();
  return {
    entries(page) {
      for (const entry of ofType(page, /^(withdrawal|fee)/)) {
        sums.set(
          entry.ref,
          applyEntry(sums.get(entry.ref) ?? EMPTY_HEAD, entry),
        );
      }
    },
    async rest(head) {
      for (const { id, status, amountTzs, feeTzs } of await trx(
        'withdrawals',
      ).where({ campaignId: campaign.id })) {
        const sum = sums.get(id);
        const isPaid = status === 'paid';
        const isBorneOut =
          sum?.pendingTzs ===
            (WITHDRAWAL_OPEN.includes(status) ? amountTzs : 0) &&
          sum.withdrawnTzs === (isPaid ? amountTzs : 0) &&
          sum.feesTzs === (isPaid ? feeTzs : 0);
        if (!isBorneOut)
          report.difference(
            (sum ?? head).seq,
            `withdrawal ${id} is ${status} for ${amountTzs}, which its entries do not bear out`,
          );
        sums.delete(id);
      }
      sums.forEach(({ seq }, id) =>
        report.difference(seq, `the record of withdrawal ${id} is missing`),
      );
    },
  };
}

export function checkReceipts({ trx, settings, campaign, report }) {
  let entryCount = 0;

  async function checkFile({ seq, fileSha256 }, { fileKey, takenDownAt }) {
    if (takenDownAt) {
      report.note(
        seq,
        'the receipt file was taken down by staff, which is no fault',
      );
      return;
    }
    const digest = await digestOfMedia(settings, fileKey);
    if (digest !== fileSha256)
      report.difference(
        seq,
        `the receipt file ${fileKey} ${digest ? 'has been changed' : 'is missing'}`,
      );
  }

  return {
    async entries(page) {
      const receipts = trx('receipts')
        .join('media', 'media.id', 'fileKey')
        .select('receipts.*', 'takenDownAt');
      for (const [entry, receipt] of await withRecords(
        receipts,
        'receipts.id',
        ofType(page, /^receipt/),
      )) {
        const { seq, fileSha256, amountTzs: spentTzs } = entry;
        const place =
          entry.type === 'receipt' ? { seq, fileSha256 } : { voidSeq: seq };
        if (
          agrees(report, entry, receipt, { spentTzs, ...place }) &&
          fileSha256
        )
          await checkFile(entry, receipt);
        entryCount += 1;
      }
    },
    async rest(head) {
      const { booked, voided } = await trx('receipts')
        .where({ campaignId: campaign.id })
        .count({ booked: 'seq', voided: 'voidSeq' })
        .first();
      if (booked + voided !== entryCount) {
        report.difference(
          head.seq,
          `receipts name ${booked + voided} entries, but the ledger has ${entryCount}`,
        );
      }
    },
  };
}
