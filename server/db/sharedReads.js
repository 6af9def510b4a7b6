import { gather } from './gather.js';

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
    if (previous && !previous.hasBegun) {
      previous.sharers += 1;
      return previous.result;
    }

    const read = { hasBegun: false, sharers: 1 };
    read.result = Promise.allSettled([previous?.result])
      .then(() => gather(() => read.sharers))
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
