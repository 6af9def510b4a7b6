import { createHash } from 'node:crypto';
import { nextEntry } from '#core/ledger/chain.js';
import { applyEntry, EMPTY_HEAD, totalsOf } from '#core/ledger/totals.js';
import { api, ApiError, queryClient } from '../src/api';
import { PERIODS } from '../src/screens/ledger/periods';
import { lastCheck, runCheck } from '../src/screens/ledger/runCheck';
import { entriesQuery } from '../src/services/ledgerService';
import { openUserStorage, wipeUserStorage } from '../src/store/userStorage';

const campaignId = 'campaign-1';
const sha256 = text => createHash('sha256').update(text).digest('hex');

let entries;
let served;
let unreachableAfter;

const totals = () => totalsOf(entries.reduce(applyEntry, EMPTY_HEAD));

const donate = (count, amountTzs = 1_000) => {
  for (let added = 0; added < count; added += 1) {
    const movement = {
      campaignId,
      type: 'donation',
      amountTzs,
      ref: 'ref',
      at: '2027-01-07T09:30:00.000Z',
    };
    entries.push(nextEntry(entries.at(-1) ?? EMPTY_HEAD, movement, sha256));
  }
};

const check = options => runCheck(campaignId, { totals: totals(), ...options });

beforeEach(() => {
  [entries, served, unreachableAfter] = [[], 0, Infinity];
  openUserStorage('user-1');
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (path, { params: { after = 0, limit } }) => {
      if (path === '/me/donations') return { items: [], nextCursor: null };
      if (after >= unreachableAfter) throw new ApiError();
      const items = entries.slice(after, after + limit);
      served += items.length;
      return {
        items,
        totals: totals(),
        nextCursor: after + limit < entries.length ? 'next' : null,
      };
    });
});

afterEach(() => {
  queryClient.clear();
  return wipeUserStorage();
});

describe('checking', () => {
  test('a long ledger is checked in small steps, with a turn for the screen after each', async () => {
    donate(1_230);
    const steps = [];
    let hasHadTurn = true;
    const { verdict } = await check({
      onProgress: ({ seq }) => {
        steps.push({ seq, hasHadTurn });
        hasHadTurn = false;
        setTimeout(() => (hasHadTurn = true), 0);
      },
    });

    expect(verdict).toMatchObject({
      fault: null,
      seq: 1_230,
      hash: totals().hash,
    });
    expect(steps).toEqual(
      Array.from({ length: 25 }, (_, at) => ({
        seq: Math.min(50 * (at + 1), 1_230),
        hasHadTurn: true,
      })),
    );
    expect(served).toBe(1_230);
  });

  test('a lost signal is no verdict, and the next check goes on from where it was', async () => {
    donate(1_230);
    unreachableAfter = 1_000;
    await expect(check()).rejects.toMatchObject({ code: 'network' });
    expect((await lastCheck(campaignId)).verdict).toBeUndefined();

    unreachableAfter = Infinity;
    expect((await check()).verdict).toMatchObject({ fault: null, seq: 1_230 });
    expect(served).toBe(1_230);
  });

  test('a check that is stopped fetches nothing more', async () => {
    donate(600);
    const stopper = new AbortController();
    await expect(
      check({ signal: stopper.signal, onProgress: () => stopper.abort() }),
    ).rejects.toThrow();
    expect(served).toBe(500);
    expect((await lastCheck(campaignId)).remembered.head.seq).toBe(50);
  });

  test('a rewritten ledger fails however often it is checked, and however far it grows', async () => {
    donate(60);
    await check();
    entries.length = 10;
    for (let tries = 0; tries < 2; tries += 1) {
      donate(100, 2_000);
      expect((await check()).verdict.fault).toEqual({
        kind: 'broken_link',
        seq: 61,
      });
    }
  });
});

describe('the list of entries', () => {
  const read = async pages =>
    (
      await queryClient.fetchInfiniteQuery({
        ...entriesQuery(campaignId),
        staleTime: 0,
        pages,
      })
    ).pages.flatMap(page => page.items);
  const newest = count => entries.slice(-count).reverse();

  test.each([0, 1, 20, 21, 40])(
    'holds all %i entries, newest first',
    async count => {
      donate(count);
      expect(await read(5)).toEqual(newest(count));
    },
  );

  test('reloading fetches the totals and the new entries alone', async () => {
    donate(100);
    await read(3);
    donate(4);
    served = 0;
    expect(await read(3)).toEqual(newest(60));
    expect(served).toBe(1 + 4);
  });

  test('saved entries are dropped once the server’s chain no longer holds them', async () => {
    donate(30);
    await read(2);
    entries.length = 5;
    donate(25, 2_000);
    expect(await read(2)).toEqual(newest(30));
  });
});

test.each([
  ['2027-01-07', '2026-12-01', '2026-12-31'],
  ['2028-03-31', '2028-02-01', '2028-02-29'],
  ['2027-05-01', '2027-04-01', '2027-04-30'],
])('on %s, last month’s statement runs from %s to %s', (today, from, to) => {
  expect(PERIODS.lastMonth(today)).toEqual({ from, to });
});
