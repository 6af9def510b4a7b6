import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { replay } from '#core/ledger/chain.js';
import { EMPTY_HEAD, ENTRY_TYPES, totalsOf } from '#core/ledger/totals.js';
import { sha256 } from '../../server/sha256.js';
import { AT, chainOf } from '../support/chains.js';

const checking = { campaignId: 'c', sha256 };

const anyChain = fc
  .array(
    fc.tuple(
      fc.constantFrom(...Object.keys(ENTRY_TYPES)),
      fc.integer({ min: 1 }),
    ),
    { minLength: 2 },
  )
  .map(chainOf);

test("an entry's hash is the SHA-256 of its fields, joined by bars", () => {
  const [entry] = chainOf([['donation', 10_000]]);
  assert.equal(
    entry.hash,
    sha256(`${'0'.repeat(64)}|c|1|donation|10000|r|${AT}|`),
  );
});

test('totals follow from the entries', () => {
  const entries = chainOf([
    ['donation', 100_000],
    ['withdrawal.requested', 50_000],
    ['withdrawal.paid', 49_000],
    ['fee', 1_000],
    ['receipt', 30_000],
    ['withdrawal.requested', 20_000],
  ]);
  assert.deepEqual(totalsOf(replay(EMPTY_HEAD, entries, checking).head), {
    raisedTzs: 100_000,
    withdrawnTzs: 50_000,
    feesTzs: 1_000,
    pendingTzs: 20_000,
    availableTzs: 30_000,
    spentTzs: 30_000,
    undocumentedTzs: 20_000,
    awaitingReceiptsTzs: 19_000,
    spentAheadTzs: 0,
    seq: 6,
    hash: entries[5].hash,
  });
});

test('the parts of the money always add up to what was raised', () => {
  const addsUp = entries => {
    const totals = totalsOf(replay(EMPTY_HEAD, entries, checking).head);
    const held =
      totals.availableTzs + totals.pendingTzs + totals.awaitingReceiptsTzs;
    return (
      held + totals.feesTzs + totals.spentTzs - totals.spentAheadTzs ===
      totals.raisedTzs
    );
  };
  fc.assert(fc.property(anyChain, addsUp), { seed: 2 });
});

test('a change to any field of any entry is caught at its seq', () => {
  const anyField = fc.constantFrom(...Object.keys(chainOf([['fee', 1]])[0]));
  const isCaught = (entries, pick, field) => {
    const index = pick % entries.length;
    const changed = entries.with(index, {
      ...entries[index],
      [field]: entries[index][field] + 1,
    });
    return replay(EMPTY_HEAD, changed, checking).fault.seq === index + 1;
  };
  fc.assert(fc.property(anyChain, fc.nat(), anyField, isCaught), { seed: 3 });
});
