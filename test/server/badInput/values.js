import { encodeCursor } from '../../../server/http/index.js';

const TEXTS = [
  '',
  ' ',
  '\u0000',
  'A long enough text with a \u0000 inside it, for any field to take',
  '\u200b',
  'A long enough text with \' " \\ ? ?? $1 :name %_ {a,b} <b> 🙏 in it',
  "'\\?$1%_{,}🙏",
  'ﷺ'.repeat(80),
  'x'.repeat(4000),
  '__proto__',
  'constructor',
  '-1',
  '0',
  '1.5',
  '1e21',
  'NaN',
  '999999999999999',
  '9'.repeat(40),
  '0000-00-00',
  '1000-01-01',
  '2999-12-31',
  '2027-02-30',
];

const DEPTH = 10_000;

/** As JSON text, since some of them cannot be written by JSON.stringify. */
export const BAD_JSON_VALUES = [
  ...[
    ...TEXTS,
    'Half an emoji \ud83d',
    null,
    true,
    0,
    -1,
    1.5,
    2 ** 31,
    1e12,
    2 ** 53 - 1,
    2 ** 63,
    1e308,
    [],
    [null],
    [[]],
    ['\u0000'],
    ['unknown'],
    Array(2000).fill('a'),
    {},
    { toString: 1, length: 1e9 },
  ].map(value => JSON.stringify(value)),
  '1e999',
  '-0',
  '{"__proto__":{"role":"staff"}}',
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
];

export const BAD_BODIES = [
  '',
  '{',
  '\u0000',
  'a=1',
  'null',
  '1',
  '"text"',
  '[]',
  '{}',
  Buffer.from([0xff, 0xfe, 0x7b]),
  ...BAD_JSON_VALUES.slice(-3),
];

/** As they are written in an address. */
export const BAD_URL_VALUES = [
  ...TEXTS.map(encodeURIComponent),
  '%',
  '%ff',
  '%ed%a0%bd',
];

const HUGE = Number.MAX_SAFE_INTEGER;

export const BAD_CURSORS = [
  [],
  [0],
  [-HUGE],
  [HUGE],
  [HUGE, HUGE],
  [1, 2, 3],
  [1.5],
  [1e21],
  ['\u0000'],
].map(encodeCursor);

export const BAD_HEADERS = [
  { authorization: 'Bearer ÿ.%00.' },
  {
    'accept-language': ';;;q=x,constructor',
    'accept-encoding': ';q=',
    'if-none-match': '"',
    range: 'bytes=99999999-',
  },
  { 'idempotency-key': 'ÿ'.repeat(2000) },
  { 'content-type': 'application/json; charset=nonsense' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=absent' },
  { 'content-encoding': 'gzip' },
];

const MARK = '<<here>>';

function* withEachPlaceMarked(value) {
  for (const [key, inner] of Object.entries(value)) {
    const replacements =
      inner && typeof inner === 'object'
        ? [MARK, ...withEachPlaceMarked(inner)]
        : [MARK];
    for (const replacement of replacements)
      yield Object.assign(structuredClone(value), { [key]: replacement });
  }
}

/** For each place in a body, however deep, a function that gives its JSON with a value put there. */
export const placesIn = body =>
  [...withEachPlaceMarked(body)].map(
    marked => json => JSON.stringify(marked).replace(`"${MARK}"`, () => json),
  );
