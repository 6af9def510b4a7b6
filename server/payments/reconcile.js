import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays, eastAfricaDate, startOfDate } from '#core/dates.js';
import { write } from '../db/index.js';
import { exceptionAbout, openExceptions } from './exceptions.js';
import { hasMoved, isBooked, KINDS, mismatchOf } from './kinds.js';

const PAGE = 1000;
const COLUMNS = [
  'serial',
  'reference',
  'providerRef',
  'campaignId',
  'amountTzs',
  'sentAt',
  'settledAt',
  'reversedAt',
];

const recordsOf = (db, kindName) =>
  db(KINDS[kindName].table).select(
    kindName === 'payout' ? [...COLUMNS, 'feeTzs'] : COLUMNS,
  );

async function* readStatement(aggregator, date) {
  let cursor;
  do {
    const { items, nextCursor } = await aggregator.statement({ date, cursor });
    while (items.length > 0) yield items.splice(0, PAGE);
    cursor = nextCursor;
  } while (cursor);
}

async function* readBooked(db, kindName, date) {
  let after = [startOfDate(date), 0];
  for (;;) {
    const records = await recordsOf(db, kindName)
      .whereRaw('("settledAt", serial) > (?, ?)', after)
      .where('settledAt', '<', startOfDate(addDays(date, 1)))
      .orderBy(['settledAt', 'serial'])
      .limit(PAGE);
    if (records.length === 0) return;
    yield records;
    after = [records.at(-1).settledAt, records.at(-1).serial];
  }
}

function differenceIn(payment, record) {
  const mismatch = mismatchOf(payment, record);
  if (payment.status === 'succeeded')
    return (
      mismatch ?? (isBooked(payment, record) ? null : 'missing_from_ledger')
    );
  // Money that came and went back differs from the ledger only if the ledger still holds it.
  const isHeld =
    record?.settledAt &&
    !record.reversedAt &&
    mismatch !== 'charged_twice' &&
    mismatch !== 'paid_twice';
  return isHeld ? 'reversal_missing' : null;
}

// A webhook can come after midnight for money that moved before it.
async function movedOnAnotherDay(aggregator, record, date) {
  const payment = await aggregator.findPayment({ reference: record.reference });
  const movedAt = payment && hasMoved(payment) && Date.parse(payment.at);
  return Boolean(movedAt) && eastAfricaDate(movedAt) !== date;
}

// A payment can be reversed on a later day, so the statement alone cannot deny a reversal.
async function isReversalDenied(aggregator, payment, record) {
  if (!record?.reversedAt || payment.status !== 'succeeded') return false;
  const latest = await aggregator.findPayment({ reference: record.reference });
  return latest?.status === 'succeeded' && !mismatchOf(latest, record);
}

/** A flag for each record, by its serial: a set of a busy day's references would be far larger. */
async function createMarks(db, kindName) {
  const { newest } = await db(KINDS[kindName].table)
    .max({ newest: 'serial' })
    .first();
  return new Uint8Array((newest ?? 0) + 1);
}

/**
 * Compares the aggregator's statement for an East Africa date with the ledger, both ways, and
 * opens an exception for each difference that has none.
 *
 * @param {{onDifference?: Function, onProgress?: (count: number) => void}} listeners
 */
export async function reconcile(
  { db, aggregator },
  date,
  { onDifference, onProgress },
) {
  const summary = {
    payments: 0,
    differences: 0,
    collectionFeesTzs: 0,
    payoutFeesOverQuoteTzs: 0,
  };
  const listed = {
    collection: await createMarks(db, 'collection'),
    payout: await createMarks(db, 'payout'),
  };

  async function report(exceptions) {
    if (exceptions.length === 0) return;
    await write(db, trx => openExceptions(trx, exceptions));
    summary.differences += exceptions.length;
    exceptions.forEach(exception => onDifference?.(exception));
  }

  async function compare(payment, record) {
    if (record) listed[payment.kind][record.serial] = 1;
    if (payment.kind === 'collection')
      summary.collectionFeesTzs += payment.feeTzs ?? 0;
    else if (record && payment.status === 'succeeded')
      summary.payoutFeesOverQuoteTzs +=
        (payment.feeTzs ?? record.feeTzs) - record.feeTzs;
    const difference = (await isReversalDenied(aggregator, payment, record))
      ? 'missing_from_statement'
      : differenceIn(payment, record);
    return difference ? [exceptionAbout(difference, payment, record)] : [];
  }

  for await (const page of readStatement(aggregator, date)) {
    for (const kindName of Object.keys(KINDS)) {
      const payments = page.filter(
        payment => payment.kind === kindName && hasMoved(payment),
      );
      const records = await recordsOf(db, kindName).whereIn(
        'reference',
        payments.map(({ reference }) => reference),
      );
      const byReference = new Map(
        records.map(record => [record.reference, record]),
      );
      const differing = [];
      for (const payment of payments)
        differing.push(
          ...(await compare(payment, byReference.get(payment.reference))),
        );
      await report(differing);
    }
    summary.payments += page.length;
    onProgress?.(page.length);
  }

  for (const kindName of Object.keys(KINDS)) {
    for await (const records of readBooked(db, kindName, date)) {
      const missing = [];
      for (const record of records.filter(
        ({ serial, reversedAt }) =>
          listed[kindName][serial] === 0 && !reversedAt,
      )) {
        if (await movedOnAnotherDay(aggregator, record, date)) continue;
        const { reference, providerRef } = record;
        missing.push(
          exceptionAbout(
            'missing_from_statement',
            { kind: kindName, reference, providerRef },
            record,
          ),
        );
      }
      await report(missing);
      await nextTurn();
    }
  }
  return summary;
}
