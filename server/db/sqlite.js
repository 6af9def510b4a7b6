import { EventEmitter } from 'node:events';
import path from 'node:path';

const OTHER_WRITERS_POLL_MS = 250;
const changes = new EventEmitter().setMaxListeners(0);

export const sqliteFile = dataDir => path.join(dataDir, 'bayana.sqlite');

export const movedSqliteFile = dataDir => `${sqliteFile(dataDir)}.moved`;

function prepareConnection(connection, done) {
  connection.pragma('busy_timeout = 10000');
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('temp_store = MEMORY');
  // A rush rewrites the same index pages over and over, so fewer checkpoints copy far less.
  connection.pragma('wal_autocheckpoint = 8000');
  // A deleted account's details must not linger in the file's free space.
  connection.pragma('secure_delete = ON');
  done();
}

export const sqlite = {
  config: settings => ({
    client: 'better-sqlite3',
    connection: { filename: sqliteFile(settings.DATA_DIR) },
    useNullAsDefault: true,
    pool: { min: 1, max: 1, afterCreate: prepareConnection },
  }),

  // Knex opens with a plain BEGIN, which fails as busy when it later needs to write beside another
  // process. This pragma changes nothing, but waits for the write lock as BEGIN IMMEDIATE would.
  beginWriting: trx => trx.raw('pragma incremental_vacuum'),

  // The write lock covers the whole database, so rows and keys need none of their own.
  lockKeys: () => {},
  skipLocked: query => query,
  snapshotOptions: {},

  selectRows: (_table, columns, rows) => ({
    sql: `select ${columns.map((column, index) => `value->>${index} as "${column}"`)} from jsonb_each(?)`,
    json: JSON.stringify(rows.map(row => columns.map(column => row[column]))),
  }),
  rowsOf: result => result,

  // Listeners read through the one connection, so they cannot see anything before it commits.
  announce: (_trx, campaignIds) => changes.emit('change', campaignIds),

  listen({ db, log }, { onChange, onUnknownChanges }) {
    let seenVersion;
    const lookForOtherWriters = async () => {
      const [{ data_version: version }] = await db.raw('pragma data_version');
      if (version !== seenVersion) onUnknownChanges();
      seenVersion = version;
    };
    const timer = setInterval(
      () =>
        lookForOtherWriters().catch(err =>
          log.warn({ err }, 'could not look for changes'),
        ),
      OTHER_WRITERS_POLL_MS,
    );
    changes.on('change', onChange);
    return () => {
      clearInterval(timer);
      changes.off('change', onChange);
    };
  },
};
