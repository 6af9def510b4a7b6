import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';
import { v4 as uuid } from 'uuid';
import { DAY_MS } from '#core/dates.js';
import { LIMITS } from '#core/limits.js';
import { onSignOut } from '../store/session';
import { PDF, refusalOf } from './kinds';

/**
 * A file in a form, as plain JSON that a draft can hold. One that the server already had when
 * the form opened has only `id`, `key` and `thumbUrl`.
 *
 * @typedef {object} Attachment
 * @property {string} id also the name of its copy on the phone
 * @property {'photo' | 'receipt'} kind
 * @property {?string} name
 * @property {string} mime
 * @property {number} bytes
 * @property {string} [key] once uploaded
 * @property {number} [uploadedAt]
 */

// The system may empty the caches under a draft, and iOS moves this folder at each app update.
const FOLDER = `${DocumentDirectoryPath}/attachments`;
const KEPT_MS = 60 * DAY_MS;
const JPEG_QUALITY = 80;
const PDF_MARK = '%PDF';

onSignOut(() => unlink(FOLDER));

export const pathOf = attachment => `${FOLDER}/${attachment.id}`;

export const previewUri = attachment =>
  attachment.thumbUrl ?? `file://${encodeURI(pathOf(attachment))}`;

export const uploadedPhotos = photos =>
  photos.map(({ key, thumbUrl }) => ({ id: key, key, thumbUrl }));

export const keysOf = attachments => attachments.map(({ key }) => key);

export const discardCopies = attachments =>
  Promise.allSettled(attachments.map(each => unlink(pathOf(each))));

const pathIn = uri => decodeURIComponent(uri.replace(/^file:\/*/, '/'));

// iOS names its folders with or without "/private".
const isTemporary = path =>
  [path, `/private${path}`].some(each =>
    each.startsWith(TemporaryDirectoryPath),
  );

/** A picker leaves a full-size copy of each file behind. Some galleries hand over the original itself. */
export const discardPicked = files =>
  Promise.allSettled(
    files.map(
      async ({ uri }) => isTemporary(pathIn(uri)) && unlink(pathIn(uri)),
    ),
  );

const compress = async ({ uri, mime }) => {
  // As a JPEG, a logo's clear background would turn black.
  const format = /png/i.test(mime) ? 'PNG' : 'JPEG';
  const { path, size } = await ImageResizer.createResizedImage(
    uri,
    LIMITS.photoSidePx,
    LIMITS.photoSidePx,
    format,
    JPEG_QUALITY,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { path, mime: `image/${format.toLowerCase()}`, bytes: size };
};

const copyPdf = async ({ uri }) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'receipt.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  const path = pathIn(copy.localUri);
  if ((await read(path, PDF_MARK.length, 0, 'ascii')) !== PDF_MARK)
    throw new Error('Not a PDF');
  return { path, mime: PDF, bytes: (await stat(path)).size };
};

const tidyFolder = async () => {
  await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  const forgotten = (await readDir(FOLDER)).filter(
    ({ mtime }) => mtime && Date.now() - mtime > KEPT_MS,
  );
  await Promise.allSettled(forgotten.map(({ path }) => unlink(path)));
};

const keep = async (file, kind) => {
  const { path, mime, bytes } = await (file.mime === PDF
    ? copyPdf(file)
    : compress(file));
  // Some providers give no size until the file has been copied.
  const refusal = refusalOf({ mime, bytes }, kind);
  if (refusal) return { name: file.name, bytes, refusal };

  const id = `${uuid()}.${mime.split('/')[1]}`;
  // A move would keep the age of the original, by which this folder is tidied.
  await copyFile(path, pathOf({ id }));
  await unlink(path);
  return { id, kind, name: file.name, mime, bytes };
};

/** Checks, compresses and keeps picked files. One that is refused does not hold up the others. */
export const attach = async (files, kind) => {
  await tidyFolder();
  const results = [];
  // One at a time: a cheap phone has memory for one full-size photo.
  for (const file of files) {
    const refusal = refusalOf(file, kind);
    results.push(
      refusal
        ? { ...file, refusal }
        : await keep(file, kind).catch(() => ({
            ...file,
            refusal: 'media.refused.unreadable',
          })),
    );
  }
  return {
    attachments: results.filter(({ refusal }) => !refusal),
    refused: results.filter(({ refusal }) => refusal),
  };
};
