import { createTable, makeAppendOnly } from '../columns.js';

export { down } from '../forwardOnly.js';

export async function up(knex) {
  await createTable(knex, 'entries', (table, column) => {
    column.reference('campaignId', 'campaigns').notNullable();
    column.whole('seq').notNullable().checkPositive();
    table.text('type').notNullable();
    column.whole('amountTzs').notNullable().checkPositive();
    column.key('ref').notNullable();
    column.time('at').notNullable();
    table.text('fileSha256');
    table.text('prevHash').notNullable();
    column.key('hash').notNullable().unique();
    table.primary(['campaignId', 'seq']);
  });
  await makeAppendOnly(knex, 'entries', [['campaignId', 'seq'], ['hash']]);

  await createTable(knex, 'actions', (table, column) => {
    table.bigIncrements('serial');
    column.time('at').notNullable();
    column.reference('actorId', 'users');
    table.text('action').notNullable();
    column.key('targetId').notNullable();
    table.text('reason');
    table.index(['targetId', 'serial']);
    table.index(['actorId', 'serial']);
  });
  await makeAppendOnly(knex, 'actions', []);
}
