import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatPhone } from '#core/phones.js';
import { otherThan } from '../server/accounts/support.js';
import { eventually, newPhone, ok, refused } from '../support/index.js';
import {
  fieldNamed,
  loseNextReply,
  openFromProfile,
  tapRow,
} from './support/accountSteps.js';
import {
  nextSavedFile,
  see,
  setOffline,
  startBayanaWithApp,
  tap,
} from './support/index.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

async function openRow(t, person, title) {
  const page = await bayana.openPhone(t, { as: person });
  await openFromProfile(page, title);
  return page;
}

const walletsOf = async person => (await ok(person.get('/wallets'))).items;

test('details are checked, guarded and saved', async t => {
  const person = await bayana.signIn();
  const page = await openRow(t, person, 'My details');
  await fieldNamed(page, 'Display name').fill('Test Renamed');
  await fieldNamed(page, 'E-mail').fill('renamed@example');
  await tap(page, 'Save');
  await see(page, 'Enter an e-mail address');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');

  await fieldNamed(page, 'E-mail').fill(' Renamed@Example.com ');
  await tap(page, 'Save');
  await see(page, 'renamed@example.com', { exact: true });
  assert.equal((await ok(person.get('/me'))).displayName, 'Test Renamed');
});

test('the language changes at once with no signal, and reaches the account later', async t => {
  const person = await bayana.signIn();
  const page = await bayana.openPhone(t, { as: person });
  await tap(page, 'Profile', 'tab');
  await setOffline(page, true);
  await tap(page, 'Kiswahili', 'radio');
  await see(page, 'Taarifa zangu');
  await setOffline(page, false);
  await eventually(async () => (await ok(person.get('/me'))).language === 'sw');
  await page.reload();
  await see(page, 'Wasifu');
});

test('a wallet is looked up, confirmed by its name, and removed', async t => {
  const person = await bayana.signIn();
  const phone = newPhone().replace('+25575', '+25578');
  bayana.aggregator.setWallet(person.phone, null);
  bayana.aggregator.setWallet(phone, 'TEST LEGAL NAME');
  const page = await openRow(t, person, 'Payout wallets');
  await tap(page, 'Add a wallet');
  await tap(page, 'Check the name');
  await see(page, 'This number has no wallet on that network');

  await fieldNamed(page, 'Wallet number').fill(formatPhone(phone));
  await tap(page, 'Check the name');
  await see(page, 'TEST LEGAL NAME');
  assert.deepEqual(await walletsOf(person), []);
  await tap(page, 'Yes, add this wallet');
  await see(page, 'Verified', { exact: true });

  await tap(page, `Remove Airtel Money · ${formatPhone(phone)}`);
  await tap(page, 'Remove');
  await see(page, 'No wallets yet');
  assert.deepEqual(await walletsOf(person), []);
});

test('a wallet with no lookup goes to staff, and shows what they decided', async t => {
  const person = await bayana.signIn();
  const page = await openRow(t, person, 'Payout wallets');
  for (const [name, decision, outcome] of [
    ['Test Nickname', 'reject', 'Not the registered name'],
    ['Test Full Name', 'approve', 'Verified'],
  ]) {
    await tap(page, 'Add a wallet');
    await tap(page, 'HaloPesa', 'radio');
    await tap(page, 'Check the name');
    await fieldNamed(page, 'Name on the wallet').fill(name);
    await tap(page, 'Send for a staff check');
    await see(page, 'Pending review');

    const [wallet] = await walletsOf(person);
    assert.equal(wallet.accountName, name);
    await bayana.review(
      'wallet',
      wallet.id,
      decision,
      'Not the registered name',
    );
    await page.reload();
    await openFromProfile(page, 'Payout wallets');
    await see(page, outcome, { exact: true });
  }
});

test('a device that is removed returns to Welcome', async t => {
  const lost = await bayana.signIn({ deviceName: 'Lost phone' });
  const lostPage = await bayana.openPhone(t, { as: lost });
  const page = await openRow(
    t,
    await bayana.signIn({ phone: lost.phone }),
    'Signed-in devices',
  );
  await tap(page, 'Sign this device out');
  await see(page, 'It loses your account at once');
  await tap(page, 'Sign this device out');
  await eventually(
    async () => (await page.getByText('Lost phone').count()) === 0,
  );

  await lostPage.reload();
  await see(lostPage, 'Sign in or join');
});

test('a changed number needs both codes, and ends with a look at the wallets', async t => {
  const person = await bayana.signIn();
  await bayana.addWallet(person);
  const phone = newPhone();
  const page = await openRow(t, person, 'Change phone number');
  await fieldNamed(page, 'New number').fill(formatPhone(phone));
  await tap(page, 'Send both codes');
  await see(page, 'Confirm both numbers');

  const oldCode = bayana.sms.codeFor(person.phone);
  await fieldNamed(page, 'Code from the old number').fill(otherThan(oldCode));
  await fieldNamed(page, 'Code from the new number').fill(
    bayana.sms.codeFor(phone),
  );
  await tap(page, 'Change my number');
  await see(page, 'That code is wrong');
  await fieldNamed(page, 'Code from the old number').fill(oldCode);
  await loseNextReply(page, '**/me/phone/verify');
  await tap(page, 'Change my number');
  await see(page, 'Bayana could not be reached');
  await tap(page, 'Change my number');

  await see(page, 'Your number has changed');
  await see(page, 'This wallet is on your old number');
  await tap(page, 'Back');
  await see(page, `${formatPhone(phone)} · Dar es Salaam`);
});

test('a copy of my data is saved as a file', async t => {
  const person = await bayana.signIn();
  const page = await openRow(t, person, 'A copy of my data');
  await tap(page, 'Save file');
  const { name, base64 } = await nextSavedFile(page);
  assert.deepEqual(
    [name, JSON.parse(Buffer.from(base64, 'base64')).user.phone],
    ['bayana-data.json', person.phone],
  );
});

test('deletion names the money that blocks it, and goes through once that is paid out', async t => {
  const owner = await bayana.signIn();
  const campaign = await bayana.openCampaign(owner);
  const page = await openRow(t, owner, 'Delete account');
  await tap(page, 'Delete my account');
  await bayana.donate(await bayana.signIn(), campaign);
  await tap(page, 'Delete for good');
  await see(page, 'A campaign of yours still holds money');
  await tap(page, 'Cancel');
  await see(page, 'TSh 10,000 is still in it');
  await page
    .getByRole('button', { name: 'Delete my account', disabled: true })
    .waitFor();

  await tap(page, 'Back');
  await bayana.withdraw(owner, campaign, 10_000);
  await tapRow(page, 'Delete account');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await see(page, 'Sign in or join');
  await refused(owner.get('/me'), 401, 'unauthenticated');
  assert.ok(
    (await bayana.db('users').where({ id: owner.id }).first()).deletedAt,
  );
});

test('Staff review is listed only while the record says staff', async t => {
  const staff = await bayana.signInStaff();
  const page = await bayana.openPhone(t, { as: staff });
  await tap(page, 'Profile', 'tab');
  await see(page, 'Staff review');

  await bayana.run('staff', 'revoke', staff.phone);
  await page.reload();
  await tap(page, 'Profile', 'tab');
  await see(page, 'My details');
  await page.getByText('Staff review').waitFor({ state: 'detached' });
});
