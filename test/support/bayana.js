import { randomBytes } from 'node:crypto';
import { startAggregator } from '../../dev/aggregator/index.js';
import { startSmsInbox } from '../../dev/sms/index.js';
import { startServer } from '../../server/serve.js';
import { openServices } from '../../server/services.js';
import { createClient } from './client.js';
import { createDatabase } from './database.js';
import { onFreePort, runCommand, spawnServer } from './processes.js';
import { createScenes } from './scenes.js';

const TEST_SETTINGS = {
  LOG_LEVEL: 'error',
  JOB_INTERVAL_MS: '100',
  OTP_RESEND_S: '0',
  PROMPTS_PER_10_MIN: '1000000',
  REQUESTS_PER_MIN: '100000000',
  SUBMISSIONS_PER_DAY: '1000000',
};

/**
 * The real server on an empty database, wired to the stand-ins.
 *
 * @param {{env?: object, spawn?: boolean | {command: string[]}, postgresUrl?: string}} options `spawn` runs it as a
 *   process of its own, which can be killed and whose log can be read
 */
export async function startBayana({
  env: overrides = {},
  spawn = false,
  postgresUrl,
} = {}) {
  const [database, aggregator, sms] = await Promise.all([
    createDatabase(postgresUrl),
    startAggregator({}),
    startSmsInbox({}),
  ]);
  const start = spawn ? env => spawnServer(env, spawn) : startServer;
  const envAt = port => ({
    ...TEST_SETTINGS,
    ...database.env,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    TOKEN_SECRET: randomBytes(24).toString('hex'),
    SMS_URL: sms.url,
    AGGREGATOR_URL: aggregator.url,
    AGGREGATOR_TOKEN: aggregator.token,
    AGGREGATOR_SECRET: aggregator.secret,
    ...overrides,
  });
  const closeSurroundings = () =>
    Promise.all([aggregator.close(), sms.close(), database.drop()]);

  const bayana = { aggregator, sms };
  try {
    bayana.server = await onFreePort(port => start((bayana.env = envAt(port))));
  } catch (error) {
    await closeSurroundings();
    throw error;
  }
  const ownServices = spawn ? await openServices(bayana.env) : null;
  const otherProcesses = [];

  // In this process the server's own connection is used, since a second one could block it.
  Object.defineProperty(bayana, 'db', {
    get: () => (ownServices ?? bayana.server.services).db,
  });

  return Object.assign(bayana, createScenes(bayana), {
    url: bayana.server.url,
    nobody: createClient(bayana.server.url),
    run: (...args) => runCommand(args, bayana.env),

    /** Stops the server, runs `meanwhile`, and starts it again at the same address. */
    async restart({ env = {}, signal, meanwhile } = {}) {
      await bayana.server.stop(signal);
      await meanwhile?.();
      bayana.server = await start(Object.assign(bayana.env, env));
    },

    /** One more `bayana serve` on the same database. Use it with `spawn`. */
    async addProcess(env = {}) {
      const server = await spawnServer({ ...bayana.env, PORT: '0', ...env });
      otherProcesses.push(server);
      return server;
    },

    async close() {
      await Promise.all(
        [bayana.server, ...otherProcesses].map(server => server.stop()),
      );
      await ownServices?.db.destroy();
      await closeSurroundings();
    },
  });
}
