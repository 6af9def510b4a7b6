import { mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '#core/dates.js';
import { DAY_S, now, secondsFromNow } from '../clock.js';
import { write } from '../db/index.js';
import { invalid } from '../http/index.js';
import { folderOf, incomingFolder, removeFolder } from './files.js';
import { isImage } from './urls.js';

// Long enough for a draft that is finished next week.
const KEPT_S = 7 * DAY_S;
// A file this close to its clearing cannot be attached, so the two never race.
const LAST_CHANCE_S = 600;
const CLEARED_AT_ONCE = 100;

export const clearingTime = () => secondsFromNow(KEPT_S);

/**
 * Keeps uploaded files for good, and gives their rows in the order of `keys`. Answers 422, naming
 * `field`, unless each is the user's own upload, and an image unless `allowPdf`.
 */
export async function attachMedia(
  trx,
  { user, field, keys, campaignId, allowPdf = false },
) {
  if (keys.length === 0) return [];
  const rows = await trx('media')
    .whereIn('id', keys)
    .where({ uploaderId: user.id })
    .where(kept =>
      kept
        .whereNull('clearAt')
        .orWhere('clearAt', '>', secondsFromNow(LAST_CHANCE_S)),
    )
    .update({ clearAt: null, campaignId })
    .returning(['id', 'mime', 'sha256', 'takenDownAt']);

  return keys.map(key => {
    const row = rows.find(({ id }) => id === key);
    if (!row) throw invalid({ [field]: { code: 'file_unknown' } });
    if (row.takenDownAt)
      throw invalid({ [field]: { code: 'file_taken_down' } });
    if (!allowPdf && !isImage(row.mime))
      throw invalid({ [field]: { code: 'file_not_image' } });
    return row;
  });
}

/** Removes what a crash left half received. */
async function clearIncoming(settings) {
  const incoming = incomingFolder(settings.DATA_DIR);
  await mkdir(incoming, { recursive: true });
  for (const name of await readdir(incoming)) {
    const folder = path.join(incoming, name);
    // It is gone if its upload has just finished.
    const found = await stat(folder).catch(() => null);
    if (found && Date.now() - found.mtimeMs > HOUR_MS)
      await removeFolder(folder);
  }
}

export const clearUnattached = {
  name: 'clear unattached files',
  async run({ db, settings }) {
    await clearIncoming(settings);
    const keys = await db('media')
      .where('clearAt', '<=', now())
      .limit(CLEARED_AT_ONCE)
      .pluck('id');
    if (keys.length === 0) return false;

    for (const key of keys) await removeFolder(folderOf(settings, key));
    await write(db, trx => trx('media').whereIn('id', keys).delete());
    return keys.length === CLEARED_AT_ONCE;
  },
};
