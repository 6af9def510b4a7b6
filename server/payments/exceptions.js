import { now } from '../clock.js';
import { locked, newId } from '../db/index.js';
import { errors, invalid, readPage } from '../http/index.js';
import { sha256 } from '../sha256.js';
import { hasMoved, KINDS } from './kinds.js';

const ROWS_PER_INSERT = 200;

/** Money that has since moved, or another amount, is a new trouble: staff may have closed the old. */
const fingerprintOf = (kind, payment) =>
  sha256(
    JSON.stringify([
      kind,
      payment.reference,
      payment.providerRef,
      hasMoved(payment) && payment.amountTzs,
    ]),
  );

/** An exception of some kind, about a payment and our record of it, if we have one. */
export const exceptionAbout = (kind, payment, record, moreDetails) => ({
  kind,
  reference: payment.reference,
  providerRef: payment.providerRef ?? null,
  campaignId: record?.campaignId ?? null,
  fingerprint: fingerprintOf(kind, payment),
  details: JSON.stringify({
    paymentKind: payment.kind,
    reportedStatus: payment.status ?? null,
    reportedTzs: payment.amountTzs ?? null,
    expectedTzs: record ? KINDS[payment.kind].expectedTzs(record) : null,
    ...moreDetails,
  }),
});

/** Opens each exception once, however often and by whatever route its trouble is reported. */
export async function openExceptions(trx, exceptions) {
  const rows = exceptions.map(exception => ({
    ...exception,
    id: newId(),
    createdAt: now(),
  }));
  while (rows.length > 0) {
    await trx('exceptions')
      .insert(rows.splice(0, ROWS_PER_INSERT))
      .onConflict('fingerprint')
      .ignore();
  }
}

export const exceptionsWithCampaign = db =>
  db('exceptions')
    .leftJoin('campaigns', 'campaigns.id', 'exceptions.campaignId')
    .select('exceptions.*', 'code', 'title', 'ownerId');

export const presentException = row => ({
  id: row.id,
  kind: row.kind,
  reference: row.reference,
  providerRef: row.providerRef,
  ...JSON.parse(row.details),
  campaign: row.campaignId && {
    id: row.campaignId,
    code: row.code,
    title: row.title,
    ownerId: row.ownerId,
  },
  status: row.closedAt ? 'closed' : 'open',
  resolution: row.resolution,
  createdAt: row.createdAt,
  closedAt: row.closedAt,
});

export const exceptionReview = {
  waiting: db => db('exceptions').whereNull('closedAt'),

  list: ({ db }, paging) =>
    readPage(exceptionsWithCampaign(db).whereNull('closedAt'), paging, {
      by: 'exceptions.serial',
      order: 'asc',
      present: presentException,
    }),

  /** Either decision closes it. What matters is the record of what was done. */
  async decide(trx, { id, reason, staff }) {
    const exception = await locked(
      exceptionsWithCampaign(trx).where('exceptions.id', id),
      'exceptions',
    ).first();
    if (!exception) throw errors.notFound();
    if (exception.ownerId === staff.id) throw errors.ownDecision();
    if (exception.closedAt) throw errors.wrongState();
    if (!reason) throw invalid({ reason: { code: 'required' } });

    const closing = { closedAt: now(), resolution: reason };
    await trx('exceptions').where({ id }).update(closing);
    return presentException({ ...exception, ...closing });
  },
};
