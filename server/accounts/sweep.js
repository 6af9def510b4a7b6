import { DAY_S, now, secondsFromNow } from '../clock.js';
import { write } from '../db/index.js';

const ROWS_AT_ONCE = 500;

const sweepJob = ({ table, key, column, before }) => ({
  name: `sweep ${table}`,
  async run({ db }) {
    const stale = source => source(table).where(column, '<=', before());
    const keys = await stale(db).limit(ROWS_AT_ONCE).pluck(key);
    if (keys.length > 0)
      await write(db, trx => stale(trx).whereIn(key, keys).del());
    return keys.length === ROWS_AT_ONCE;
  },
});

export const jobs = [
  sweepJob({
    table: 'codes',
    key: 'serial',
    column: 'createdAt',
    before: () => secondsFromNow(-DAY_S),
  }),
  sweepJob({
    table: 'allowances',
    key: 'key',
    column: 'resetsAt',
    before: now,
  }),
];
