import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { authenticate } from './accounts/index.js';
import { jobs, routes } from './features.js';
import { createApp, createHttpServer, finishRequests } from './http/index.js';
import { startJobs } from './jobs/index.js';
import { startLive } from './live/index.js';
import { startMonitoring } from './operations/index.js';
import { OperatorError } from './OperatorError.js';
import { EVERY_NEED, openServices } from './services.js';

// Room for a whole crowd of watchers that reconnects at once.
const BACKLOG = 16_384;

async function serve(services) {
  const { HOST, PORT } = services.settings;
  const monitoring = await startMonitoring(services, () => live.socketCount());
  const { onAnswered } = monitoring;
  const { app, inFlight } = createApp(services, {
    routes,
    authenticate,
    onAnswered,
  });

  const server = createHttpServer(app);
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
  server.on('error', err =>
    services.log.error({ err }, 'could not take a connection'),
  );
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
