import { Pool } from 'undici';
import { createSignatureCheck } from './signature.js';

function secondsToWait(retryAfter) {
  const seconds = /^\d+$/.test(retryAfter)
    ? Number(retryAfter)
    : (Date.parse(retryAfter) - Date.now()) / 1000;
  return seconds >= 0 ? seconds : undefined;
}

const taken = ({ json }) => ({ outcome: 'taken', payment: json() });

function refused({ json }) {
  const { reason } = json();
  // "Duplicate reference" is no refusal: it means that an earlier try was taken.
  return /duplicate/i.test(reason)
    ? { outcome: 'taken' }
    : { outcome: 'refused', reason };
}

const SENT = { 200: taken, 202: taken, 422: refused };
const READ = { 200: ({ json }) => json() };

/** Speaks Bayana's own aggregator protocol. Any answer that is not listed here means "unknown". */
export function createHttpAggregator(settings) {
  const { origin, pathname } = new URL(`${settings.AGGREGATOR_URL}/`);
  const timeout = settings.AGGREGATOR_TIMEOUT_MS;
  const pool = new Pool(origin, {
    connectTimeout: timeout,
    headersTimeout: timeout,
    bodyTimeout: timeout,
  });
  const secret = settings.AGGREGATOR_SECRET;
  const isSigned = secret ? createSignatureCheck(secret) : () => false;
  const headers = {
    authorization: `Bearer ${settings.AGGREGATOR_TOKEN}`,
    'content-type': 'application/json',
  };

  async function call(method, path, payload, readers) {
    const response = await pool.request({
      method,
      path: pathname + path,
      headers,
      body: JSON.stringify(payload),
    });
    const text = await response.body.text();
    const read = readers[response.statusCode];
    if (!read)
      throw new Error(`the aggregator answered ${response.statusCode}`);
    return read({
      json: () => JSON.parse(text),
      retryAfter: response.headers['retry-after'],
    });
  }
  const get = (path, readers) => call('GET', path, undefined, readers);
  const post = (path, payload, readers) => call('POST', path, payload, readers);

  return {
    networks: async () => (await get('networks', READ)).items,
    collect: request => post('collections', request, SENT),
    payOut: request =>
      post('payouts', request, {
        ...SENT,
        429: ({ retryAfter }) => ({
          outcome: 'later',
          retryAfterS: secondsToWait(retryAfter),
        }),
      }),
    findPayment: ({ reference }) =>
      get(`payments/${reference}`, { ...READ, 404: () => null }),
    resendWebhook: ({ reference }) =>
      post(`payments/${reference}/resend`, {}, { 202: () => {} }),
    quote: request => post('quotes', request, READ),
    lookUp: request =>
      post('lookups', request, {
        200: ({ json }) => ({
          supported: true,
          accountName: json().accountName.trim(),
        }),
        404: () => ({ supported: true, accountName: null }),
        501: () => ({ supported: false }),
      }),
    statement: ({ date, cursor }) =>
      get(
        `statement?${new URLSearchParams({ date, ...(cursor && { cursor }) })}`,
        READ,
      ),
    readWebhook: request =>
      isSigned(request.headers, request.body)
        ? (JSON.parse(request.body) ?? {})
        : null,
  };
}
