import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import PQueue from 'p-queue';
import { dailyLimit, spendAllowance } from '../allowances/index.js';
import { now } from '../clock.js';
import { newId, write } from '../db/index.js';
import { errors } from '../http/index.js';
import { perServer } from '../perServer.js';
import { incomingFolder, keepFolder, removeFolder } from './files.js';
import { KINDS, prepareUpload } from './prepare.js';
import { receiveFile } from './receive.js';
import { clearingTime } from './unattached.js';
import { isImage, urlsOf } from './urls.js';

const MOST_ARRIVING = 256;
const MOST_ARRIVING_PER_USER = 32;
// Half of Node's four I/O threads, so that files and host names never wait behind images.
const PREPARED_AT_ONCE = 2;
const MOST_WAITING = 48;
// Keeps one account from filling the disk.
const MOST_PER_DAY = 500;

const uploadsOf = perServer(() => ({
  uploaderByKey: new Map(),
  preparing: new PQueue({ concurrency: PREPARED_AT_ONCE }),
}));

const busy = () => errors.busy({ retryAfterS: 5 });

const tooManyUploads = dailyLimit({
  en: `You can upload ${MOST_PER_DAY} files a day.`,
  sw: `Unaweza kupakia mafaili ${MOST_PER_DAY} kwa siku.`,
});

const uploadsAllowed = user => ({
  key: `uploads:${user.id}`,
  perDay: MOST_PER_DAY,
  refuse: tooManyUploads,
});

async function store({ req, res, user, query }, services, { key, folder }) {
  const { db, settings } = services;
  const { preparing } = uploadsOf(services);
  const kind = KINDS[query.kind];
  await write(db, trx => spendAllowance(trx, uploadsAllowed(user)));
  await mkdir(folder, { recursive: true });
  const upload = await receiveFile(req, res, { ...kind, folder });

  if (preparing.size >= MOST_WAITING) throw busy();
  const finished = path.join(folder, 'finished');
  const file = await preparing.add(() => prepareUpload(upload, kind, finished));

  // The row comes first, so that a crash cannot leave files that nothing would clear away.
  await write(db, trx =>
    trx('media').insert({
      ...file,
      id: key,
      createdAt: now(),
      uploaderId: user.id,
      clearAt: clearingTime(),
    }),
  );
  await keepFolder(settings, key, finished);
  return { key, ...urlsOf(settings, key, isImage(file.mime)), ...file };
}

/** Takes one upload. Its key is only returned once its files are safely on disk. */
export async function takeUpload(call, services) {
  const { uploaderByKey } = uploadsOf(services);
  const own = [...uploaderByKey.values()].filter(id => id === call.user.id);
  if (
    uploaderByKey.size >= MOST_ARRIVING ||
    own.length >= MOST_ARRIVING_PER_USER
  ) {
    throw busy();
  }

  const key = newId();
  const folder = path.join(incomingFolder(services.settings.DATA_DIR), key);
  uploaderByKey.set(key, call.user.id);
  try {
    return await store(call, services, { key, folder });
  } finally {
    uploaderByKey.delete(key);
    await removeFolder(folder);
  }
}
