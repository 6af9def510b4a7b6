import { queryClient } from '../api';
import { readList } from '../api/readList';
import { campaignQuery } from './campaignService';

// With the longest names, this many lines still fit in one WhatsApp message.
const MOST_LISTED = 500;

/** The newest donations, oldest first, and what those before them come to. */
const readContributions = async (campaignId, signal) => {
  const { seq, raisedTzs } = await queryClient.fetchQuery({
    ...campaignQuery(campaignId),
    staleTime: 0,
  });
  const { items, isWhole } = await readList(
    `/campaigns/${campaignId}/donations`,
    { most: MOST_LISTED, signal },
  );
  // What came after the total was read is left out, so that the list adds up.
  const donations = items.filter(item => item.seq <= seq).reverse();
  const listedTzs = donations.reduce((sum, item) => sum + item.amountTzs, 0);
  const totalTzs = isWhole ? listedTzs : raisedTzs;
  return {
    donations,
    totalTzs,
    earlierTzs: totalTzs - listedTzs,
    at: Date.now(),
  };
};

// Not under the campaign's own key, where every live frame would read it all again.
export const contributionsQuery = campaignId => ({
  queryKey: ['contributions', campaignId],
  queryFn: ({ signal }) => readContributions(campaignId, signal),
  gcTime: 0,
  staleTime: 0,
  refetchOnWindowFocus: false,
  meta: { persist: false },
});
