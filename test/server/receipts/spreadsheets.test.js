import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { ENTRY_FIELDS } from '#core/ledger/chain.js';
import { verify } from '../../../server/verify/verify.js';
import { chainOf } from '../../support/chains.js';

const folder = await mkdtemp(path.join(tmpdir(), 'bayana-sheets-'));
after(() => rm(folder, { recursive: true }));

const ENTRIES = chainOf([
  ['donation', 10_000, '2027-01-07T09:30:05.123Z'],
  ['donation', 1_234_567, '2027-01-07T22:31:06.789Z'],
  ['withdrawal.requested', 50_000, '2027-02-13T00:00:07.450Z'],
]);

const csv = (entries, options) =>
  stringify(entries, { header: true, ...options });
const withCells = (field, rewrite) => entries =>
  csv(entries.map(entry => ({ ...entry, [field]: rewrite(entry[field]) })));
const amountsIn = (locale, options) =>
  withCells('amountTzs', tzs => tzs.toLocaleString(locale, options));
const timesIn = (locale, options) =>
  withCells('at', at =>
    new Date(at).toLocaleDateString(locale, {
      timeZone: 'UTC',
      hour: 'numeric',
      minute: 'numeric',
      ...options,
    }),
  );
const EXACT = { second: 'numeric', fractionalSecondDigits: 3 };

const READABLE = {
  'a byte-order mark, CRLF and blank lines': entries =>
    `\ufeff${csv(entries).replaceAll('\n', '\r\n\r\n')}`,
  'semicolons, with every cell quoted': entries =>
    csv(entries, { delimiter: ';', quoted: true }),
  'tabs, in UTF-16': entries =>
    Buffer.from(`\ufeff${csv(entries, { delimiter: '\t' })}`, 'utf16le'),
  'a title, empty rows and a sum': entries =>
    `"Our fund, 2027"\n,,,\n${csv(entries)},,Total,1294567\n`,
  'columns in another order': entries =>
    csv(entries, { columns: ENTRY_FIELDS.toReversed() }),
  'the first hash shortened to 0': withCells('prevHash', hash =>
    hash.replace(/^0+$/, '0'),
  ),
  'amounts with commas': amountsIn('en'),
  'amounts with full stops': amountsIn('de'),
  'amounts with spaces and cents': amountsIn('fr', {
    minimumFractionDigits: 2,
  }),
  'amounts as currency': amountsIn('sw-TZ', {
    style: 'currency',
    currency: 'TZS',
  }),
  'times in another zone': withCells('at', at =>
    new Date(Date.parse(at) - 12_600_000).toISOString().replace('Z', '-03:30'),
  ),
  'exact times, month first': timesIn('en-US', EXACT),
  'exact times, day first, in East Africa': timesIn('en-GB', {
    ...EXACT,
    timeZone: 'Africa/Dar_es_Salaam',
  }),
};

const LOSSY = {
  'times cut to the minute': [
    timesIn('en-GB'),
    /spreadsheet dropped part of the time: on line 2, "at" reads "07\/01\/2027, 0?9:30"/,
  ],
  'times cut to the second': [
    withCells('at', at => at.replace(/\d+Z/, '000Z')),
    /dropped part of the time/,
  ],
  'amounts rounded': [
    withCells('amountTzs', tzs => tzs.toExponential(2)),
    /rounded a number: on line 3, "amountTzs" reads "1.23e\+6"/,
  ],
  'a column too narrow': [
    withCells('amountTzs', () => '####'),
    /spreadsheet put an error/,
  ],
  'rows sorted': [
    entries => csv(entries.toReversed()),
    /sorting in a spreadsheet: seq 1 is on line 4/,
  ],
  'a column removed': [
    entries => csv(entries, { columns: ENTRY_FIELDS.slice(1) }),
    /no column named campaignId/,
  ],
  'its last line cut in the hash': [
    entries => csv(entries).slice(0, -20),
    /cut short: on line 4, "hash"/,
  ],
};

async function verifySaved(content) {
  const file = path.join(folder, 'ledger.csv');
  await writeFile(file, content);
  return verify(file);
}

const original = await verifySaved(csv(ENTRIES));

for (const [name, save] of Object.entries(READABLE)) {
  test(`a ledger saved with ${name} reads the same, and an edit to it is still caught`, async () => {
    assert.deepEqual(await verifySaved(save(ENTRIES)), {
      ...original,
      exitCode: 0,
    });
    const edited = ENTRIES.with(1, { ...ENTRIES[1], amountTzs: 234_567 });
    assert.match((await verifySaved(save(edited))).report, /^FAULT at seq 2:/);
  });
}

for (const [name, [save, explanation]] of Object.entries(LOSSY)) {
  test(`a ledger with ${name} is explained, and not called a fault`, async () => {
    const { exitCode, report } = await verifySaved(save(ENTRIES));
    assert.match(report, explanation);
    assert.equal(exitCode, 2);
  });
}
