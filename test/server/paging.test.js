import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertRows, write } from '../../server/db/index.js';
import { ok, refused, startBayana } from '../support/index.js';
import { hide, idsAt, openOrg, report } from '../support/moderation.js';

const bayana = await startBayana();
after(() => bayana.close());

const owner = await bayana.signIn();
const donor = await bayana.signIn();
const staff = await bayana.signInStaff();
const busy = await bayana.openCampaign(owner);
const quiet = await bayana.openCampaign(owner);

const addCampaign = () => bayana.openCampaign(owner);
const addDonation = () => bayana.donate(donor, busy);
const addOrg = () => openOrg(bayana, owner);

const LISTS = {
  Home: [donor, '/campaigns?', addCampaign],
  featured: [donor, '/campaigns?featured=true', addCampaign],
  'a search': [donor, '/campaigns?q=fund', addCampaign],
  'my campaigns': [owner, '/me/campaigns?', addCampaign],
  'the feed': [donor, `/campaigns/${busy.id}/donations?`, addDonation],
  'the ledger': [donor, `/campaigns/${busy.id}/ledger?`, addDonation],
  'my donations': [donor, '/me/donations?', addDonation],
  notifications: [donor, '/notifications?', addDonation],
  updates: [
    donor,
    `/campaigns/${quiet.id}/updates?`,
    () => ok(owner.post(`/campaigns/${quiet.id}/updates`, { text: 'News' })),
  ],
  NGOs: [donor, '/orgs?', addOrg],
  'my NGOs': [owner, '/me/orgs?', addOrg],
  'campaigns to review': [
    staff,
    '/staff/queue?type=campaign',
    () => bayana.submitCampaign(owner),
  ],
  reports: [
    staff,
    '/staff/queue?type=report',
    async () => report(donor, 'org', await addOrg()),
  ],
  'hidden content': [
    staff,
    '/staff/queue?type=hidden',
    async () => hide(bayana, donor, 'org', await addOrg()),
  ],
};

async function pageThrough(reader, path, betweenPages) {
  const seen = [];
  let cursor = '';
  do {
    const page = await ok(reader.get(`${path}&cursor=${cursor}`));
    seen.push(...page.items.map(item => item.id ?? item.hash));
    cursor = page.nextCursor;
    await betweenPages();
  } while (cursor);
  return seen;
}

for (const [name, [reader, path, add]] of Object.entries(LISTS)) {
  test(`paging ${name} neither skips nor repeats while records are added`, async () => {
    await Promise.all(Array.from({ length: 4 }, add));
    const before = await idsAt(reader, `${path}&limit=100`);
    assert.ok(before.length >= 4);

    const seen = await pageThrough(reader, `${path}&limit=3`, add);
    assert.equal(new Set(seen).size, seen.length);
    assert.deepEqual(seen.slice(0, before.length), before);
    await refused(reader.get(`${path}&cursor=nonsense`), 400, 'malformed');
  });
}

test('paging featured neither skips nor repeats while its ranking turns over', async () => {
  const { db } = bayana;
  const { serial, ...model } = await db('campaigns').first();
  const copies = Array.from({ length: 650 }, (_, index) => ({
    ...model,
    id: `copy${index}`,
    code: `COPY${index}`,
    idempotencyKey: null,
    recentDonorCount: index % 50,
  }));
  await write(db, trx => insertRows(trx, 'campaigns', copies));
  const ranked = await db('campaigns')
    .where({ status: 'active' })
    .orderByRaw('"recentDonorCount" desc, serial desc')
    .pluck('id');

  const seen = await pageThrough(
    donor,
    '/campaigns?featured=true&limit=70',
    () =>
      db('campaigns').update({
        recentDonorCount: db.raw('50 - "recentDonorCount"'),
      }),
  );
  assert.deepEqual(seen.slice(0, 70), ranked.slice(0, 70));
  assert.deepEqual(seen.sort(), ranked.sort());
});
