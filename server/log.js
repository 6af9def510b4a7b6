import pino from 'pino';
import { maskPhone } from '#core/phones.js';

const PHONE = /(?:\+|%2B|\b)(?:255|0)([67]\d{8})\b/g;

// A driver's error also carries the row that it refused, so only these parts are logged.
const describeError = error => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

export const createLog = level =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: describeError },
    hooks: {
      streamWrite: line =>
        line.replace(PHONE, (_, national) => maskPhone(`+255${national}`)),
    },
  });
