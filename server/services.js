import {
  aggregatorSettings,
  openAggregator,
  webhookSettings,
} from './adapters/aggregator/index.js';
import { openPush, pushSettings } from './adapters/push/index.js';
import { openSms, smsSettings } from './adapters/sms/index.js';
import { openDatabase } from './db/index.js';
import { createLog } from './log.js';
import { databaseSettings, readSettings, serverSettings } from './settings.js';

const NEEDS = {
  server: { settings: serverSettings },
  aggregator: { settings: aggregatorSettings, open: openAggregator },
  webhooks: { settings: webhookSettings },
  sms: { settings: smsSettings, open: openSms },
  push: { settings: pushSettings, open: openPush },
};

export const EVERY_NEED = Object.keys(NEEDS);

/**
 * What routes, jobs and commands stand on: `{settings, log, db}`, and each adapter in `needs`.
 * Only a server may create the database; a command pointed at the wrong folder is told so.
 */
export async function openServices(env, needs = []) {
  const settings = readSettings(env, [
    databaseSettings,
    ...needs.map(need => NEEDS[need].settings),
  ]);
  const services = { settings, log: createLog(settings.LOG_LEVEL) };
  for (const need of needs.filter(name => NEEDS[name].open)) {
    services[need] = await NEEDS[need].open(settings, env);
  }
  services.db = await openDatabase(services, {
    create: needs.includes('server'),
  });
  return services;
}
