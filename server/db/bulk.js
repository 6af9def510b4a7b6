import { dialectOf } from './dialect.js';

/*
 * Each of these is one statement for any number of rows, which travel as one JSON value. That is
 * several times cheaper to build and parse than a placeholder for each cell. Rows must all have
 * the columns of the first, and tables and columns are always named by our own code.
 */

const quoted = columns => columns.map(column => `"${column}"`).join();

async function withRows(trx, table, rows, statement, onlyColumns) {
  if (rows.length === 0) return [];
  const dialect = dialectOf(trx);
  const columns = onlyColumns ?? Object.keys(rows[0]);
  const { sql, json } = dialect.selectRows(table, columns, rows);
  return dialect.rowsOf(await trx.raw(statement(sql, columns), [json]));
}

// SQLite needs the "where" to tell a following "on conflict" from a join.
const insert = (table, columns, given) =>
  `insert into "${table}" (${quoted(columns)}) ${given} where true`;

const assign = (columns, keys, valueOf) =>
  columns
    .filter(column => !keys.includes(column))
    .map(column => `"${column}" = ${valueOf(`"${column}"`)}`);

const insertOrUpdate = (table, keys, valueOf) => (given, columns) =>
  `${insert(table, columns, given)} on conflict (${quoted(keys)}) do update set ${assign(columns, keys, valueOf)}`;

export const insertRows = (trx, table, rows) =>
  withRows(trx, table, rows, (given, columns) => insert(table, columns, given));

/** Updates rows by `key`. `onlyColumns`, if given, includes the key. */
export const updateRows = (trx, table, key, rows, onlyColumns) =>
  withRows(
    trx,
    table,
    rows,
    (given, columns) =>
      `update "${table}" set ${assign(columns, [key], column => `given.${column}`)}
       from (${given}) as given where "${table}"."${key}" = given."${key}"`,
    onlyColumns,
  );

/** Inserts rows, or replaces the values of those whose `keys` exist. */
export const upsertRows = (trx, table, keys, rows) =>
  withRows(
    trx,
    table,
    rows,
    insertOrUpdate(table, keys, column => `excluded.${column}`),
  );

/** Inserts rows, or adds their values to those whose `keys` exist. Returns the rows as stored. */
export function addToRows(trx, table, keys, rows) {
  const add = insertOrUpdate(
    table,
    keys,
    column => `"${table}".${column} + excluded.${column}`,
  );
  return withRows(
    trx,
    table,
    rows,
    (given, columns) => `${add(given, columns)} returning *`,
  );
}
