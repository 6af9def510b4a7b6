import { now } from '../clock.js';
import { createBatcher } from '../db/index.js';
import { errors, refusal } from '../http/index.js';
import { perServer } from '../perServer.js';
import { hashToken } from './tokens.js';

const tokenExpired = refusal(401, 'token_expired', {
  en: 'The access token has expired. Refresh it.',
  sw: 'Muda wa kipindi chako umeisha. Kianzishe upya.',
});

// Nothing is cached, so a sign-out or a revoked role acts on the next request, in every process.
const batcherOf = perServer(({ db, settings }) =>
  createBatcher(async tokens => {
    const hashes = tokens.map(token => hashToken(settings, token));
    const rows = await db('tokens')
      .join('devices', 'devices.id', 'tokens.deviceId')
      .join('users', 'users.id', 'devices.userId')
      .whereIn('accessHash', [...new Set(hashes)])
      .select('accessHash', 'accessUntil', 'deviceId', 'userId', 'role');
    const byHash = new Map(rows.map(row => [row.accessHash, row]));
    const time = now();

    return hashes.map(hash => {
      const row = byHash.get(hash);
      if (!row) return errors.unauthenticated();
      if (row.accessUntil <= time) return tokenExpired();
      return { id: row.userId, role: row.role, deviceId: row.deviceId };
    });
  }),
);

/** Resolves to the `{id, role, deviceId}` behind an access token, or refuses with 401. */
export const authenticate = (services, token) => batcherOf(services)(token);
