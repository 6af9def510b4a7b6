import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `check` until it neither throws nor returns false or null, and gives its result. */
export async function eventually(check, { timeoutMs = 60_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result !== false && result !== null) return result;
      throw new Error(`Never came true: ${check}`);
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await sleep(25);
  }
}
