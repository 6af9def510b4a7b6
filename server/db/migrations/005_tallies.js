import { createTable, partialIndex } from '../columns.js';

export { down } from '../forwardOnly.js';

// Sums that are kept as donations are credited, so that no read has to add donations up.
export async function up(knex) {
  await createTable(knex, 'donors', (table, column) => {
    table.bigIncrements('serial');
    column.key('campaignId').notNullable();
    column.key('donorId').notNullable();
    column.counter('donationCount');
    column.counter('givenTzs');
    table.boolean('lastAnonymous').notNullable();
    // Set while the campaign's recentDonorCount includes them.
    column.time('recentUntil');
    table.unique(['campaignId', 'donorId']);
    table.index('donorId');
    partialIndex(
      knex,
      table,
      'donors_recent',
      ['recentUntil'],
      '"recentUntil" is not null',
    );
  });

  await createTable(knex, 'orgDonors', (table, column) => {
    column.key('orgId').notNullable();
    column.key('donorId').notNullable();
    column.counter('campaignCount');
    table.primary(['orgId', 'donorId']);
  });

  await createTable(knex, 'dailyTotals', (table, column) => {
    column.key('campaignId').notNullable();
    column.key('date').notNullable();
    column.counter('amountTzs');
    column.counter('count');
    table.primary(['campaignId', 'date']);
  });
}
