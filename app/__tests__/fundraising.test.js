import {
  countWeeks,
  scaleTopOf,
  weekOf,
} from '../src/screens/dashboard/chartWeeks';
import {
  obstacleTo,
  strandedBy,
  withdrawalRules,
} from '../src/screens/withdraw/withdrawalRules';

describe('withdrawing', () => {
  test.each([
    [{ status: 'active' }, 10_000, 0, null],
    [{ status: 'ended' }, 10_000, 0, null],
    [{ status: 'active' }, 9_999, 0, 'tooLittle'],
    [{ status: 'ended' }, 9_999, 0, 'remainder'],
    [{ status: 'ended' }, 0, 0, 'empty'],
    [{ status: 'active' }, 0, 10_000, 'open'],
    [{ status: 'active' }, -1, 10_000, 'overdrawn'],
    [{ status: 'paused', held: true }, 50_000, 0, 'stopped'],
    [{ status: 'active', hidden: true }, 50_000, 0, 'stopped'],
  ])(
    '%j with %i available and %i pending: %s',
    (campaign, availableTzs, pendingTzs, obstacle) => {
      expect(obstacleTo(campaign, { availableTzs, pendingTzs })).toBe(obstacle);
    },
  );

  test('the balance is named before the network limit', () => {
    const rule = withdrawalRules({
      availableTzs: 4_000_000,
      maxTzs: 3_000_000,
    }).amountTzs;
    expect(rule('3,000,000')).toEqual({ value: 3_000_000 });
    expect(rule('4,000,000').problem).toEqual({
      code: 'amount_above',
      maxTzs: 3_000_000,
    });
    expect(rule('4,000,001').problem).toEqual({
      code: 'amount_over_balance',
      availableTzs: 4_000_000,
    });
  });

  test.each([
    [30_000, 30_000, 50_000, null],
    [20_000, 30_000, 50_000, null],
    [20_001, 30_000, 50_000, { remainderTzs: 9_999, betterTzs: 30_000 }],
    [50_000, 50_001, 50_000, { remainderTzs: 1, betterTzs: 40_001 }],
    [15_000, 16_000, 15_000, { remainderTzs: 1_000, betterTzs: null }],
  ])(
    '%i of %i, with a limit of %i, strands %j',
    (amountTzs, availableTzs, maxTzs, stranded) => {
      expect(strandedBy({ amountTzs, maxTzs }, availableTzs)).toEqual(stranded);
    },
  );
});

describe('the daily chart', () => {
  const daily = [
    { date: '2026-12-28', amountTzs: 5_000, count: 1 },
    { date: '2027-01-02', amountTzs: 61_000, count: 4 },
  ];

  test('days without donations are filled in, across a new year', () => {
    expect(weekOf(daily, '2027-01-03', 0).map(day => day.amountTzs)).toEqual([
      5_000, 0, 0, 0, 0, 61_000, 0,
    ]);
    expect(weekOf(daily, '2027-01-04', 1).at(-1)).toEqual(daily[0]);
  });

  test('there are just enough weeks to reach the first donation', () => {
    expect(countWeeks([], '2027-01-03')).toBe(1);
    expect(countWeeks(daily, '2027-01-03')).toBe(1);
    expect(countWeeks(daily, '2027-01-04')).toBe(2);
  });

  test.each([
    [0, 0],
    [1_000, 1_000],
    [61_000, 80_000],
    [999_999_999, 1_000_000_000],
  ])('a highest day of %i is drawn under %i', (amountTzs, top) => {
    expect(scaleTopOf([{ amountTzs }])).toBe(top);
  });
});
