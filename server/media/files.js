import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { flush } from './flush.js';

/* Each key has a folder, which holds `file` and, for an image, `medium` and `small`. */

export const mediaFolder = dataDir => path.join(dataDir, 'media');

/** Where uploads are received and worked on. Nothing in it has been acknowledged. */
export const incomingFolder = dataDir => path.join(dataDir, 'incoming');

export const folderOf = (settings, key) =>
  path.join(mediaFolder(settings.DATA_DIR), key.slice(0, 2), key);

export const removeFolder = folder =>
  rm(folder, { recursive: true, force: true });

export async function digestOfFile(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

/** The digest of what is on disk for a key, or null if its file is missing. */
export const digestOfMedia = (settings, key) =>
  digestOfFile(path.join(folderOf(settings, key), 'file')).catch(error => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });

/** Makes a finished folder the key's own, in a way that survives a power cut. */
export async function keepFolder(settings, key, finished) {
  for (const name of await readdir(finished))
    await flush(path.join(finished, name));
  const folder = folderOf(settings, key);
  await mkdir(path.dirname(folder), { recursive: true });
  await rename(finished, folder);
  for (const level of ['.', '..', '../..', '../../..'])
    await flush(path.join(folder, level));
}
