import assert from 'node:assert/strict';
import { ok } from '../../support/client.js';
import { viewportOf } from './screens.js';

const PATIENCE_MS = 45_000;
const SYSTEM_BARS = { top: 24, bottom: 16 };

// The browser logs each refused or failed request, which tests bring about on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

const watchErrors = page => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
};

// The app's own code stores the session, before any screen has run.
async function storeSession(page, appUrl, { accessToken, refreshToken, user }) {
  await page.goto(`${appUrl}session.js`);
  await page.evaluate(
    async session => (await import(location.href)).startSession(session),
    {
      accessToken,
      refreshToken,
      user,
    },
  );
}

/**
 * Opens the app on a phone of its own. When test `t` ends the phone is closed, and
 * any error that the app threw or logged fails the test.
 *
 * @param {{as?: object, language?: string, width?: number, fontScale?: number, link?: string,
 *   prepare?: Function}} options `as` is a person from `bayana.signIn()`, and `prepare(page)`
 *   runs before the app starts
 */
export async function openPhone(
  t,
  {
    browser,
    appUrl,
    as: person,
    language = person?.user.language ?? 'en',
    width = 375,
    fontScale = 1,
    link,
    prepare,
  },
) {
  const context = await browser.newContext({
    viewport: viewportOf(width),
    locale: `${language}-TZ`,
    timezoneId: 'Africa/Dar_es_Salaam',
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  const errors = watchErrors(page);
  t.after(async () => {
    const thrown = [...errors];
    await context.close();
    assert.deepEqual(
      thrown,
      [],
      `The app threw or logged:\n${thrown.join('\n')}`,
    );
  });

  // Catching pickers from the start leaves no gap in which the first could be missed.
  page.on('filechooser', () => {});
  // Tests read what was handed to another app from `phone.opened`; nothing is really opened.
  await page.addInitScript(() => {
    window.open = () => null;
  });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SYSTEM_BARS,
  });

  if (person) {
    if (person.user.displayName && language !== person.user.language) {
      person.user = await ok(person.patch('/me', { language }));
    }
    await storeSession(page, appUrl, person);
  }
  await prepare?.(page);
  await page.goto(
    `${appUrl}?${new URLSearchParams({ fontScale, ...(link && { link }) })}`,
  );
  return page;
}
