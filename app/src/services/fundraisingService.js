import {
  addToList,
  api,
  listQuery,
  queryClient,
  recordQuery,
  refresh,
} from '../api';
import { campaignQuery } from './campaignService';
import { createOnce } from './createOnce';

export const ownCampaignsQuery = () => listQuery('/me/campaigns');

export const dashboardQuery = campaignId =>
  recordQuery(`/campaigns/${campaignId}/dashboard`);

const showEverywhere = campaign => {
  queryClient.setQueryData(campaignQuery(campaign.id).queryKey, campaign);
  refresh('/me/campaigns', '/campaigns', '/orgs');
  return campaign;
};

/** @param {'submit' | 'pause' | 'resume' | 'close'} move */
export const moveCampaign = (campaignId, move) =>
  api.post(`/campaigns/${campaignId}/${move}`).then(showEverywhere);

export const editCampaign = (campaignId, fields) =>
  api.patch(`/campaigns/${campaignId}`, fields).then(showEverywhere);

export const createCampaign = async (fields, idempotencyKey) => {
  const campaign = await createOnce('/campaigns', fields, idempotencyKey);
  addToList(ownCampaignsQuery(), campaign);
  return showEverywhere(campaign);
};
