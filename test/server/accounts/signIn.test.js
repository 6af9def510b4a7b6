import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CODE_TEXTS } from '../../../server/accounts/texts.js';
import { newPhone, ok, refused, startBayana } from '../../support/index.js';
import { formsOf } from '../../support/phoneForms.js';
import { hoursAgo, noticesOf, otherThan } from './support.js';

const bayana = await startBayana();
after(() => bayana.close());

const ask = (phone, headers) =>
  bayana.nobody.post('/auth/otp', { phone }, headers);
const verify = (phone, code, headers) =>
  bayana.nobody.post('/auth/verify', { phone, code }, headers);

async function codeFor(phone) {
  await ok(ask(phone));
  return bayana.sms.codeFor(phone);
}

test('a new number gets an account with no name, and the same answer as a known one', async () => {
  const phone = newPhone();
  const asNewcomer = await ask(phone);
  const { user } = await ok(verify(phone, bayana.sms.codeFor(phone)));
  assert.deepEqual(
    [user.phone, user.displayName, user.role],
    [phone, null, 'user'],
  );

  const asMember = await ask(phone);
  for (const { status, body } of [asNewcomer, asMember])
    assert.deepEqual(
      [status, body],
      [202, { resendAfterS: 0, expiresInS: 300 }],
    );
});

test('every way of writing a number reaches the same account', async () => {
  const { id, phone } = await bayana.signIn();
  const forms = formsOf(phone);
  for (const [index, form] of forms.entries()) {
    await bayana.db('codes').update({ createdAt: hoursAgo(25) });
    await ok(ask(form));
    const { user } = await ok(
      verify(forms.at(index - 1), bayana.sms.codeFor(phone)),
    );
    assert.deepEqual([user.id, user.phone], [id, phone], form);
  }
});

test('a landline, a foreign number and a short one are refused by cause, with no text', async () => {
  const textsBefore = bayana.sms.messages().length;
  for (const [phone, cause] of [
    ['022 211 0000', /landline/],
    ['+254712345678', /another country/],
    ['0754 123 45', /length/],
  ]) {
    assert.match(
      (await refused(ask(phone), 422, 'invalid')).fields.phone,
      cause,
    );
  }
  assert.equal(bayana.sms.messages().length, textsBefore);
});

test('a code is read when spaced out, or pasted in its whole message', async () => {
  const phone = newPhone();
  await ok(verify(phone, (await codeFor(phone)).replace(/\d{3}/, '$& ')));
  await codeFor(phone);
  await ok(verify(phone, bayana.sms.messages(phone).at(-1).text));
});

test('the fifth try may still be right, and something that is no code costs none', async () => {
  const phone = newPhone();
  const code = await codeFor(phone);
  for (const triesLeft of [4, 3, 2, 1]) {
    const error = await refused(
      verify(phone, otherThan(code)),
      422,
      'code_wrong',
    );
    assert.equal(error.triesLeft, triesLeft);
  }
  await refused(verify(phone, '12345'), 422, 'invalid');
  await ok(verify(phone, code));
});

test('a code is good only for its number, while it is the newest, for five minutes', async () => {
  const phone = newPhone();
  const first = await codeFor(phone);
  await refused(verify(newPhone(), first), 422, 'code_expired');

  const askedAt = Date.now();
  let newest = first;
  while (newest === first) newest = await codeFor(phone);
  await refused(verify(phone, first), 422, 'code_wrong');

  const { serial, expiresAt } = await bayana
    .db('codes')
    .orderBy('serial', 'desc')
    .first();
  const sentAt = Date.parse(expiresAt) - 300_000;
  assert.ok(sentAt >= askedAt && sentAt <= Date.now());
  await bayana
    .db('codes')
    .where({ serial })
    .update({ expiresAt: hoursAgo(0) });
  await refused(verify(phone, newest), 422, 'code_expired');
});

test("a text is in the account's language, or a newcomer's own", async () => {
  const textTo = async (phone, language) => {
    await ok(ask(phone, { 'accept-language': language }));
    return bayana.sms.messages(phone).at(-1).text;
  };
  assert.match(await textTo(newPhone(), 'sw-TZ'), /namba yako ya uthibitisho/);
  assert.match(await textTo(newPhone(), 'fr'), /sign-in code/);
  const { phone } = await bayana.signIn({ language: 'sw' });
  assert.match(await textTo(phone, 'en'), /namba yako ya uthibitisho/);
});

test('each text fits one plain message, and has no number but its code', () => {
  for (const text of Object.values(CODE_TEXTS).flatMap(words =>
    Object.values(words('012345')),
  )) {
    assert.match(text, /^012345[A-Za-z .,-]{1,154}$/);
    assert.doesNotMatch(text, /namba ya siri/i);
  }
});

test('the user is told of each device after their first', async () => {
  const person = await bayana.signIn();
  assert.deepEqual(await noticesOf(person), []);
  await bayana.signIn({ phone: person.phone });
  assert.deepEqual(await noticesOf(person), ['device.added']);
});

test('a profile changes field by field, and never its role or number', async () => {
  const person = await bayana.signIn();
  await ok(person.patch('/me', { email: ' Demo@Example.com ' }));
  const edited = await ok(
    person.patch('/me', {
      displayName: '  Demo   Name ',
      role: 'staff',
      phone: newPhone(),
    }),
  );
  assert.deepEqual(edited, {
    ...person.user,
    displayName: 'Demo Name',
    email: 'demo@example.com',
  });

  const error = await refused(
    person.patch('/me', {
      displayName: ' ',
      email: 'nowhere',
      region: 'TZ-99',
      language: 'sw',
    }),
    422,
    'invalid',
  );
  assert.deepEqual(Object.keys(error.fields).sort(), [
    'displayName',
    'email',
    'region',
  ]);
  assert.deepEqual(await ok(person.patch('/me', {})), edited);
  await ok(person.patch('/me', { email: '' }));
  assert.deepEqual(await ok(person.get('/me')), { ...edited, email: null });
});
