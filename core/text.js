// Direction marks and zero-width spaces come along when text is copied from a chat.
const INVISIBLE =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// eslint-disable-next-line no-control-regex
const CONTROL = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const SURROGATE = /[\ud800-\udfff]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[’‘ʼ`´]/g;

/** One line, with single plain spaces and nothing invisible. */
export const tidyLine = text =>
  text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

const tidyParagraphs = text =>
  text
    .replace(INVISIBLE, '')
    .replace(/\r\n|[\r\v\f]/g, '\n')
    .trim();

/** An emoji counts once, although it takes two UTF-16 units. */
export const countCharacters = text =>
  text.replace(SURROGATE_PAIRS, '_').length;

export function parseText(input, { min, max, multiline = false }) {
  if (typeof input !== 'string') return { problem: { code: 'not_text' } };

  const value = multiline ? tidyParagraphs(input) : tidyLine(input);
  const length = countCharacters(value);
  if (length === 0 && min > 0) return { problem: { code: 'required' } };
  if (length < min) return { problem: { code: 'too_short', min } };
  if (length > max) return { problem: { code: 'too_long', max } };
  if (
    CONTROL.test(value) ||
    SURROGATE.test(value.replace(SURROGATE_PAIRS, ''))
  ) {
    return { problem: { code: 'unprintable' } };
  }
  return { value };
}

/** The form in which both a search and the text that it looks through are compared. */
export const foldForSearch = text =>
  tidyLine(
    text
      .replace(APOSTROPHES, "'")
      .normalize('NFKD')
      .replace(ACCENTS, '')
      .toLowerCase(),
  );

/** Finds a sign-in code that was typed, spaced out, or pasted with its whole message. */
export function parseCode(input) {
  if (typeof input !== 'string') return { problem: { code: 'code_format' } };

  const text = tidyLine(input);
  const sixDigitsLong = pattern =>
    (text.match(pattern) ?? [])
      .map(run => run.replace(/\D/g, ''))
      .filter(digits => digits.length === 6);
  const unbroken = sixDigitsLong(/\d+/g);
  const codes =
    unbroken.length > 0 ? unbroken : sixDigitsLong(/\d(?:[ -]?\d)*/g);
  return new Set(codes).size === 1
    ? { value: codes[0] }
    : { problem: { code: 'code_format' } };
}
