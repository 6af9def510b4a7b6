import axios from 'axios';
import { API_URL } from '../config';
import i18n from '../i18n';
import { endSession } from '../store/session';
import { currentTokens, saveTokens } from '../store/tokens';
import { ApiError, isRefusal } from './errors';
import { setServerClock } from './serverClock';

// Longer than the server waits for the aggregator, so that its verdict gets here.
const TIMEOUT_MS = 30_000;

export const http = axios.create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  validateStatus: status => (status >= 200 && status < 300) || status === 304,
});

const headersFor = tokens => ({
  'Accept-Language': i18n.language,
  ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
});

const send = async (request, tokens) => {
  const response = await http
    .request({
      ...request,
      headers: { ...headersFor(tokens), ...request.headers },
    })
    .catch(error => {
      throw axios.isCancel(error) ? error : new ApiError(error.response);
    });
  // A network that is out of data answers in the server's place, with a page of its own.
  if (/html/.test(response.headers['content-type'])) throw new ApiError();
  setServerClock(response.headers.date);
  return response;
};

const isUnauthorized = error => error.status === 401 && isRefusal(error);

const signOutIfRefused = tokens => async error => {
  if (isUnauthorized(error) && currentTokens() === tokens) await endSession();
  throw error;
};

const tradeIn = refreshToken =>
  send({ method: 'post', url: '/auth/refresh', data: { refreshToken } });

const renew = async stale => {
  const { data } = await tradeIn(stale.refreshToken).catch(
    signOutIfRefused(stale),
  );
  if (currentTokens() === stale) await saveTokens({ ...stale, ...data });
};

let renewal = null;

const renewOnce = stale => {
  renewal ??= renew(stale).finally(() => {
    renewal = null;
  });
  return renewal;
};

/** Sends a request as the signed-in user: a refused token gets one shared refresh and one retry. */
export const exchange = async request => {
  const tokens = currentTokens();
  try {
    return await send(request, tokens);
  } catch (error) {
    if (!tokens || !isUnauthorized(error)) throw error;
    if (currentTokens() === tokens) await renewOnce(tokens);

    const renewed = currentTokens();
    if (renewed?.userId !== tokens.userId) throw error;
    return send(request, renewed).catch(signOutIfRefused(renewed));
  }
};

/** Signs out a session that is no longer this phone's. One that the server refuses is over already. */
export const revokeSession = async refreshToken => {
  try {
    const { data: tokens } = await tradeIn(refreshToken);
    await send({ method: 'post', url: '/auth/sign-out' }, tokens);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
  }
};

const bodyOf = async request => (await exchange(request)).data;

export const api = {
  get: (url, options) => bodyOf({ ...options, method: 'get', url }),
  post: (url, data, options) =>
    bodyOf({ ...options, method: 'post', url, data }),
  patch: (url, data, options) =>
    bodyOf({ ...options, method: 'patch', url, data }),
  delete: (url, options) => bodyOf({ ...options, method: 'delete', url }),
};

/** Headers for a transfer made outside axios. A small request first renews an expired token. */
export const authHeaders = async () => {
  await api.get('/me');
  return headersFor(currentTokens());
};
