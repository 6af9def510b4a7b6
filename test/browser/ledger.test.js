import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, eastAfricaDate } from '#core/dates.js';
import { nextEntry } from '#core/ledger/chain.js';
import { applyEntry, EMPTY_HEAD, totalsOf } from '#core/ledger/totals.js';
import { sha256 } from '../../server/sha256.js';
import { eventually, ok } from '../support/index.js';
import { fundCampaign, seeDisabled } from './support/fundraisingSteps.js';
import {
  nextSavedFile,
  nextShare,
  see,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import {
  postUpdate,
  recordRequests,
  seeTotals,
  visit,
} from './support/receiptSteps.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const LEDGER = /\/ledger\?/;

async function openLedger(t, as, campaign, prepare) {
  const page = await visit(
    await bayana.openPhone(t, { as, prepare }),
    campaign,
  );
  await tap(page, 'Ledger', 'tab');
  return page;
}

/** From now on the phone is served the real ledger as `forge(entries, totals)` leaves it. */
async function tamper(page, campaign, forge) {
  const real = await ok(bayana.nobody.get(`/campaigns/${campaign.id}/ledger`));
  const { items, totals } = { ...real, ...forge(real.items) };
  await page.route(LEDGER, route => {
    const afterSeq = Number(
      new URL(route.request().url()).searchParams.get('after'),
    );
    return route.fulfill({
      json: {
        items: items.filter(({ seq }) => seq > afterSeq),
        totals,
        nextCursor: null,
      },
    });
  });
}

const withAmount = (entries, seq, amountTzs) =>
  entries.map(entry => (entry.seq === seq ? { ...entry, amountTzs } : entry));

/** A chain that is flawless in itself, with totals to match. */
function rechained(entries) {
  let head = EMPTY_HEAD;
  const items = entries.map(movement => {
    const entry = nextEntry(head, movement, sha256);
    head = applyEntry(head, entry);
    return entry;
  });
  return { items, totals: totalsOf(head) };
}

async function seeFault(page, fault) {
  await tap(page, /^Check (this ledger|again)$/);
  await see(page, fault);
  await see(page, 'This ledger failed the check');
}

test('the screen shows the API’s totals as money moves, and its parts add up to what was raised', async t => {
  const { owner, donor, campaign } = await fundCampaign(bayana, [70_000]);
  const gift = await bayana.donate(donor, campaign, { amountTzs: 130_000 });
  const page = await openLedger(t, donor, campaign);
  const seeApiTotals = async () => {
    const totals = await bayana.totalsOf(campaign);
    const {
      raisedTzs,
      withdrawnTzs,
      spentTzs,
      undocumentedTzs,
      spentAheadTzs,
      pendingTzs,
    } = totals;
    await seeTotals(page, {
      raisedTzs,
      withdrawnTzs,
      spentTzs,
      undocumentedTzs,
      'part-feesTzs': totals.feesTzs,
      'part-availableTzs': totals.availableTzs,
      'part-awaitingReceiptsTzs': totals.awaitingReceiptsTzs,
      ...(pendingTzs > 0 && { 'part-pendingTzs': pendingTzs }),
      ...(spentAheadTzs > 0 && { spentAheadTzs }),
    });
    const parts = await page.getByTestId(/^part-/).allTextContents();
    assert.equal(
      parts.reduce((sum, text) => sum + Number(text.replace(/[^\d-]/g, '')), 0),
      raisedTzs,
    );
    return totals;
  };

  await seeApiTotals();
  await bayana.withdraw(owner, campaign, 100_000);
  await postUpdate(owner, campaign, {
    receipts: [{ note: 'Sand', spentTzs: 60_000 }],
  });
  assert.equal((await seeApiTotals()).awaitingReceiptsTzs, 38_132);
  await bayana.requestWithdrawal(owner, campaign, 20_000);
  await postUpdate(owner, campaign, {
    receipts: [{ note: 'Iron', spentTzs: 50_000 }],
  });
  assert.equal((await seeApiTotals()).spentAheadTzs, 11_868);
  await bayana.aggregator.reverse(gift.reference);
  assert.ok((await seeApiTotals()).availableTzs < 0);
  await see(page, 'The balance is below zero');

  await tap(page, /^Donation reversed/);
  await see(page, 'A donation went back to its payer');
});

test('entries run from the newest back to the first, with none missed or repeated', async t => {
  const { donor, campaign } = await fundCampaign(bayana, Array(23).fill(1_000));
  const page = await openLedger(t, donor, campaign);
  await see(page, '#23 ·');
  await bayana.donate(donor, campaign);
  await see(page, '#24 ·');

  const seen = new Set();
  await eventually(async () => {
    const seqs = await page.getByText(/^#\d+ ·/).evaluateAll(rows => {
      rows.at(-1).scrollIntoView();
      return rows.map(row => parseInt(row.textContent.slice(1), 10));
    });
    assert.equal(new Set(seqs).size, seqs.length);
    seqs.forEach(seq => seen.add(seq));
    return seen.has(1);
  });
  assert.deepEqual(
    [...seen],
    Array.from({ length: 24 }, (_, at) => 24 - at),
  );
});

