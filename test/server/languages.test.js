import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '#core/limits.js';
import { describeNotification, NOTIFICATIONS } from '#core/notifications.js';
import { describeProblem, PROBLEMS } from '#core/problems.js';
import { refusal, REFUSALS } from '../../server/http/index.js';
import { textOf } from '../../server/notifications/delivery.js';
import { notify } from '../../server/notifications/index.js';

function assertTranslated(name, wordsIn) {
  const sentences = LANGUAGES.map(wordsIn);
  for (const sentence of sentences)
    assert.match(sentence, /^(?!.*undefined).{10,}$/, name);
  assert.equal(new Set(sentences).size, LANGUAGES.length, name);
}

test('an error code cannot be declared without both languages, and every one is declared', async () => {
  for (const language of LANGUAGES) {
    assert.throws(
      () => refusal(409, 'half_worded', { [language]: 'Only this.' }),
      /lacks a language/,
    );
  }
  await import('../../server/features.js');
  const codes = {
    400: 'malformed',
    401: 'unauthenticated token_expired bad_signature',
    403: 'forbidden',
    404: 'not_found',
    409: 'wrong_state idempotency_conflict balance_remaining phone_taken locked payouts_stopped withdrawal_open wallet_unverified fee_changed receipt_duplicate',
    410: 'taken_down',
    413: 'too_large',
    415: 'unsupported_type',
    422: 'invalid code_wrong code_expired wallet_unknown insufficient_balance spent_exceeds_raised',
    429: 'rate_limited',
    503: 'payment_unavailable sms_unavailable busy',
  };
  for (const [status, names] of Object.entries(codes)) {
    for (const code of names.split(' '))
      assert.equal(REFUSALS.get(code), Number(status), code);
  }
});

test('every reason for refusing a field has both languages', () => {
  const detailsOf = code =>
    new Proxy(
      { code, choices: ['a'] },
      { get: (known, name) => known[name] ?? 1 },
    );
  for (const code of Object.keys(PROBLEMS))
    assertTranslated(code, language =>
      describeProblem(detailsOf(code), language),
    );
});

test('every notification has both languages, and one without words cannot be sent', async () => {
  for (const type of Object.keys(NOTIFICATIONS)) {
    assertTranslated(type, language =>
      describeNotification({ type, amountTzs: 1000 }, language),
    );
  }
  await assert.rejects(
    notify(null, [{ type: 'never.worded' }]),
    /has no words/,
  );
});

test('every notification fits one plain text message, and cannot pass for a sign-in code', () => {
  for (const type of Object.keys(NOTIFICATIONS)) {
    for (const language of LANGUAGES) {
      const text = textOf({
        type,
        language,
        amountTzs: 500_000_000,
        code: 'B23456',
      });
      assert.match(text, /^[A-Za-z0-9 .,:()]{1,160}$/);
      assert.doesNotMatch(text, /\d{6}/);
    }
  }
});
