import { Piscina } from 'piscina';
import { errors } from '../http/index.js';
import { perServer } from '../perServer.js';

const MOST_WAITING = 200;

const poolOf = perServer(({ log }) =>
  new Piscina({
    filename: new URL('pdf/worker.js', import.meta.url).href,
    // Statements take turns, so the second thread is always there for receipts.
    maxThreads: 2,
    minThreads: 0,
    idleTimeout: 60_000,
    // On a machine with few cores, crediting comes first.
    niceIncrement: 3,
  }).on('error', err => log.error({ err }, 'an idle PDF thread failed')),
);

export const printerBusy = () => errors.busy({ retryAfterS: 5 });

/** Draws the `receipt` or `statement` PDF off the main thread. */
export async function print(services, name, content) {
  const pool = poolOf(services);
  if (pool.queueSize >= MOST_WAITING) throw printerBusy();
  return pool.run(content, { name });
}
