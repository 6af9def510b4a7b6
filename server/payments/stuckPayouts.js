import { HOUR_S, secondsFromNow } from '../clock.js';
import { write } from '../db/index.js';
import { exceptionAbout, openExceptions } from './exceptions.js';

const BATCH = 20;

export const flagStuckPayouts = {
  name: 'flag stuck payouts',
  async run({ db }) {
    const stuck = await db('withdrawals')
      .where({ status: 'processing' })
      .where('sentAt', '<=', secondsFromNow(-HOUR_S))
      .whereNotExists(
        db('exceptions').where({
          kind: 'payout_stuck',
          reference: db.ref('withdrawals.reference'),
        }),
      )
      .limit(BATCH);
    if (stuck.length === 0) return false;

    const exceptions = stuck.map(record =>
      exceptionAbout(
        'payout_stuck',
        { kind: 'payout', reference: record.reference },
        record,
      ),
    );
    await write(db, trx => openExceptions(trx, exceptions));
    return stuck.length === BATCH;
  },
};
