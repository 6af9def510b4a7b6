import { createTable } from '../columns.js';

export { down } from '../forwardOnly.js';

export async function up(knex) {
  await createTable(knex, 'orgs', (table, column) => {
    column.record();
    column.reference('ownerId', 'users').notNullable();
    table.text('name').notNullable();
    table.text('status').notNullable();
    column.time('hiddenAt');
    column.counter('donorCount');
  });

  await createTable(knex, 'campaigns', (table, column) => {
    column.record();
    column.key('code').notNullable().unique();
    column.reference('ownerId', 'users').notNullable();
    column.reference('orgId', 'orgs');
    table.text('status').notNullable();
    column.time('hiddenAt');
    // Set while open reports keep it paused and stop its payouts.
    column.time('heldAt');
    column.key('endDate').notNullable();
    column.reference('payoutWalletId', 'wallets');
    column.reference('approvedWalletId', 'wallets');

    column.counter('seq');
    table.text('hash').notNullable().defaultTo('0'.repeat(64));
    column.counter('raisedTzs');
    column.counter('withdrawnTzs');
    column.counter('feesTzs');
    column.counter('pendingTzs');
    column.counter('spentTzs');
    column.counter('donorCount');
    column.counter('recentDonorCount');
    column.counter('updateCount');

    table.text('category').notNullable();
    table.text('title').notNullable();
    column.whole('goalTzs').notNullable();
    table.text('region').notNullable();
    table.text('beneficiary').notNullable();
    table.text('photoKeys').notNullable().defaultTo('[]');
    table.text('rejectReason');
    column.idempotency();
    // Last, so that SQLite reaches the other columns without reading through it.
    table.text('story').notNullable();

    table.unique(['ownerId', 'idempotencyKey']);
    table.index(['ownerId', 'serial']);
    table.index(['status', 'serial']);
  });
}
