const serverError = ({ reply }) => reply([500, { reason: 'internal_error' }]);
const silence = () => {};
const hangUp = ({ response }) => response.destroy();

const afterTaking = fault => exchange => {
  exchange.answer();
  fault(exchange);
};

/**
 * Ways to mishandle a call. `answer()` does the call's work and gives its
 * honest reply, which `reply` sends.
 */
const MISBEHAVIOURS = {
  error: serverError,
  errorAfterTaking: afterTaking(serverError),
  timeout: silence,
  timeoutAfterTaking: afterTaking(silence),
  disconnect: hangUp,
  disconnectAfterTaking: afterTaking(hangUp),
  garbledAfterTaking: afterTaking(({ response }) =>
    response.type('html').send('<h1>Gateway maintenance</h1>'),
  ),
  refuse: ({ reply }, { reason = 'declined' }) => reply([422, { reason }]),
  emptyFloat: ({ reply }) => reply([422, { reason: 'insufficient_funds' }]),
  cooldown({ response, reply }, { retryAfterS = 60 }) {
    response.set('Retry-After', String(retryAfterS));
    reply([429, { reason: 'cooldown' }]);
  },
  async callbackFirst({ answer, reply, approve }) {
    const [status, payment] = answer();
    if (payment.status === 'pending') {
      await approve(payment.reference);
    }
    reply([status, payment]);
  },
  async heldAfterTaking({ answer, reply }, { until }) {
    const honest = answer();
    await until;
    reply(honest);
  },
  ignore: ({ reply }) => reply([202, {}]),
};

/** The misbehaviours that were asked for and have not yet been used up. */
export function createMisbehaviourQueue() {
  let waiting = [];
  return {
    list: () => waiting.map(({ call, how, times }) => ({ call, how, times })),

    add(call, how, { times = 1, ...options } = {}) {
      if (!Object.hasOwn(MISBEHAVIOURS, how)) {
        throw new Error(`The aggregator has no misbehaviour "${how}"`);
      }
      waiting.push({ call, how, times, options });
    },

    clear(call) {
      waiting = call ? waiting.filter(entry => entry.call !== call) : [];
    },

    /** Uses up the first one that applies to this call, if any. */
    takeFor(call, input) {
      const next = waiting.find(
        entry => entry.call === call && (entry.options.when?.(input) ?? true),
      );
      if (!next) {
        return null;
      }
      next.times -= 1;
      waiting = waiting.filter(entry => entry.times > 0);
      return exchange => MISBEHAVIOURS[next.how](exchange, next.options);
    },
  };
}
