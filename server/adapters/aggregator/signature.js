import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';

const TOLERANCE_S = 5 * 60;

/** Returns a check of a Standard Webhooks signature, over a request's headers and raw body. */
export function createSignatureCheck(secret) {
  const key = createSecretKey(secret.replace(/^whsec_/, ''), 'base64');

  return (headers, body) => {
    const {
      'webhook-id': id,
      'webhook-timestamp': timestamp,
      'webhook-signature': signatures,
    } = headers;
    const isFresh =
      Math.abs(Date.now() / 1000 - Number(timestamp)) <= TOLERANCE_S;
    if (!id || !signatures || !isFresh) return false;

    const digest = createHmac('sha256', key)
      .update(`${id}.${timestamp}.`)
      .update(body)
      .digest('base64');
    const expected = Buffer.from(`v1,${digest}`);
    return signatures
      .split(' ')
      .map(signature => Buffer.from(signature))
      .some(
        given =>
          given.length === expected.length && timingSafeEqual(given, expected),
      );
  };
}
