import { z } from 'zod';
import * as rules from '#core/fields.js';
import { logAction } from '../actions/index.js';
import { write } from '../db/index.js';
import { fields, invalid, paging, withStatus } from '../http/index.js';
import { exceptionReview } from '../payments/index.js';
import { walletReview } from '../wallets/index.js';
import { withdrawalReview } from '../withdrawals/index.js';
import { campaignReview, orgReview } from './approvals.js';
import { hiddenReview } from './hiding.js';
import { fileReport, reportReview } from './reports.js';
import { TARGETS } from './targets.js';

/**
 * @typedef {object} Queue
 * @property {(db) => object} waiting a query of the rows that wait
 * @property {(services, page: object, staff: object) => Promise<object>} list
 * @property {(trx, review: object, services) => Promise<object>} decide checks the state, refuses
 *   staff's own, tells the person affected, and returns the record
 *
 * @type {Record<string, Queue>}
 */
const QUEUES = {
  campaign: campaignReview,
  org: orgReview,
  wallet: walletReview,
  withdrawal: withdrawalReview,
  report: reportReview,
  hidden: hiddenReview,
  exception: exceptionReview,
};

const type = rules.oneOf(Object.keys(QUEUES));

export const routes = [
  {
    method: 'post',
    path: '/reports',
    summary: 'Report a campaign, an NGO or an update to staff',
    access: 'user',
    body: z.object(
      fields({
        targetType: rules.oneOf(Object.keys(TARGETS)),
        targetId: rules.id,
        reason: rules.reason,
      }),
    ),
    status: 201,
    async handle(call, { db, settings }) {
      const { report, isRepeat } = await write(db, trx =>
        fileReport(trx, settings, call),
      );
      return withStatus(isRepeat ? 200 : 201, report);
    },
  },
  {
    method: 'get',
    path: '/staff/queue',
    summary: 'What waits for staff in one queue, oldest first',
    access: 'staff',
    query: z.object({ ...paging, ...fields({ type }) }),
    handle: ({ query, user }, services) =>
      QUEUES[query.type].list(services, query, user),
  },
  {
    method: 'get',
    path: '/staff/queue/counts',
    summary: 'How much waits in each queue',
    access: 'staff',
    handle: (_call, { db }) =>
      db.first(
        Object.entries(QUEUES).map(([name, queue]) =>
          queue.waiting(db).clearSelect().count().as(name),
        ),
      ),
  },
  {
    method: 'post',
    path: '/staff/reviews',
    summary: 'Approve or reject something that waits in a queue',
    access: 'staff',
    body: z.object(
      fields({
        type,
        id: rules.id,
        decision: rules.oneOf(['approve', 'reject']),
        reason: rules.optional(rules.reason),
        // That of the campaign or NGO as the reviewer read it.
        updatedAt: rules.optional(rules.id),
      }),
    ),
    async handle({ body, user: staff }, services) {
      const { id, decision, reason = null } = body;
      if (decision === 'reject' && !reason)
        throw invalid({ reason: { code: 'required' } });

      return write(services.db, async trx => {
        const record = await QUEUES[body.type].decide(
          trx,
          { ...body, reason, staff },
          services,
        );
        await logAction(trx, {
          actorId: staff.id,
          action: `${body.type}.${decision}`,
          targetId: id,
          reason,
        });
        return record;
      });
    },
  },
];
