import { z } from 'zod';
import { tidyLine } from '#core/text.js';

// PostgreSQL stores neither NUL nor half an emoji, and a stray one must not keep money out.
const words = max =>
  z
    .string()
    .transform(text =>
      tidyLine(text.replaceAll('\0', '')).slice(0, max).toWellFormed(),
    );

const identifier = z
  .union([z.string(), z.int().transform(String)])
  .pipe(words(200));

// Cents are kept, so that an amount which has some is seen to differ from ours.
const amount = z.union([
  z.number(),
  z
    .string()
    .trim()
    .regex(/^-?(\d{1,15}|[1-9]\d{0,2}(,\d{3}){1,4})(\.\d+)?$/)
    .transform(text => Number(text.replaceAll(',', ''))),
]);

const shillings = amount.transform(Math.floor).pipe(z.int().nonnegative());

const orNull = schema => schema.nullish().transform(value => value || null);

// A remark that cannot be read is dropped, so that it never keeps the money out.
const remark = schema => schema.nullish().catch(null);
const reason = orNull(words(200)).catch(null);

export const payment = z.object({
  kind: z.enum(['collection', 'payout']),
  reference: identifier,
  providerRef: orNull(identifier),
  status: z.enum(['pending', 'succeeded', 'failed', 'reversed']),
  amountTzs: amount,
  feeTzs: remark(amount),
  at: remark(z.string()),
  reason,
});

const sent = z.union([
  z.object({ outcome: z.literal('taken'), payment: payment.optional() }),
  z.object({ outcome: z.literal('refused'), reason }),
  z.object({
    outcome: z.literal('later'),
    retryAfterS: z.number().nonnegative().optional(),
  }),
]);

/** The aggregator's interface: each method, and what it must answer. */
export const ANSWERS = {
  networks: z.array(
    z.object({ network: z.string(), minTzs: shillings, maxTzs: shillings }),
  ),
  collect: sent,
  payOut: sent,
  findPayment: payment.nullable(),
  resendWebhook: z.unknown(),
  quote: z.object({ feeTzs: shillings }),
  lookUp: z.object({ supported: z.boolean(), accountName: orNull(words(100)) }),
  statement: z.object({
    items: z.array(payment),
    nextCursor: orNull(z.union([z.string(), z.number()])),
  }),
  readWebhook: payment.nullable(),
};
