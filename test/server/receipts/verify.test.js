import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { nextEntry } from '#core/ledger/chain.js';
import { serveOnLoopback } from '../../../dev/support/loopback.js';
import { folderOf } from '../../../server/media/files.js';
import { sha256 } from '../../../server/sha256.js';
import { verify } from '../../../server/verify/verify.js';
import { ok, runCommand } from '../../support/index.js';
import { spend, voidReceipt } from '../../support/receipts.js';
import { startWorld } from './world.js';

const { bayana, nobody, owner, donor, staff, raise } = await startWorld();

const { campaign, donation, path } = await raise(30_000);
await bayana.donate(donor, campaign);
await bayana.withdraw(owner, campaign, 20_000);
await ok(
  voidReceipt(
    owner,
    await spend(owner, campaign, 9_000, 'A "note", with; marks'),
    { spentTzs: 900, reason: 'Two\nlines' },
  ),
);
const { items: entries, totals } = await ok(nobody.get(`${path}/ledger`));

const file = join(bayana.env.DATA_DIR, 'ledger.csv');

async function assertVerdict(verdict, code, pattern) {
  const { exitCode, report } = await verdict;
  assert.match(report, pattern);
  assert.equal(exitCode, code);
}

/** Checks a forged ledger both ways: as a CSV, and from a server that claims the true totals. */
async function assertCaught(forged, fromFile, fromServer = fromFile) {
  await writeFile(file, stringify(forged, { header: true }));
  await assertVerdict(verify(file, { head: totals.hash }), 1, fromFile);

  const server = await serveOnLoopback((_req, res) =>
    res.end(
      JSON.stringify({
        id: campaign.id,
        ...totals,
        items: forged,
        nextCursor: null,
        totals,
      }),
    ),
  );
  await assertVerdict(verify(server.url + path), 1, fromServer).finally(
    server.close,
  );
}

test('the command needs no settings, and exits 0, 1 or 2', async () => {
  const csv = await ok(nobody.get(`${path}/ledger.csv`));
  await writeFile(file, csv);
  await writeFile(`${file}.edited`, csv.replace(',30000,', ',3000,'));
  const [sound, faulty, absent] = await Promise.all(
    ['', '.edited', '.absent'].map(ending =>
      runCommand(['verify', file + ending, '--head', donation.receipt.hash]),
    ),
  );
  assert.deepEqual([sound.code, faulty.code, absent.code], [0, 1, 2]);
  assert.match(
    sound.stdout,
    new RegExp(`^OK: 8 entries.*Collected +TSh 40,000.*${totals.hash}`, 's'),
  );
  assert.match(faulty.stdout, /^FAULT at seq 1:/);
  assert.match(absent.stderr, /There is no file/);
});

test("a share link, an API address and a receipt's link all lead to the ledger and its files", async () => {
  const api = bayana.url + path;
  for (const address of [
    `${campaign.shareUrl.toLowerCase()}/?lang=sw`,
    api,
    `${api}/ledger.csv`,
    donation.receipt.url,
  ])
    await assertVerdict(
      verify(address, { head: donation.receipt.url }),
      0,
      /^OK: 8 entries.*match their entries: 2/s,
    );
  await assertVerdict(verify(`${bayana.url}/c/NOSUCH`), 2, /not found/);
  await assertVerdict(verify(bayana.url), 2, /should end in/);
  await assertVerdict(verify(api, { head: 'abc' }), 2, /64 hexadecimal/);
});

test('an edited amount is caught', () =>
  assertCaught(
    entries.with(1, { ...entries[1], amountTzs: 1_000 }),
    /^FAULT at seq 2: .*changed/,
  ));

test('a dropped entry is caught, also at the end', async () => {
  await assertCaught(entries.toSpliced(3, 1), /^FAULT at seq 4: .*missing/);
  await assertCaught(
    entries.slice(0, -1),
    /^FAULT: .*cut short/,
    /^FAULT at seq 8: .*ends too soon/,
  );
});

test('a chain rewritten from some point on is caught', async () => {
  const forged = entries.with(1, { ...entries[1], amountTzs: 1_000 });
  for (let index = 1; index < forged.length; index += 1)
    forged[index] = nextEntry(forged[index - 1], forged[index], sha256);
  await assertCaught(
    forged,
    /^FAULT: .*rewritten/,
    /^FAULT at seq 8: .*rewritten/,
  );
});

test('a swapped or missing receipt file is caught, and one that was taken down is only reported', async () => {
  const other = (await raise(5_000)).campaign;
  const { fileKey } = await spend(owner, other, 1_000);
  const stored = join(folderOf(bayana.env, fileKey), 'file');

  await writeFile(stored, 'another file');
  await assertVerdict(
    verify(other.shareUrl),
    1,
    /^FAULT at seq 2: .*not the one that was entered/,
  );
  await rm(stored);
  await assertVerdict(
    verify(other.shareUrl),
    1,
    /^FAULT at seq 2: .*file .* is missing/,
  );
  await ok(
    staff.post(`/staff/media/${fileKey}/takedown`, { reason: 'Harmful' }),
  );
  await assertVerdict(verify(other.shareUrl), 0, /seq 2 was taken down/);
});

test('a receipt that is listed with another amount than its entry is caught', async () => {
  const other = (await raise(5_000)).campaign;
  const { id } = await spend(owner, other, 1_000);
  await bayana.db('receipts').where({ id }).update({ spentTzs: 4_000 });
  await assertVerdict(
    verify(other.shareUrl),
    1,
    /^FAULT at seq 2: .*another amount/,
  );
});
