import { randomInt } from 'node:crypto';
import { deliverText, smsBudget } from '../adapters/sms/index.js';
import {
  dailyLimit,
  refundAllowance,
  spendAllowance,
} from '../allowances/index.js';
import { DAY_S, now, secondsFromNow, secondsSince } from '../clock.js';
import { lockKeys, write } from '../db/index.js';
import { refusal } from '../http/index.js';
import { keyedHash } from '../keyedHash.js';
import { addressShare } from './addressShare.js';
import { CODE_TEXTS } from './texts.js';

/**
 * @typedef {object} Challenge a number that is asked to prove itself
 * @property {string} phone
 * @property {keyof CODE_TEXTS} purpose each has its own codes and caps, so a stranger who asks for
 *   sign-in codes cannot stop a change of number
 * @property {string} [subject] what exactly the code agrees to; it is wrong for anything else
 */

const LIFE_S = 5 * 60;
const TRIES = 5;
const CODES_PER_DAY = 10;

const tooSoon = refusal(429, 'rate_limited', ({ retryAfterS }) => ({
  en: `A code was just sent. You can ask for another in ${retryAfterS} seconds.`,
  sw: `Namba ya uthibitisho imeshatumwa. Unaweza kuomba nyingine baada ya sekunde ${retryAfterS}.`,
}));
const tooManyToday = dailyLimit({
  en: `This number has had its ${CODES_PER_DAY} codes for the day.`,
  sw: `Simu hii imeshatumiwa namba ${CODES_PER_DAY} za uthibitisho kwa siku.`,
});
const codeWrong = refusal(422, 'code_wrong', ({ triesLeft }) =>
  triesLeft > 0
    ? {
        en: `That code is wrong. Tries left: ${triesLeft}.`,
        sw: `Namba ya uthibitisho si sahihi. Majaribio yaliyobaki: ${triesLeft}.`,
      }
    : {
        en: 'That code is wrong, and it was the last try. Ask for a new code.',
        sw: 'Namba ya uthibitisho si sahihi, na majaribio yameisha. Omba nyingine.',
      },
);
const codeExpired = refusal(422, 'code_expired', {
  en: 'That code has expired. Ask for a new one.',
  sw: 'Muda wa namba hii ya uthibitisho umeisha. Omba nyingine.',
});

const recipientOf = (settings, { purpose, phone }) =>
  keyedHash(settings, 'recipient', purpose, phone);

const hashOf = (settings, { purpose, phone, subject, code }) =>
  keyedHash(settings, 'code', purpose, phone, subject, code);

const holdRecipients = (trx, settings, challenges) =>
  lockKeys(
    trx,
    challenges.map(challenge => `code:${recipientOf(settings, challenge)}`),
  );

async function requireTurn(trx, settings, recipient) {
  const times = await trx('codes')
    .where({ recipient })
    .where('createdAt', '>', secondsFromNow(-DAY_S))
    .orderBy('serial')
    .pluck('createdAt');
  const waitS = (time, seconds) =>
    Math.min(seconds, Math.ceil(seconds - secondsSince(time)));

  if (times.length >= CODES_PER_DAY)
    throw tooManyToday({ retryAfterS: waitS(times[0], DAY_S) });
  const retryAfterS =
    times.length > 0 ? waitS(times.at(-1), settings.OTP_RESEND_S) : 0;
  if (retryAfterS > 0) throw tooSoon({ retryAfterS, codeSent: true });
}

async function storeCode(trx, settings, challenge) {
  const recipient = recipientOf(settings, challenge);
  await requireTurn(trx, settings, recipient);
  const [{ serial }] = await trx('codes')
    .insert({
      recipient,
      codeHash: hashOf(settings, challenge),
      createdAt: now(),
      triesLeft: TRIES,
    })
    .returning('serial');
  return serial;
}

/**
 * Texts a code for each challenge. The codes count only once every text has gone: until then they
 * cannot be guessed at, and a failure costs no turn and leaves earlier codes good.
 *
 * @param {Challenge[]} challenges
 */
export async function sendCodes(services, challenges, { ip, language }) {
  const { db, settings } = services;
  const allowances = [addressShare(settings, ip), smsBudget(services)];
  const unsent = challenges.map(challenge => ({
    ...challenge,
    code: String(randomInt(1_000_000)).padStart(6, '0'),
  }));
  const countUnsent = async (trx, count) => {
    for (const allowance of unsent.flatMap(() => allowances))
      await count(trx, allowance);
  };

  const serials = await write(db, async trx => {
    await holdRecipients(trx, settings, unsent);
    const stored = [];
    for (const challenge of unsent)
      stored.push(await storeCode(trx, settings, challenge));
    await countUnsent(trx, spendAllowance);
    return stored;
  });

  try {
    for (; unsent.length > 0; unsent.shift()) {
      const [{ phone, purpose, code }] = unsent;
      await deliverText(services, {
        to: phone,
        text: CODE_TEXTS[purpose](code)[language],
      });
    }
  } catch (error) {
    await write(db, async trx => {
      await trx('codes').whereIn('serial', serials).del();
      await countUnsent(trx, refundAllowance);
    });
    throw error;
  }

  await write(db, trx =>
    trx('codes')
      .whereIn('serial', serials)
      .update({ expiresAt: secondsFromNow(LIFE_S) }),
  );
  return { resendAfterS: settings.OTP_RESEND_S, expiresInS: LIFE_S };
}

/**
 * Uses the codes up if all are right. Otherwise it returns the refusal, naming the `field`, for the
 * caller to throw after the commit: a wrong try must be counted, and a throw would undo that.
 *
 * @param {Record<string, Challenge & {code: string}>} answers by the field that each came in
 */
export async function redeemCodes(trx, settings, answers) {
  await holdRecipients(trx, settings, Object.values(answers));
  const serials = [];
  for (const [field, answer] of Object.entries(answers)) {
    const newest = await trx('codes')
      .where({ recipient: recipientOf(settings, answer) })
      .whereNotNull('expiresAt')
      .orderBy('serial', 'desc')
      .first();
    if (!newest || newest.triesLeft === 0 || newest.expiresAt <= now())
      return codeExpired({ field });

    if (newest.codeHash !== hashOf(settings, answer)) {
      const triesLeft = newest.triesLeft - 1;
      await trx('codes').where({ serial: newest.serial }).update({ triesLeft });
      return codeWrong({ field, triesLeft });
    }
    serials.push(newest.serial);
  }
  await trx('codes').whereIn('serial', serials).update({ triesLeft: 0 });
  return null;
}
