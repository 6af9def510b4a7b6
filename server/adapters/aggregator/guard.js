import pTimeout from 'p-timeout';
import { z } from 'zod';
import { ANSWERS } from './answers.js';

export const AGGREGATOR_METHODS = Object.keys(ANSWERS);

/** The aggregator gave no usable answer. Money may have moved all the same. */
export class OutcomeUnknown extends Error {
  constructor(method, cause) {
    const isUnreadable =
      cause instanceof z.ZodError || cause instanceof SyntaxError;
    super(
      `${method}: ${cause instanceof z.ZodError ? z.prettifyError(cause) : cause?.message}`,
    );
    this.isUnreadable = isUnreadable;
  }
}

/**
 * Holds any adapter to the interface, so that the rest of the server sees only a well-formed
 * answer in time, or OutcomeUnknown.
 */
export function guardAggregator(adapter, timeoutMs) {
  const limit = {
    milliseconds: timeoutMs,
    message: `no answer in ${timeoutMs} ms`,
  };
  const ask = async (method, argument) =>
    ANSWERS[method].parse(await adapter[method](argument));
  const guard = method => argument =>
    pTimeout(ask(method, argument), limit).catch(cause => {
      throw new OutcomeUnknown(method, cause);
    });
  return Object.fromEntries(
    AGGREGATOR_METHODS.map(method => [method, guard(method)]),
  );
}
