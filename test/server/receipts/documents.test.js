import assert from 'node:assert/strict';
import { test } from 'node:test';
import { write } from '../../../server/db/index.js';
import { readPeriod } from '../../../server/documents/statement.js';
import { withBook } from '../../../server/ledger/index.js';
import { verify } from '../../../server/verify/verify.js';
import { chainOf } from '../../support/chains.js';
import { ok, refused } from '../../support/index.js';
import { textOfPdf } from '../../support/receipts.js';
import { startWorld } from './world.js';

const { bayana, nobody, owner, donor, raise } = await startWorld();

const pdfAt = async (person, route) => textOfPdf(await ok(person.get(route)));

test("a receipt is in its donor's language, and says so once reversed", async () => {
  const { campaign } = await raise(1_000);
  const swahili = await bayana.signIn({
    displayName: 'Test Mchangiaji',
    language: 'sw',
  });
  const { id, reference } = await bayana.startDonation(swahili, campaign);
  const route = `/donations/${id}/receipt.pdf`;
  await refused(swahili.get(route), 409, 'wrong_state');
  await bayana.aggregator.approve(reference);

  const { body, headers } = await swahili.get(route);
  const { receipt } = await ok(swahili.get(`/donations/${id}`));
  const text = await textOfPdf(body);
  for (const part of [
    'Risiti ya mchango',
    campaign.title,
    'TSh 10,000',
    receipt.number,
    reference,
    'Test Mchangiaji',
  ])
    assert.ok(text.includes(part), part);
  assert.ok(
    text.replaceAll(' ', '').includes(receipt.hash) &&
      body.includes(receipt.url),
  );
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.doesNotMatch(text, /Umerudishwa/);

  await bayana.aggregator.reverse(reference);
  assert.match(await pdfAt(swahili, route), /Umerudishwa tarehe/);
  assert.match(await pdfAt(swahili, `${route}?lang=en`), /Reversed on/);
});

test('a period runs over whole East Africa days, between its opening and closing balances', async () => {
  const entries = chainOf([
    ['donation', 1, '2027-01-06T20:59:59.999Z'],
    ['donation', 20, '2027-01-06T21:00:00.000Z'],
    ['withdrawal.requested', 5, '2027-01-07T20:59:59.999Z'],
    ['donation', 4_000, '2027-01-07T21:00:00.000Z'],
  ]);
  const { opening, closing, lines } = await readPeriod([entries], {
    from: '2027-01-07',
    to: '2027-01-07',
  });
  assert.deepEqual(
    [
      opening.availableTzs,
      ...lines.map(line => line.balanceTzs),
      closing.availableTzs,
    ],
    [1, 21, 16, 16],
  );
});

test("a long period sums each day's donations, and one that is still too long is refused", async () => {
  const repeated = (count, ...movements) => Array(count).fill(movements).flat();
  const busy = chainOf([
    ...repeated(
      400,
      ['donation', 10],
      ['donation.reversed', 10],
      ['donation', 5],
    ),
    ['withdrawal.requested', 500],
    ['donation', 7],
    ['donation', 8, '2027-01-08T09:00:00.000Z'],
  ]);
  const { lines } = await readPeriod([busy], {});
  assert.deepEqual(
    lines.map(
      ({ count, type, amountTzs, balanceTzs }) =>
        `${count} ${type} ${amountTzs} ${balanceTzs}`,
    ),
    [
      '800 donation 6000 6000',
      '400 donation.reversed 4000 2000',
      '1 withdrawal.requested 500 1500',
      '1 donation 7 1507',
      '1 donation 8 1515',
    ],
  );
  await assert.rejects(
    readPeriod([chainOf(repeated(3_001, ['receipt', 1]))], {}),
    {
      details: { from: { code: 'period_too_long', max: 3_000 } },
    },
  );
});

test('a statement takes any real period, and names a closed campaign only to its donors', async () => {
  const { campaign, path } = await raise(7_000);
  const route = `${path}/statement.pdf`;
  assert.match(
    await pdfAt(nobody, `${route}?from=2999-01-01&to=2999-01-31`),
    /Balance 7,000 0 7,000.*Nothing was entered/,
  );
  assert.match(
    await pdfAt(nobody, `${route}?from=&to=2000-01-01`),
    /Balance 0 0 0/,
  );
  assert.ok(
    (await refused(nobody.get(`${route}?from=2027-02-30`), 422, 'invalid'))
      .fields.from,
  );
  assert.ok(
    (
      await refused(
        nobody.get(`${route}?from=2027-02-02&to=2027-02-01`),
        422,
        'invalid',
      )
    ).fields.to,
  );

  await ok(owner.post(`${path}/close`));
  const texts = await Promise.all(
    [nobody, donor, nobody].map(person => pdfAt(person, route)),
  );
  assert.deepEqual(
    texts.map(text => text.includes(campaign.title)),
    [false, true, false],
  );
});

test('a ledger of several pages is exported, stated and verified whole', async () => {
  const { campaign, path } = await raise(1_000);
  await write(bayana.db, trx =>
    withBook(trx, [campaign.id], book => {
      for (let count = 1; count < 2_500; count += 1)
        book.add(campaign.id, {
          type: 'donation',
          amountTzs: 1_000,
          ref: `test${count}`,
        });
    }),
  );
  const lines = (await ok(nobody.get(`${path}/ledger.csv`))).trim().split('\n');
  assert.equal(
    lines[0],
    'campaignId,seq,type,amountTzs,ref,at,fileSha256,prevHash,hash,note,url',
  );
  assert.deepEqual(
    lines.slice(1).map(line => Number(line.split(',')[1])),
    Array.from({ length: 2_500 }, (_, index) => index + 1),
  );
  assert.match(
    await pdfAt(nobody, `${path}/statement.pdf`),
    /Donation received × 2,(499|500) [\d,]+ 2,500,000/,
  );
  assert.match((await verify(campaign.shareUrl)).report, /^OK: 2,500 entries/);
});
