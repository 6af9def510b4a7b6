import assert from 'node:assert/strict';
import { after, test } from 'node:test';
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

for (const [name, [reader, path, add]] of Object.entries(LISTS)) {
  test(`paging ${name} neither skips nor repeats while records are added`, async () => {
    await Promise.all(Array.from({ length: 4 }, add));
    const before = await idsAt(reader, `${path}&limit=100`);
    assert.ok(before.length >= 4);

    const seen = [];
    let cursor = '';
    do {
      const page = await ok(reader.get(`${path}&limit=3&cursor=${cursor}`));
      seen.push(...page.items.map(item => item.id ?? item.hash));
      cursor = page.nextCursor;
      await add();
    } while (cursor);

    assert.equal(new Set(seen).size, seen.length);
    assert.deepEqual(seen.slice(0, before.length), before);
    await refused(reader.get(`${path}&cursor=nonsense`), 400, 'malformed');
  });
}
