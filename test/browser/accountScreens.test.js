import { after, test } from 'node:test';
import { otherThan } from '../server/accounts/support.js';
import { newPhone, ok } from '../support/index.js';
import {
  askForCode,
  enterCode,
  fieldNamed,
  openFromProfile,
  setUpProfile,
  tapRow,
} from './support/accountSteps.js';
import { checkScreen, see, startBayanaWithApp, tap } from './support/index.js';
import { wordsIn } from './support/words.js';

const bayana = await startBayanaWithApp({
  env: { OTP_RESEND_S: '60', SUPPORT_CONTACT: 'help@bayana.example' },
});
after(() => bayana.close());

const LONG_NAME = 'Test Person With A Very Long Family Name Indeed';

const looker = page => async (name, text) => {
  await see(page, text);
  await checkScreen(page, name);
};

async function busyPerson() {
  const { phone } = await bayana.signInStaff({
    displayName: LONG_NAME,
    deviceName: 'Test Tablet With A Long Model Name',
  });
  await bayana.db('codes').del();
  const person = await bayana.signIn({ phone, deviceName: 'Test Phone' });
  person.user = await ok(
    person.patch('/me', {
      email: 'a.very.long.address.for.a.test@example.com',
    }),
  );
  bayana.aggregator.setWallet(phone, LONG_NAME.toUpperCase());
  for (const amountTzs of [5_000_000, 4000])
    await bayana.donate(person, await bayana.openCampaign(person), {
      amountTzs,
    });
  const rejected = await bayana.addWallet(person, {
    network: 'halopesa',
    phone: newPhone(),
    accountName: 'Test Nickname',
  });
  await bayana.review(
    'wallet',
    rejected.id,
    'reject',
    'This is not the name that the SIM is registered in.',
  );
  return person;
}

for (const language of ['sw', 'en']) {
  const words = wordsIn(language);
  const { auth, common, profile, wallets } = words;

  test(`the screens of a newcomer, in ${language}`, async t => {
    const phone = newPhone();
    const page = await bayana.openPhone(t, { language });
    const look = looker(page);
    await look('welcome', auth.welcome.title);
    await tap(page, new RegExp(auth.welcome.readNotice), 'link');
    await look('privacy', profile.privacy.intro);
    await tap(page, common.back);

    await askForCode(page, phone, words);
    await enterCode(page, '480', words);
    await look('code', 'help@bayana.example');
    await enterCode(page, otherThan(bayana.sms.codeFor(phone)), words);
    await look('code-wrong', /: 4\.$/);
    await enterCode(page, bayana.sms.codeFor(phone), words);
    await look('profile-setup', auth.setup.title);
    await setUpProfile(page, 'Test Newcomer', words);

    await tap(page, common.tabs.Profile, 'tab');
    await look('profile-new', /^TSh.0$/);
    await tapRow(page, wallets.title);
    await look('wallets-empty', wallets.empty.title);
    await tap(page, common.back);
    await tapRow(page, profile.deletion.title);
    await tap(page, profile.deletion.action);
    await look('deletion-confirm', profile.deletion.warning);
  });

  test(`the profile of a busy fundraiser, in ${language}`, async t => {
    const person = await busyPerson();
    const page = await bayana.openPhone(t, {
      as: person,
      language,
      fontScale: language === 'sw' ? 1.3 : 1,
    });
    const look = looker(page);
    await tap(page, common.tabs.Profile, 'tab');
    await look('profile', /5,004,000/);

    for (const [name, row, text, wayOut] of [
      [
        'profile-details',
        profile.details.title,
        profile.details.emailHint,
        common.back,
      ],
      ['devices', profile.devices.title, 'Test Tablet', common.back],
      ['data-copy', profile.copy.title, profile.copy.message, common.close],
      [
        'sign-out',
        profile.signOut.action,
        profile.signOut.message,
        common.close,
      ],
      [
        'deletion-blocked',
        profile.deletion.title,
        profile.deletion.blockedTitle,
        common.back,
      ],
      ['wallets', wallets.title, wallets.rejectedBecause, common.back],
    ]) {
      await tapRow(page, row);
      await look(name, text);
      await tap(page, wayOut);
    }

    const phone = newPhone();
    await openFromProfile(page, profile.number.title, words);
    await fieldNamed(page, profile.number.new).fill(phone.slice(4));
    await look('number', profile.number.intro);
    await tap(page, profile.number.send);
    await look('number-codes', profile.number.confirmIntro);
    await fieldNamed(page, profile.number.oldCode).fill(
      bayana.sms.codeFor(person.phone),
    );
    await fieldNamed(page, profile.number.newCode).fill(
      bayana.sms.codeFor(phone),
    );
    await tap(page, profile.number.confirm);
    await look('number-changed', wallets.onOldNumber);

    await tap(page, wallets.add.title);
    await look('wallet-add', wallets.add.phone);
    await tap(page, wallets.add.lookUp);
    await look('wallet-found', wallets.add.question);
    await tap(page, wallets.add.change);
    await tap(page, 'HaloPesa', 'radio');
    await tap(page, wallets.add.lookUp);
    await look('wallet-staff-check', wallets.add.nameHint);
  });
}
