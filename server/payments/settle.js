import { availableTzsOf } from '#core/ledger/totals.js';
import {
  createBatcher,
  isUniqueViolation,
  locked,
  write,
} from '../db/index.js';
import { withBook } from '../ledger/index.js';
import { perServer } from '../perServer.js';
import { exceptionAbout, openExceptions } from './exceptions.js';
import { hasMoved, KINDS, mismatchOf } from './kinds.js';

const valuesOf = (payments, name) =>
  payments.map(payment => payment[name]).filter(value => value !== null);

/** `wanted`, of every donation and withdrawal that shares its `column` with one of the payments. */
const selectOfRecords = (trx, payments, column, wanted) =>
  trx.unionAll(
    Object.values(KINDS).map(({ table }) =>
      trx(table).whereIn(column, valuesOf(payments, column)).select(wanted),
    ),
  );

// Deleting an account ends its campaigns, so the usual credit needs no look at the owner.
const isOwnerGone = async (trx, campaign) =>
  campaign.status === 'ended' &&
  Boolean(
    await trx('users')
      .where({ id: campaign.ownerId })
      .whereNotNull('deletedAt')
      .first('id'),
  );

/** Books the payments of one kind, in order. Returns the exceptions that they raise. */
async function settleKind(trx, book, kind, payments, usedProviderRefs) {
  const records = await locked(
    kind
      .select(trx)
      .whereIn('reference', valuesOf(payments, 'reference'))
      .orderBy(`${kind.table}.serial`),
    kind.table,
  );
  const byReference = new Map(
    records.map(record => [record.reference, record]),
  );
  const settling = kind.startSettling(book);
  const exceptions = [];

  for (const payment of payments) {
    const record = byReference.get(payment.reference);
    const raise = (what, details) =>
      exceptions.push(exceptionAbout(what, payment, record, details));
    const isAnothers =
      record &&
      payment.providerRef !== record.providerRef &&
      usedProviderRefs.has(payment.providerRef);
    const mismatch = isAnothers
      ? 'provider_ref_taken'
      : mismatchOf(payment, record);
    if (mismatch) {
      raise(mismatch);
      continue;
    }
    if (hasMoved(payment) && payment.providerRef) {
      record.providerRef = payment.providerRef;
      usedProviderRefs.add(payment.providerRef);
    }

    const campaign = book.campaign(record.campaignId);
    const availableBeforeTzs = availableTzsOf(campaign);
    settling[payment.status](record, payment);
    const availableTzs = availableTzsOf(campaign);
    if (availableTzs < Math.min(0, availableBeforeTzs))
      raise('negative_balance', { availableTzs });
    if (availableTzs > availableBeforeTzs && (await isOwnerGone(trx, campaign)))
      raise('owner_gone', { availableTzs });
  }

  await settling.save(trx, records);
  return exceptions;
}

const settleTogether = (db, payments) =>
  write(db, trx =>
    withBook(
      trx,
      selectOfRecords(trx, payments, 'reference', 'campaignId'),
      async book => {
        const used = await selectOfRecords(
          trx,
          payments,
          'providerRef',
          'providerRef',
        );
        const usedProviderRefs = new Set(valuesOf(used, 'providerRef'));
        for (const [name, kind] of Object.entries(KINDS)) {
          const ofKind = payments.filter(payment => payment.kind === name);
          if (ofKind.length > 0)
            await openExceptions(
              trx,
              await settleKind(trx, book, kind, ofKind, usedProviderRefs),
            );
        }
      },
    ),
  );

const queueOf = perServer(({ db }) =>
  createBatcher(payments =>
    settleTogether(db, payments).catch(error => {
      // Another process has just booked one of these providerRefs. A second try sees that.
      if (!isUniqueViolation(error)) throw error;
      return settleTogether(db, payments);
    }),
  ),
);

/**
 * Books what the aggregator reports of a payment, and resolves once that is durable. Payments that
 * arrive together share one commit.
 */
export const settlePayment = (services, payment) => queueOf(services)(payment);
