import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatPhone } from '#core/phones.js';
import { hoursAgo, otherThan } from '../server/accounts/support.js';
import { eventually, newPhone, ok, refused } from '../support/index.js';
import { formsOf } from '../support/phoneForms.js';
import {
  askForCode,
  enterCode,
  fieldNamed,
  loseNextReply,
  openFromProfile,
  setUpProfile,
  tapRow,
} from './support/accountSteps.js';
import { see, setOffline, startBayanaWithApp, tap } from './support/index.js';

const bayana = await startBayanaWithApp({
  env: { OTP_RESEND_S: '600', REFRESH_GRACE_S: '0' },
});
after(() => bayana.close());

const ageCodes = () => bayana.db('codes').update({ createdAt: hoursAgo(25) });
const expireAccessTokens = () =>
  bayana.db('tokens').update({ accessUntil: hoursAgo(1) });
const seeWelcome = page => see(page, 'Sign in or join');

async function signOut(page) {
  await tapRow(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await seeWelcome(page);
}

test('Profile setup needs its answers, comes back after a restart, and saves them', async t => {
  const phone = newPhone();
  const page = await bayana.openPhone(t);
  await askForCode(page, phone);
  await enterCode(page, bayana.sms.codeFor(phone));
  await see(page, 'Set up your profile');
  await tap(page, 'Save and continue');
  await see(page, 'This is required.');

  await page.reload();
  await setUpProfile(page, 'Test Newcomer');
  await see(page, 'No campaigns yet');
  const saved = await bayana
    .db('users')
    .where({ phone })
    .first('displayName', 'region', 'language');
  assert.deepEqual(saved, {
    displayName: 'Test Newcomer',
    region: 'TZ-03',
    language: 'en',
  });
});

test('every way of writing a number reaches the same account', async t => {
  const { id, phone } = await bayana.signIn();
  const page = await bayana.openPhone(t);
  await fieldNamed(page, 'Phone number').fill('022 211 0000');
  await tap(page, 'Send code');
  await see(page, 'This looks like a landline');

  for (const form of formsOf(phone)) {
    await ageCodes();
    await askForCode(page, form);
    const [reply] = await Promise.all([
      page.waitForResponse('**/auth/verify'),
      enterCode(page, bayana.sms.codeFor(phone)),
    ]);
    assert.equal((await reply.json()).user.id, id, form);
    await tap(page, 'Profile', 'tab');
    await signOut(page);
  }
});

test('a wrong and an expired code say so, and a resent one, pasted in its message, signs in', async t => {
  const phone = newPhone();
  const page = await bayana.openPhone(t, {
    prepare: ({ clock }) => clock.install(),
  });
  await askForCode(page, phone);
  const code = bayana.sms.codeFor(phone);
  await fieldNamed(page, 'Sign-in code').pressSequentially(otherThan(code));
  await see(page, 'That code is wrong. Tries left: 4.');
  await bayana.db('codes').update({ expiresAt: hoursAgo(1) });
  await enterCode(page, code);
  await see(page, 'That code has expired');

  await page
    .getByRole('button', { name: /^Send again in \d+ s$/, disabled: true })
    .waitFor();
  await ageCodes();
  await page.clock.fastForward('10:00');
  await tap(page, 'Send again');
  await see(page, 'Use the newest message');
  const [, resent] = bayana.sms.messages(phone);
  await enterCode(page, '12');
  await page.keyboard.insertText(resent.text);
  await see(page, 'Set up your profile');
});

test('a failed text can be tried again at once, and a lost reply still leads to the code', async t => {
  const phone = newPhone();
  const page = await bayana.openPhone(t);
  await fieldNamed(page, 'Phone number').fill(phone);
  bayana.sms.failNext();
  await tap(page, 'Send code');
  await see(page, 'We could not send the text message');

  await loseNextReply(page, '**/auth/otp');
  await tap(page, 'Send code');
  await see(page, 'Bayana could not be reached');
  await tap(page, 'Send code');
  await enterCode(page, bayana.sms.codeFor(phone));
  await see(page, 'Set up your profile');
  assert.equal(bayana.sms.messages(phone).length, 1);
});

test('five requests with an expired token share one refresh', async t => {
  const person = await bayana.signIn();
  const page = await bayana.openPhone(t, { as: person });
  await tap(page, 'My campaigns', 'tab');
  await openFromProfile(page, 'Payout wallets');
  await see(page, 'No wallets yet');
  await setOffline(page, true);
  const { accountName } = await bayana.addWallet(person);

  const awaitingRetry = new Set();
  page.on('response', response => {
    const { pathname } = new URL(response.url());
    if (response.status() === 401) awaitingRetry.add(pathname);
    else awaitingRetry.delete(pathname);
  });
  const refreshes = [];
  await page.route('**/auth/refresh', route => refreshes.push(route));
  await expireAccessTokens();
  // Every open screen reloads when the signal returns.
  await setOffline(page, false);
  await eventually(() => awaitingRetry.size >= 5 && refreshes.length > 0);

  await refreshes[0].continue();
  await see(page, accountName);
  await eventually(() => awaitingRetry.size === 0);
  assert.equal(refreshes.length, 1);
});

test('lost refresh replies and a start with no signal leave the user signed in', async t => {
  const person = await bayana.signIn();
  await expireAccessTokens();
  let lost = 0;
  const loseReply = async route => {
    await ok(bayana.nobody.post('/auth/refresh', route.request().postData()));
    await route.abort();
    lost += 1;
  };
  const page = await bayana.openPhone(t, {
    as: person,
    prepare: phone => phone.route('**/auth/refresh', loseReply, { times: 2 }),
  });
  await eventually(() => lost === 2);

  await setOffline(page, true);
  await page.reload();
  await tap(page, 'Profile', 'tab');
  await see(page, formatPhone(person.phone));
  await setOffline(page, false);
  await tapRow(page, 'Signed-in devices');
  await see(page, 'This phone', { exact: true });
});

test('signing out stops the tokens, and leaves nothing of the person on the phone', async t => {
  const person = await bayana.signIn({ displayName: 'Test Lender' });
  const { accountName } = await bayana.addWallet(person);
  const page = await bayana.openPhone(t, { as: person });
  const theirs = [
    person.id,
    person.phone,
    person.refreshToken,
    'Test Lender',
    accountName,
  ];
  const foundOnPhone = async () => {
    const keychain = await page.evaluate(async () => {
      const secrets = await (await caches.open('keychain')).matchAll();
      return Promise.all(secrets.map(secret => secret.text()));
    });
    const stored = JSON.stringify([
      keychain,
      await page.context().storageState({ indexedDB: true }),
    ]);
    return theirs.filter(detail => stored.includes(detail));
  };
  await openFromProfile(page, 'Payout wallets');
  await eventually(async () => assert.deepEqual(await foundOnPhone(), theirs));

  await tap(page, 'Back');
  await signOut(page);
  assert.deepEqual(await foundOnPhone(), []);
  await eventually(() => refused(person.get('/me'), 401, 'unauthenticated'));
});

test('a sign-out with no signal reaches the server later, even after a restart', async t => {
  const person = await bayana.signIn();
  const devices = () => bayana.db('devices').where({ userId: person.id });
  const page = await bayana.openPhone(t, { as: person });
  await tap(page, 'Profile', 'tab');
  await setOffline(page, true);
  await signOut(page);
  await page.reload();
  await seeWelcome(page);
  assert.equal((await devices()).length, 1);

  await expireAccessTokens();
  await setOffline(page, false);
  await eventually(async () => assert.deepEqual(await devices(), []));
});
