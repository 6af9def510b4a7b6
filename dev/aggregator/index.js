import { randomBytes } from 'node:crypto';
import { serveOnLoopback } from '../support/loopback.js';
import { aggregatorApp } from './app.js';
import { asPayment, openBook } from './book.js';
import { createCallbacks } from './callbacks.js';
import { createMisbehaviourQueue } from './misbehaviours.js';
import { protocolCalls } from './protocol.js';
import { newSecret } from './signing.js';

const having = fields => record =>
  Object.entries(fields).every(([name, value]) => record[name] === value);

/**
 * A stand-in mobile money aggregator. Payments stay pending until a control
 * settles them. Each settling control resolves, once the server has answered
 * the webhook, to `{payment, status, statuses}`; status 0 means no answer.
 */
export async function startAggregator({
  port = 0,
  token = randomBytes(24).toString('hex'),
  secret = newSecret(),
  stateFile,
} = {}) {
  const book = openBook(stateFile);
  const callbacks = createCallbacks(secret);
  const misbehaviours = createMisbehaviourQueue();
  const log = [];
  const mode = { down: false, autoApproved: [], webhookUrl: undefined };

  const sendWebhook = (payment, options = {}) =>
    callbacks.deliver(payment, {
      ...options,
      url:
        options.url ??
        mode.webhookUrl ??
        (book.find(payment.reference) ?? book.state.payments.at(-1))
          ?.callbackUrl,
    });

  const settling = {
    sendWebhook,
    approve: async (reference, options = {}) =>
      sendWebhook(book.succeed(reference, options), options),
    decline: async (reference, reason = 'declined', options = {}) =>
      sendWebhook(book.fail(reference, reason), options),
    reverse: async (reference, options = {}) =>
      sendWebhook(book.reverse(reference, options), options),
    chargeAgain: async (reference, options = {}) =>
      sendWebhook(book.chargeAgain(reference, options), options),
    resend: async (reference, options) =>
      sendWebhook(asPayment(book.get(reference)), options),
    /** Money for a reference that the server never sent. */
    collectStray(amountTzs, options) {
      const reference = `STRAY${randomBytes(6).toString('hex').toUpperCase()}`;
      const callbackUrl = book.state.payments.at(-1)?.callbackUrl;
      book.take('collection', { reference, amountTzs, callbackUrl });
      return settling.approve(reference, options);
    },
  };

  function onTaken({ kind, reference }) {
    if (mode.autoApproved.includes(kind)) {
      setImmediate(() => {
        if (book.get(reference).status === 'pending') {
          settling.approve(reference);
        }
      });
    }
  }

  const calls = protocolCalls({ book, resend: settling.resend, onTaken });
  const server = await serveOnLoopback(
    aggregatorApp({
      token,
      calls,
      log,
      misbehaviours,
      isDown: () => mode.down,
      approve: settling.approve,
    }),
    port,
  );

  return {
    url: server.url,
    token,
    secret,
    async close() {
      await server.close();
      callbacks.close();
    },

    ...settling,
    webhooksAnswered: callbacks.answered,

    payment: book.find,
    payments: (fields = {}) => book.state.payments.filter(having(fields)),
    movements: (fields = {}) => book.state.movements.filter(having(fields)),
    statement: book.statement,
    limits: () => book.state.limits,
    calls: (call, fields = {}) =>
      log.filter(having(call ? { call, ...fields } : fields)),
    webhooks: (from = 0) => callbacks.log.slice(from),

    setWallet: book.setWallet,
    setLimits: book.setLimits,
    setWebhookUrl(url) {
      mode.webhookUrl = url;
    },
    autoApprove(...kinds) {
      mode.autoApproved = kinds;
    },

    misbehave(call, how, options) {
      if (!Object.hasOwn(calls, call)) {
        throw new Error(`The aggregator has no call "${call}"`);
      }
      misbehaviours.add(call, how, options);
    },
    misbehaviours: misbehaviours.list,
    isDown: () => mode.down,
    setDown(down) {
      mode.down = down;
    },
    /** Ends one call's misbehaviours or, with no call, all and any outage. */
    behave(call) {
      mode.down &&= Boolean(call);
      misbehaviours.clear(call);
    },
  };
}
