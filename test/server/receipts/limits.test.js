import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { addDays } from '#core/dates.js';
import { write } from '../../../server/db/index.js';
import { sendLedgerCsv } from '../../../server/documents/ledgerCsv.js';
import { withBook } from '../../../server/ledger/index.js';
import { ok, refused } from '../../support/index.js';
import { uploadPhoto } from '../../support/photos.js';
import { upload } from '../../support/receipts.js';
import { startWorld } from './world.js';

const { bayana, nobody, owner, raise } = await startWorld();

const PDF =
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';

test('a PDF is whole with a web page after its end, and not with half an object', async () => {
  await ok(
    upload(owner, PDF + '<p>Thank you for paying.</p>'.repeat(200), 'receipt'),
  );
  await refused(
    upload(owner, `${PDF}2 0 obj<</Length 900>>stream\ncut`, 'receipt'),
    415,
    'unsupported_type',
  );
});

test("attaching a day's uploads to drafts makes no room for more", async () => {
  const person = await bayana.signIn();
  const first = await uploadPhoto(person);
  await bayana
    .db('allowances')
    .where({ key: `uploads:${person.id}` })
    .update({ used: 499 });
  await bayana.submitCampaign(person, {
    draft: true,
    photoKeys: [first, await uploadPhoto(person)],
  });
  await refused(upload(person, PDF, 'receipt'), 429, 'rate_limited');
  await ok(upload(owner, PDF, 'receipt'));
});

test('readers who dawdle over a long ledger are bounded, and hold up no short one', async () => {
  const [long, short] = [await raise(10_000), await raise(10_000)];
  const { id } = long.campaign;
  const campaign = await write(bayana.db, trx =>
    withBook(trx, [id], book => {
      for (let index = 0; index < 1200; index += 1)
        book.add(id, { type: 'donation', amountTzs: 1000, ref: `d${index}` });
      return book.campaign(id);
    }),
  );
  // A real socket would swallow a ledger of this size whole.
  const readers = Array.from({ length: 64 }, () =>
    Object.assign(new PassThrough(), { setTimeout() {} }),
  );
  const downloads = Promise.all(
    readers.map(reader =>
      sendLedgerCsv(bayana.server.services, campaign, reader),
    ),
  );

  await refused(nobody.get(`${long.path}/ledger.csv`), 503, 'busy');
  await ok(nobody.get(`${short.path}/ledger.csv`));

  readers.forEach(reader => reader.resume());
  await downloads;
  const csv = await ok(nobody.get(`${long.path}/ledger.csv`));
  assert.equal(csv.trim().split('\n').length, 1202);
});

test('statements past their queue are refused, and the rest are drawn', async () => {
  const { path } = await raise(10_000);
  const statementFrom = days =>
    nobody.get(`${path}/statement.pdf?from=${addDays('2026-01-01', days)}`);
  const replies = await Promise.all(
    Array.from({ length: 300 }, (_, days) => statementFrom(days)),
  );
  assert.deepEqual(
    new Set(replies.map(({ status }) => status)),
    new Set([200, 503]),
  );
  await ok(statementFrom(0));
});
