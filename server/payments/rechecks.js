import { DAY_S, HOUR_S, now, secondsFromNow, secondsSince } from '../clock.js';
import { claimDue, write } from '../db/index.js';
import { workOnEach } from '../jobs/index.js';
import { callLeaseS } from '../networks/index.js';
import { exceptionAbout, openExceptions } from './exceptions.js';
import { hasMoved, isBooked, KINDS } from './kinds.js';
import { settlePayment } from './settle.js';

const BATCH = 20;
const RESENDS_BEFORE_EXCEPTION = 2;

/** A payout is asked about until it is final, and a donation for a day. */
const isStillQuiet = ({ status, createdAt }) =>
  status === 'processing' ||
  (['initiated', 'pending', 'expired'].includes(status) &&
    secondsSince(createdAt) < DAY_S);

const afterDoubling = (settings, times) =>
  secondsFromNow(
    Math.min(
      settings.RECHECK_AFTER_S * 2 ** times,
      Math.max(settings.RECHECK_AFTER_S, 4 * HOUR_S),
    ),
  );

/** Acts on what the aggregator says of a record. Returns the changes to its schedule. */
async function actOn(services, kindName, record, payment) {
  const { aggregator, settings, log } = services;
  const { reference } = record;

  if (payment && hasMoved(payment) && !isBooked(payment, record)) {
    // Its word is not enough to book money: only a verified webhook is.
    await aggregator
      .resendWebhook({ reference })
      .catch(err => log.warn({ err, reference }, 'could not ask for a resend'));
    return {
      resendCount: record.resendCount + 1,
      recheckAt: mayResendAgain(record)
        ? afterDoubling(settings, record.resendCount)
        : null,
    };
  }
  if (
    payment?.status === 'failed' ||
    (payment?.status === 'pending' && record.status === 'initiated')
  ) {
    const { status, reason } = payment;
    const amountTzs = KINDS[kindName].expectedTzs(record);
    await settlePayment(services, {
      kind: kindName,
      reference,
      providerRef: null,
      amountTzs,
      status,
      reason,
    });
  }
  // It never arrived, so it is safe to send again. A prompt is only ever resent by its donor.
  if (payment === null && record.status === 'processing')
    return { recheckAt: null, sendAt: record.sendAt ?? now() };

  const recheckCount = record.recheckCount + 1;
  const keepsAsking = isStillQuiet(record) && payment?.status !== 'failed';
  return {
    recheckCount,
    recheckAt: keepsAsking ? afterDoubling(settings, recheckCount) : null,
  };
}

const mayResendAgain = record =>
  record.resendCount < RESENDS_BEFORE_EXCEPTION || isStillQuiet(record);

async function recheck(services, kindName, record) {
  const { id, reference, recheckAt } = record;
  // Undefined when the aggregator gives no answer, and null when it has never heard of the payment.
  const payment = await services.aggregator
    .findPayment({ reference })
    .catch(err => {
      services.log.warn({ err, reference }, 'could not ask about a payment');
    });
  const schedule = await actOn(services, kindName, record, payment);

  await write(services.db, async trx => {
    // A webhook that came meanwhile has ended the rechecks, and they stay ended.
    const isStillOurs = await trx(KINDS[kindName].table)
      .where({ id, recheckAt })
      .update(schedule);
    if (isStillOurs && schedule.resendCount > RESENDS_BEFORE_EXCEPTION) {
      await openExceptions(trx, [
        exceptionAbout(
          'unconfirmed',
          { ...payment, kind: kindName, reference },
          record,
        ),
      ]);
    }
  });
}

export const recheckJobs = Object.entries(KINDS).map(
  ([kindName, { table }]) => ({
    name: `recheck ${table}`,
    async run(services) {
      const leaseS = 2 * callLeaseS(services.settings);
      const due = await claimDue(services.db, {
        table,
        column: 'recheckAt',
        leaseS,
        limit: BATCH,
      });
      await workOnEach(services, due, record =>
        recheck(services, kindName, record),
      );
      return due.length === BATCH;
    },
  }),
);

/** Has the job ask about a payment now. Returns false if no record has that reference. */
export const requestRecheck = (db, reference) =>
  write(db, async trx => {
    for (const { table } of Object.values(KINDS)) {
      if (
        await trx(table)
          .where({ reference })
          .update({ recheckAt: now(), resendCount: 0 })
      )
        return true;
    }
    return false;
  });
