/** Runs `call(signal)`, and gives up on it in time even if an operator's module ignores the signal. */
export const withinTime = (limitMs, call) =>
  new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(limitMs);
    signal.addEventListener('abort', () => reject(signal.reason));
    Promise.resolve(call(signal)).then(resolve, reject);
  });
