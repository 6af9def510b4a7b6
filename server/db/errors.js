/** Thrown instead of queueing more work than can be answered in good time. */
export class Overloaded extends Error {}

const UNAVAILABLE_CODE =
  /^(SQLITE_(BUSY|FULL)|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|08...$|53...$|57P0.$)/;
// The driver gives these no code.
const UNAVAILABLE_MESSAGE =
  /Connection terminated|not queryable|timeout expired|Unable to acquire a connection/;

/** Whether the database is away or overloaded, so that the same request may work later. */
export const isUnavailable = error =>
  error instanceof Overloaded ||
  error.name === 'KnexTimeoutError' ||
  UNAVAILABLE_CODE.test(error.code) ||
  UNAVAILABLE_MESSAGE.test(error.message);

export const isUniqueViolation = error =>
  /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(error.code);

/** Whether a transaction was undone only because another held a lock that it needed. */
export const lostRace = error =>
  error.code === '40P01' || error.code === 'SQLITE_BUSY';
