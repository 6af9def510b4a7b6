import assert from 'node:assert/strict';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import Database from 'better-sqlite3';
import sharp from 'sharp';
import {
  createDatabase,
  ok,
  runCommand,
  startBayana,
} from '../../support/index.js';

const bayana = await startBayana({ postgresUrl: null });
const scratch = await createDatabase(null);
after(() => Promise.all([bayana.close(), scratch.drop()]));
const folder = name => path.join(scratch.env.DATA_DIR, name);

const person = await bayana.signIn();
const campaign = await bayana.openCampaign(person);
await bayana.donate(person, campaign, { amountTzs: 100_000 });
await bayana.withdraw(person, campaign, 20_000);
const form = new FormData();
form.set(
  'file',
  new Blob([
    await sharp({
      create: { width: 9, height: 9, channels: 3, background: 'red' },
    })
      .png()
      .toBuffer(),
  ]),
);
const { key: fileKey } = await ok(person.post('/media?kind=receipt', form));
await ok(
  person.post(`/campaigns/${campaign.id}/updates`, {
    text: 'Paid',
    receipts: [{ fileKey, spentTzs: 5_000 }],
  }),
);

async function restoreTo(name) {
  const env = { DATA_DIR: folder(name) };
  assert.equal((await runCommand(['restore', folder('backup')], env)).code, 0);
  return env;
}

test('a backup taken under load restores, and passes the audit', async () => {
  let isDone = false;
  const keepDonating = async () => {
    while (!isDone) await bayana.donate(person, campaign);
  };
  const backup = bayana
    .run('backup', folder('backup'))
    .finally(() => (isDone = true));
  await Promise.all(Array.from({ length: 8 }, keepDonating));
  assert.equal((await backup).code, 0);

  const { code, stdout } = await runCommand(
    ['audit'],
    await restoreTo('restored'),
  );
  assert.equal(code, 0, stdout);
  const figure = label =>
    Number(
      new RegExp(`${label}: \\D*([\\d,]+)`).exec(stdout)[1].replaceAll(',', ''),
    );
  assert.equal(
    figure('Owed to campaigns'),
    80_000 + (figure('Entries') - 5) * 10_000,
  );
});

test('neither command writes over anything, or takes a folder that is no backup', async () => {
  assert.match(
    (await bayana.run('restore', folder('backup'))).stderr,
    /not empty/,
  );
  assert.match(
    (await bayana.run('backup', folder('backup'))).stderr,
    /not empty/,
  );
  assert.match(
    (
      await runCommand(['restore', folder('absent')], {
        DATA_DIR: folder('new'),
      })
    ).stderr,
    /no finished backup/,
  );
  assert.match(
    (
      await runCommand(['restore', bayana.env.DATA_DIR], {
        DATA_DIR: folder('new'),
      })
    ).stderr,
    /in use/,
  );
});

const bySql = sql => dataDir =>
  new Database(path.join(dataDir, 'bayana.sqlite')).exec(sql).close();
const toReceiptFile = change => async dataDir =>
  change(
    path.join(
      dataDir,
      (await readdir(dataDir, { recursive: true })).find(name =>
        name.endsWith('file'),
      ),
    ),
  );

const TAMPERING = {
  'an edited entry': [
    1,
    bySql(
      'drop trigger entries_refuse_update; update entries set amountTzs = 1 where seq = 1',
    ),
  ],
  'a dropped entry': [
    2,
    bySql(
      'drop trigger entries_refuse_delete; delete from entries where seq = 2',
    ),
  ],
  'an edited total': [
    '\\d+',
    bySql('update campaigns set raisedTzs = raisedTzs + 1'),
  ],
  'an edited donation': [
    1,
    bySql('update donations set amountTzs = 5000 where seq = 1'),
  ],
  'an edited withdrawal': [
    4,
    bySql("update withdrawals set status = 'failed'"),
  ],
  'an edited receipt': [5, bySql('update receipts set spentTzs = 6000')],
  'a swapped receipt file': [
    5,
    toReceiptFile(file => writeFile(file, 'another')),
  ],
  'a missing receipt file': [5, toReceiptFile(rm)],
};

for (const [what, [seq, tamper]] of Object.entries(TAMPERING)) {
  test(`the audit names the campaign and seq of ${what}`, async () => {
    const env = await restoreTo(what);
    await tamper(env.DATA_DIR);
    const { code, stdout } = await runCommand(['audit'], env);
    assert.equal(code, 1);
    assert.match(
      stdout,
      new RegExp(`${campaign.code} \\(${campaign.id}\\), seq ${seq}:`),
    );
  });
}
