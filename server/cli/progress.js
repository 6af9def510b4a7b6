import { formatNumber } from '#core/money.js';

const EVERY_MS = 2000;

/** Returns `advance(count)`, which now and then tells standard error how far a long command is. */
export function showProgress(what) {
  let done = 0;
  let shownAt = performance.now();
  return count => {
    done += count;
    if (performance.now() - shownAt < EVERY_MS) return;
    shownAt = performance.now();
    console.error(`… ${formatNumber(done)} ${what}`);
  };
}
