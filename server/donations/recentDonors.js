import { now } from '../clock.js';
import { locked, updateRows, write } from '../db/index.js';

const BATCH = 200;

const noLongerRecent = db => db('donors').where('recentUntil', '<=', now());

/** Takes donors out of the count that orders featured campaigns, once their week is over. */
export const ageRecentDonors = {
  name: 'age recent donors',
  async run({ db }) {
    const due = await noLongerRecent(db)
      .orderBy('recentUntil')
      .limit(BATCH)
      .select('serial', 'campaignId');
    if (due.length === 0) return false;

    await write(db, async trx => {
      const campaigns = await locked(
        trx('campaigns')
          .whereIn(
            'id',
            due.map(donor => donor.campaignId),
          )
          .orderBy('id')
          .select('id', 'recentDonorCount'),
      );
      const aged = await noLongerRecent(trx)
        .whereIn(
          'serial',
          due.map(donor => donor.serial),
        )
        .update({ recentUntil: null })
        .returning('campaignId');
      const byId = new Map(campaigns.map(campaign => [campaign.id, campaign]));
      for (const { campaignId } of aged)
        byId.get(campaignId).recentDonorCount -= 1;
      await updateRows(trx, 'campaigns', 'id', campaigns);
    });
    return due.length === BATCH;
  },
};
