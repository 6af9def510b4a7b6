import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestNetwork } from '#core/networks.js';
import { formatPhone, maskPhone, parsePhone } from '#core/phones.js';

const PHONE = '+255754123456';

test('a number reads the same however it is written or pasted', () => {
  const forms = [
    PHONE,
    '0754 123 456',
    '0754-123-456',
    '(0754) 123456',
    '754123456',
    '255754123456',
    '00255754123456',
    '+255 (0) 754 123 456',
    '+2550754123456',
    '0754.123.456',
    '0754\u2011123\u2011456',
  ];
  for (const form of forms) {
    assert.deepEqual(parsePhone(form), { value: PHONE }, form);
    assert.deepEqual(
      parsePhone(`\u202a${form.replaceAll(' ', '\u00a0')}\u202c`),
      { value: PHONE },
      form,
    );
  }
});

test('anything else is refused with its cause', () => {
  const causes = {
    phone_landline: ['022 211 2345', '+255222112345'],
    phone_foreign: [
      '+254712345678',
      '00254712345678',
      '254712345678',
      '+7 541 234 56',
    ],
    phone_length: ['075412345', '07541234567', '+25575412345', '7541234567'],
    phone_format: ['call me', '0754 123 45x', '', 754123456, null],
  };
  for (const [code, inputs] of Object.entries(causes)) {
    for (const input of inputs)
      assert.deepEqual(parsePhone(input), { problem: { code } }, String(input));
  }
});

test('a prefix that no network is known for is still a mobile number', () => {
  const { value } = parsePhone('0601 234 567');
  assert.equal(value, '+255601234567');
  assert.equal(suggestNetwork(value), null);
  assert.equal(suggestNetwork(PHONE), 'mpesa');
});

test('a number is shown in its local form, or masked', () => {
  assert.equal(formatPhone(PHONE), '0754 123 456');
  assert.equal(maskPhone(PHONE), '+2557*****456');
});
