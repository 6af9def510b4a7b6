import assert from 'node:assert/strict';
import { test } from 'node:test';
import { takeSoleUse } from '../../../server/db/index.js';
import { openServices } from '../../../server/services.js';
import {
  createDatabase,
  ok,
  runCommand,
  startBayana,
} from '../../support/index.js';
import { liveFullLife } from '../accounts/fullLife.js';

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL';

async function startOnSqlite(t) {
  const bayana = await startBayana({ postgresUrl: null });
  const target = await createDatabase();
  t.after(() => bayana.close().then(target.drop));
  const { DATABASE_URL } = target.env;
  const onSqlite = { ...bayana.env };
  const onPostgres = { ...onSqlite, DATABASE_URL };
  const move = () => runCommand(['move-to-postgres'], onPostgres);
  return { bayana, onSqlite, onPostgres, move };
}

async function withDatabase(env, use) {
  const { db } = await openServices(env);
  return use(db).finally(() => db.destroy());
}

// SQLite has 0 and 1 for false and true.
const asText = row =>
  JSON.stringify(row, (_name, value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );

const contentsOf = (env, tables) =>
  withDatabase(env, db =>
    Promise.all(
      tables.map(async table => (await db(table)).map(asText).sort()),
    ),
  );

function assertRefused({ code, stderr }, cause) {
  assert.equal(code, 1);
  assert.match(stderr, cause);
}

test('every row moves, and life goes on', { skip }, async t => {
  const { bayana, onSqlite, onPostgres, move } = await startOnSqlite(t);
  const { person, othersCampaign, unpaid } = await liveFullLife(bayana);
  // Enough for the search index to take more than one page of the copy.
  for (let count = 0; count < 20; count++)
    await bayana.openCampaign(person, { title: 'Test'.padEnd(80, 'fund') });
  const { raisedTzs, hash } = await bayana.totalsOf(othersCampaign);

  await bayana.restart({
    env: onPostgres,
    async meanwhile() {
      const tables = await withDatabase(onPostgres, db =>
        db('pg_tables')
          .where({ schemaname: 'public' })
          .whereNot('tablename', 'like', 'knex%')
          .pluck('tablename'),
      );
      const before = await contentsOf(onSqlite, tables);
      assert.ok(before.some(rows => rows.length > 1000));
      const { code, stderr } = await move();
      assert.equal(code, 0, stderr);
      assert.deepEqual(await contentsOf(onPostgres, tables), before);
      assertRefused(await runCommand(['serve'], onSqlite), /has moved/);
    },
  });

  await bayana.aggregator.approve(unpaid.reference);
  const { id } = await bayana.donate(person, othersCampaign);
  assert.equal((await ok(person.get('/me/donations'))).items[0].id, id);
  assert.equal(
    (await bayana.totalsOf(othersCampaign)).raisedTzs,
    raisedTzs + 20_000,
  );
  const address = `${bayana.url}/campaigns/${othersCampaign.id}`;
  for (const command of [['audit'], ['verify', address, '--head', hash]]) {
    const { code, stdout, stderr } = await bayana.run(...command);
    assert.equal(code, 0, stdout + stderr);
  }
});

test('a move that cannot be whole changes nothing', { skip }, async t => {
  const { bayana, onSqlite, onPostgres, move } = await startOnSqlite(t);
  const person = await bayana.signIn();
  const campaign = await bayana.openCampaign(person);
  await bayana.donate(person, campaign);
  assertRefused(await bayana.run('move-to-postgres'), /Set DATABASE_URL/);
  assertRefused(await move(), /Stop the server first/);

  const onTarget = sql => withDatabase(onPostgres, async db => db.raw(sql));
  await bayana.restart({
    async meanwhile() {
      await onTarget('alter table donors add check (false)');
      assert.equal((await move()).code, 1);
      assert.equal((await onTarget('select from users')).rowCount, 0);

      await onTarget("insert into reconciliations (date) values ('today')");
      assertRefused(await move(), /not empty/);

      await withDatabase(onSqlite, async db => {
        await takeSoleUse(db);
        assertRefused(await runCommand(['serve'], onSqlite), /locked/);
      });
    },
  });
  assert.equal((await bayana.totalsOf(campaign)).raisedTzs, 10_000);
});
