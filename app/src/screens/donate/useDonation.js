import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsInFeed, useIsLive } from '../../live';
import { POLL_MS } from '../../live/connection';
import {
  donationQuery,
  isInFlight,
  noteDonation,
} from '../../services/donationService';

const LONGEST_POLL_MS = 30_000;

// The socket tells of a success, so beside it polls need only catch a refusal, and can thin out.
const pollDelay = ({ data, dataUpdateCount }, isLive) => {
  if (!isLive) return POLL_MS;
  const thinnedMs = Math.min(
    POLL_MS * dataUpdateCount,
    LONGEST_POLL_MS,
    data.expiresInS * 1000,
  );
  return Math.max(POLL_MS, thinnedMs);
};

/** Follows a donation until the server says how it ended. */
const useDonation = (donationId, campaignId) => {
  const isLive = useIsLive(campaignId);
  const isInFeed = useIsInFeed(campaignId, donationId);
  const query = useQuery({
    ...donationQuery(donationId),
    enabled: Boolean(donationId),
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) =>
      isInFlight(state.data) && pollDelay(state, isLive),
  });
  const { data: donation, refetch } = query;

  const isBehindFeed = isInFeed && donation?.status !== 'succeeded';
  useEffect(() => {
    if (isBehindFeed) refetch();
  }, [isBehindFeed, refetch]);

  useEffect(() => {
    if (donation) noteDonation(donation);
  }, [donation]);

  return query;
};

export default useDonation;
