import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromFile } from 'file-type/node';
import { LIMITS } from '#core/limits.js';
import { digestOfFile } from './files.js';
import { prepareImage } from './images.js';
import { brokenFile, notAPhoto, notAReceipt } from './refusals.js';
import { isImage } from './urls.js';

export const KINDS = {
  photo: {
    maxBytes: LIMITS.photoBytes,
    mimes: ['image/jpeg', 'image/png', 'image/webp'],
    wrongType: notAPhoto,
  },
  receipt: {
    maxBytes: LIMITS.receiptBytes,
    mimes: ['image/jpeg', 'image/png', 'application/pdf'],
    wrongType: notAReceipt,
  },
};

/** A PDF that was cut short has no end mark after its last object. A whole one may have padding. */
async function isWholePdf(file) {
  const bytes = await readFile(file);
  return bytes.lastIndexOf('%%EOF') > bytes.lastIndexOf(' 0 obj');
}

async function placeImage(upload, mime, folder) {
  const format = mime === 'image/png' ? 'png' : 'jpeg';
  const files = await prepareImage(upload, format);
  for (const [name, bytes] of Object.entries(files))
    await writeFile(path.join(folder, name), bytes);
  return `image/${format}`;
}

async function placePdf(upload, mime, folder) {
  if (!(await isWholePdf(upload))) throw brokenFile();
  await rename(upload, path.join(folder, 'file'));
  return mime;
}

/** Checks an upload by its bytes, and fills a new folder with what will be served. */
export async function prepareUpload(upload, kind, folder) {
  const sentMime = (await fileTypeFromFile(upload))?.mime;
  if (!kind.mimes.includes(sentMime)) throw kind.wrongType();

  await mkdir(folder);
  const place = isImage(sentMime) ? placeImage : placePdf;
  const mime = await place(upload, sentMime, folder);
  const file = path.join(folder, 'file');
  return {
    mime,
    bytes: (await stat(file)).size,
    sha256: await digestOfFile(file),
  };
}
