import { dialectOf } from './dialect.js';
import { postgres } from './postgres.js';

/* Released migrations are built from these, so add to them and never change what they do. */

/** Creates a table. `define(table, column)` gets Knex's builder and our kinds of column. */
export function createTable(knex, tableName, define) {
  const isPostgres = dialectOf(knex) === postgres;
  return knex.schema.createTable(tableName, table => {
    // Ids and times sort by their bytes, whatever the database's locale.
    const key = name =>
      table.specificType(name, isPostgres ? 'text collate "C"' : 'text');
    const whole = name => {
      // SQLite would store 1.5 in an integer column.
      if (!isPostgres)
        table.check(
          `typeof("${name}") in ('integer', 'null')`,
          [],
          `${name}_is_whole`,
        );
      return table.bigInteger(name);
    };
    define(table, {
      key,
      whole,
      time: key,
      counter: name => whole(name).notNullable().defaultTo(0),
      reference: (name, target) => key(name).references('id').inTable(target),
      /** `id` is public. `serial` keeps the order of creation, for paging. */
      record() {
        table.bigIncrements('serial');
        key('id').notNullable().unique();
        key('createdAt').notNullable();
      },
      idempotency() {
        key('idempotencyKey');
        key('requestHash');
      },
    });
  });
}

/** Options for an index over only the rows that meet an SQL condition. */
export const onlyWhere = (knex, indexName, condition) => ({
  indexName,
  predicate: knex.whereRaw(condition),
});

/** An index over only the rows that meet an SQL condition. */
export const partialIndex = (knex, table, name, columns, condition) =>
  table.index(columns, name, { predicate: knex.whereRaw(condition) });

/**
 * Makes the database refuse to change or remove a table's rows.
 *
 * @param {string[][]} uniqueKeys every unique key, since SQLite's "insert or replace" removes the
 *   row in its way without running the delete trigger
 */
export async function makeAppendOnly(knex, table, uniqueKeys) {
  const message = `'${table} can only be added to'`;
  if (dialectOf(knex) === postgres) {
    await knex.raw(`create function "${table}_refuse"() returns trigger language plpgsql
      as $$ begin raise exception ${message}; end $$`);
    await knex.raw(`create trigger "${table}_append_only" before update or delete or truncate on "${table}"
      for each statement execute function "${table}_refuse"()`);
    return;
  }
  const isTaken = [['rowid'], ...uniqueKeys]
    .map(columns =>
      columns.map(column => `"${column}" = new."${column}"`).join(' and '),
    )
    .map(match => `exists (select 1 from "${table}" where ${match})`)
    .join(' or ');
  for (const [event, condition] of Object.entries({
    update: 'true',
    delete: 'true',
    insert: isTaken,
  })) {
    await knex.raw(`create trigger "${table}_refuse_${event}" before ${event} on "${table}" when ${condition}
      begin select raise(abort, ${message}); end`);
  }
}
