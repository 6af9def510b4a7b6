import { daysBetween, eastAfricaDate, parseDate } from './dates.js';
import { CATEGORIES, LANGUAGES, LIMITS } from './limits.js';
import { parseAmountWithin } from './money.js';
import { NETWORK_IDS } from './networks.js';
import { parsePhone } from './phones.js';
import { REGION_CODES } from './regions.js';
import { parseCode, parseText } from './text.js';

/**
 * A rule reads one input, for a form and for the API alike. It returns the clean `value`, or a
 * `problem` for `describeProblem` to word. Its `shape` describes the input as JSON Schema.
 *
 * @typedef {((input: unknown) => {value?: unknown, problem?: {code: string}}) & {shape: object}} Rule
 */

const isBlank = input =>
  input === undefined ||
  input === null ||
  (typeof input === 'string' && input.trim() === '');

const rule = (shape, parse) =>
  Object.assign(
    input =>
      isBlank(input) ? { problem: { code: 'required' } } : parse(input),
    { shape },
  );

/** Lets an input be left blank, which reads as null. */
export const optional = required =>
  Object.assign(input => (isBlank(input) ? { value: null } : required(input)), {
    shape: { anyOf: [required.shape, { type: 'null' }] },
  });

export const text = limits =>
  rule(
    { type: 'string', minLength: limits.min, maxLength: limits.max },
    input => parseText(input, limits),
  );

const paragraphs = limits => text({ ...limits, multiline: true });

export const amount = limits =>
  rule({ type: 'integer', minimum: limits.min, maximum: limits.max }, input =>
    parseAmountWithin(input, limits),
  );

export const oneOf = choices =>
  rule({ type: 'string', enum: choices }, input =>
    choices.includes(input)
      ? { value: input }
      : { problem: { code: 'not_a_choice', choices } },
  );

const someOf = choices =>
  rule({ type: 'array', minItems: 1, items: oneOf(choices).shape }, input => {
    if (!Array.isArray(input) || !input.every(item => choices.includes(item))) {
      return { problem: { code: 'not_a_choice', choices } };
    }
    return input.length > 0
      ? { value: Array.from(new Set(input)) }
      : { problem: { code: 'required' } };
  });

export const id = text({ min: 1, max: 100 });
export const phone = rule(
  { type: 'string', description: 'A Tanzanian mobile number, as typed' },
  parsePhone,
);
export const code = rule(
  { type: 'string', description: 'A six-digit sign-in code' },
  parseCode,
);
export const date = rule({ type: 'string', format: 'date' }, parseDate);
export const name = text(LIMITS.name);
export const reason = paragraphs(LIMITS.reason);
export const search = optional(text(LIMITS.search));
export const category = oneOf(CATEGORIES);
export const network = oneOf(NETWORK_IDS);
export const region = oneOf(REGION_CODES);

const email = rule({ type: 'string', format: 'email' }, input => {
  const parsed = parseText(input, LIMITS.email);
  if (parsed.problem) return parsed;
  return /^[^\s@<>,;]+@[^\s@<>,;.]+(\.[^\s@<>,;.]+)+$/.test(parsed.value)
    ? { value: parsed.value.toLowerCase() }
    : { problem: { code: 'email_format' } };
});

/** A date that is `min` to `max` days after today in East Africa. */
export const dateAhead = ({ min, max }) =>
  rule(date.shape, input => {
    const parsed = parseDate(input);
    if (parsed.problem) return parsed;
    const days = daysBetween(eastAfricaDate(), parsed.value);
    return days >= min && days <= max
      ? parsed
      : { problem: { code: 'date_range', min, max } };
  });

export const profileFields = {
  displayName: name,
  region,
  language: oneOf(LANGUAGES),
  email: optional(email),
};

export const walletFields = { network, phone, accountName: optional(name) };

export const campaignFields = {
  category,
  title: text(LIMITS.title),
  story: paragraphs(LIMITS.story),
  goalTzs: amount(LIMITS.goalTzs),
  endDate: dateAhead(LIMITS.campaignDays),
  beneficiary: name,
  region,
  payoutWalletId: id,
  orgId: optional(id),
};

export const donationFields = {
  amountTzs: amount(LIMITS.donationTzs),
  network,
  payerPhone: phone,
  message: optional(paragraphs(LIMITS.message)),
};

export const withdrawalFields = {
  amountTzs: amount(LIMITS.withdrawalTzs),
  walletId: id,
};

export const updateFields = { text: paragraphs(LIMITS.updateText) };

export const receiptFields = {
  spentTzs: amount(LIMITS.spentTzs),
  note: optional(text(LIMITS.receiptNote)),
};

export const orgFields = {
  name,
  mission: paragraphs(LIMITS.mission),
  region,
  registrationNo: text(LIMITS.registrationNo),
  categories: someOf(CATEGORIES),
  generalCampaignId: optional(id),
};
