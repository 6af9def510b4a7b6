import { randomBytes } from 'node:crypto';
import { logAction } from '../actions/index.js';
import { now, secondsFromNow } from '../clock.js';
import { write } from '../db/index.js';
import { errors } from '../http/index.js';
import { keyedHash } from '../keyedHash.js';

// Each lost reply leaves a pair behind. Only a runaway client gets near this many.
const MOST_PAIRS = 200;

const randomText = () => randomBytes(24).toString('base64url');

export const hashToken = (settings, token) =>
  keyedHash(settings, 'token', token);

// The seal shows that a token was once its device's, so a replay is known after its row is gone.
const sealedToken = (settings, deviceId, secret) =>
  [deviceId, secret, keyedHash(settings, 'seal', deviceId, secret)].join('.');

export async function issueTokens(trx, settings, deviceId) {
  const accessToken = randomText();
  const refreshToken = sealedToken(settings, deviceId, randomText());
  await trx('tokens').insert({
    deviceId,
    accessHash: hashToken(settings, accessToken),
    accessUntil: secondsFromNow(settings.ACCESS_TOKEN_TTL_S),
    refreshHash: hashToken(settings, refreshToken),
  });
  return { accessToken, refreshToken };
}

const isPast = time => time !== null && time <= now();

/** A token's first use proves that its reply arrived, so the device's others begin their grace. */
async function markFirstUse(trx, settings, { serial, deviceId }) {
  await trx('tokens').where({ serial }).update({ refreshUsedAt: now() });
  await trx('tokens')
    .where({ deviceId, refreshUntil: null })
    .whereNot({ serial })
    .update({ refreshUntil: secondsFromNow(settings.REFRESH_GRACE_S) });
}

function dropStalePairs(trx, pairs) {
  const spent = pairs.filter(
    pair => isPast(pair.refreshUntil) && isPast(pair.accessUntil),
  );
  const surplus = pairs.slice(0, -MOST_PAIRS);
  return trx('tokens')
    .whereIn(
      'serial',
      [...spent, ...surplus].map(pair => pair.serial),
    )
    .del();
}

async function replaceTokens(trx, settings, deviceId, refreshHash) {
  // This also holds the device's row, so its refreshes take turns.
  const [device] = await trx('devices')
    .where({ id: deviceId })
    .update({ lastSeenAt: now() })
    .returning('userId');
  if (!device) return null;

  const pairs = await trx('tokens').where({ deviceId }).orderBy('serial');
  const presented = pairs.find(pair => pair.refreshHash === refreshHash);
  if (!presented || isPast(presented.refreshUntil)) {
    await trx('devices').where({ id: deviceId }).del();
    await logAction(trx, {
      actorId: device.userId,
      action: 'device.replay',
      targetId: deviceId,
    });
    return null;
  }

  if (!presented.refreshUsedAt) await markFirstUse(trx, settings, presented);
  await dropStalePairs(
    trx,
    pairs.filter(pair => pair !== presented),
  );
  return issueTokens(trx, settings, deviceId);
}

/** Trades a refresh token for a new pair. One that is past its grace signs its device out. */
export async function refreshTokens({ db, settings }, refreshToken) {
  const [deviceId, secret] = refreshToken.split('.', 2);
  const refreshHash = hashToken(settings, refreshToken);
  // Digests are compared, so the time taken says nothing about the seal.
  const isOurs =
    refreshHash ===
    hashToken(settings, sealedToken(settings, deviceId, secret));

  const tokens =
    isOurs &&
    (await write(db, trx =>
      replaceTokens(trx, settings, deviceId, refreshHash),
    ));
  if (!tokens) throw errors.unauthenticated();
  return tokens;
}
