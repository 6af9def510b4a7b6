import { addDays } from '#core/dates.js';

const monthUpTo = to => ({ from: `${to.slice(0, 8)}01`, to });

/** A statement's dates, given today's. The whole ledger has none. */
export const PERIODS = {
  all: () => null,
  thisMonth: monthUpTo,
  lastMonth: today => monthUpTo(addDays(monthUpTo(today).from, -1)),
};
