import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets requests for the same thing share one read. Nothing is cached: a request only joins a read
 * that has not begun, so it sees every write acknowledged before it, by any process.
 *
 * @returns {(key: string, load: () => Promise<any>) => Promise<any>} callers share the result, and
 *   must not change it
 */
export function createSharedReads() {
  const newest = new Map();

  return (key, load) => {
    const previous = newest.get(key);
    if (previous && !previous.hasBegun) return previous.result;

    const read = { hasBegun: false };
    read.result = Promise.allSettled([previous?.result])
      .then(() => nextTurn())
      .then(() => {
        read.hasBegun = true;
        return load();
      })
      .finally(() => {
        if (newest.get(key) === read) newest.delete(key);
      });
    newest.set(key, read);
    return read.result;
  };
}
