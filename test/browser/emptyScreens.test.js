import { after, test } from 'node:test';
import { fieldNamed, openFromProfile } from './support/accountSteps.js';
import {
  checkScreen,
  see,
  setOffline,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import { wordsIn } from './support/words.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

for (const language of ['sw', 'en']) {
  const words = wordsIn(language);
  const { common, home, orgs, profile, wallets } = words;

  test(`screens with nothing to show say why, in ${language}`, async t => {
    const page = await bayana.openPhone(t, {
      as: await bayana.signIn(),
      language,
    });
    const look = async (name, text) => {
      await see(page, text);
      await checkScreen(page, name);
    };

    await look('home-empty', home.empty.title);
    await tap(page, common.tabs.Orgs, 'tab');
    await look('orgs-empty', orgs.empty.title);

    let giveUp;
    const givenUp = new Promise(resolve => (giveUp = resolve));
    await page.route(/\/wallets(\?|$)/, route =>
      givenUp.then(() => route.abort()),
    );
    await openFromProfile(page, wallets.title, words);
    await page.getByRole('progressbar').last().waitFor();
    await checkScreen(page, 'loading');
    giveUp();
    await look('load-failed', common.errors.title);
    await page.unrouteAll();
    await tap(page, common.retry);
    await see(page, wallets.empty.title);
    await tap(page, common.back);

    await setOffline(page, true);
    await openFromProfile(page, profile.devices.title, words);
    await look('load-offline', common.offline.emptyMessage);
  });

  test(`the sheets that every form shares read well in ${language}`, async t => {
    const page = await bayana.openPhone(t, {
      as: await bayana.signIn(),
      language,
    });
    await openFromProfile(page, profile.details.title, words);
    await tap(page, new RegExp(`^${common.region}`));
    await see(page, 'Arusha');
    await checkScreen(page, 'region-picker');
    await tap(page, common.close);

    await fieldNamed(page, profile.details.name).fill('Test Unsaved Name');
    await tap(page, common.back);
    await see(page, common.discard.title);
    await checkScreen(page, 'discard');
  });
}
