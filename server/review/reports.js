import { LIMITS } from '#core/limits.js';
import { countSubmission } from '../allowances/index.js';
import { now } from '../clock.js';
import { newId } from '../db/index.js';
import { errors, holdAccount, readPage } from '../http/index.js';
import { hide } from './hiding.js';
import { holdCampaign, releaseCampaign } from './holds.js';
import { findPeople } from './lookups.js';
import { lockForDecision, TARGETS, withTargets } from './targets.js';

// A target's reports change only under that target's lock.

const waiting = db => db('reports').whereNull('resolvedAt');

async function countOpenReports(db, targetIds) {
  const counts = await waiting(db)
    .whereIn('targetId', targetIds)
    .groupBy('targetId')
    .select('targetId')
    .count({ count: '*' });
  return new Map(counts.map(({ targetId, count }) => [targetId, count]));
}

const presentReport = row => ({
  id: row.id,
  targetType: row.targetType,
  targetId: row.targetId,
  reporterId: row.reporterId,
  reason: row.reason,
  status: row.resolvedAt ? 'resolved' : 'open',
  createdAt: row.createdAt,
});

/** A person has one open report on a thing, so counting reports counts people. */
export async function fileReport(trx, settings, { user, body }) {
  const { targetType, targetId, reason } = body;
  await holdAccount(trx, user);
  const target = await TARGETS[targetType].lock(trx, targetId, user);
  if (target.hiddenAt) throw errors.wrongState();
  const earlier = await waiting(trx)
    .where({ targetId, reporterId: user.id })
    .first();
  if (earlier) return { report: presentReport(earlier), isRepeat: true };

  await countSubmission(trx, settings, user, 'reports');
  const report = {
    id: newId(),
    createdAt: now(),
    targetType,
    targetId,
    reporterId: user.id,
    reason,
  };
  await trx('reports').insert(report);
  if (targetType === 'campaign') {
    const counts = await countOpenReports(trx, [targetId]);
    if (counts.get(targetId) >= LIMITS.reportsToPause)
      await holdCampaign(trx, target);
  }
  return { report: presentReport(report) };
}

export const reportReview = {
  waiting,

  async list(services, query, staff) {
    const { db } = services;
    const page = await readPage(waiting(db), query, {
      order: 'asc',
      present: presentReport,
    });
    const reporters = await findPeople(
      db,
      page.items.map(report => report.reporterId),
    );
    const counts = await countOpenReports(
      db,
      page.items.map(report => report.targetId),
    );
    const reports = page.items.map(report => ({
      ...report,
      reporter: reporters.get(report.reporterId),
      openReportCount: counts.get(report.targetId) ?? 0,
    }));
    return { ...page, items: await withTargets(services, reports, staff) };
  },

  async decide(trx, { id, decision, reason, staff }) {
    const report = await trx('reports').where({ id }).first();
    if (!report) throw errors.notFound();
    const { targetType, targetId } = report;
    const target = await lockForDecision(trx, targetType, targetId, staff);
    const resolvedAt = now();
    if (!(await waiting(trx).where({ id }).update({ resolvedAt })))
      throw errors.wrongState();

    const others = waiting(trx).where({ targetId });
    if (decision === 'approve') {
      await others.update({ resolvedAt });
      // The owner gets staff's words only: a reporter's could give the reporter away.
      await hide(trx, targetType, target, reason);
    } else if (target.heldAt && !(await others.first('id'))) {
      await releaseCampaign(trx, target);
      await TARGETS.campaign.tellOwner(trx, target, 'campaign.released');
    }
    return presentReport({ ...report, resolvedAt });
  },
};
