import getPort, { portNumbers } from 'get-port';
import { startAggregator } from './aggregator/index.js';
import { addDemoData, addLogins } from './demo/index.js';
import { PHONE_WITHOUT_WALLET } from './logins.js';
import { startPage } from './page/index.js';
import { startPreview } from './preview/index.js';
import { startSmsInbox } from './sms/index.js';
import { runBayana, serveBayana } from './support/bayana.js';
import { openDataFolder } from './support/dataFolder.js';
import { LOOPBACK } from './support/loopback.js';

// Waits cut short for someone who is watching. The environment overrides them.
const IMPATIENT_SETTINGS = {
  OTP_RESEND_S: '5',
  AGGREGATOR_TIMEOUT_MS: '5000',
  RECHECK_AFTER_S: '10',
  JOB_INTERVAL_MS: '500',
  LOG_LEVEL: 'warn',
};

const serverSettings = ({ port, folder, aggregator, sms, preview }) => ({
  ...IMPATIENT_SETTINGS,
  ...process.env,
  // Whatever the shell holds, development never reaches a real service.
  DATABASE_URL: undefined,
  PUSH_ADAPTER: undefined,
  SMS_ADAPTER: 'http',
  SMS_URL: sms.url,
  AGGREGATOR_ADAPTER: 'http',
  AGGREGATOR_URL: aggregator.url,
  AGGREGATOR_TOKEN: aggregator.token,
  AGGREGATOR_SECRET: aggregator.secret,
  HOST: LOOPBACK,
  PORT: String(port),
  PUBLIC_URL: preview.url,
  DATA_DIR: folder.file('server'),
  TOKEN_SECRET: folder.tokenSecret,
  SUPPORT_CONTACT: 'msaada@bayana.example',
});

const running = [];
let stopping;

function keep(part) {
  running.unshift(part);
  return part;
}

function stop(problem) {
  stopping ??= (async () => {
    console.log(problem ?? '\nStopping. Your data is kept.');
    for (const part of running) {
      await part.close();
    }
    process.exit(problem ? 1 : 0);
  })();
}

async function freePortFrom(wanted) {
  const port = await getPort({ port: portNumbers(wanted, wanted + 100) });
  if (port !== wanted) {
    console.log(`Port ${wanted} is busy, so ${port} is used instead.`);
  }
  return port;
}

async function start(flags) {
  const folder = await openDataFolder(flags);
  console.log('Starting the server, the stand-ins and the preview.');
  const pagePort = await freePortFrom(flags.port);
  const preview = keep(
    await startPreview({ port: await freePortFrom(pagePort + 1) }),
  );
  const aggregator = keep(
    await startAggregator({ stateFile: folder.file('aggregator.json') }),
  );
  const sms = keep(await startSmsInbox({ stateFile: folder.file('sms.json') }));

  const env = serverSettings({
    port: await getPort(),
    folder,
    aggregator,
    sms,
    preview,
  });
  const server = keep(serveBayana(env));
  server.exited.then(() => stop('The server stopped. Its log is above.'));
  await server.healthy();
  preview.forwardTo(server.url);
  // Payments from an earlier run may name a port that has since changed.
  aggregator.setWebhookUrl(`${server.url}/webhooks/aggregator`);
  aggregator.setWallet(PHONE_WITHOUT_WALLET, null);

  if (folder.isNew) {
    console.log(
      `Making the test logins${flags.empty ? '' : ' and the demo data'}.`,
    );
    const grantStaff = phone => runBayana(['staff', 'grant', phone], env);
    const world = { url: server.url, aggregator, sms, grantStaff };
    await (flags.empty ? addLogins(world) : addDemoData(world));
    sms.clear();
  }

  const page = keep(
    await startPage({
      port: pagePort,
      appUrl: preview.appUrl,
      dataDir: folder.dir,
      aggregator,
      sms,
    }),
  );
  folder.markReady(page.url);
  console.log(`\n  Bayana is ready. Open ${page.url}\n\nCtrl-C stops it.`);
}

/** Runs the real server with the stand-ins, the preview and their page. */
export async function runStack(flags) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop());
  }
  await start(flags).catch(error => stop(error.message));
}
