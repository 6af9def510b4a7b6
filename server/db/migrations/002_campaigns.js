import { createTable, onlyWhere, partialIndex } from '../columns.js';

export { down } from '../forwardOnly.js';

const createOrgs = knex =>
  createTable(knex, 'orgs', (table, column) => {
    column.record();
    column.reference('ownerId', 'users').notNullable();
    table.text('name').notNullable();
    table.text('status').notNullable();
    column.time('hiddenAt');
    column.time('updatedAt').notNullable();
    column.counter('donorCount');
    table.text('region').notNullable();
    table.text('registrationNo').notNullable();
    table.text('categories').notNullable();
    column.key('logoKey');
    column.key('generalCampaignId');
    table.text('searchText').notNullable();
    table.text('rejectReason');
    column.idempotency();
    table.text('mission').notNullable();
    table.unique(['ownerId', 'idempotencyKey']);
    table.index(['ownerId', 'serial']);
    table.index(['status', 'serial']);
  });

const createCampaigns = knex =>
  createTable(knex, 'campaigns', (table, column) => {
    column.record();
    column.key('code').notNullable().unique();
    column.reference('ownerId', 'users').notNullable();
    column.reference('orgId', 'orgs');
    table.text('status').notNullable();
    column.time('hiddenAt');
    // Set while open reports keep it paused and stop its payouts.
    column.time('heldAt');
    // Set if it was the reports that paused it, so that dismissing them resumes it.
    column.time('pausedByReportsAt');
    column.time('approvedAt');
    column.time('updatedAt').notNullable();
    // When its story or photos last changed after approval.
    column.time('editedAt');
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
    table.text('searchText').notNullable();
    table.text('photoKeys').notNullable().defaultTo('[]');
    table.text('rejectReason');
    column.idempotency();
    // Last, so that SQLite reaches the other columns without reading through it.
    table.text('story').notNullable();

    table.unique(['ownerId', 'idempotencyKey']);
    table.index(['ownerId', 'serial']);
    // With the text in it, a search for a common term passes over campaigns without reading them.
    table.index(['status', 'serial', 'searchText']);
    table.index(['status', 'category', 'serial']);
    table.index(['status', 'region', 'serial']);
    table.index(['status', 'recentDonorCount', 'serial']);
    table.index(['orgId', 'status', 'serial']);
    table.index(['status', 'endDate']);
  });

export async function up(knex) {
  await createOrgs(knex);
  await createCampaigns(knex);

  await createTable(knex, 'searchTails', (table, column) => {
    column.key('source').notNullable();
    column.key('tail').notNullable();
    column.whole('serial').notNullable();
    table.primary(['source', 'tail', 'serial']);
    table.index(['serial', 'source']);
  });

  await createTable(knex, 'reports', (table, column) => {
    column.record();
    table.text('targetType').notNullable();
    column.key('targetId').notNullable();
    column.reference('reporterId', 'users').notNullable();
    column.time('resolvedAt');
    table.text('reason').notNullable();
    table.index(['reporterId', 'serial']);
    table.index('targetId');
    table.unique(
      ['targetId', 'reporterId'],
      onlyWhere(knex, 'reports_one_open', '"resolvedAt" is null'),
    );
    partialIndex(
      knex,
      table,
      'reports_open',
      ['serial'],
      '"resolvedAt" is null',
    );
  });

  // What is hidden now, of every kind, in the order that staff hid it. `id` is the target's.
  await createTable(knex, 'hidings', (table, column) => {
    column.record();
    table.text('targetType').notNullable();
    table.text('reason');
  });
}
