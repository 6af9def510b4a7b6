import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

export async function runSql(postgresUrl, sql) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Settings for an empty database: SQLite, or a new one on the given PostgreSQL server. */
export async function createDatabase(
  postgresUrl = process.env.TEST_DATABASE_URL,
) {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'bayana-test-')) };
  const name = `bayana_test_${randomBytes(6).toString('hex')}`;
  if (postgresUrl) {
    await runSql(postgresUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), {
      pathname: name,
    }).href;
  }
  return {
    env,
    async drop() {
      await rm(env.DATA_DIR, { recursive: true, force: true });
      if (postgresUrl)
        await runSql(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
