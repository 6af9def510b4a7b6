import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'campaign_changed';
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_AFTER_MS = 500;

const SESSION_SETTINGS = [
  'set synchronous_commit = on',
  'set jit = off',
  // A rush outruns the statistics. At the default cost a feed's page then sorts the whole feed.
  'set random_page_cost = 1.1',
];

// Counts, sums and shillings arrive as text. They stay far below 2^53, where numbers are exact.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const connectionOf = settings => ({
  connectionString: settings.DATABASE_URL,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
});

async function listenUntilDropped(
  settings,
  { onChange, onUnknownChanges },
  signal,
) {
  const client = new pg.Client(connectionOf(settings));
  client.on('notification', ({ payload }) => onChange([payload]));
  // A dying connection reports itself more than once; the first report ends the wait below.
  client.on('error', () => {});
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    onUnknownChanges();
    await once(client, 'end', { signal });
  } finally {
    await client.end();
  }
}

export const postgres = {
  config: settings => ({
    client: 'pg',
    connection: connectionOf(settings),
    acquireConnectionTimeout: CONNECT_TIMEOUT_MS,
    pool: {
      min: 0,
      max: 10,
      afterCreate: (connection, done) =>
        connection.query(SESSION_SETTINGS.join(';'), done),
    },
  }),

  beginWriting: () => {},
  lockKeys: (trx, keys) =>
    trx.raw(
      'select count(pg_advisory_xact_lock(hashtextextended(key, 0))) from unnest(?::text[]) as key',
      [keys],
    ),
  skipLocked: query => query.skipLocked(),
  snapshotOptions: { isolationLevel: 'repeatable read', readOnly: true },

  selectRows: (table, columns, rows) => ({
    sql: `select ${columns.map(column => `"${column}"`)} from json_populate_recordset(null::"${table}", ?)`,
    json: JSON.stringify(rows, columns),
  }),
  rowsOf: result => result.rows,

  announce: (trx, campaignIds) =>
    trx.raw(
      `select count(pg_notify('${CHANNEL}', id)) from unnest(?::text[]) as id`,
      [campaignIds],
    ),

  listen({ settings, log }, listener) {
    const stopper = new AbortController();
    const { signal } = stopper;
    const keepListening = async () => {
      while (!signal.aborted) {
        await listenUntilDropped(settings, listener, signal).catch(
          async err => {
            if (signal.aborted) return;
            log.warn({ err }, 'lost the database; listening again shortly');
            await sleep(RELISTEN_AFTER_MS);
          },
        );
      }
    };
    const listening = keepListening();
    return () => {
      stopper.abort();
      return listening;
    };
  },
};
