import { now } from '../clock.js';
import { skippingLocked, write } from '../db/index.js';
import { notify } from '../notifications/index.js';

const DONORS_AT_ONCE = 500;

/** The columns of a new update that ask the job below to tell everyone who has given so far. */
export async function donorsToNotify(trx, campaign) {
  // A hidden campaign's donors could not open the update.
  if (campaign.hiddenAt || campaign.donorCount === 0) return {};
  const { serial } = await trx('donors').max({ serial: 'serial' }).first();
  return { notifyAt: now(), lastDonorSerial: serial };
}

const waitingUpdates = db =>
  db('updates').whereNotNull('notifyAt').orderBy('notifyAt');

/** The notifications and the place reached commit together, so that each donor is told once. */
async function notifyNextDonors(trx) {
  const update = await skippingLocked(waitingUpdates(trx).first());
  if (!update) return false;

  const { id, campaignId, lastNotifiedId, lastDonorSerial } = update;
  const donors = await trx('donors')
    .where({ campaignId })
    .where('donorId', '>', lastNotifiedId)
    .orderBy('donorId')
    .limit(DONORS_AT_ONCE)
    .select('serial', 'donorId', 'donationCount');
  await notify(
    trx,
    donors
      .filter(donor => donor.donationCount > 0)
      .filter(donor => donor.serial <= lastDonorSerial)
      .map(({ donorId }) => ({
        userId: donorId,
        type: 'update.posted',
        targetId: campaignId,
        campaignId,
      })),
  );
  await trx('updates')
    .where({ id })
    .update({
      lastNotifiedId: donors.at(-1)?.donorId,
      // To the back of the line, so that a large campaign holds up no other.
      notifyAt: donors.length === DONORS_AT_ONCE ? now() : null,
    });
  return true;
}

export const notifyDonors = {
  name: 'tell donors of updates',
  run: async ({ db }) =>
    Boolean(await waitingUpdates(db).first('serial')) &&
    write(db, notifyNextDonors),
};
