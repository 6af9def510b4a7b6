import pTimeout from 'p-timeout';

/** Runs `call(signal)`, and gives up on it in time even if an operator's module ignores the signal. */
export const withinTime = async (milliseconds, call) =>
  pTimeout(Promise.resolve(call(AbortSignal.timeout(milliseconds))), {
    milliseconds,
  });
