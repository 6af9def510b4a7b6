import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The app's own strings in a language, by feature, for tests that run in both. */
export function wordsIn(language) {
  const folder = new URL(`../../../app/src/i18n/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(folder)
      .filter(name => name.endsWith('.json'))
      .map(name => [
        path.basename(name, '.json'),
        JSON.parse(readFileSync(new URL(name, folder))),
      ]),
  );
}
