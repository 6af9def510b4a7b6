import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { replay } from '#core/ledger/chain.js';
import { EMPTY_HEAD, totalsOf } from '#core/ledger/totals.js';
import { TOTAL_HINTS, TOTAL_WORDS } from '#core/ledger/words.js';
import { LANGUAGES } from '#core/limits.js';
import { formatNumber, formatTzs } from '#core/money.js';
import { sha256 } from '../../../server/sha256.js';
import { newPhone, ok, watch } from '../../support/index.js';
import {
  postReceipts,
  spend,
  textOfHtml,
  textOfPdf,
  voidReceipt,
} from '../../support/receipts.js';
import { startWorld } from './world.js';

const { bayana, nobody, owner, donor, raise } = await startWorld();

const rowsOf = csv => parse(csv, { bom: true, columns: true });

async function textAt(person, route) {
  const { body } = await person.get(route);
  return Buffer.isBuffer(body) ? textOfPdf(body) : JSON.stringify(body);
}

test('the API, socket, page, CSV and PDF show the same totals', async t => {
  const { campaign, path } = await raise(500_000);
  const watcher = await watch(bayana, campaign);
  t.after(watcher.close);
  await bayana.aggregator.reverse(
    (await bayana.donate(donor, campaign)).reference,
  );
  await bayana.withdraw(owner, campaign, 100_000);
  await ok(
    voidReceipt(owner, await spend(owner, campaign, 70_000), {
      spentTzs: 60_000,
    }),
  );
  await bayana.requestWithdrawal(owner, campaign, 25_000);
  const expected = {
    raisedTzs: 500_000,
    withdrawnTzs: 100_000,
    feesTzs: 1_868,
    pendingTzs: 25_000,
    availableTzs: 375_000,
    spentTzs: 60_000,
    undocumentedTzs: 40_000,
    awaitingReceiptsTzs: 38_132,
  };

  const detail = await ok(nobody.get(path));
  const frame = await watcher.frame(({ totals }) => totals.seq === detail.seq);
  const entries = rowsOf(await ok(nobody.get(`${path}/ledger.csv`))).map(
    row => ({
      ...row,
      seq: Number(row.seq),
      amountTzs: Number(row.amountTzs),
    }),
  );
  const { head } = replay(EMPTY_HEAD, entries, {
    campaignId: campaign.id,
    sha256,
  });
  for (const totals of [
    detail,
    frame.totals,
    totalsOf(head),
    (await ok(owner.get(`${path}/dashboard`))).totals,
  ])
    assert.deepEqual(totals, { ...totals, ...expected, hash: detail.hash });

  for (const lang of LANGUAGES) {
    const page = textOfHtml(
      await ok(nobody.get(`${campaign.shareUrl}?lang=${lang}`)),
    );
    const statement = await textAt(
      nobody,
      `${path}/statement.pdf?lang=${lang}`,
    );
    for (const [field, tzs] of Object.entries(expected)) {
      const [label, hint] = [
        TOTAL_WORDS[field][lang],
        TOTAL_HINTS[field][lang],
      ];
      const explained = `${label} (${hint}|\\w+) ${formatTzs(tzs)} `;
      assert.match(page, new RegExp(explained));
      assert.match(
        statement,
        new RegExp(`${explained}|${label} 0( ${formatNumber(tzs)}){2} `),
      );
    }
    assert.ok(page.includes(detail.hash) && statement.includes(detail.hash));
  }
});

test('spending ahead of a withdrawal counts as spent everywhere', async () => {
  const { campaign, path } = await raise(10_000);
  await spend(owner, campaign, 5_000);
  const page = textOfHtml(await ok(nobody.get(campaign.shareUrl)));
  const statement = await textAt(nobody, `${path}/statement.pdf`);
  for (const text of [page, statement]) {
    const mentions = text.matchAll(
      /Spent (?:with receipts|ahead) \D*(?:0 )?([\d,]+)/g,
    );
    assert.deepEqual(
      Array.from(mentions, ([, amount]) => amount),
      ['5,000', '5,000'],
    );
  }
});

