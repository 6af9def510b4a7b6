import { EAST_AFRICA_OFFSET_MS, HOUR_MS, MINUTE_MS } from '#core/dates.js';
import { hashEntry } from '#core/ledger/chain.js';
import { ZERO_HASH } from '#core/ledger/totals.js';
import { sha256 } from '../sha256.js';
import { CannotCheck } from './CannotCheck.js';

/*
 * A spreadsheet writes numbers and times its own way. Where a cell can be read in several ways,
 * nothing is guessed: the entry's hash says which is right.
 */

const AS_EXPORTED = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const EXPONENT = /^\d+([.,]\d+)?e\+?\d+$/i;
const SPREADSHEET_ERROR = /^(#|Err:)/;
const LOSSES = {
  time: 'A spreadsheet dropped part of the time',
  digits: 'A spreadsheet rounded a number',
  error: 'A spreadsheet put an error in place of a value',
  value: 'A value is missing or cut short',
};

// `="..."` and a leading apostrophe are how a cell is kept as text.
const textOf = cell =>
  cell
    .normalize('NFKC')
    .replace(/^=?"(.*)"$|^'/, '$1')
    .toLowerCase();

/** The first entry's `prevHash` is all zeros, which a spreadsheet takes for the number 0. */
const hashOf = text => (/^0([.,]?0)*$/.test(text) ? ZERO_HASH : text);

function numbersIn(text) {
  if (EXPONENT.test(text)) return [Number(text.replace(',', '.'))];
  const [, digits] = /^[^\d(−-]*(\d(?:[\d.,'’ ]*\d)?)\D*$/.exec(text) ?? [];
  if (!digits) return [NaN];
  const whole = digits.replace(/[.,]0+$/, '');
  return [digits, whole]
    .filter(reading => !/[.,]\d\d?$/.test(reading))
    .map(reading => Number(reading.replace(/\D/g, '')))
    .concat(NaN);
}

/** The zone that a time names, or else those that it is likely to be in. */
function offsetsOf(text) {
  const [, sign, hours, minutes] =
    /:[\d.,]+ ?([+-])(\d\d):?(\d\d)$/.exec(text) ?? [];
  return sign
    ? [Number(`${sign}1`) * (hours * HOUR_MS + minutes * MINUTE_MS)]
    : [0, EAST_AFRICA_OFFSET_MS];
}

function timesIn(text) {
  if (AS_EXPORTED.test(text)) return [text];
  const [first, second, third, hour, minute, seconds = 0, fraction = '0'] =
    text.match(/\d+/g) ?? [];
  const hours = /[AP]M/.test(text)
    ? (hour % 12) + (text.includes('PM') ? 12 : 0)
    : hour;
  const dates = [
    [first, second, third],
    [third, second, first],
    [third, first, second],
  ];
  const readings = dates
    .map(([year, month, day]) =>
      Date.UTC(
        2000 + (year % 100),
        month - 1,
        day,
        hours,
        minute,
        seconds,
        fraction.padEnd(3, '0').slice(0, 3),
      ),
    )
    .flatMap(moment => offsetsOf(text).map(offsetMs => moment - offsetMs))
    .map(moment => new Date(moment).toJSON());
  return [text, ...readings];
}

const isSealed = entry => entry.hash === hashEntry(entry, sha256);

function lostMilliseconds(entry) {
  if (!AS_EXPORTED.test(entry.at))
    return !/:\d\d[.,](?!000)\d{3}/.test(entry.at);
  if (!entry.at.endsWith('.000Z')) return false;
  const around = Array.from(
    { length: 1500 },
    (_, index) => Date.parse(entry.at) + index - 500,
  );
  return around.some(moment =>
    isSealed({ ...entry, at: new Date(moment).toJSON() }),
  );
}

/** The field of a row in which a spreadsheet lost something that the hash covers, and how. */
function lossIn(texts, entry) {
  for (const [field, text] of Object.entries(texts)) {
    if (SPREADSHEET_ERROR.test(text)) return [field, LOSSES.error];
    if (EXPONENT.test(text) && text.length < 64) return [field, LOSSES.digits];
  }
  if (Number.isNaN(entry.seq)) return ['seq', LOSSES.value];
  if (entry.hash.length < 64) return ['hash', LOSSES.value];
  return lostMilliseconds(entry) ? ['at', LOSSES.time] : null;
}

/** The entry that a row stands for. One that no reading of its cells seals is given as it reads. */
export function entryOf({ line, cells }) {
  const texts = Object.fromEntries(
    Object.entries(cells).map(([field, cell]) => [field, textOf(cell)]),
  );
  const [seq] = numbersIn(texts.seq);
  const readings = numbersIn(texts.amountTzs).flatMap(amountTzs =>
    timesIn(texts.at.toUpperCase()).map(at => ({
      ...texts,
      seq,
      amountTzs,
      at,
      prevHash: hashOf(texts.prevHash),
    })),
  );
  const sealed = readings.find(isSealed);
  if (sealed) return sealed;

  const [field, loss] = lossIn(texts, readings[0]) ?? [];
  if (!field) return readings[0];
  throw new CannotCheck(
    `${loss}: on line ${line}, "${field}" reads ${JSON.stringify(cells[field])}. ` +
      'Download ledger.csv again, and check it before saving it from a spreadsheet.',
  );
}
