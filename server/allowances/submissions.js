import { dailyLimit, spendAllowance } from './daily.js';

const tooManySubmissions = dailyLimit({
  en: 'You have sent as many of these as one day allows.',
  sw: 'Umefikia kikomo cha kutuma kwa siku moja.',
});

/**
 * Keeps one account from flooding the staff's queues, its donors' phones or a ledger, from which
 * nothing is ever removed. Staff are not counted, since reporting and voiding are their work.
 *
 * @param {'campaigns' | 'orgs' | 'reports' | 'updates' | 'voids' | 'withdrawals'} kind
 */
export async function countSubmission(trx, settings, user, kind) {
  if (user.role === 'staff') return;
  await spendAllowance(trx, {
    key: `${kind}:${user.id}`,
    perDay: settings.SUBMISSIONS_PER_DAY,
    refuse: tooManySubmissions,
  });
}
