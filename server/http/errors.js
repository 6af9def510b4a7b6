import { LANGUAGES } from '#core/limits.js';
import { describeProblem } from '#core/problems.js';

/** An answer to the client, as opposed to a fault of ours. */
export class ApiError extends Error {
  constructor({ status, code, words, details }) {
    super(code);
    Object.assign(this, { status, code, words, details });
  }

  describe(language) {
    return {
      code: this.code,
      message: this.words(this.details)[language],
      ...this.details,
    };
  }
}

/** The status of every error code that the API can answer with. */
export const REFUSALS = new Map([['invalid', 422]]);

/**
 * Declares an error, and returns a function that makes one from its details. A detail named
 * `retryAfterS` is also sent as `Retry-After`.
 *
 * @param {{en: string, sw: string} | ((details: object) => {en: string, sw: string})} messages
 */
export function refusal(status, code, messages) {
  const words = typeof messages === 'function' ? messages : () => messages;
  if (!LANGUAGES.every(language => words({})[language]))
    throw new Error(`${code} lacks a language`);
  REFUSALS.set(code, status);
  return (details = {}) => new ApiError({ status, code, words, details });
}

class InvalidInput extends ApiError {
  describe(language) {
    const reasons = Object.entries(this.details).map(([name, problem]) => [
      name,
      describeProblem(problem, language),
    ]);
    return {
      code: this.code,
      message: reasons.map(([name, reason]) => `${name}: ${reason}`).join(' '),
      fields: Object.fromEntries(reasons),
    };
  }
}

/** @param {Record<string, {code: string}>} problems by field, as core's rules give them */
export const invalid = problems =>
  new InvalidInput({ status: 422, code: 'invalid', details: problems });

export const errors = {
  malformed: refusal(400, 'malformed', {
    en: 'The request could not be read. Send a JSON object.',
    sw: 'Ombi halikusomeka. Tuma data ya JSON.',
  }),
  unauthenticated: refusal(401, 'unauthenticated', {
    en: 'Sign in to continue.',
    sw: 'Ingia ili kuendelea.',
  }),
  forbidden: refusal(403, 'forbidden', {
    en: 'You are not allowed to do this.',
    sw: 'Huruhusiwi kufanya hivi.',
  }),
  ownDecision: refusal(403, 'forbidden', {
    en: 'This is your own, so another staff member must decide on it.',
    sw: 'Hili linakuhusu, kwa hiyo mkaguzi mwingine lazima aamue.',
  }),
  notFound: refusal(404, 'not_found', {
    en: 'This was not found.',
    sw: 'Unachotafuta hakipo.',
  }),
  wrongState: refusal(409, 'wrong_state', {
    en: 'Its status has changed, so this cannot be done now.',
    sw: 'Hali yake imebadilika, kwa hiyo hili haliwezekani sasa.',
  }),
  tooLarge: refusal(413, 'too_large', {
    en: 'The request is too large.',
    sw: 'Ombi ni kubwa mno.',
  }),
  rateLimited: refusal(429, 'rate_limited', ({ retryAfterS }) => ({
    en: `Too many requests. Try again in ${retryAfterS} seconds.`,
    sw: `Maombi ni mengi mno. Jaribu tena baada ya sekunde ${retryAfterS}.`,
  })),
  internal: refusal(500, 'internal', {
    en: 'Something went wrong on our side. Try again.',
    sw: 'Hitilafu imetokea kwetu. Jaribu tena.',
  }),
  busy: refusal(503, 'busy', {
    en: 'Bayana is busy. Try again in a moment.',
    sw: 'Bayana ina shughuli nyingi. Jaribu tena baada ya muda mfupi.',
  }),
  paymentUnavailable: refusal(503, 'payment_unavailable', {
    en: 'Payment service unavailable. Try again.',
    sw: 'Huduma ya malipo haipatikani. Jaribu tena.',
  }),
};
