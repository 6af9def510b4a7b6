import { createReadStream } from 'node:fs';
import { mkdir, rename, stat, writeFile } from 'node:fs/promises';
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

const PDF_END_WITHIN_BYTES = 1024;
const SPACE = 0x20;

/** A PDF that was cut short lacks its end mark. Some scanners pad the file after that mark. */
async function isWholePdf(file) {
  let previous = Buffer.alloc(0);
  let ending = [];
  for await (const chunk of createReadStream(file)) {
    const length = chunk.findLastIndex(byte => byte > SPACE) + 1;
    if (length > 0) ending = [previous, chunk.subarray(0, length)];
    previous = chunk;
  }
  return Buffer.concat(ending).includes('%%EOF', -PDF_END_WITHIN_BYTES);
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
