import { text } from '#core/fields.js';
import { sha256 } from '../sha256.js';
import { invalid, refusal } from './errors.js';

export const keyRule = text({ min: 8, max: 100 });

export const idempotencyConflict = refusal(409, 'idempotency_conflict', {
  en: 'This Idempotency-Key was already used for a different request.',
  sw: 'Idempotency-Key hii imeshatumika kwa ombi tofauti.',
});

/** Keys are per user. */
export const storedKey = (user, key) => `${user.id}:${key}`;

export const keyAsSent = stored => stored.slice(stored.indexOf(':') + 1);

/** The two columns that a record stores to recognise a repeat of the request that made it. */
export function idempotencyOf({ req, user, body }, { isRequired }) {
  const header = req.headers['idempotency-key'];
  if (header === undefined && !isRequired)
    return { idempotencyKey: null, requestHash: null };

  const { value: key, problem } = keyRule(header);
  if (problem) throw invalid({ 'Idempotency-Key': problem });
  const request = JSON.stringify(
    [req.params, body],
    (_name, value) => value ?? undefined,
  );
  return {
    idempotencyKey: storedKey(user, key),
    requestHash: sha256(request).slice(0, 32),
  };
}

/**
 * The record that an earlier copy of this request made, if any.
 *
 * @param query the user's own records, in a transaction that holds a lock against other copies
 */
export async function findRepeat(query, { idempotencyKey, requestHash }) {
  const earlier =
    idempotencyKey && (await query.where({ idempotencyKey }).first());
  if (earlier && earlier.requestHash !== requestHash)
    throw idempotencyConflict({ id: earlier.id });
  return earlier || null;
}
