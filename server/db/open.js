import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import knex from 'knex';
import { OperatorError } from '../OperatorError.js';
import { postgres } from './postgres.js';
import { movedSqliteFile, sqlite, sqliteFile } from './sqlite.js';
import { lockKeys, write } from './transactions.js';

// Knex's own lock fails instead of waiting, and several servers may start at once.
const migrate = db =>
  write(db, async trx => {
    await lockKeys(trx, ['migrations']);
    await trx.migrate.latest({
      directory: path.join(import.meta.dirname, 'migrations'),
    });
  });

function checkDataDir({ DATA_DIR }, { create }) {
  if (existsSync(sqliteFile(DATA_DIR))) return;
  if (existsSync(movedSqliteFile(DATA_DIR)))
    throw new OperatorError(
      `The database in ${DATA_DIR} has moved to PostgreSQL. Set DATABASE_URL.`,
    );
  if (!create)
    throw new OperatorError(
      `There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
}

/** Opens the database that the settings name, and brings it up to date. */
export async function openDatabase({ settings, log }, { create }) {
  const { DATA_DIR, DATABASE_URL } = settings;
  if (!DATABASE_URL) checkDataDir(settings, { create });

  const db = knex({
    ...(DATABASE_URL ? postgres : sqlite).config(settings),
    compileSqlOnError: false,
    log: {
      warn: message => log.warn(message),
      error: message => log.error(message),
    },
  });
  try {
    if (create) await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    await migrate(db);
  } catch (error) {
    await db.destroy();
    const source = DATABASE_URL && !error.path ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(
      `${source} could not be opened: ${error.message || error.code}`,
    );
  }
  return db;
}
