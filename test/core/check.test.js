import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkLedger } from '#core/ledger/check.js';
import {
  applyEntry,
  EMPTY_HEAD,
  ENTRY_TYPES,
  totalsOf,
} from '#core/ledger/totals.js';
import { ENTRY_WORDS, FAULT_WORDS } from '#core/ledger/words.js';
import { sha256 } from '../../server/sha256.js';
import { chainOf } from '../support/chains.js';

const donations = (...amounts) =>
  chainOf(amounts.map(tzs => ['donation', tzs]));
const totalsAfter = entries => totalsOf(entries.reduce(applyEntry, EMPTY_HEAD));

const HONEST = donations(1, 2, 3, 4, 5);
const REWRITTEN = donations(1, 2, 9, 4, 5);

async function check(entries, options) {
  const asked = [];
  const readPage = async after => {
    asked.push(after);
    const rest = entries.filter(({ seq }) => seq > after);
    return {
      items: rest.slice(0, 2),
      nextCursor: rest.length > 2 ? 'more' : null,
      totals: totalsAfter(entries),
    };
  };
  return {
    asked,
    ...(await checkLedger({ campaignId: 'c', sha256, readPage, ...options })),
  };
}

const faultOf = async (entries, options) => {
  const { fault } = await check(entries, options);
  return fault && `${fault.kind} at ${fault.seq}`;
};

test('a sound ledger passes, as does an empty one', async () => {
  const { head, fault } = await check(HONEST, {
    marks: [HONEST[1]],
    claims: [totalsAfter(HONEST.slice(0, 3))],
  });
  assert.deepEqual([fault, head.seq, head.raisedTzs], [null, 5, 15]);
  assert.equal(await faultOf([], { claims: [totalsAfter([])] }), null);
});

test('an edited amount and a dropped entry are named by seq', async () => {
  assert.equal(
    await faultOf(HONEST.with(2, { ...HONEST[2], amountTzs: 9 })),
    'altered at 3',
  );
  assert.equal(await faultOf(HONEST.toSpliced(1, 1)), 'out_of_sequence at 2');
});

test('a rewritten chain is sound in itself, and contradicts whatever was seen before', async () => {
  const { remembered } = await check(HONEST);
  assert.equal(await faultOf(REWRITTEN), null);
  assert.equal(await faultOf(REWRITTEN, { remembered }), 'rewritten at 5');
  assert.equal(
    await faultOf(donations(1, 2, 9, 4, 5, 6), { remembered }),
    'broken_link at 6',
  );
  assert.equal(
    await faultOf(REWRITTEN, { marks: [HONEST[3]] }),
    'rewritten at 4',
  );
  assert.equal(
    await faultOf(REWRITTEN, { marks: [{ hash: HONEST[3].hash }] }),
    'hash_absent at null',
  );
  assert.deepEqual(
    (await check(REWRITTEN, { remembered })).remembered,
    remembered,
  );
});

test('a ledger that lost its newest entries is caught', async () => {
  const { remembered } = await check(HONEST);
  for (const seen of [
    { remembered },
    { marks: [HONEST[4]] },
    { claims: [totalsAfter(HONEST)] },
  ])
    assert.equal(await faultOf(HONEST.slice(0, 3), seen), 'cut_short at 4');
});

test('totals and receipts that the entries do not bear out are caught', async () => {
  const claims = [{ ...totalsAfter(HONEST), spentTzs: 7 }];
  assert.deepEqual((await check(HONEST, { claims })).fault, {
    kind: 'totals_differ',
    seq: 5,
    field: 'spentTzs',
    replayed: 0,
    claimed: 7,
  });
  assert.equal(
    await faultOf(HONEST, { marks: [{ ...HONEST[1], amountTzs: 20 }] }),
    'receipt_differs at 2',
  );
});

test('a second check reads only what is new, unless a new receipt lies further back', async () => {
  const marks = [HONEST[0]];
  const { remembered } = await check(HONEST.slice(0, 4), { marks });
  assert.deepEqual((await check(HONEST, { remembered, marks })).asked, [4]);

  const further = await check(HONEST, {
    remembered,
    marks: [...marks, HONEST[1]],
  });
  assert.deepEqual([further.asked, further.fault], [[0, 2, 4], null]);
  assert.equal(
    await faultOf(REWRITTEN, { remembered, marks: [HONEST[1]] }),
    'rewritten at 4',
  );
});

test('a stopped check goes on from its last page, and still looks for later receipts', async () => {
  const marks = [HONEST[0], HONEST[3]];
  const progress = [];
  await check(HONEST, { marks, onProgress: step => progress.push(step) });
  assert.deepEqual(
    progress.map(({ seq, lastSeq }) => `${seq}/${lastSeq}`),
    ['2/5', '4/5', '5/5'],
  );

  const [{ remembered }] = progress;
  assert.deepEqual((await check(HONEST, { marks, remembered })).asked, [2, 4]);
  assert.equal(
    await faultOf(REWRITTEN, { marks, remembered }),
    'rewritten at 4',
  );
});

test('every type of entry and of fault has words in both languages', () => {
  assert.deepEqual(Object.keys(ENTRY_WORDS), Object.keys(ENTRY_TYPES));
  const fault = { seq: 1, field: 'feesTzs', replayed: 1, claimed: 2 };
  const faults = Object.values(FAULT_WORDS).map(word => word(fault));
  for (const { en, sw } of [...Object.values(ENTRY_WORDS), ...faults])
    assert.ok(en && sw && en !== sw && !`${en}${sw}`.includes('undefined'), en);
});
