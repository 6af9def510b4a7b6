import { v4 as uuid } from 'uuid';
import { DAY_MS, MINUTE_MS } from '#core/dates.js';
import { userStorage } from '../../store/userStorage';

/**
 * A donor's latest try at giving to a campaign, kept on the phone until its outcome has been seen.
 *
 * @typedef {object} Attempt
 * @property {string} key the idempotency key, sent with the same `body` every time
 * @property {object} body
 * @property {number} startedAt
 * @property {string} [donationId] known once the server has answered
 * @property {boolean} [isSetAside] the donor went back to the form, which warns of this attempt
 */

const RESUMED_FOR_MS = 30 * MINUTE_MS;

const nameOf = campaignId => `donating:${campaignId}`;

export const newAttempt = body => ({
  key: uuid(),
  body,
  startedAt: Date.now(),
});

export const attemptOf = ({
  id,
  idempotencyKey,
  campaignId,
  amountTzs,
  network,
  payerPhone,
  anonymous,
  message,
}) => ({
  key: idempotencyKey,
  body: { campaignId, amountTzs, network, payerPhone, anonymous, message },
  startedAt: Date.now(),
  donationId: id,
});

export const saveAttempt = attempt =>
  userStorage.set(nameOf(attempt.body.campaignId), attempt);

export const forgetAttempt = async ({ key, body }) => {
  const saved = await userStorage.get(nameOf(body.campaignId));
  if (saved?.key === key) await userStorage.remove(nameOf(body.campaignId));
};

/** Someone who comes back much later means to give again, so an old attempt is only mentioned. */
export const loadAttempt = async campaignId => {
  const attempt = await userStorage.get(nameOf(campaignId));
  if (!attempt?.donationId && !attempt?.isSetAside) return attempt;

  const ageMs = Date.now() - attempt.startedAt;
  if (ageMs > DAY_MS) return null;
  return ageMs > RESUMED_FOR_MS ? { ...attempt, isSetAside: true } : attempt;
};
