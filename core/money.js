import { tidyLine } from './text.js';

const CURRENCY = /^(?:tzs|tshs?|shs?)\.? ?| ?(?:tzs|tshs?)$/gi;
const SHILLING_SIGN = / ?\/ ?[=-]$/;
const WHOLE_AND_CENTS =
  /^(\d+|[1-9]\d{0,2}(?:(?:, ?| )\d{3})+)(?:\.(\d{1,2}))?$/;

/** `10000` becomes `10,000`, whatever the device's locale. */
export const formatNumber = number =>
  String(number).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatTzs = amountTzs => `TSh ${formatNumber(amountTzs)}`;

function readNumber(number) {
  if (number < 0) return { problem: { code: 'amount_negative' } };
  if (number % 1 > 0) return { problem: { code: 'amount_cents' } };
  if (!Number.isSafeInteger(number))
    return { problem: { code: 'amount_format' } };
  return { value: number };
}

/** Reads whole shillings as people write them: `10,000/=`, `TSh 10 000`, `10000.00`. */
export function parseAmount(input) {
  if (typeof input === 'number') return readNumber(input);
  if (typeof input !== 'string') return { problem: { code: 'amount_format' } };

  const text = tidyLine(input).replace(CURRENCY, '').replace(SHILLING_SIGN, '');
  if (/^[-−–].*\d/.test(text)) return { problem: { code: 'amount_negative' } };

  const [, whole, cents = '0'] = WHOLE_AND_CENTS.exec(text) ?? [];
  if (!whole) {
    // "10.000" is ten thousand to some people and ten to others.
    const isAmbiguous = /^\d[\d., ]*\d$/.test(text);
    return {
      problem: { code: isAmbiguous ? 'amount_ambiguous' : 'amount_format' },
    };
  }
  if (Number(cents) > 0) return { problem: { code: 'amount_cents' } };
  return readNumber(Number(whole.replace(/\D/g, '')));
}

export function parseAmountWithin(input, { min, max }) {
  const parsed = parseAmount(input);
  if (parsed.value < min)
    return { problem: { code: 'amount_below', minTzs: min } };
  if (parsed.value > max)
    return { problem: { code: 'amount_above', maxTzs: max } };
  return parsed;
}
