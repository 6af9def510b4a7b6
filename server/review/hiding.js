import { now } from '../clock.js';
import { errors, readPage } from '../http/index.js';
import { releaseCampaign } from './holds.js';
import { lockForDecision, TARGETS, withTargets } from './targets.js';

const waiting = db => db('hidings');

const presentHiding = ({ id, targetType, reason, createdAt }) => ({
  id,
  targetType,
  targetId: id,
  reason,
  createdAt,
});

export async function hide(trx, targetType, row, reason) {
  const { change, tellOwner } = TARGETS[targetType];
  const createdAt = now();
  await change(trx, row, { hiddenAt: createdAt });
  await trx('hidings').insert({ id: row.id, createdAt, targetType, reason });
  await tellOwner(trx, row, `${targetType}.hidden`, reason);
}

async function restore(trx, targetType, row) {
  const { change, tellOwner } = TARGETS[targetType];
  const restored = await change(trx, row, { hiddenAt: null });
  if (restored.heldAt) await releaseCampaign(trx, restored);
  await waiting(trx).where({ id: row.id }).delete();
  await tellOwner(trx, row, `${targetType}.restored`);
}

/** Approving restores what was hidden. Rejecting only records that it stays so. */
export const hiddenReview = {
  waiting,

  async list(services, query, staff) {
    const page = await readPage(waiting(services.db), query, {
      order: 'asc',
      present: presentHiding,
    });
    return { ...page, items: await withTargets(services, page.items, staff) };
  },

  async decide(trx, { id, decision, staff }, services) {
    const { targetType } = (await waiting(trx).where({ id }).first()) ?? {};
    if (!targetType) throw errors.notFound();
    const row = await lockForDecision(trx, targetType, id, staff);
    if (!row.hiddenAt) throw errors.wrongState();

    if (decision === 'approve') await restore(trx, targetType, row);
    return (
      await TARGETS[targetType].show({ ...services, db: trx }, [id], staff)
    )[0];
  },
};
