import { createTable, partialIndex } from '../columns.js';

export { down } from '../forwardOnly.js';

export async function up(knex) {
  await createTable(knex, 'users', (table, column) => {
    column.record();
    column.key('phone').unique();
    table.text('email');
    table.text('displayName');
    table.text('region');
    table.text('language').notNullable();
    table.text('role').notNullable().defaultTo('user');
    column.time('phoneChangedAt');
    column.time('deletedAt');
    table.index('role');
  });

  await createTable(knex, 'devices', (table, column) => {
    column.record();
    column.reference('userId', 'users').notNullable();
    table.text('name');
    column.time('lastSeenAt').notNullable();
    table.index(['userId', 'serial']);
  });

  // A row for each pair of tokens handed out.
  await createTable(knex, 'tokens', (table, column) => {
    table.bigIncrements('serial');
    column.reference('deviceId', 'devices').notNullable().onDelete('CASCADE');
    column.key('accessHash').notNullable().unique();
    column.time('accessUntil').notNullable();
    column.key('refreshHash').notNullable();
    column.time('refreshUsedAt');
    // Set once another of the device's refresh tokens has been used.
    column.time('refreshUntil');
    table.index(['deviceId', 'serial']);
  });

  await createTable(knex, 'codes', (table, column) => {
    table.bigIncrements('serial');
    // A keyed hash of the number and of what the code is for.
    column.key('recipient').notNullable();
    table.text('codeHash').notNullable();
    column.time('createdAt').notNullable().index();
    // Set once its text has been sent.
    column.time('expiresAt');
    column.counter('triesLeft');
    table.index(['recipient', 'serial']);
  });

  await createTable(knex, 'allowances', (table, column) => {
    column.key('key').notNullable().primary();
    column.counter('used');
    column.time('resetsAt').notNullable().index();
  });

  await createTable(knex, 'wallets', (table, column) => {
    column.record();
    column.reference('userId', 'users').notNullable();
    table.text('network').notNullable();
    column.key('phone');
    table.text('accountName');
    table
      .text('status')
      .notNullable()
      .checkIn(['pending', 'verified', 'rejected']);
    table.text('rejectReason');
    column.time('removedAt');
    table.index(['userId', 'serial']);
    partialIndex(
      knex,
      table,
      'wallets_kept',
      ['status', 'serial'],
      '"removedAt" is null',
    );
    table.index('phone');
  });
}
