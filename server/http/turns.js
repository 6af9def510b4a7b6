import { setImmediate as nextTurn } from 'node:timers/promises';
import PQueue from 'p-queue';

/**
 * Lets only so many requests begin in each turn of the event loop, oldest first. Node does not end
 * a turn while a crowd keeps sending, so without this a flood starves every commit and timer.
 *
 * @returns {() => false | Promise<true>} waits for the caller's turn, unless too many are waiting
 */
export function createTurns({ perTurn, mostWaiting = Infinity }) {
  const queue = new PQueue({ concurrency: perTurn });
  return () =>
    queue.size < mostWaiting &&
    new Promise(begin =>
      queue.add(() => {
        begin(true);
        return nextTurn();
      }),
    );
}
