import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;

/** Polls `condition` until it gives something truthy, and returns that. */
export async function until(what, condition, limitMs = 120_000) {
  const deadline = Date.now() + limitMs;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) {
      return result;
    }
    await sleep(POLL_MS);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
