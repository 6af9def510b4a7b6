import { createTable } from '../columns.js';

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
    table.index(['status', 'serial']);
    table.index('phone');
  });
}
