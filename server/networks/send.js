import { randomUUID } from 'node:crypto';
import { newCode } from '../db/index.js';

export const WEBHOOK_PATH = '/webhooks/aggregator';

/** Our names for a payment. They are stored before any call out, and every retry reuses them. */
export const newReference = () => ({
  reference: `BY${newCode(14)}`,
  uuid: randomUUID(),
});

/** How long to leave a payment to whoever is calling the aggregator about it. */
export const callLeaseS = settings => settings.AGGREGATOR_TIMEOUT_MS / 1000 + 3;

/**
 * Asks the aggregator to move money. Its reply never counts as success: only a webhook does.
 *
 * @param {'collect' | 'payOut'} method
 * @returns {Promise<{outcome: 'taken' | 'refused' | 'later' | 'unknown', reason?: string,
 *   retryAfterS?: number}>}
 */
export async function sendPayment(
  { aggregator, settings, log },
  method,
  campaign,
  payment,
) {
  try {
    const { payment: state, ...reply } = await aggregator[method]({
      ...payment,
      // The code, since a title can name someone's illness.
      description: `Bayana ${campaign.code}`,
      callbackUrl: settings.PUBLIC_URL + WEBHOOK_PATH,
    });
    return state?.status === 'failed'
      ? { outcome: 'refused', reason: state.reason }
      : reply;
  } catch (err) {
    log.warn({ err, reference: payment.reference }, 'payment outcome unknown');
    return { outcome: 'unknown' };
  }
}
