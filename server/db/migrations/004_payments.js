import { createTable, onlyWhere, partialIndex } from '../columns.js';

export { down } from '../forwardOnly.js';

const createPaymentTable = (knex, name, define) =>
  createTable(knex, name, (table, column) => {
    column.record();
    column.reference('campaignId', 'campaigns').notNullable();
    column.whole('amountTzs').notNullable().checkPositive();
    table.text('status').notNullable();
    table.text('reason');
    column.key('reference').notNullable().unique();
    table.text('uuid').notNullable();
    column.key('providerRef');
    column.idempotency();
    table.unique(['idempotencyKey']);
    column.time('sentAt');
    column.time('failedAt');
    column.time('settledAt');
    column.time('reversedAt');
    column.time('recheckAt');
    column.counter('recheckCount');
    column.counter('resendCount');
    table.unique(
      ['providerRef'],
      onlyWhere(knex, `${name}_provider_ref`, '"providerRef" is not null'),
    );
    partialIndex(
      knex,
      table,
      `${name}_recheck`,
      ['recheckAt'],
      '"recheckAt" is not null',
    );
    partialIndex(
      knex,
      table,
      `${name}_settled`,
      ['settledAt', 'serial'],
      '"settledAt" is not null',
    );
    define(table, column);
  });

export async function up(knex) {
  await createPaymentTable(knex, 'donations', (table, column) => {
    column.reference('donorId', 'users').notNullable();
    table.text('network').notNullable();
    column.key('payerPhone');
    table.boolean('anonymous').notNullable();
    table.text('message');
    // Set only while it waits for the payer.
    column.time('expiresAt');
    column.time('expiredAt');
    // Set while a request is asking the aggregator for the prompt.
    column.time('promptingUntil');
    // Its entry, what the campaign had raised just before, and the entry that reversed it.
    column.whole('seq');
    table.text('hash');
    column.whole('raisedBeforeTzs');
    column.whole('reversalSeq');
    table.index(['donorId', 'serial']);
    table.index(['payerPhone', 'serial']);
    table.index('createdAt');
    partialIndex(
      knex,
      table,
      'donations_expiry',
      ['expiresAt'],
      '"expiresAt" is not null',
    );
    partialIndex(
      knex,
      table,
      'donations_feed',
      ['campaignId', 'seq'],
      'seq is not null',
    );
    partialIndex(
      knex,
      table,
      'donations_reversed',
      ['campaignId', 'reversalSeq'],
      '"reversalSeq" is not null',
    );
  });

  await createPaymentTable(knex, 'withdrawals', (table, column) => {
    column.reference('walletId', 'wallets').notNullable();
    column.whole('feeTzs').notNullable();
    column.time('decidedAt');
    column.time('sendAt');
    // Set while something that stops payouts keeps it from being sent.
    column.time('stoppedAt');
    // The entry that paid it.
    column.whole('seq');
    table.check(
      '"feeTzs" >= 0 and "feeTzs" < "amountTzs"',
      [],
      'withdrawals_fee_leaves_some',
    );
    table.unique(
      ['campaignId'],
      onlyWhere(
        knex,
        'withdrawals_one_open',
        "status in ('requested', 'approved', 'processing')",
      ),
    );
    table.index(['campaignId', 'serial']);
    table.index(['status', 'serial']);
    table.index('walletId');
    partialIndex(
      knex,
      table,
      'withdrawals_to_send',
      ['sendAt'],
      '"sendAt" is not null',
    );
  });

  await createTable(knex, 'exceptions', (table, column) => {
    column.record();
    table.text('kind').notNullable();
    column.key('reference').notNullable();
    column.reference('campaignId', 'campaigns').index();
    column.key('providerRef').index();
    table.text('details').notNullable();
    // The same trouble, reported again, opens nothing new.
    column.key('fingerprint').notNullable().unique();
    column.time('closedAt');
    table.text('resolution');
    table.index('reference');
    partialIndex(
      knex,
      table,
      'exceptions_open',
      ['serial'],
      '"closedAt" is null',
    );
  });

  await createTable(knex, 'reconciliations', (table, column) => {
    table.bigIncrements('serial');
    column.key('date').notNullable().unique();
    column.time('dueAt').index();
  });
}
