import { promisify } from 'node:util';
import express from 'express';
import { paymentSchema } from '../adapters/aggregator/index.js';
import { errors, prepareJson, refusal } from '../http/index.js';
import { WEBHOOK_PATH } from '../networks/index.js';
import { settlePayment } from './settle.js';

const badSignature = refusal(401, 'bad_signature', {
  en: 'The signature is missing, wrong or more than five minutes old.',
  sw: 'Sahihi haipo, si sahihi, au imepita dakika tano.',
});

const notAPayment = refusal(400, 'malformed', {
  en: 'The body is not a payment.',
  sw: 'Kilichotumwa si taarifa ya malipo.',
});

const RECEIVED = prepareJson({ received: true });

// The signature covers the bytes as sent.
const readBytes = promisify(express.raw({ type: () => true, limit: '64kb' }));

export const webhookRoute = {
  method: 'post',
  path: WEBHOOK_PATH,
  summary:
    "Takes the aggregator's signed report of one payment, and answers once it is durable",
  access: 'machine',
  consumes: { 'application/json': paymentSchema },
  async handle({ req, res }, services) {
    await readBytes(req, res);
    const request = { headers: req.headers, body: req.body ?? Buffer.alloc(0) };
    const payment = await services.aggregator
      .readWebhook(request)
      .catch(err => {
        services.log.warn({ err }, 'could not read a webhook');
        throw err.isUnreadable
          ? notAPayment({ cause: err.message })
          : errors.paymentUnavailable();
      });
    if (!payment) throw badSignature();

    await settlePayment(services, payment);
    return RECEIVED;
  },
};
