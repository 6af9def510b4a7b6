import http from 'node:http';
import { signWebhook } from './signing.js';

const UNANSWERED = 0;

const earlierReport = payment =>
  payment.status === 'reversed'
    ? { ...payment, status: 'succeeded' }
    : { ...payment, status: 'pending', providerRef: null, reason: undefined };

/** The ways in which an outcome reaches the server. Each gives the HTTP statuses. */
const DELIVERIES = {
  once: async (send, payment) => [await send(payment)],
  lost: async () => [],
  repeated: async (send, payment) => [await send(payment), await send(payment)],
  twiceAtOnce: (send, payment) => Promise.all([send(payment), send(payment)]),
  outOfOrder: async (send, payment) => [
    await send(payment),
    await send(earlierReport(payment)),
  ],
  amountAsText: async (send, payment) => [
    await send({ ...payment, amountTzs: payment.amountTzs.toFixed(2) }),
  ],
  withoutAmount: async (send, payment) => [
    await send({ ...payment, amountTzs: undefined }),
  ],
  unsigned: async (send, payment) => [await send(payment, { unsigned: true })],
};

export function createCallbacks(secret) {
  // The idle timeout is shorter than a Node server's, which avoids reusing a
  // connection just as the server closes it.
  const agent = new http.Agent({ keepAlive: true, timeout: 2000 });
  const log = [];
  const inFlight = new Set();

  const post = (url, headers, body) =>
    new Promise(resolve => {
      http
        .request(url, { method: 'POST', agent, headers }, response => {
          response.resume().on('close', () => resolve(response.statusCode));
        })
        .on('error', () => resolve(UNANSWERED))
        .end(body);
    });

  async function send(payment, options) {
    const body = JSON.stringify(payment);
    const headers = {
      'content-type': 'application/json',
      ...(!options.unsigned &&
        signWebhook(options.secret ?? secret, body, options)),
    };
    const posting = post(options.url, headers, body);
    inFlight.add(posting);
    const status = await posting.finally(() => inFlight.delete(posting));
    log.push({ payment, status });
    return status;
  }

  async function deliver(payment, { callback = 'once', ...options }) {
    const statuses = await DELIVERIES[callback](
      (report, extra) => send(report, { ...options, ...extra }),
      payment,
    );
    return { payment, status: statuses[0] ?? UNANSWERED, statuses };
  }

  return {
    log,
    deliver,
    answered: () => Promise.all(inFlight),
    close: () => agent.destroy(),
  };
}
