/*
 * An adapter for a made-up aggregator with the usual awkward habits: its own names for everything,
 * amounts as text, and callbacks that carry no signature.
 */

const CHANNELS = {
  mpesa: 'VODACOM',
  airtel: 'AIRTEL',
  mixx: 'YAS',
  halopesa: 'HALOTEL',
};
const STATUSES = {
  QUEUED: 'pending',
  SETTLED: 'succeeded',
  REJECTED: 'failed',
  REFUNDED: 'reversed',
};
const REASONS = {
  CANCELLED_BY_USER: 'declined',
  LOW_BALANCE: 'insufficient_funds',
};

const toPayment = order => ({
  kind: order.direction === 'IN' ? 'collection' : 'payout',
  reference: order.orderId,
  providerRef: order.receiptNo,
  status: STATUSES[order.state],
  amountTzs: order.amount,
  feeTzs: order.charge,
  reason: REASONS[order.remark] ?? order.remark,
  at: order.updatedAt,
});

export default function createAdapter({ env }) {
  if (!env.EXAMPLE_URL || !env.EXAMPLE_KEY)
    throw new Error('set EXAMPLE_URL and EXAMPLE_KEY');

  // Whatever is thrown means "unknown" to the server, which is the safe reading of any surprise.
  async function call(action, request, expectedStatuses = []) {
    const response = await fetch(`${env.EXAMPLE_URL}/${action}`, {
      method: 'POST',
      headers: {
        'x-api-key': env.EXAMPLE_KEY,
        'content-type': 'application/json',
      },
      body: JSON.stringify(request),
    });
    if (!response.ok && !expectedStatuses.includes(response.status))
      throw new Error(`${action} answered ${response.status}`);
    return { status: response.status, body: await response.json() };
  }

  async function placeOrder(
    direction,
    { reference, network, phone, amountTzs, callbackUrl },
  ) {
    const order = {
      direction,
      orderId: reference,
      channel: CHANNELS[network],
      msisdn: phone.slice(1),
      amount: `${amountTzs}.00`,
      callbackUrl,
    };
    const { status, body } = await call('order', order, [400, 409, 429]);
    if (status === 400) return { outcome: 'refused', reason: body.remark };
    // 409 is "duplicate order": an earlier try was taken.
    return { outcome: status === 429 ? 'later' : 'taken' };
  }

  async function findPayment({ reference }) {
    const { status, body } = await call('query', { orderId: reference }, [404]);
    return status === 404 ? null : toPayment(body);
  }

  return {
    networks: () =>
      Object.keys(CHANNELS).map(network => ({
        network,
        minTzs: 500,
        maxTzs: 3_000_000,
      })),
    collect: request => placeOrder('IN', request),
    payOut: request => placeOrder('OUT', request),
    findPayment,
    resendWebhook: ({ reference }) => call('callback', { orderId: reference }),
    quote: async ({ amountTzs }) => ({
      feeTzs: (await call('tariff', { amount: amountTzs })).body.charge,
    }),
    lookUp: () => ({ supported: false }),

    async statement({ date, cursor = 1 }) {
      const { body } = await call('report', { day: date, page: cursor });
      return {
        items: body.orders.map(toPayment),
        nextCursor: body.hasMore ? cursor + 1 : null,
      };
    },

    // Anyone could have sent it, so only the order's id is taken, and the rest is asked for.
    readWebhook: ({ body }) =>
      findPayment({ reference: String(JSON.parse(body)?.orderId) }),
  };
}
