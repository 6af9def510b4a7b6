import { DAY_MS, eastAfricaDate } from '#core/dates.js';
import { addToRows, upsertRows } from '../db/index.js';

const RECENT_MS = 7 * DAY_MS;

const recentUntil = settledAt =>
  new Date(Date.parse(settledAt) + RECENT_MS).toISOString();

/** Adds up the rows that share `keys`. Sorted, so that every writer locks them in one order. */
function sumBy(keys, rows) {
  const sums = new Map();
  for (const row of rows) {
    const key = keys.map(column => row[column]).join();
    const sum = sums.get(key);
    if (!sum) sums.set(key, { ...row });
    else
      for (const column in row)
        if (!keys.includes(column)) sum[column] += row[column];
  }
  return [...sums.keys()].sort().map(key => sums.get(key));
}

async function recentUntilAfterReversal(trx, book, { campaignId, donorId }) {
  const { latest } = await trx('donations')
    .where({ donorId, campaignId, status: 'succeeded' })
    .max({ latest: 'settledAt' })
    .first();
  return latest && recentUntil(latest) > book.at ? recentUntil(latest) : null;
}

/** Returns who became, or stopped being, a donor of a campaign that has an NGO. */
async function tallyDonors(trx, book, changes) {
  const donors = new Map();
  const orgChanges = [];
  for (const { donation, sign } of changes) {
    const { campaignId, donorId } = donation;
    // The donation was read together with its donor's row, if there is one.
    const before = donors.get(campaignId + donorId) ?? donation;
    const after = {
      campaignId,
      donorId,
      donationCount: (before.donationCount ?? 0) + sign,
      givenTzs: (before.givenTzs ?? 0) + sign * donation.amountTzs,
      lastAnonymous: Boolean(
        sign > 0 ? donation.anonymous : before.lastAnonymous,
      ),
      recentUntil:
        sign > 0
          ? recentUntil(book.at)
          : await recentUntilAfterReversal(trx, book, donation),
    };
    donors.set(campaignId + donorId, after);

    const campaign = book.campaign(campaignId);
    const joined =
      Number(after.donationCount > 0) - Number(before.donationCount > 0);
    campaign.donorCount += joined;
    campaign.recentDonorCount +=
      Number(Boolean(after.recentUntil)) - Number(Boolean(before.recentUntil));
    if (joined !== 0 && campaign.orgId)
      orgChanges.push({
        orgId: campaign.orgId,
        donorId,
        campaignCount: joined,
      });
  }
  await upsertRows(
    trx,
    'donors',
    ['campaignId', 'donorId'],
    [...donors.values()],
  );
  return orgChanges;
}

async function tallyOrgDonors(trx, orgChanges) {
  const keys = ['orgId', 'donorId'];
  const added = sumBy(keys, orgChanges);
  const addedTo = new Map(
    added.map(row => [row.orgId + row.donorId, row.campaignCount]),
  );
  const joins = (await addToRows(trx, 'orgDonors', keys, added)).map(
    ({ orgId, donorId, campaignCount }) => ({
      id: orgId,
      joined:
        Number(campaignCount > 0) -
        Number(campaignCount > addedTo.get(orgId + donorId)),
    }),
  );
  for (const { id, joined } of sumBy(['id'], joins).filter(
    org => org.joined !== 0,
  )) {
    await trx('orgs').where({ id }).increment('donorCount', joined);
  }
}

/**
 * Keeps the donor counts and the daily sums in step with the ledger.
 *
 * @param {{donation: object, sign: 1 | -1}[]} changes credits and reversals, already stored
 */
export async function updateTallies(trx, book, changes) {
  await tallyOrgDonors(trx, await tallyDonors(trx, book, changes));
  const keys = ['campaignId', 'date'];
  const days = changes.map(({ donation, sign }) => ({
    campaignId: donation.campaignId,
    date: eastAfricaDate(donation.settledAt),
    amountTzs: sign * donation.amountTzs,
    count: sign,
  }));
  await addToRows(trx, 'dailyTotals', keys, sumBy(keys, days));
}
