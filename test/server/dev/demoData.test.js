import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDemoData } from '../../../dev/demo/index.js';
import { LOGINS } from '../../../dev/logins.js';
import { ok, startBayana } from '../../support/index.js';

const QUEUES = [
  'campaign',
  'org',
  'wallet',
  'withdrawal',
  'report',
  'hidden',
  'exception',
];

test('the demo data fills every category and every staff queue, and passes the audit', async t => {
  const bayana = await startBayana();
  t.after(() => bayana.close());
  const { url, aggregator, sms } = bayana;

  await addDemoData({
    url,
    aggregator,
    sms,
    grantStaff: phone => bayana.run('staff', 'grant', phone),
  });

  const { items } = await ok(bayana.nobody.get('/campaigns'));
  assert.equal(new Set(items.map(({ category }) => category)).size, 5);
  const { withdrawnTzs, spentTzs } = await bayana.totalsOf(
    items.find(({ category }) => category === 'medical'),
  );
  assert.deepEqual([withdrawnTzs, spentTzs], [1_800_000, 1_420_000]);

  const staff = await bayana.signIn(LOGINS.staff);
  for (const type of QUEUES) {
    assert.equal(
      (await ok(staff.get(`/staff/queue?type=${type}`))).items.length,
      1,
      type,
    );
  }
  assert.equal((await bayana.run('audit')).code, 0);
});
