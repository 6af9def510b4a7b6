import { createHmac, randomBytes, randomUUID } from 'node:crypto';

const SECRET_PREFIX = 'whsec_';

export const newSecret = () =>
  SECRET_PREFIX + randomBytes(32).toString('base64');

/** The Standard Webhooks headers for a raw `body`. `timestamp` is in seconds. */
export function signWebhook(secret, body, options = {}) {
  const { id = randomUUID(), timestamp = Math.floor(Date.now() / 1000) } =
    options;
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');
  const signature = createHmac('sha256', key)
    .update(`${id}.${timestamp}.`)
    .update(body)
    .digest('base64');
  return {
    'webhook-id': id,
    'webhook-timestamp': String(timestamp),
    'webhook-signature': `v1,${signature}`,
  };
}
