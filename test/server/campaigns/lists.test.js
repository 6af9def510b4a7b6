import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertRows, newId, write } from '../../../server/db/index.js';
import { indexForSearch, searchTextOf } from '../../../server/search/index.js';
import { ok, startBayana } from '../../support/index.js';
import { idsAt } from '../../support/moderation.js';

const bayana = await startBayana();
after(() => bayana.close());

const owner = await bayana.signIn();
const open = (title, region, category = 'community') =>
  bayana.openCampaign(owner, { title, region, category });
const cows = await open('Ng’ombe wa maziwa kwa wajane', 'TZ-19');
const school = await open(
  'Madawati 100% kwa Shule_Mpya!',
  'TZ-07',
  'education',
);
const cafe = await open('Café ya vijana 🙏 kwa wote \\ ?', 'TZ-02');

const list = query =>
  idsAt(bayana.nobody, `/campaigns?${new URLSearchParams(query)}`);

test('search finds what people type', async () => {
  for (const [campaign, searches] of [
    [
      cows,
      [
        "ng'ombe",
        'NG’OMBE',
        '  wa   maziwa ',
        'aziw',
        'pwani',
        'Coast',
        cows.code.toLowerCase(),
      ],
    ],
    [school, ['%', '_', '!', '100% kwa', 'kaskazini unguja', 'zanzibar north']],
    [cafe, ['cafe', 'CAFÉ', '🙏', '\\', '?', 'dar es\u00a0salaam']],
  ]) {
    for (const q of searches)
      assert.deepEqual(await list({ q }), [campaign.id], q);
  }
  for (const q of ['m%a', 'maz_wa', 'wajane pwani', 'hospitali'])
    assert.deepEqual(await list({ q }), [], q);
  for (const q of ['kwa', ' '])
    assert.deepEqual(await list({ q }), [cafe.id, school.id, cows.id]);
});

test('filters narrow the list and a search', async () => {
  assert.deepEqual(await list({ category: 'education' }), [school.id]);
  assert.deepEqual(await list({ region: 'TZ-19' }), [cows.id]);
  assert.deepEqual(await list({ category: 'community', q: 'kwa' }), [
    cafe.id,
    cows.id,
  ]);
  assert.deepEqual(await list({ category: 'medical', q: cows.code }), []);
});

test('search follows a campaign as it pauses, moves and resumes', async () => {
  await ok(owner.post(`/campaigns/${cows.id}/pause`));
  assert.deepEqual(
    [await list({ q: 'maziwa' }), await list({ q: cows.code })],
    [[], []],
  );
  await ok(owner.post(`/campaigns/${cows.id}/resume`));
  await ok(owner.patch(`/campaigns/${cows.id}`, { region: 'TZ-18' }));
  assert.deepEqual(
    [await list({ q: 'pwani' }), await list({ q: 'mwanza' })],
    [[], [cows.id]],
  );
});

test('featured puts the most different donors first, whatever they gave', async () => {
  const donor = await bayana.signIn();
  for (const giver of [owner, donor])
    await bayana.donate(giver, school, { amountTzs: 1000 });
  for (const amountTzs of [50_000, 60_000, 70_000])
    await bayana.donate(donor, cows, { amountTzs });
  assert.deepEqual(await list({ featured: true }), [
    school.id,
    cows.id,
    cafe.id,
  ]);
});

test('a title that folds into a far longer text is still found', async () => {
  const title = 'ﷺ'.repeat(80);
  const { id } = await open(title, 'TZ-25', 'religious');
  assert.deepEqual(await list({ q: title }), [id]);
});

test('rare and common terms both give every match, newest first', async () => {
  const { serial, ...model } = await bayana
    .db('campaigns')
    .where({ id: cafe.id })
    .first();
  const copies = Array.from({ length: 600 }, (_, index) => {
    const title = `Kisima namba ${index}`;
    return {
      ...model,
      id: newId(),
      code: `COPY${index}`,
      title,
      searchText: searchTextOf(title, model.region),
    };
  });
  await write(bayana.db, async trx => {
    await insertRows(trx, 'campaigns', copies);
    await indexForSearch(
      trx,
      'campaigns',
      await trx('campaigns').whereLike('code', 'COPY%'),
    );
  });

  for (const q of ['kisima', 'namba 1', '7', 'a 59', '600']) {
    const matches = copies
      .filter(({ title }) => title.toLowerCase().includes(q))
      .reverse();
    assert.deepEqual(
      await list({ q, limit: 100 }),
      matches.slice(0, 100).map(({ id }) => id),
      q,
    );
  }
  assert.equal((await list({})).length, 20);
  assert.equal((await list({ limit: 101 })).length, 100);
});
