import { OperatorError } from '../OperatorError.js';
import { insertRows } from './bulk.js';
import { write } from './transactions.js';
import { walk } from './walk.js';

// In the order of their making, so that each comes after those that it refers to.
const tablesOf = sqlite =>
  sqlite('sqlite_schema')
    .where({ type: 'table' })
    .whereRaw("name not glob 'sqlite_*' and name not glob 'knex_*'")
    .orderBy('rowid')
    .pluck('name');

/** Keeps every other process out of a SQLite database until it is closed. */
export async function takeSoleUse(sqlite) {
  await sqlite.raw('pragma busy_timeout = 0');
  await sqlite.raw('pragma locking_mode = exclusive');
  // This also folds the write-ahead log into the one file.
  await sqlite.raw('pragma journal_mode = delete').catch(error => {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      'The SQLite database is in use. Stop the server first.',
    );
  });
}

/** Copies every row, or none, into a PostgreSQL database that has the same migrations. */
export const copyToPostgres = (sqlite, postgres, advance) =>
  write(postgres, async trx => {
    const tables = await tablesOf(sqlite);
    for (const table of tables) {
      await trx.raw('lock table ??', [table]);
      if (await trx(table).first())
        throw new OperatorError(
          'The database at DATABASE_URL is not empty. Nothing was copied.',
        );
    }

    for (const table of tables) {
      const everyRow = sqlite(table).select('*', { rowid: 'rowid' });
      for await (const rows of walk(everyRow, 'rowid')) {
        await insertRows(
          trx,
          table,
          rows.map(({ rowid, ...row }) => row),
        );
        advance(rows.length);
      }
      await trx.raw('analyze ??', [table]);
    }

    const serials = await sqlite('sqlite_sequence').whereIn('name', tables);
    for (const { name, seq } of serials)
      await trx.raw(
        "select setval(pg_get_serial_sequence(quote_ident(?), 'serial'), ?, false)",
        [name, seq + 1],
      );
  });
