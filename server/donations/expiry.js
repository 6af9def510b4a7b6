import { donationStates } from '#core/states.js';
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
      const taken = () => trx('donations').whereIn('serial', serials);
      // An expired donation can still be credited, so one that has been must never become that.
      await taken()
        .whereIn('status', donationStates.sourcesOf('expired'))
        .update({ status: 'expired', expiredAt: now() });
      await taken().update({ expiresAt: null });
      return serials.length === BATCH;
    });
  },
};
