import { wasApproved } from '#core/campaigns.js';
import { changeCampaign, tellOwner } from '../campaigns/index.js';
import { now } from '../clock.js';

/** Pauses a campaign and stops its payouts, until staff have dealt with its reports. */
export async function holdCampaign(trx, campaign) {
  if (campaign.heldAt || !wasApproved(campaign.status)) return;
  const heldAt = now();
  await changeCampaign(trx, campaign, {
    heldAt,
    ...(campaign.status === 'active' && {
      status: 'paused',
      pausedByReportsAt: heldAt,
    }),
  });
  await tellOwner(trx, campaign, 'campaign.held');
}

/** A campaign that its owner had paused, or that has ended since, stays as it is. */
export const releaseCampaign = (trx, campaign) =>
  changeCampaign(trx, campaign, {
    heldAt: null,
    pausedByReportsAt: null,
    ...(campaign.status === 'paused' &&
      campaign.pausedByReportsAt && { status: 'active' }),
  });
