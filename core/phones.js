import { tidyLine } from './text.js';

const NATIONAL_DIGITS = 9;

/**
 * Reads a Tanzanian mobile number as people write it, into E.164.
 * Any nine digits that start with 6 or 7 pass, so a new prefix never locks anyone out.
 */
export function parsePhone(input) {
  const compact =
    typeof input === 'string'
      ? tidyLine(input).replace(/[ ().\u2010-\u2015-]/g, '')
      : '';
  if (!/^\+?\d+$/.test(compact)) return { problem: { code: 'phone_format' } };

  const digits = compact.replace(/^(\+|00)/, '');
  const isInternational = digits !== compact;
  const hasCountryCode =
    isInternational ||
    (digits.length > NATIONAL_DIGITS + 1 && !/^[067]/.test(digits));
  if (hasCountryCode && !digits.startsWith('255'))
    return { problem: { code: 'phone_foreign' } };

  const national = digits.slice(hasCountryCode ? 3 : 0).replace(/^0/, '');
  if (national.length !== NATIONAL_DIGITS)
    return { problem: { code: 'phone_length' } };
  if (!/^[67]/.test(national)) return { problem: { code: 'phone_landline' } };
  return { value: `+255${national}` };
}

/** `+255` and nine digits become the local `07XX XXX XXX`. */
export const formatPhone = phone =>
  phone.replace(/^\+255(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');

/** Enough of a number for its owner to recognise, and too little to dial. */
export const maskPhone = phone => `${phone.slice(0, 5)}*****${phone.slice(-3)}`;
