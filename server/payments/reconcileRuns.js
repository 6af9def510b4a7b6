import { addDays, eastAfricaDate, HOUR_MS, parseDate } from '#core/dates.js';
import { formatNumber, formatTzs } from '#core/money.js';
import { OutcomeUnknown } from '../adapters/aggregator/index.js';
import { showProgress, withServices } from '../cli/index.js';
import { now } from '../clock.js';
import { claimDue, write } from '../db/index.js';
import { OperatorError } from '../OperatorError.js';
import { reconcile } from './reconcile.js';

// Time for the aggregator to close its day, and for that day's last webhooks to arrive.
const SETTLES_AFTER_MS = 2 * HOUR_MS;
const RETRY_AFTER_S = 15 * 60;

/** Adds a row for the first closed day that has none, so days spent switched off are caught up. */
async function scheduleNextDay(db) {
  const { latest } = await db('reconciliations')
    .max({ latest: 'date' })
    .first();
  const firstDonation = latest
    ? null
    : await db('donations').orderBy('serial').first('createdAt');
  if (!latest && !firstDonation) return;

  const date = latest
    ? addDays(latest, 1)
    : eastAfricaDate(firstDonation.createdAt);
  if (date >= eastAfricaDate(Date.now() - SETTLES_AFTER_MS)) return;
  await write(db, trx =>
    trx('reconciliations')
      .insert({ date, dueAt: now() })
      .onConflict('date')
      .ignore(),
  );
}

export const reconcileDaily = {
  name: 'reconcile',
  async run(services, signal) {
    const { db, log } = services;
    await scheduleNextDay(db);
    const [day] = await claimDue(db, {
      table: 'reconciliations',
      column: 'dueAt',
      leaseS: RETRY_AFTER_S,
      limit: 1,
    });
    if (!day) return false;

    const summary = await reconcile(services, day.date, {
      onProgress: () => signal.throwIfAborted(),
    });
    await write(db, trx =>
      trx('reconciliations').where({ date: day.date }).update({ dueAt: null }),
    );
    log[summary.differences > 0 ? 'warn' : 'info'](
      { date: day.date, ...summary },
      'reconciled',
    );
    return true;
  },
};

async function printReconciliation(services, date) {
  if (parseDate(date).problem)
    throw new OperatorError(`"${date}" is not a date. Write it as YYYY-MM-DD.`);
  const summary = await reconcile(services, date, {
    onProgress: showProgress('payments compared'),
    onDifference: ({ kind, reference }) =>
      console.log(`${reference}: ${kind.replaceAll('_', ' ')}`),
  }).catch(error => {
    throw error instanceof OutcomeUnknown
      ? new OperatorError(`The aggregator did not answer (${error.message}).`)
      : error;
  });

  console.log(
    `Payments on the statement for ${date}: ${formatNumber(summary.payments)}`,
  );
  console.log(
    `Cost of collection fees: ${formatTzs(Math.round(summary.collectionFeesTzs))}`,
  );
  console.log(
    `Cost of payout fees beyond the quotes: ${formatTzs(Math.round(summary.payoutFeesOverQuoteTzs))}`,
  );
  console.log(`Differences: ${formatNumber(summary.differences)}`);
  if (summary.differences > 0) process.exitCode = 1;
}

export const reconcileCommand = program =>
  program
    .command('reconcile')
    .description("compare a day's aggregator statement with the ledger")
    .argument('<date>', 'an East Africa date, as YYYY-MM-DD')
    .action(withServices(['aggregator'], printReconciliation));
