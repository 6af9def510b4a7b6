import { queryClient } from '../src/api';
import { CACHE_LIMITS, keepCacheOnPhone } from '../src/api/offlineCache';
import { campaignsQuery } from '../src/services/campaignService';
import {
  openUserStorage,
  userStorage,
  wipeUserStorage,
} from '../src/store/userStorage';

let stopKeeping;

const coldStart = async () => {
  await jest.advanceTimersByTimeAsync(5_000);
  stopKeeping();
  queryClient.clear();
  stopKeeping = await keepCacheOnPhone();
};

const openCampaigns = async (count, story) => {
  for (let number = 0; number < count; number++) {
    await jest.advanceTimersByTimeAsync(1);
    queryClient.setQueryData(['campaigns', number], { story });
  }
};

beforeEach(async () => {
  jest.useFakeTimers();
  openUserStorage('user-1');
  stopKeeping = await keepCacheOnPhone();
});

afterEach(async () => {
  stopKeeping();
  queryClient.clear();
  await wipeUserStorage();
});

test.each([
  ['many small records', 'short'],
  ['large records', 'long '.repeat(10_000)],
])(
  'after %s the cache is within its limits, and holds Home and the newest',
  async (_name, story) => {
    const home = campaignsQuery({});
    await queryClient.fetchInfiniteQuery({
      ...home,
      queryFn: () => ({ items: [], nextCursor: null }),
    });
    await openCampaigns(200, story);
    await coldStart();

    const saved = (await userStorage.get('cache')).clientState.queries;
    expect(saved.length).toBeLessThanOrEqual(CACHE_LIMITS.queries);
    expect(
      saved.map(query => JSON.stringify(query)).join('').length,
    ).toBeLessThanOrEqual(CACHE_LIMITS.characters);
    expect(queryClient.getQueryData(home.queryKey)).toBeDefined();
    expect(queryClient.getQueryData(['campaigns', 199])).toEqual({ story });
    expect(queryClient.getQueryData(['campaigns', 0])).toBeUndefined();
  },
);

test('a list keeps its first page, even when its last reload failed', async () => {
  const queryKey = ['orgs'];
  queryClient.setQueryData(queryKey, {
    pages: ['first', 'second'],
    pageParams: [null, 'next'],
  });
  await queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    retry: false,
    queryFn: () => Promise.reject(new Error('No signal')),
  });
  await coldStart();

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    status: 'success',
    data: { pages: ['first'], pageParams: [null] },
  });
});

test('what staff see is never written to the phone', async () => {
  queryClient.setQueryData(['staff', 'payments'], { payerPhone: 'private' });
  await coldStart();

  expect(JSON.stringify(await userStorage.get('cache'))).not.toContain(
    'private',
  );
});