test('a check is remembered over a restart, and the next fetches only what is new', async t => {
  const { donor, campaign } = await fundCampaign(bayana, [5_000, 7_000, 9_000]);
  const page = await openLedger(t, donor, campaign);
  const checks = recordRequests(page, /\/ledger\?.*limit=500/);
  await tap(page, 'Check this ledger');
  await see(page, 'Your 3 donations are there');

  await bayana.donate(donor, campaign);
  await page.reload();
  await visit(page, campaign);
  await tap(page, 'Ledger', 'tab');
  await see(page, 'All 3 entries are intact');
  await see(page, '1 entry to check');
  await tap(page, 'Check again');
  await see(page, '1 new entry follows on from your last check.');
  await see(page, 'Your 4 donations are there');
  assert.deepEqual(
    checks.map(url => url.searchParams.get('after')),
    ['0', '3'],
  );
});

test('an edited amount and a dropped entry are caught, with their seq', async t => {
  const { campaign } = await fundCampaign(
    bayana,
    [5_000, 7_000, 9_000, 11_000],
  );
  const page = await openLedger(t, await bayana.signIn(), campaign);

  await tamper(page, campaign, items => ({
    items: withAmount(items, 2, 1_000),
  }));
  await seeFault(page, 'Entry 2 was changed after it was written.');
  await tamper(page, campaign, items => ({ items: items.toSpliced(2, 1) }));
  await seeFault(page, 'Entry 3 is missing or out of place.');

  await page.reload();
  await visit(page, campaign);
  await tap(page, 'Ledger', 'tab');
  await see(page, 'Entry 3 is missing or out of place.');
  await tap(page, 'Report this');
  await see(page, 'Report this campaign');
});

test('a ledger that is rewritten or cut short contradicts the last check', async t => {
  const { campaign } = await fundCampaign(bayana, [5_000, 7_000, 9_000]);
  const page = await openLedger(t, await bayana.signIn(), campaign);
  await tap(page, 'Check this ledger');
  await see(page, 'This ledger passed the check');

  await tamper(page, campaign, items => rechained(withAmount(items, 1, 1_000)));
  await seeFault(page, 'Entry 3 is not the one seen before');
  await tamper(page, campaign, items => rechained(items.slice(0, 2)));
  await seeFault(page, 'The ledger ends too soon: entry 3 is missing.');
});

test('a rewritten ledger contradicts a receipt that the phone saw, though the server now denies it', async t => {
  const { campaign } = await fundCampaign(bayana, [5_000]);
  const donor = await bayana.signIn();
  const { receipt } = await bayana.donate(donor, campaign);
  await bayana.donate(await bayana.signIn(), campaign);
  const page = await bayana.openPhone(t, { as: donor });
  await tap(page, /^Activity/, 'tab');
  await tap(page, /Received/);
  await see(page, receipt.number);

  await tamper(page, campaign, items => rechained(withAmount(items, 2, 1_000)));
  await page.route('**/me/donations?campaignId=*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await tap(page, 'The campaign’s ledger');
  await seeFault(page, 'Entry 2 is not the one seen before');
});

test('totals on screen that the entries do not bear out are caught', async t => {
  const { donor, campaign } = await fundCampaign(bayana, [5_000, 7_000]);
  await bayana
    .db('campaigns')
    .where({ id: campaign.id })
    .update({ raisedTzs: 9_000 });
  const page = await openLedger(t, donor, campaign);
  await seeFault(
    page,
    '“Collected” is shown as TSh 9,000, but up to entry 2 it comes to TSh 12,000.',
  );
});

test('the CSV and a statement for chosen dates are saved and shared', async t => {
  const { donor, campaign } = await fundCampaign(bayana, [5_000]);
  const page = await openLedger(t, donor, campaign);
  await tap(page, /^The whole ledger/);
  await tap(page, 'Save CSV');
  const sheet = await nextSavedFile(page);
  assert.equal(sheet.name, `bayana-${campaign.code}-ledger.csv`);
  assert.equal(
    Buffer.from(sheet.base64, 'base64').toString(),
    await ok(donor.get(`/campaigns/${campaign.id}/ledger.csv`)),
  );
  await tap(page, 'Close');

  const statements = recordRequests(page, /statement\.pdf/);
  const [from, to] = [-60, -40].map(days => addDays(eastAfricaDate(), days));
  const choose = async (field, date) => {
    await tap(page, field);
    await page.locator('input[type=date]').fill(date);
    await tap(page, 'Done');
  };
  await tap(page, /^Statement/);
  await tap(page, 'Choose dates', 'radio');
  await choose(/^To:/, to);
  await see(page, 'This date is before the start of the period.');
  await seeDisabled(page, 'Share PDF');
  await choose(/^From:/, from);
  await tap(page, 'Share PDF');
  assert.match(atob((await nextShare(page)).files[0].base64), /^%PDF-/);
  assert.deepEqual(
    statements.map(url => url.search),
    [`?from=${from}&to=${to}`],
  );
});
