import { createHmac } from 'node:crypto';

/** A digest that a copy of the database cannot undo, even for a six-digit code or a number. */
export const keyedHash = (settings, ...parts) =>
  createHmac('sha256', settings.TOKEN_SECRET)
    .update(parts.join('\n'))
    .digest('base64url');