test("no output gives a stranger or the owner an anonymous donor's name or a payer's number", async t => {
  const { campaign, path } = await raise(20_000);
  const watcher = await watch(bayana, campaign);
  t.after(watcher.close);
  const shy = await bayana.signIn({ displayName: 'Test Secretive' });
  const payerPhone = newPhone();
  const { id, receipt } = await bayana.donate(shy, campaign, {
    anonymous: true,
    payerPhone,
    message: 'Get well',
  });
  await spend(owner, campaign, 25_000);
  await watcher.frame('update.posted');

  const routes = [
    ...[
      '',
      '/donations',
      '/dashboard',
      '/withdrawals',
      '/updates',
      '/receipts',
      '/ledger',
      '/ledger.csv',
      '/statement.pdf',
    ].map(end => path + end),
    ...['', '?lang=sw', '?list=entries', '?list=receipts'].map(
      end => campaign.shareUrl + end,
    ),
    ...['', '/receipt.pdf', '/trace'].map(end => `/donations/${id}${end}`),
    ...[
      receipt.url,
      `/entries/${receipt.hash}`,
      `/campaigns/by-code/${campaign.code}`,
    ],
    ...['/campaigns', '/me/campaigns', '/me/export', '/notifications'],
  ];
  const outputs = [
    ['the socket', JSON.stringify(watcher.frames)],
    [
      'the receipt that its donor shares',
      await textAt(shy, `/donations/${id}/receipt.pdf`),
    ],
  ];
  for (const person of [nobody, owner])
    for (const route of routes)
      outputs.push([route, await textAt(person, route)]);

  const secrets = [
    'Secretive',
    shy.id,
    ...[payerPhone, shy.phone, donor.phone].map(phone => phone.slice(-9)),
  ];
  for (const [route, text] of outputs)
    assert.deepEqual(
      secrets.filter(secret => text.replaceAll(' ', '').includes(secret)),
      [],
      route,
    );
  for (const shown of [
    'Test Donor',
    'Get well',
    'Statement of funds',
    'Donor Anonymous',
  ])
    assert.ok(
      outputs.some(([, text]) => text.includes(shown)),
      shown,
    );
});

test('markup, formulas, emoji and accents stay text in pages, sheets and PDFs', async () => {
  const title = '"><script>x()</script> Café 🙏 ng’ombe';
  const notes = [
    '=HYPERLINK("x","y")',
    '+1',
    '-1;=2',
    '@SUM(A1)',
    '<img src=x onerror=y> 2x3 -> Ŋũ 💊',
  ];
  const { campaign, donation, path } = await raise(10_000, {
    title,
    beneficiary: '<i>Test</i>',
  });
  const update = await ok(
    postReceipts(
      owner,
      campaign,
      notes.map(note => ({ note, spentTzs: 100 })),
      { text: title },
    ),
  );
  await ok(
    voidReceipt(owner, update.receipts[0], { reason: '=<i>1</i>\n"2", 3' }),
  );

  for (const url of [
    campaign.shareUrl,
    `${campaign.shareUrl}?list=receipts`,
    donation.receipt.url,
  ]) {
    const html = await ok(nobody.get(url));
    assert.ok(
      html.includes(
        '&quot;&gt;&lt;script&gt;x()&lt;/script&gt; Café 🙏 ng’ombe',
      ),
      url,
    );
    assert.doesNotMatch(html, /<script>|<img src=x|<i>/);
  }

  const sheet = rowsOf(await ok(nobody.get(`${path}/ledger.csv`)));
  assert.deepEqual(
    sheet.map(({ note }) => note),
    [
      '',
      ...notes.slice(0, 4).map(note => `'${note}`),
      notes[4],
      `'=<i>1</i>\n"2", 3`,
    ],
  );
  assert.equal(sheet[1].url, update.receipts[0].url);

  const statement = await textAt(nobody, `${path}/statement.pdf`);
  for (const text of [title, ...notes])
    assert.ok(statement.includes(text), `${text} in ${statement}`);
  assert.ok(
    (await textAt(donor, `/donations/${donation.id}/receipt.pdf`)).includes(
      title,
    ),
  );
});
