import { QueryObserver } from '@tanstack/react-query';
import { queryClient, recordQuery } from '../../app/src/api';

const POLL_MS = 5000;
const NEWEST_COUNT = 10;

/** A PushChannel with no provider behind it: it asks the server while the app is in front. */
export default {
  register: async () => null,

  onMessage(listener) {
    const poller = new QueryObserver(queryClient, {
      ...recordQuery('/notifications', { limit: NEWEST_COUNT }),
      queryKey: ['pollingChannel'],
      refetchInterval: POLL_MS,
      meta: { persist: false },
    });
    let seenIds = [];
    return poller.subscribe(({ data }) => {
      if (!data) return;
      const news = data.items.filter(
        ({ id, read }) => !read && !seenIds.includes(id),
      );
      seenIds = data.items.map(({ id }) => id);
      news.forEach(notification => listener(notification));
    });
  },
};
