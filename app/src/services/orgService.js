import { useInfiniteQuery } from '@tanstack/react-query';
import {
  addToList,
  api,
  itemsOf,
  listQuery,
  queryClient,
  recordQuery,
  refresh,
} from '../api';
import { createOnce } from './createOnce';

export const orgsQuery = ({ category, q }) =>
  listQuery('/orgs', { category, q });

export const orgQuery = orgId => recordQuery(`/orgs/${orgId}`);

export const orgCampaignsQuery = orgId => listQuery('/campaigns', { orgId });

// A picker shows one page, so it asks for the largest.
const MOST_CHOICES = 100;

export const ownOrgsQuery = () =>
  listQuery('/me/orgs', { limit: MOST_CHOICES });

export const useLinkableOrgs = () =>
  itemsOf(useInfiniteQuery(ownOrgsQuery())).filter(
    org => org.verified && !org.hidden,
  );

export const generalCampaignChoicesQuery = orgId =>
  listQuery('/campaigns', { orgId, limit: MOST_CHOICES });

const showEverywhere = org => {
  queryClient.setQueryData(orgQuery(org.id).queryKey, org);
  refresh('/me/orgs', '/orgs');
  return org;
};

export const registerOrg = async (fields, idempotencyKey) => {
  const org = await createOnce('/orgs', fields, idempotencyKey);
  addToList(ownOrgsQuery(), org);
  return showEverywhere(org);
};

export const editOrg = (orgId, fields) =>
  api.patch(`/orgs/${orgId}`, fields).then(showEverywhere);
