import { setImmediate as nextTurn } from 'node:timers/promises';

// So that a steady trickle on a busy process cannot hold up its first request.
const LONGEST_MS = 25;

/**
 * Lets requests that have arrived but are still unread join in, until a whole turn of the event
 * loop brings no more. It takes many turns when each comes on a new connection, since Node accepts
 * one connection a turn.
 *
 * @param {() => number} countOf how many have joined so far
 */
export async function gather(countOf, most = Infinity) {
  const deadline = performance.now() + LONGEST_MS;
  // This only finishes the turn under way, so it proves nothing about what is unread.
  await nextTurn();
  let count = 0;
  while (
    countOf() > count &&
    countOf() < most &&
    performance.now() < deadline
  ) {
    count = countOf();
    await nextTurn();
  }
}
