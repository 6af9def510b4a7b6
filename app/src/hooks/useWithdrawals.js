import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { withdrawalsQuery } from '../services/withdrawalService';

/** A campaign's withdrawals, newest first, followed only while the screen is in front. */
const useWithdrawals = (campaignId, isWanted = true) =>
  useInfiniteQuery({
    ...withdrawalsQuery(campaignId),
    enabled: useIsFocused() && isWanted,
  });

export default useWithdrawals;
