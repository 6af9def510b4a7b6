import { isUnavailable, Overloaded } from './errors.js';
import { gather } from './gather.js';

/**
 * Lets requests that arrive together share one trip to the database, with no timer: a batch is
 * whatever came while the last one ran. A batch that fails is halved and run again, so one bad
 * item never fails its neighbours.
 *
 * @param {(items: any[]) => Promise<any[] | void>} runBatch gives a result for each item, in
 *   order; a result that is an Error rejects that item alone
 * @returns {(item: any) => Promise<any>}
 */
export function createBatcher(
  runBatch,
  { maxBatch = 256, maxWaiting = 4096 } = {},
) {
  const waiting = [];
  // Made once, since a stack trace for each would make refusing as dear as answering.
  const overloaded = new Overloaded();
  let isDraining = false;

  async function run(batch) {
    try {
      const results = await runBatch(batch.map(({ item }) => item));
      batch.forEach(({ resolve, reject }, index) => {
        const result = results?.[index];
        (result instanceof Error ? reject : resolve)(result);
      });
    } catch (error) {
      if (batch.length === 1 || isUnavailable(error)) {
        batch.forEach(({ reject }) => reject(error));
        return;
      }
      const half = Math.ceil(batch.length / 2);
      await run(batch.slice(0, half));
      await run(batch.slice(half));
    }
  }

  async function drain() {
    isDraining = true;
    while (waiting.length > 0) {
      await gather(() => waiting.length, maxBatch);
      await run(waiting.splice(0, maxBatch));
    }
    isDraining = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      if (waiting.length >= maxWaiting) throw overloaded;
      waiting.push({ item, resolve, reject });
      if (!isDraining) drain();
    });
}
