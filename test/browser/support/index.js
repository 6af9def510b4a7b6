import express from 'express';
import { startOrigin } from '../../../dev/preview/origin.js';
import { APP_PATH } from '../../../dev/preview/viteConfig.js';
import { startBayana } from '../../support/index.js';
import { launchChromium } from './chromium.js';
import { openPhone } from './phone.js';
import { buildPreview } from './previewBuild.js';

export * from './gestures.js';
export { checkAccessibility, checkScreen, screenshot } from './screens.js';

/** `startBayana(options)`, with the app in front of it: adds `openPhone(t, options)`, `browser` and `origin`. */
export async function startBayanaWithApp({ env, ...options } = {}) {
  const cleanUps = [];
  const close = async () => {
    while (cleanUps.length > 0) {
      await cleanUps.pop()();
    }
  };

  try {
    // `npm run test:browser` builds once for all its files.
    let dir = process.env.TEST_PREVIEW_DIR;
    if (!dir) {
      const build = await buildPreview();
      cleanUps.push(build.remove);
      dir = build.dir;
    }
    const origin = await startOrigin(() =>
      express().use(APP_PATH, express.static(dir)),
    );
    cleanUps.push(origin.close);
    const bayana = await startBayana({
      ...options,
      env: { PUBLIC_URL: origin.url, ...env },
    });
    cleanUps.push(bayana.close);
    origin.forwardTo(bayana.url);
    const browser = await launchChromium();
    cleanUps.push(() => browser.close());

    return Object.assign(bayana, {
      browser,
      origin,
      close,
      openPhone: (t, phone) =>
        openPhone(t, { ...phone, browser, appUrl: origin.appUrl }),
    });
  } catch (error) {
    await close();
    throw error;
  }
}
