import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { showProgress, withServices } from '../cli/index.js';
import { sqliteFile } from '../db/index.js';
import { flush, mediaFolder } from '../media/index.js';
import { OperatorError } from '../OperatorError.js';
import { databaseSettings, readSettings } from '../settings.js';

const unlessMissing = fallback => error => {
  if (error.code !== 'ENOENT') throw error;
  return fallback;
};

function requireSqlite(settings) {
  if (!settings.DATABASE_URL) return;
  throw new OperatorError(
    'This command is for SQLite. With DATABASE_URL, use pg_dump, then copy DATA_DIR/media.',
  );
}

/** Copies the files that `to` lacks. The server may clear one away meanwhile, but never changes one. */
async function copyNewFiles(from, to, advance) {
  await mkdir(to, { recursive: true });
  for (const entry of await readdir(from, { withFileTypes: true }).catch(
    unlessMissing([]),
  )) {
    const [source, target] = [from, to].map(folder =>
      path.join(folder, entry.name),
    );
    if (entry.isDirectory()) {
      await copyNewFiles(source, target, advance);
    } else if (!existsSync(target)) {
      await copyFile(source, target).then(() => flush(target), unlessMissing());
      advance(1);
    }
  }
  await flush(to);
}

/** The database gets its name last, so a copy that was cut short is never taken for a whole one. */
async function copyData(from, to, copyDatabase) {
  if (
    (await readdir(to).catch(unlessMissing([]))).some(
      name => name !== 'lost+found',
    )
  ) {
    throw new OperatorError(`${to} is not empty. Nothing was copied.`);
  }
  await mkdir(to, { recursive: true, mode: 0o700 });
  const advance = showProgress('files copied');
  const copyMedia = () =>
    copyNewFiles(mediaFolder(from), mediaFolder(to), advance);
  const unfinished = `${sqliteFile(to)}.unfinished`;

  // Before and after, so that it holds every file that existed at the database's moment.
  await copyMedia();
  console.error('… copying the database');
  await copyDatabase(unfinished);
  await copyMedia();
  await flush(unfinished);
  await rename(unfinished, sqliteFile(to));
  await flush(to);
}

async function backup({ db, settings }, folder) {
  requireSqlite(settings);
  const target = path.resolve(folder);
  if (!path.relative(mediaFolder(settings.DATA_DIR), target).startsWith('..')) {
    throw new OperatorError(
      'A backup cannot be kept inside the media that it copies.',
    );
  }
  await copyData(settings.DATA_DIR, target, file =>
    db.raw('vacuum into ?', [file]),
  );
  console.log(`Backed up ${settings.DATA_DIR} to ${target}`);
}

async function restore(folder) {
  const settings = readSettings(process.env, [databaseSettings]);
  requireSqlite(settings);
  const database = sqliteFile(folder);
  if (!existsSync(database))
    throw new OperatorError(`${folder} holds no finished backup.`);
  if (existsSync(`${database}-wal`))
    throw new OperatorError(
      `${folder} holds a database in use. Run bayana backup on it first.`,
    );
  await copyData(folder, settings.DATA_DIR, file => copyFile(database, file));
  console.log(
    `Restored ${folder} to ${settings.DATA_DIR}. Check it with bayana audit.`,
  );
}

export const backupCommand = program =>
  program
    .command('backup')
    .description('copy the SQLite database and the media, while serving')
    .argument('<dir>', 'a new or empty folder')
    .action(withServices([], backup));

export const restoreCommand = program =>
  program
    .command('restore')
    .description('copy a backup into an empty DATA_DIR')
    .argument('<dir>', 'a folder made by bayana backup')
    .action(restore);
