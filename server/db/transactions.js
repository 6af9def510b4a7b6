import { now, secondsFromNow } from '../clock.js';
import { dialectOf } from './dialect.js';
import { lostRace } from './errors.js';

const TRIES = 3;

/**
 * Runs `work(trx)` in a durable transaction. It runs again if it loses a deadlock, so it must touch
 * nothing but `trx`: no calls out, and no query on `db`, which would wait for ever on SQLite.
 */
export async function write(db, work) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.transaction(async trx => {
        await dialectOf(trx).beginWriting(trx);
        return work(trx);
      });
    } catch (error) {
      if (!lostRace(error) || tries === TRIES) throw error;
    }
  }
}

/** Runs reads that must all see the database as of one moment. */
export const snapshot = (db, read) =>
  db.transaction(read, dialectOf(db).snapshotOptions);

/** Holds the selected rows (of `tables`, in a join) until the transaction ends. */
export const locked = (query, ...tables) => query.forNoKeyUpdate(...tables);

/** Like `locked`, but passes over rows that another transaction holds. */
export const skippingLocked = query =>
  dialectOf(query).skipLocked(locked(query));

/** Holds names, for things that have no row yet, until the transaction ends. */
export const lockKeys = async (trx, keys) =>
  dialectOf(trx).lockKeys(trx, [...new Set(keys)].sort());

/**
 * Takes the rows whose time in `column` has come, and moves that time `leaseS` ahead. So one
 * process works on each, and the rows of a process that died come due again.
 */
export async function claimDue(db, { table, column, leaseS, limit }) {
  const due = source =>
    source(table).where(column, '<=', now()).orderBy(column);
  if (!(await due(db).first('serial'))) return [];

  return write(db, async trx => {
    const serials = await skippingLocked(due(trx).limit(limit)).pluck('serial');
    return trx(table)
      .whereIn('serial', serials)
      .update({ [column]: secondsFromNow(leaseS) })
      .returning('*');
  });
}
