import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { openSavedState } from './savedState.js';

const isServing = (pageUrl, dir) =>
  fetch(`${pageUrl}/state`, { signal: AbortSignal.timeout(3000) })
    .then(async response => (await response.json()).dataDir === dir)
    .catch(() => false);

/** The folder that holds the server's data and the stand-ins' between runs. */
export async function openDataFolder({ data, empty, reset }) {
  const dir = path.resolve(data, empty ? 'bayana-empty' : 'bayana-demo');
  const file = name => path.join(dir, name);
  const open = () =>
    openSavedState(file('stack.json'), {
      tokenSecret: randomBytes(32).toString('hex'),
      pageUrl: null,
    });

  const { pageUrl } = open().state;
  if (pageUrl && (await isServing(pageUrl, dir))) {
    throw new Error(`Bayana is already running on this data, at ${pageUrl}`);
  }
  // A folder that was never ready holds only half-made demo data.
  if (reset || !pageUrl) {
    fs.rmSync(dir, { recursive: true, force: true });
  }

  const { state, save } = open();
  return {
    dir,
    file,
    tokenSecret: state.tokenSecret,
    isNew: !state.pageUrl,
    markReady(url) {
      state.pageUrl = url;
      save();
    },
  };
}
