import { rename } from 'node:fs/promises';
import { showProgress } from '../cli/index.js';
import {
  copyToPostgres,
  movedSqliteFile,
  openDatabase,
  sqliteFile,
  takeSoleUse,
} from '../db/index.js';
import { createLog } from '../log.js';
import { flush } from '../media/index.js';
import { OperatorError } from '../OperatorError.js';
import { databaseSettings, readSettings } from '../settings.js';

async function withDatabase(settings, use) {
  const log = createLog(settings.LOG_LEVEL);
  const db = await openDatabase({ settings, log }, { create: false });
  await use(db).finally(() => db.destroy());
}

async function moveToPostgres() {
  const { DATABASE_URL, ...settings } = readSettings(process.env, [
    databaseSettings,
  ]);
  const { DATA_DIR } = settings;
  if (!DATABASE_URL)
    throw new OperatorError(
      'Set DATABASE_URL to an empty PostgreSQL database.',
    );

  await withDatabase(settings, async sqlite => {
    await takeSoleUse(sqlite);
    await withDatabase({ ...settings, DATABASE_URL }, postgres =>
      copyToPostgres(sqlite, postgres, showProgress('rows copied')),
    );
    // Served again, it would fork every ledger, and could pay a balance out twice.
    await rename(sqliteFile(DATA_DIR), movedSqliteFile(DATA_DIR));
    await flush(DATA_DIR);
  });
  console.log(
    `Moved to PostgreSQL. Check it with bayana audit. The old database is now ${movedSqliteFile(DATA_DIR)}.`,
  );
}

export const moveToPostgresCommand = program =>
  program
    .command('move-to-postgres')
    .description(
      "move a stopped server's SQLite data into an empty DATABASE_URL",
    )
    .action(moveToPostgres);
