import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatTzs, parseAmount } from '#core/money.js';

test('an amount reads the same however it is written', () => {
  const forms = [
    10000,
    '10000',
    '10,000',
    '10 000',
    '10\u00a0000',
    '10,000/=',
    '10000/-',
    '10,000 /=',
    'TSh 10,000',
    'Tsh10,000.00',
    'TZS 10000',
    'Tshs. 10,000/=',
    '10000 TZS',
    ' \u200e10,000\u202c ',
  ];
  for (const form of forms)
    assert.deepEqual(parseAmount(form), { value: 10_000 }, String(form));
});

test('an amount that cannot be trusted is refused with its cause', () => {
  const causes = {
    amount_ambiguous: ['10.000', '10,5', '1.000.000', '10,00', '0,500'],
    amount_cents: ['10000.50', '10.5', 1000.5],
    amount_negative: ['-10000', 'TSh -5,000', '-TSh 5,000', -1],
    amount_format: [
      'ten',
      '1e4',
      '0x10',
      '',
      null,
      {},
      NaN,
      Infinity,
      1e21,
      '9'.repeat(20),
    ],
  };
  for (const [code, inputs] of Object.entries(causes)) {
    for (const input of inputs)
      assert.deepEqual(
        parseAmount(input),
        { problem: { code } },
        String(input),
      );
  }
});

test('whatever is shown can be typed back', () => {
  assert.equal(formatTzs(123_456_789), 'TSh 123,456,789');
  assert.equal(formatTzs(-100_000), 'TSh -100,000');
  fc.assert(
    fc.property(
      fc.maxSafeNat(),
      amount => parseAmount(formatTzs(amount)).value === amount,
    ),
    { seed: 1 },
  );
});
