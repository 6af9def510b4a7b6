import { refundAllowance, spendAllowance } from '../../allowances/index.js';
import { write } from '../../db/index.js';
import { refusal } from '../../http/index.js';

const smsUnavailable = refusal(503, 'sms_unavailable', {
  en: 'We could not send the text message. Try again shortly.',
  sw: 'Hatukuweza kutuma SMS. Jaribu tena baada ya muda mfupi.',
});

/** The allowance that every text is counted against. */
export const smsBudget = ({ settings, log }) => ({
  key: 'texts',
  perDay: settings.SMS_PER_DAY,
  refuse(wait) {
    log.warn(wait, 'SMS_PER_DAY is spent');
    return smsUnavailable();
  },
});

/** Sends a text that has been counted against the budget, or throws `sms_unavailable`. */
export async function deliverText({ sms, log }, message) {
  try {
    await sms.send(message);
  } catch (error) {
    // An operator's module may quote the text, and so a code, in its error.
    const reason = String(error?.message || error).replace(/\d{6,}/g, '…');
    log.warn({ reason }, 'a text was not sent');
    throw smsUnavailable();
  }
}

/** Sends `{to, text}` within the day's budget, or throws `sms_unavailable`. */
export async function sendText(services, message) {
  const budget = smsBudget(services);
  await write(services.db, trx => spendAllowance(trx, budget));
  try {
    await deliverText(services, message);
  } catch (error) {
    await write(services.db, trx => refundAllowance(trx, budget));
    throw error;
  }
}
