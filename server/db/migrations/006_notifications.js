import { createTable, partialIndex } from '../columns.js';

export { down } from '../forwardOnly.js';

export async function up(knex) {
  await createTable(knex, 'notifications', (table, column) => {
    // Every credit adds a row. An id is only looked for among one user's, so it needs no index.
    table.bigIncrements('serial');
    column.key('id').notNullable();
    column.time('createdAt').notNullable();
    column.key('userId').notNullable();
    table.text('type').notNullable();
    column.key('targetId').notNullable();
    column.key('campaignId');
    column.whole('amountTzs');
    table.text('reason');
    column.time('readAt');
    // Each is set while the notification is still to be sent that way.
    column.time('textAt');
    column.time('pushAt');
    table.index(['userId', 'serial']);
    partialIndex(
      knex,
      table,
      'notifications_to_text',
      ['textAt'],
      '"textAt" is not null',
    );
    partialIndex(
      knex,
      table,
      'notifications_to_push',
      ['pushAt'],
      '"pushAt" is not null',
    );
  });

  await createTable(knex, 'pushTokens', (table, column) => {
    // Signing a device out takes its token with it.
    column.reference('deviceId', 'devices').notNullable().onDelete('CASCADE');
    table.primary(['deviceId']);
    column.reference('userId', 'users').notNullable().index();
    table.text('platform').notNullable();
    // A token can be too long to index.
    column.key('tokenSha256').notNullable().unique();
    table.text('token').notNullable();
  });
}
