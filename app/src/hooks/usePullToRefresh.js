import { useState } from 'react';
import { colors } from '../theme';
import useOnline from './useOnline';

/** Props for a RefreshControl that spins for the user's own pull, and not for background reloads. */
const usePullToRefresh = reload => {
  const [isPulled, setPulled] = useState(false);
  const isOnline = useOnline();
  return {
    refreshing: isPulled && isOnline,
    onRefresh: async () => {
      setPulled(true);
      await Promise.allSettled([reload()]);
      setPulled(false);
    },
    colors: [colors.link],
    tintColor: colors.link,
  };
};

export default usePullToRefresh;
