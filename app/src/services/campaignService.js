import { replaceEqualDeep } from '@tanstack/react-query';
import { wasApproved } from '#core/campaigns.js';
import { EMPTY_HEAD, totalsOf } from '#core/ledger/totals.js';
import { api, listQuery, recordQuery } from '../api';

const FEATURED_COUNT = 5;

const TOTALS_FIELDS = [...Object.keys(totalsOf(EMPTY_HEAD)), 'donorCount'];

/** The status, or `hidden`: the one case in which a campaign's own donor is sent only its ledger. */
export const stateOf = ({ status, hidden, view, viewer }) =>
  hidden || (view === 'ledger' && (status === 'active' || viewer?.hasDonated))
    ? 'hidden'
    : status;

export const isPublic = campaign => wasApproved(stateOf(campaign));

export const totalsIn = campaign =>
  Object.fromEntries(TOTALS_FIELDS.map(name => [name, campaign[name]]));

/** The part of a campaign that a donation does not change. */
export const detailsIn = ({ donations, etag, ...campaign }) =>
  Object.fromEntries(
    Object.entries(campaign).filter(([name]) => !TOTALS_FIELDS.includes(name)),
  );

// Every write to the cached campaign passes here, so a slow reply cannot undo a newer frame.
const keepNewestTotals = (shown, next) =>
  replaceEqualDeep(
    shown,
    shown?.seq > next.seq
      ? { ...next, ...totalsIn(shown), donations: shown.donations }
      : next,
  );

export const campaignQuery = campaignId => ({
  ...recordQuery(`/campaigns/${campaignId}`),
  structuralSharing: keepNewestTotals,
});

/** The id behind a shared code. The campaign comes with it, so it is not fetched twice. */
export const campaignIdQuery = code => ({
  queryKey: ['campaignCodes', code],
  staleTime: Infinity,
  queryFn: async ({ client }) => {
    const campaign = await api.get(`/campaigns/by-code/${code}`);
    client.setQueryData(campaignQuery(campaign.id).queryKey, campaign);
    return campaign.id;
  },
});

// Home's own lists are the last to leave the offline cache.
const KEPT_FIRST = { meta: { keepFirst: true } };

export const campaignsQuery = ({ category, q }) => ({
  ...listQuery('/campaigns', { category, q }),
  ...(!category && !q && KEPT_FIRST),
});

export const featuredCampaignsQuery = () => ({
  ...listQuery('/campaigns', { featured: true, limit: FEATURED_COUNT }),
  ...KEPT_FIRST,
});

export const campaignDonationsQuery = campaignId =>
  listQuery(`/campaigns/${campaignId}/donations`);
