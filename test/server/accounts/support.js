import { ok } from '../../support/index.js';

export const hoursAgo = hours =>
  new Date(Date.now() - hours * 3_600_000).toISOString();

/** A code that is certainly not `code`. */
export const otherThan = (code, step = 1) =>
  String((Number(code) + step) % 1_000_000).padStart(6, '0');

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How many responses had each error code, or each status where there was no error. */
export function tally(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.error?.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Asks to move a person to `phone`, and gives the body that confirms it. */
export async function askToMove(bayana, person, phone) {
  await ok(person.post('/me/phone', { phone }));
  return {
    phone,
    code: bayana.sms.codeFor(phone),
    oldCode: bayana.sms.codeFor(person.phone),
  };
}

export const noticesOf = async person =>
  (await ok(person.get('/notifications'))).items.map(({ type }) => type);

export const actionsOn = (bayana, targetId) =>
  bayana.db('actions').where({ targetId }).orderBy('serial').pluck('action');
