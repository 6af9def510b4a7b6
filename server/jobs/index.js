import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {(services: object, stopping: AbortSignal) => Promise<boolean | void>} run does a bounded piece of the work
 *   that rows in the database call for, and returns true if more is waiting
 */

/** Runs each job in a loop of its own, so that a slow one holds up no other. Returns `stop()`. */
export function startJobs(services, jobs) {
  const stopper = new AbortController();
  const { signal } = stopper;
  setMaxListeners(jobs.length, signal);

  async function keepRunning(job) {
    while (!signal.aborted) {
      const hasMore = await job.run(services, signal).catch(err => {
        if (!signal.aborted)
          services.log.error({ err, job: job.name }, 'job failed');
      });
      await sleep(
        hasMore === true ? 0 : services.settings.JOB_INTERVAL_MS,
        null,
        { signal },
      ).catch(() => {});
    }
  }

  const loops = jobs.map(keepRunning);
  return async () => {
    stopper.abort();
    await Promise.all(loops);
  };
}

/** Works on claimed rows side by side. One that fails is logged, and comes due again. */
export async function workOnEach({ log }, rows, work) {
  await Promise.all(
    rows.map(row =>
      work(row).catch(err => log.error({ err, id: row.id }, 'job step failed')),
    ),
  );
}
