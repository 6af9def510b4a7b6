import { once } from 'node:events';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { OperatorError } from '../OperatorError.js';
import { exceptionReview } from '../payments/index.js';

function createMetrics({ db }, countWatchers) {
  const register = new Registry();
  const registers = [register];
  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  const count = async query => (await query.count({ rows: '*' }).first()).rows;

  collectDefaultMetrics({ register });
  gauge('bayana_watchers', 'Live sockets at this process', countWatchers);
  gauge(
    'bayana_open_exceptions',
    'Payment exceptions that wait for staff',
    () => count(exceptionReview.waiting(db)),
  );
  gauge('bayana_processing_payouts', 'Payouts sent and not yet final', () =>
    count(db('withdrawals').where({ status: 'processing' })),
  );
  const requests = new Histogram({
    name: 'bayana_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5, 20],
    registers,
  });
  return { register, requests };
}

/** Metrics have a port of their own, so the proxy that makes the API public cannot reach them. */
async function serveMetrics({ METRICS_HOST, METRICS_PORT }, register) {
  const server = express()
    .get('/metrics', async (_req, res) =>
      res.type(register.contentType).send(await register.metrics()),
    )
    .listen(METRICS_PORT, METRICS_HOST);
  await once(server, 'listening').catch(error => {
    throw new OperatorError(
      `METRICS_PORT ${METRICS_PORT} cannot be listened on: ${error.code}`,
    );
  });
  return server;
}

/** Logs requests by route, never by address or content, and measures them if METRICS_PORT is set. */
export async function startMonitoring(services, countWatchers) {
  const { settings, log } = services;
  const metrics = settings.METRICS_PORT
    ? createMetrics(services, countWatchers)
    : null;
  const server = metrics && (await serveMetrics(settings, metrics.register));
  let floodLoggedAt = 0;

  // These two come in floods, and a line a second is enough to show one.
  function levelOf(status) {
    if (status !== 429 && status !== 503)
      return status < 400 ? 'debug' : 'info';
    if (Date.now() - floodLoggedAt < 1000) return 'debug';
    floodLoggedAt = Date.now();
    return 'warn';
  }

  return {
    onAnswered(route, status, ms) {
      metrics?.requests.observe({ route, status }, ms / 1000);
      log[levelOf(status)]({ route, status, ms: Math.round(ms) }, 'answered');
    },
    stop: () => server?.close(),
  };
}
