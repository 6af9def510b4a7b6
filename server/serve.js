import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { authenticate } from './accounts/index.js';
import { jobs, routes } from './features.js';
import { createApp } from './http/index.js';
import { startJobs } from './jobs/index.js';
import { startLive } from './live/index.js';
import { startMonitoring } from './operations/index.js';
import { OperatorError } from './OperatorError.js';
import { EVERY_NEED, openServices } from './services.js';

// Room for a whole crowd of watchers that reconnects at once.
const BACKLOG = 16_384;
// Longer than a proxy's usual 60 seconds, so that it never reuses a connection as we close it.
const KEEP_ALIVE_MS = 65_000;
const FINISH_WITHIN_MS = 25_000;

async function finishRequests(server, inFlight) {
  let isClosed = false;
  server.close(() => (isClosed = true));
  server.prependListener('request', (_req, res) =>
    res.setHeader('Connection', 'close'),
  );
  const deadline = performance.now() + FINISH_WITHIN_MS;
  while ((!isClosed || inFlight() > 0) && performance.now() < deadline) {
    server.closeIdleConnections();
    await sleep(10);
  }
  server.closeAllConnections();
}

async function serve(services) {
  const { HOST, PORT } = services.settings;
  const monitoring = await startMonitoring(services, () => live.socketCount());
  const { onAnswered } = monitoring;
  const { app, inFlight } = createApp(services, {
    routes,
    authenticate,
    onAnswered,
  });

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  try {
    await once(
      server.listen({ host: HOST, port: PORT, backlog: BACKLOG }),
      'listening',
    );
  } catch (error) {
    monitoring.stop();
    throw new OperatorError(
      `HOST ${HOST} and PORT ${PORT} cannot be listened on: ${error.code}`,
    );
  }
  const live = startLive(server, services);
  const stopJobs = startJobs(services, jobs);

  return {
    url: `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${server.address().port}`,
    services,
    async stop() {
      await Promise.all([
        finishRequests(server, inFlight),
        live.stop(),
        stopJobs(),
      ]);
      monitoring.stop();
      await services.db.destroy();
    },
  };
}

/** Migrates, then serves and runs the jobs. `stop()` finishes what was taken first. */
export async function startServer(env) {
  const services = await openServices(env, EVERY_NEED);
  return serve(services).catch(async error => {
    await services.db.destroy();
    throw error;
  });
}
