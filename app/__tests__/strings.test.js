import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CATEGORIES } from '#core/limits.js';
import {
  campaignStates,
  donationStates,
  withdrawalStates,
} from '#core/states.js';
import en from '../src/i18n/en';
import sw from '../src/i18n/sw';

const SOURCE = path.join(__dirname, '../src');

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );

const english = new Map(flatten(en));
const swahili = new Map(flatten(sw));
const definedKeys = [
  ...new Set(
    [...english.keys()].map(key => key.replace(/_(zero|one|other)$/, '')),
  ),
];

// Any quoted text that starts with a feature's name is a key. A part that is filled in matches anything.
const KEY = new RegExp(
  `['"\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{[^}]+\\})+)['"\`]`,
  'g',
);

const source = readdirSync(SOURCE, { recursive: true })
  .filter(file => /\.jsx?$/.test(file))
  .map(file => readFileSync(path.join(SOURCE, file), 'utf8'))
  .join('\n');

const keysIn = code =>
  [...code.matchAll(KEY)].map(([, key]) => ({
    key,
    pattern: new RegExp(
      `^${key.replace(/\$\{[^}]+\}|\./g, part => (part === '.' ? '\\.' : '.+'))}$`,
    ),
  }));

const mentionedKeys = keysIn(source);
const translatedKeys = keysIn(
  source.match(/\bt\((?:`[^`]*`|[^,)])*/g).join('\n'),
);

const placeholdersOf = text =>
  [...new Set(text.match(/\{\{[^}]+\}\}/g))]
    .filter(name => !name.startsWith('{{count'))
    .sort();

test('both languages have the same strings, with the same placeholders', () => {
  expect([...swahili.keys()].sort()).toEqual([...english.keys()].sort());
  expect([...english, ...swahili].filter(([, text]) => !text.trim())).toEqual(
    [],
  );
  const differing = [...english].filter(
    ([key, text]) =>
      String(placeholdersOf(text)) !== String(placeholdersOf(swahili.get(key))),
  );
  expect(differing).toEqual([]);
});

test('each plural has both its forms', () => {
  const forms = [...english.keys()]
    .filter(key => /_(one|other)$/.test(key))
    .flatMap(key =>
      ['_one', '_other'].map(form => key.replace(/_[a-z]+$/, form)),
    );
  expect(forms.filter(key => !english.has(key))).toEqual([]);
});

test('every key that the app uses is defined', () => {
  const missing = translatedKeys.filter(
    ({ pattern }) => !definedKeys.some(key => pattern.test(key)),
  );
  expect(missing.map(({ key }) => key)).toEqual([]);
});

test('every string is used', () => {
  expect(
    definedKeys.filter(
      key => !mentionedKeys.some(({ pattern }) => pattern.test(key)),
    ),
  ).toEqual([]);
});

test('every category and status has a name', () => {
  const machines = {
    campaign: campaignStates,
    donation: donationStates,
    withdrawal: withdrawalStates,
    org: { statuses: ['pending', 'approved', 'rejected'] },
  };
  const keys = [
    ...CATEGORIES.map(category => `common.category.${category}`),
    ...Object.entries(machines).flatMap(([kind, { statuses }]) =>
      statuses.map(status => `common.status.${kind}.${status}`),
    ),
  ];
  expect(keys.filter(key => !english.has(key))).toEqual([]);
});

/* eslint-disable no-restricted-properties -- this takes away what Hermes lacks */
test('plurals, amounts and East Africa dates read rightly with only what Hermes has of Intl', async () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    const { default: i18n, setLanguage } = require('../src/i18n');
    const { formatDate, formatDateTime } = require('../src/utils/dates');

    await setLanguage('en');
    expect(
      [0, 1, 1200].map(count => i18n.t('common.donors', { count })),
    ).toEqual(['0 donors', '1 donor', '1,200 donors']);
    await setLanguage('sw');
    expect([1, 2].map(count => i18n.t('common.donors', { count }))).toEqual([
      'Mchangiaji 1',
      'Wachangiaji 2',
    ]);
    expect(i18n.t('common.ofGoal', { goalTzs: 50_000 })).toBe(
      'kati ya TSh\u00a050,000',
    );
    expect(formatDateTime('2027-02-28T21:30:00.000Z')).toBe(
      '1 Mac 2027, 00:30',
    );
    expect(formatDate('2027-12-31')).toBe('31 Des 2027');
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
