import { createTable, onlyWhere, partialIndex } from '../columns.js';

export { down } from '../forwardOnly.js';

export async function up(knex) {
  await createTable(knex, 'media', (table, column) => {
    column.record();
    column.reference('uploaderId', 'users').notNullable();
    column.key('campaignId');
    table.text('mime').notNullable();
    column.whole('bytes').notNullable();
    table.text('sha256').notNullable();
    // Set until it is attached to something.
    column.time('clearAt');
    column.time('takenDownAt');
    table.index(['uploaderId', 'clearAt']);
    partialIndex(
      knex,
      table,
      'media_to_clear',
      ['clearAt'],
      '"clearAt" is not null',
    );
  });

  await createTable(knex, 'updates', (table, column) => {
    column.record();
    column.reference('campaignId', 'campaigns').notNullable();
    column.reference('authorId', 'users').notNullable();
    column.idempotency();
    column.time('hiddenAt');
    // Set until every donor has been told. They are told in the order of their ids.
    column.time('notifyAt');
    column.key('lastNotifiedId').notNullable().defaultTo('');
    // People who first give after this row of `donors` are not told.
    column.counter('lastDonorSerial');
    table.text('photoKeys').notNullable();
    table.text('text').notNullable();
    table.unique(['authorId', 'idempotencyKey']);
    table.index(['campaignId', 'serial']);
    partialIndex(
      knex,
      table,
      'updates_to_notify',
      ['notifyAt'],
      '"notifyAt" is not null',
    );
  });

  await createTable(knex, 'receipts', (table, column) => {
    column.record();
    column.reference('campaignId', 'campaigns').notNullable();
    column.reference('updateId', 'updates').notNullable().index();
    column.reference('fileKey', 'media').notNullable().index();
    column.key('fileSha256').notNullable();
    column.whole('spentTzs').notNullable().checkPositive();
    table.text('note');
    // Its entry, and the entry that voided it.
    column.whole('seq').notNullable();
    column.whole('voidSeq');
    column.time('voidedAt');
    table.text('voidReason');
    column.whole('correctedToTzs');
    column.key('correctsId');
    table.index(['campaignId', 'seq']);
    table.unique(
      ['campaignId', 'fileSha256'],
      onlyWhere(knex, 'receipts_one_per_file', '"voidSeq" is null'),
    );
  });
}
