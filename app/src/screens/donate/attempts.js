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
 * @property {boolean} [isSetAside] the donor is back at the form, which warns of this attempt
 */

// As long as a prompt lasts.
const RESUMED_FOR_MS = 10 * MINUTE_MS;

const nameOf = campaignId => `donating:${campaignId}`;

const ageOf = attempt => Date.now() - attempt.startedAt;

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

/** Someone who comes back much later means to give again, so an old donation is only mentioned. */
export const setAsideIfOld = attempt =>
  attempt.donationId && ageOf(attempt) > RESUMED_FOR_MS
    ? { ...attempt, isSetAside: true }
    : attempt;

export const saveAttempt = attempt =>
  userStorage.set(nameOf(attempt.body.campaignId), attempt);

export const removeAttempt = campaignId =>
  userStorage.remove(nameOf(campaignId));

export const loadAttempt = async campaignId => {
  const saved = await userStorage.get(nameOf(campaignId));
  const attempt = saved && setAsideIfOld(saved);
  return attempt?.isSetAside && ageOf(attempt) > DAY_MS ? null : attempt;
};

export const forgetAttemptAt = async donation => {
  const saved = await loadAttempt(donation.campaignId);
  if (saved?.key === donation.idempotencyKey)
    await removeAttempt(donation.campaignId);
};
