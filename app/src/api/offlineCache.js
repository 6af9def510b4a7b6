import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '#core/dates.js';
import { userStorage } from '../store/userStorage';
import { queryClient } from './queryClient';

export const CACHE_LIMITS = {
  queries: 60,
  characters: 400_000,
  ageMs: 30 * DAY_MS,
};

const isWorthKeeping = ({ queryKey, state, meta }) =>
  state.data !== undefined &&
  state.error?.status !== 404 &&
  meta?.persist !== false &&
  queryKey[0] !== 'staff';

const firstPageOf = data =>
  data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

// What was saved is shown at once and checked again, whatever became of its last reload.
const asSaved = ({ promise, ...query }) => ({
  ...query,
  state: {
    ...query.state,
    data: firstPageOf(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const byWorth = (a, b) =>
  Number(Boolean(b.meta?.keepFirst)) - Number(Boolean(a.meta?.keepFirst)) ||
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** The newest queries that fit the limits, each list cut to its first page. */
const withinLimits = saved => {
  let room = CACHE_LIMITS.characters;
  const queries = saved.clientState.queries
    .map(asSaved)
    .sort(byWorth)
    .slice(0, CACHE_LIMITS.queries)
    .filter(query => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return { ...saved, clientState: { mutations: [], queries } };
};

/** Restores the signed-in user's cache and keeps saving it. Resolves to how to stop. */
export const keepCacheOnPhone = async () => {
  let isStopped = false;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    maxAge: CACHE_LIMITS.ageMs,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
    persister: createAsyncStoragePersister({
      key: 'cache',
      serialize: withinLimits,
      deserialize: saved => saved,
      storage: {
        getItem: userStorage.get,
        // Saves are throttled, so the last one can come after the next person has signed in.
        setItem: (name, value) =>
          isStopped ? undefined : userStorage.set(name, value),
        removeItem: userStorage.remove,
      },
    }),
  });
  // An unreadable cache is thrown away, and is no reason to stay signed out.
  await Promise.allSettled([restored]);
  return () => {
    isStopped = true;
    unsubscribe();
  };
};
