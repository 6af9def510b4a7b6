import { asPayment } from './book.js';
import { NETWORKS_WITHOUT_LOOKUP, payoutFee } from './tariff.js';

const STATEMENT_PAGE = 500;

const matches = pattern => value =>
  typeof value === 'string' && pattern.test(value);

const FIELD_RULES = {
  reference: matches(/^[A-Z0-9]{1,20}$/),
  uuid: matches(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  ),
  network: matches(/^(mpesa|airtel|mixx|halopesa)$/),
  phone: matches(/^\+255[67]\d{8}$/),
  amountTzs: value => Number.isSafeInteger(value) && value > 0,
  description: matches(/\S/),
  callbackUrl: matches(/^https?:\/\/./),
  accountName: matches(/\S/),
  date: matches(/^\d{4}-\d\d-\d\d$/),
};

const PAYMENT_FIELDS = [
  'reference',
  'uuid',
  'network',
  'phone',
  'amountTzs',
  'description',
  'callbackUrl',
];

export const brokenFields = (call, input) =>
  call.fields.filter(name => !FIELD_RULES[name](input[name]));

/**
 * The aggregator protocol as a well-behaved aggregator answers it. Each
 * `answer` takes the request's fields and gives `[status, body]`.
 */
export function protocolCalls({ book, resend, onTaken }) {
  function refusal(kind, { network, phone, amountTzs }) {
    const { minTzs, maxTzs } = book.state.limits[network];
    if (amountTzs > maxTzs || (kind === 'collection' && amountTzs < minTzs)) {
      return 'limit_exceeded';
    }
    return book.accountName(phone) === null ? 'wallet_unknown' : null;
  }

  const takePayment = kind => request => {
    const seen = book.find(request.reference);
    if (seen) {
      return [200, asPayment(seen)];
    }
    const reason = refusal(kind, request);
    if (reason) {
      return [422, { reason }];
    }
    const payment = asPayment(book.take(kind, request));
    onTaken(payment);
    return [202, payment];
  };

  const withPayment = answer => input => {
    const record = book.find(input.reference);
    return record ? answer(record) : [404, { reason: 'unknown_reference' }];
  };

  function lookUp({ network, phone }) {
    if (NETWORKS_WITHOUT_LOOKUP.includes(network)) {
      return [501, { reason: 'lookup_unsupported' }];
    }
    const accountName = book.accountName(phone);
    return accountName
      ? [200, { accountName }]
      : [404, { reason: 'wallet_unknown' }];
  }

  function listNetworks() {
    const items = Object.entries(book.state.limits).map(
      ([network, limits]) => ({ network, ...limits }),
    );
    return [200, { items }];
  }

  function statementPage({ date, cursor }) {
    const lines = book.statement(date);
    const start = Number(cursor) || 0;
    const end = start + STATEMENT_PAGE;
    const nextCursor = end < lines.length ? String(end) : null;
    return [200, { items: lines.slice(start, end), nextCursor }];
  }

  const call = (method, path, fields, answer) => ({
    method,
    path,
    fields,
    answer,
  });

  return {
    networks: call('get', '/networks', [], listNetworks),
    collections: call(
      'post',
      '/collections',
      PAYMENT_FIELDS,
      takePayment('collection'),
    ),
    payouts: call(
      'post',
      '/payouts',
      [...PAYMENT_FIELDS, 'accountName'],
      takePayment('payout'),
    ),
    status: call(
      'get',
      '/payments/:reference',
      [],
      withPayment(record => [200, asPayment(record)]),
    ),
    resend: call(
      'post',
      '/payments/:reference/resend',
      [],
      withPayment(record => {
        resend(record.reference);
        return [202, {}];
      }),
    ),
    quotes: call('post', '/quotes', ['network', 'amountTzs'], input => [
      200,
      { feeTzs: payoutFee(input.amountTzs) },
    ]),
    lookups: call('post', '/lookups', ['network', 'phone'], lookUp),
    statement: call('get', '/statement', ['date'], statementPage),
  };
}
