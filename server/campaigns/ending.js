import { wasApproved } from '#core/campaigns.js';
import { eastAfricaDate } from '#core/dates.js';
import { campaignStates } from '#core/states.js';
import { locked, skippingLocked, write } from '../db/index.js';
import { changeCampaign, tellOwner } from './change.js';

const BATCH = 50;

const pastEndDate = db =>
  db('campaigns')
    .whereIn('status', campaignStates.sourcesOf('ended'))
    .where('endDate', '<', eastAfricaDate());

export const endingJob = {
  name: 'end campaigns',
  async run({ db }) {
    if (!(await pastEndDate(db).first('id'))) return false;

    return write(db, async trx => {
      const campaigns = await skippingLocked(pastEndDate(trx).limit(BATCH));
      for (const campaign of campaigns) {
        await changeCampaign(trx, campaign, { status: 'ended' });
        await tellOwner(trx, campaign, 'campaign.ended');
      }
      return campaigns.length === BATCH;
    });
  },
};

/** For an account that is being deleted. What was never approved stays out of sight, as a draft. */
export async function endCampaignsOf(trx, ownerId) {
  for (const campaign of await locked(
    trx('campaigns').where({ ownerId }).orderBy('id'),
  )) {
    await changeCampaign(trx, campaign, {
      status: wasApproved(campaign.status) ? 'ended' : 'draft',
    });
  }
}
