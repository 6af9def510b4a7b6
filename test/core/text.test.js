import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  eastAfricaDate,
  parseDate,
  startOfDate,
} from '#core/dates.js';
import { foldForSearch, parseCode, parseText } from '#core/text.js';

test('a code is found when spaced out, or pasted with its message', () => {
  const forms = [
    '048213',
    '048 213',
    '0 4 8 2 1 3',
    '048-213',
    'Your code is 048213. It lasts 5 minutes.',
    '048213 5 min',
  ];
  for (const form of forms)
    assert.deepEqual(parseCode(form), { value: '048213' }, form);
  for (const form of ['04821', '0482130', '048213 or 111222', 48213]) {
    assert.equal(parseCode(form).problem.code, 'code_format');
  }
});

test('text is tidied, and measured in characters', () => {
  const limits = { min: 2, max: 3 };
  assert.deepEqual(parseText(' a\u00a0\n b\u202e ', limits), { value: 'a b' });
  assert.deepEqual(parseText('a\r\nb', { ...limits, multiline: true }), {
    value: 'a\nb',
  });
  assert.deepEqual(parseText('🙏🙏🙏', limits), { value: '🙏🙏🙏' });
  assert.equal(parseText('🙏', limits).problem.code, 'too_short');
  assert.equal(parseText('abcd', limits).problem.code, 'too_long');
  assert.equal(parseText('a\0', limits).problem.code, 'unprintable');
  assert.equal(parseText('a\ud83d', limits).problem.code, 'unprintable');
});

test('a search ignores case, spacing, accents and the kind of apostrophe', () => {
  assert.equal(foldForSearch('  NG’OMBE   Café '), "ng'ombe cafe");
});

test('a date changes at midnight in East Africa', () => {
  assert.equal(eastAfricaDate('2027-01-07T20:59:59.999Z'), '2027-01-07');
  assert.equal(eastAfricaDate('2027-01-07T21:00:00.000Z'), '2027-01-08');
  assert.equal(startOfDate('2027-01-08'), '2027-01-07T21:00:00.000Z');
  assert.equal(addDays('2028-02-28', 1), '2028-02-29');
  for (const input of ['2027-02-29', '2027-13-01', '07/01/2027', 20270107]) {
    assert.equal(parseDate(input).problem.code, 'date_format');
  }
});
