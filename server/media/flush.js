import { open } from 'node:fs/promises';

/** Makes a file's bytes, or a folder's list of names, survive a power cut. */
export async function flush(fileOrFolder) {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}
