import { z } from 'zod';
import { setting } from '../../settings.js';
import { loadAdapter } from '../loadAdapter.js';
import { AGGREGATOR_METHODS, guardAggregator } from './guard.js';
import { createHttpAggregator } from './http.js';

export { payment as paymentSchema } from './answers.js';
export { OutcomeUnknown } from './guard.js';

const isHttp = ({ AGGREGATOR_ADAPTER = 'http' }) =>
  AGGREGATOR_ADAPTER === 'http';

const secretRule = setting.must('be whsec_ and at least 16 bytes in base64');

export const aggregatorSettings = env => ({
  AGGREGATOR_ADAPTER: setting.text().default('http'),
  AGGREGATOR_TIMEOUT_MS: setting.whole(1).default(15_000),
  ...(isHttp(env) && {
    AGGREGATOR_URL: setting.baseUrl(),
    AGGREGATOR_TOKEN: setting.text(),
  }),
});

export const webhookSettings = env =>
  isHttp(env) && {
    AGGREGATOR_SECRET: z
      .string(secretRule)
      .regex(/^(whsec_|(?!whsec_))[\w+/-]{22,}={0,2}$/),
  };

export async function openAggregator(settings, env) {
  const adapter = isHttp(settings)
    ? createHttpAggregator(settings)
    : await loadAdapter('AGGREGATOR_ADAPTER', env, AGGREGATOR_METHODS);
  return guardAggregator(adapter, settings.AGGREGATOR_TIMEOUT_MS);
}
