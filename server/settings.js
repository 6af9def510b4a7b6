import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './OperatorError.js';

// The longest wait that a timer takes, in milliseconds.
const MOST = 2 ** 31 - 1;

const must = expectation => ({
  error: issue =>
    issue.input === undefined
      ? `is required, and must ${expectation}`
      : `must ${expectation}`,
});

/** The kinds of value that settings take. Adapters declare their own settings with these. */
export const setting = {
  must,
  text: () => z.string(must('not be empty')),
  url: () =>
    z.url({
      protocol: /^https?$/,
      ...must('be an http:// or https:// address'),
    }),
  baseUrl: () => setting.url().transform(url => url.replace(/\/+$/, '')),
  whole: (min, max = MOST) =>
    z.coerce
      .number(must(`be a whole number from ${min} to ${max}`))
      .int()
      .min(min)
      .max(max),
  seconds: min =>
    z.coerce
      .number(must(`be a number of seconds from ${min} to ${MOST}`))
      .min(min)
      .max(MOST),
};

const LOG_LEVELS = [
  'trace',
  'debug',
  'info',
  'warn',
  'error',
  'fatal',
  'silent',
];

export const databaseSettings = () => ({
  DATA_DIR: setting
    .text()
    .default('./data')
    .transform(folder => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, must('start with postgres://'))
    .optional(),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, must(`be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

export const serverSettings = () => ({
  HOST: setting.text().default('127.0.0.1'),
  PORT: setting.whole(0, 65_535).default(3000),
  METRICS_HOST: setting.text().default('127.0.0.1'),
  METRICS_PORT: setting.whole(1, 65_535).optional(),
  PUBLIC_URL: setting.baseUrl(),
  APP_DOWNLOAD_URL: setting.url().optional(),
  SUPPORT_CONTACT: setting.text().optional(),
  TOKEN_SECRET: z.string(must('have at least 32 characters')).min(32),
  TRUST_PROXY: setting.whole(0, 10).default(0),
  SMS_PER_DAY: setting.whole(1).default(20_000),
  DONATION_TTL_S: setting.seconds(0.01).default(600),
  RECHECK_AFTER_S: setting.seconds(0.01).default(60),
  ACCESS_TOKEN_TTL_S: setting.seconds(0.01).default(900),
  REFRESH_GRACE_S: setting.seconds(0).default(60),
  OTP_RESEND_S: setting.whole(0).default(60),
  PROMPTS_PER_10_MIN: setting.whole(1).default(5),
  REQUESTS_PER_MIN: setting.whole(1).default(600),
  SUBMISSIONS_PER_DAY: setting.whole(1).default(100),
  JOB_INTERVAL_MS: setting.whole(1).default(5000),
});

/**
 * Reads the settings that a command uses, and names every one that is missing or bad.
 *
 * @param {Record<string, string>} env
 * @param {((env: object) => Record<string, z.ZodType>)[]} groups
 */
export function readSettings(env, groups) {
  const given = Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value !== ''),
  );
  const shape = Object.assign({}, ...groups.map(group => group(given)));
  const { data, error } = z.object(shape).safeParse(given);
  if (error) {
    const lines = new Set(
      error.issues.map(issue => `  ${issue.path[0]} ${issue.message}`),
    );
    throw new OperatorError(['Check these settings:', ...lines].join('\n'));
  }
  return Object.freeze(data);
}
