import { see, tap } from './gestures.js';
import { wordsIn } from './words.js';

const ENGLISH = wordsIn('en');

export const fieldNamed = (page, name) =>
  page.getByRole('textbox', { name, exact: true }).last();

export async function askForCode(page, typedPhone, { auth, common } = ENGLISH) {
  await fieldNamed(page, common.phone).fill(typedPhone);
  await tap(page, auth.welcome.send);
  await see(page, auth.code.title);
}

export const enterCode = (page, code, { auth } = ENGLISH) =>
  fieldNamed(page, auth.code.label).fill(code);

export async function setUpProfile(
  page,
  displayName,
  { auth, common, profile } = ENGLISH,
) {
  await fieldNamed(page, profile.details.name).fill(displayName);
  await tap(page, common.region);
  await tap(page, 'Dodoma', 'radio');
  await tap(page, auth.setup.save);
}

/** From Welcome to the tabs. A new number needs a `displayName`. */
export async function signInThroughScreens(
  bayana,
  page,
  phone,
  { displayName } = {},
) {
  await askForCode(page, phone);
  await enterCode(page, bayana.sms.codeFor(phone));
  if (displayName) await setUpProfile(page, displayName);
}

export const tapRow = (page, title) => tap(page, new RegExp(`^${title}`));

export async function openFromProfile(page, title, { common } = ENGLISH) {
  await tap(page, common.tabs.Profile, 'tab');
  await tapRow(page, title);
}

/** Adds the user's own number, from the wallets screen or a wallet picker. */
export async function addWalletByLookup(page, { wallets } = ENGLISH) {
  await tap(page, wallets.add.title);
  await tap(page, wallets.add.lookUp);
  await tap(page, wallets.add.confirm);
  await page.getByText(wallets.add.question).waitFor({ state: 'detached' });
}

/** The server gets the next such request, and the phone never hears its answer. */
export const loseNextReply = (page, url) =>
  page.route(url, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
