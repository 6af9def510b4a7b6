import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { api, itemsOf, listQuery, queryClient, recordQuery } from '../src/api';
import { http } from '../src/api/client';
import { signOut } from '../src/services/sessionService';
import {
  endSession,
  restoreSession,
  startSession,
  useSession,
} from '../src/store/session';
import { loadTokens } from '../src/store/tokens';
import { userStorage } from '../src/store/userStorage';

const user = { id: 'user-1', displayName: 'Test Person', language: 'en' };
const EXPIRED = {
  status: 401,
  data: { error: { code: 'token_expired', message: 'Expired.' } },
};
const RENEWED = {
  status: 200,
  data: { accessToken: 'new', refreshToken: 'new-refresh' },
};
const FINE = { status: 200, data: { fine: true } };
const NO_SIGNAL = null;

let requests;

const answerWith = answer => {
  http.defaults.adapter = async request => {
    requests.push(request);
    const answered = await answer(request);
    const response = answered && { headers: {}, ...answered };
    if (response && request.validateStatus(response.status)) return response;
    throw new AxiosError('Failed', undefined, request, {}, response);
  };
};

const expireToken = ({ refresh = () => RENEWED, retry = FINE } = {}) =>
  answerWith(({ url, headers }) => {
    if (url === '/auth/refresh') return refresh();
    return headers.Authorization === 'Bearer old' ? EXPIRED : retry;
  });

const sentTo = url => requests.filter(request => request.url === url);
const signedInUser = () => useSession.getState().user;

beforeEach(async () => {
  jest.useFakeTimers();
  requests = [];
  await startSession({ accessToken: 'old', refreshToken: 'old-refresh', user });
});

afterEach(endSession);

test('five requests with an expired token share one refresh, and each is retried once', async () => {
  expireToken();
  const bodies = await Promise.all(
    Array.from({ length: 5 }, () => api.get('/wallets')),
  );

  expect(bodies).toEqual(Array(5).fill(FINE.data));
  expect(sentTo('/auth/refresh')).toHaveLength(1);
  expect(sentTo('/wallets')).toHaveLength(10);
  expect(await loadTokens()).toMatchObject(RENEWED.data);
});

test('a refusal that arrives after the refresh does not cause another', async () => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  answerWith(({ url, headers }) => {
    if (url === '/auth/refresh') return RENEWED;
    if (headers.Authorization === 'Bearer new') return FINE;
    return url === '/slow' ? held : EXPIRED;
  });

  const slow = api.get('/slow');
  await api.get('/quick');
  release(EXPIRED);

  expect(await slow).toEqual(FINE.data);
  expect(sentTo('/auth/refresh')).toHaveLength(1);
});

test.each([
  ['the refresh', { refresh: () => EXPIRED }],
  ['the retry', { retry: EXPIRED }],
])('a refusal of %s signs out', async (_name, answers) => {
  expireToken(answers);
  await expect(api.get('/wallets')).rejects.toMatchObject({ status: 401 });

  expect(signedInUser()).toBeNull();
  expect(sentTo('/auth/refresh')).toHaveLength(1);
});

test.each([
  ['no signal', NO_SIGNAL],
  ['a busy server', { status: 503, data: { error: { code: 'busy' } } }],
  ["a proxy's own 401", { status: 401, data: '<html>' }],
  [
    'a top-up page',
    { status: 200, data: '<html>', headers: { 'content-type': 'text/html' } },
  ],
])('%s during the refresh keeps the session', async (_name, answer) => {
  expireToken({ refresh: () => answer });
  await expect(api.get('/wallets')).rejects.toThrow();
  expect(await loadTokens()).toMatchObject({ refreshToken: 'old-refresh' });

  expireToken();
  expect(await api.get('/wallets')).toEqual(FINE.data);
  expect(signedInUser()).toEqual(user);
});

test("one person's request is never retried as the next person", async () => {
  expireToken({
    refresh: async () => {
      await endSession();
      await startSession({
        accessToken: 'other',
        refreshToken: 'other-refresh',
        user: { ...user, id: 'user-2' },
      });
      return RENEWED;
    },
  });

  await expect(api.post('/withdrawals', {})).rejects.toMatchObject({
    status: 401,
  });
  expect(sentTo('/withdrawals')).toHaveLength(1);
  expect(await loadTokens()).toMatchObject({ accessToken: 'other' });
});

test('the app starts signed in without asking the server', async () => {
  answerWith(() => NO_SIGNAL);
  useSession.setState({ isRestored: false, user: null });
  await restoreSession();

  expect(signedInUser()).toEqual(user);
  expect(requests).toEqual([]);
});

test("signing out with no signal still clears the person's caches, drafts and keys", async () => {
  answerWith(() => NO_SIGNAL);
  queryClient.setQueryData(['me', 'donations'], { private: true });
  await userStorage.set('draft:campaign', { title: 'Private' });

  await signOut();
  await userStorage.set('draft:late', {
    title: 'Written by a screen that was closing',
  });
  await jest.runOnlyPendingTimersAsync();

  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
  expect(await loadTokens()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('a record and a list are revalidated by their ETags', async () => {
  const page = { items: [{ id: 'a' }], nextCursor: null };
  answerWith(({ headers }) =>
    headers['If-None-Match'] === '"1"'
      ? { status: 304 }
      : { status: 200, data: page, headers: { etag: '"1"' } },
  );
  const load = async () => [
    (
      await queryClient.fetchQuery({
        ...recordQuery('/networks'),
        staleTime: 0,
      })
    ).items,
    itemsOf({
      data: await queryClient.fetchInfiniteQuery({
        ...listQuery('/orgs'),
        staleTime: 0,
      }),
    }),
  ];

  await load();
  expect(await load()).toEqual([page.items, page.items]);
  expect(requests.map(({ headers }) => headers['If-None-Match'])).toEqual([
    undefined,
    undefined,
    '"1"',
    '"1"',
  ]);
});
