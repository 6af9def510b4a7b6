// What a person or the phone's system does to the app, and what the app hands back to them.

/** The text on the screen in front. Screens behind it keep theirs in the page. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true }).first();

export const see = (page, text, options) =>
  shown(page, text, options).waitFor();

/** Taps the control with this name: all of it if text, a part if a pattern. */
export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

/** Answers the picker that `open` brings up with paths, or with `{name, mimeType, buffer}`. */
export async function pickFiles(page, open, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    open(),
  ]);
  await chooser.setFiles(files);
}

/** Denies 'camera' or 'photos' until the app restarts, and allows the rest. */
export const deny = (page, ...permissions) =>
  page.evaluate(denied => {
    window.phone.denied = denied;
  }, permissions);

// An installed app starts without a network, so the test fetches the preview's own files for it.
const APP_FILES = '**/app/**';
const fetchForPage = async route => {
  const response = await fetch(route.request().url());
  await route.fulfill({
    contentType: response.headers.get('content-type'),
    body: Buffer.from(await response.arrayBuffer()),
  });
};

export async function setOffline(page, offline) {
  // The route stays afterwards, since removing it would fail a file that is on its way.
  if (offline) await page.route(APP_FILES, fetchForPage);
  await page.context().setOffline(offline);
  await page.evaluate(on => window.phone.setAirplaneMode(on), offline);
}

export const openLink = (page, url) =>
  page.evaluate(link => window.phone.openLink(link), url);

export const pressBack = page => page.evaluate(() => window.phone.pressBack());

export const setInFront = (page, inFront) =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inFront ? 'visible' : 'hidden',
  );

const next = list => async page =>
  (
    await page.waitForFunction(name => window.phone[name].shift(), list, {
      polling: 50,
    })
  ).jsonValue();

/** The oldest share sheet not yet read: its options, and `files: [{name, type, base64}]`. */
export const nextShare = next('shared');
export const nextSavedFile = next('saved');
export const nextOpenedUrl = next('opened');
