import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPreview } from '../../dev/preview/index.js';
import {
  openLink,
  pressBack,
  see,
  shown,
  startBayanaWithApp,
} from './support/index.js';
import { openPhone } from './support/phone.js';
import { checkAccessibility, faultsOf } from './support/screens.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

test('the preview that `npm run dev` serves shows the app and reaches the server', async t => {
  const preview = await startPreview();
  preview.forwardTo(bayana.url);
  after(() => preview.close());
  const page = await openPhone(t, {
    browser: bayana.browser,
    appUrl: preview.appUrl,
  });

  await see(page, '+255');
  assert.equal(
    await page.evaluate(async () => (await fetch('/health')).status),
    200,
  );
});

test('a link opens its campaign in the running app, and Back returns Home', async t => {
  const campaign = await bayana.openCampaign(await bayana.signIn());
  const page = await bayana.openPhone(t, { as: await bayana.signIn() });
  await see(page, campaign.title);

  await openLink(page, `bayana://c/${campaign.code}`);
  await see(page, campaign.story);
  await pressBack(page);

  await shown(page, campaign.story).waitFor({ state: 'detached' });
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
});

test('the screen check passes Home, and finds each kind of fault put into it', async t => {
  const page = await bayana.openPhone(t, { as: await bayana.signIn() });
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await checkAccessibility(page);

  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      `<div style="position: fixed; inset: 0; background: #fff">
        <button></button>
        <div dir="auto" style="color: #ccc">Faint words</div>
        <div dir="auto" style="font-family: MaterialDesignIcons">?</div>
        <div>Loose words</div>
      </div>`,
    ),
  );

  const faults = (await faultsOf(page)).join('\n');
  for (const fault of [
    /button-name/,
    /color-contrast.*Faint words/,
    /unknown icon/,
    /"Loose words" is outside/,
  ]) {
    assert.match(faults, fault);
  }
});
