import { createTable, partialIndex } from '../columns.js';

export { down } from '../forwardOnly.js';

export async function up(knex) {
  await createTable(knex, 'notifications', (table, column) => {
    column.record();
    column.key('userId').notNullable();
    table.text('type').notNullable();
    column.key('targetId').notNullable();
    column.key('campaignId');
    column.whole('amountTzs');
    column.time('readAt');
    column.time('textAt');
    table.index(['userId', 'serial']);
    partialIndex(
      knex,
      table,
      'notifications_to_text',
      ['textAt'],
      '"textAt" is not null',
    );
  });
}
