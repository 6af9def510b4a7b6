import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import {
  campaignQuery,
  detailsIn,
  isPublic,
  totalsIn,
} from '../services/campaignService';
import { useLiveSockets, watchCampaign } from './watch';

export { FEED_LENGTH } from './frames';

const NO_DONATIONS = [];
const RUSH_ENTRIES = 5;

const feedIn = campaign => campaign.donations;

// Each hook selects one slice of the cached campaign, so a frame redraws only what it changed.
const useSlice = (campaignId, select) =>
  useQuery({
    ...campaignQuery(campaignId),
    select,
    enabled: Boolean(campaignId),
    refetchOnMount: false,
    retryOnMount: false,
  }).data;

export const useCampaign = (campaignId, options) =>
  useQuery({ ...campaignQuery(campaignId), select: detailsIn, ...options });

export const useCampaignTotals = campaignId => useSlice(campaignId, totalsIn);

export const useCampaignFeed = campaignId =>
  useSlice(campaignId, feedIn) ?? NO_DONATIONS;

export const useIsInFeed = (campaignId, donationId) =>
  Boolean(
    useSlice(campaignId, campaign =>
      campaign.donations?.some(item => item.id === donationId),
    ),
  );

export const useIsLive = campaignId =>
  useLiveSockets(sockets => Boolean(sockets[campaignId]));

/** Keeps a public campaign live while the calling screen is in front. */
export const useLiveCampaign = campaignId => {
  const isWatchable = useSlice(campaignId, isPublic);
  useFocusEffect(
    useCallback(
      () => (isWatchable ? watchCampaign(campaignId) : undefined),
      [campaignId, isWatchable],
    ),
  );
};

/** For a screen that shows no feed, whose user should not pay for a crowd's donations as they stream by. */
export const useLiveUntilRush = campaignId => {
  const seq = useSlice(campaignId, campaign => campaign.seq);
  const [firstSeq, setFirstSeq] = useState(seq);
  if (firstSeq === undefined && seq !== undefined) setFirstSeq(seq);
  useLiveCampaign(seq - firstSeq >= RUSH_ENTRIES ? undefined : campaignId);
};
