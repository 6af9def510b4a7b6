import { logAction } from '../actions/index.js';
import { now } from '../clock.js';
import { locked, write } from '../db/index.js';
import { errors } from '../http/index.js';
import { notify } from '../notifications/index.js';
import { folderOf, removeFolder } from './files.js';

/** So that no card shows a broken cover, and no later edit trips over the key. */
async function dropFromPhotos(trx, table, whose, key) {
  const records = await locked(
    trx(table)
      .where(whose)
      .whereLike('photoKeys', `%"${key}"%`)
      .orderBy('id')
      .select('id', 'photoKeys'),
  );
  for (const { id, photoKeys } of records) {
    const others = JSON.parse(photoKeys).filter(other => other !== key);
    await trx(table)
      .where({ id })
      .update({ photoKeys: JSON.stringify(others) });
  }
}

/** Erases a harmful file. A receipt that it backed keeps its entry, with the file's digest. */
export async function takeDown({ db, settings }, { key, staff, reason }) {
  await write(db, async trx => {
    const file = await trx('media').where({ id: key }).first();
    if (!file) throw errors.notFound();
    const { uploaderId, campaignId } = file;
    if (uploaderId === staff.id) throw errors.ownDecision();

    await dropFromPhotos(trx, 'campaigns', { ownerId: uploaderId }, key);
    await dropFromPhotos(trx, 'updates', { authorId: uploaderId }, key);
    await trx('orgs')
      .where({ ownerId: uploaderId, logoKey: key })
      .update({ logoKey: null });
    const isNews = await trx('media')
      .where({ id: key, takenDownAt: null })
      .update({ takenDownAt: now() });
    if (!isNews) return;

    await logAction(trx, {
      actorId: staff.id,
      action: 'media.takedown',
      targetId: key,
      reason,
    });
    await notify(trx, [
      {
        userId: uploaderId,
        type: 'media.taken_down',
        targetId: key,
        campaignId,
        reason,
      },
    ]);
  });
  await removeFolder(folderOf(settings, key));
}
