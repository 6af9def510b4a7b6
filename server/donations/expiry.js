import { now } from '../clock.js';
import { skippingLocked, write } from '../db/index.js';

const BATCH = 200;

const overdue = db =>
  db('donations').where('expiresAt', '<=', now()).orderBy('expiresAt');

export const expireDonations = {
  name: 'expire donations',
  async run({ db }) {
    if (!(await overdue(db).first('serial'))) return false;
    return write(db, async trx => {
      const serials = await skippingLocked(overdue(trx).limit(BATCH)).pluck(
        'serial',
      );
      await trx('donations')
        .whereIn('serial', serials)
        .update({ status: 'expired', expiredAt: now(), expiresAt: null });
      return serials.length === BATCH;
    });
  },
};
