import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import useOnReturn from '../../hooks/useOnReturn';
import { useIsInFeed } from '../../live';
import { POLL_MS } from '../../live/connection';
import {
  donationQuery,
  isInFlight,
  noteDonation,
} from '../../services/donationService';

// The socket tells only of a success. Polls catch a refusal, and thin out once a prompt seems abandoned.
const EAGER_FOR_MS = 90_000;
const IDLE_POLL_MS = 15_000;

const pollDelay = eagerSince =>
  Date.now() - eagerSince < EAGER_FOR_MS ? POLL_MS : IDLE_POLL_MS;

/** Follows a donation until the server says how it ended. */
const useDonation = (donationId, campaignId) => {
  const [eagerSince, setEagerSince] = useState(Date.now);
  const isInFeed = useIsInFeed(campaignId, donationId);
  const query = useQuery({
    ...donationQuery(donationId),
    enabled: Boolean(donationId),
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) =>
      isInFlight(state.data) && pollDelay(eagerSince),
  });
  const { data: donation, refetch } = query;

  const isWaiting = isInFlight(donation);
  useOnReturn(
    useCallback(() => {
      if (!isWaiting) return;
      setEagerSince(Date.now());
      refetch({ cancelRefetch: false });
    }, [isWaiting, refetch]),
  );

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
