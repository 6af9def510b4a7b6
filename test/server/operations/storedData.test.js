import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { runSql } from '../../support/database.js';
import {
  createClient,
  createDatabase,
  ok,
  startBayana,
} from '../../support/index.js';

const FIXTURES = path.join(import.meta.dirname, '../../fixtures');
const versions = (await readdir(FIXTURES)).filter(name => /^\d/.test(name));

async function serveCopyOf(version, context) {
  const { env, drop } = await createDatabase();
  const folder = path.join(
    FIXTURES,
    version,
    env.DATABASE_URL ? 'postgres' : 'sqlite',
  );
  const read = name => readFile(path.join(folder, name), 'utf8');
  await cp(folder, env.DATA_DIR, { recursive: true });
  if (env.DATABASE_URL) await runSql(env.DATABASE_URL, await read('dump.sql'));

  const facts = JSON.parse(await read('facts.json'));
  const bayana = await startBayana({
    env: { ...env, TOKEN_SECRET: facts.tokenSecret },
  });
  context.after(() => bayana.close().then(drop));
  return { bayana, facts };
}

test('there is stored data to open', () => assert.ok(versions.length > 0));

for (const version of versions) {
  test(`what version ${version} stored is migrated, passes the audit, and is served`, async context => {
    const { bayana, facts } = await serveCopyOf(version, context);
    const campaign = { id: facts.campaignId };
    const totals = await bayana.totalsOf(campaign);
    assert.deepEqual(totals, { ...totals, ...facts.totals });

    const { accessToken } = await ok(
      bayana.nobody.post('/auth/refresh', { refreshToken: facts.refreshToken }),
    );
    const donor = createClient(bayana.url, accessToken);
    assert.equal(
      (await ok(donor.get(`/donations/${facts.donationId}`))).message,
      'Pole sana 🙏',
    );
    const { spent } = await ok(
      donor.get(`/donations/${facts.donationId}/trace`),
    );
    assert.deepEqual(
      spent.map(({ note, amountTzs }) => [note, amountTzs]),
      [['Medicine', 30_000]],
    );

    const owner = await bayana.signIn({ phone: facts.ownerPhone });
    await ok(owner.post(`/withdrawals/${facts.openWithdrawalId}/cancel`));
    const verify = [
      'verify',
      `${bayana.url}/campaigns/${campaign.id}`,
      '--head',
      totals.hash,
    ];
    for (const command of [['audit'], verify]) {
      const { code, stdout, stderr } = await bayana.run(...command);
      assert.equal(code, 0, stdout + stderr);
    }
  });
}
