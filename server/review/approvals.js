import { isPastEndDate } from '../campaigns/index.js';
import { now } from '../clock.js';
import { errors, readPage, refusal } from '../http/index.js';
import { lockForDecision, TARGETS } from './targets.js';

const editedMeanwhile = refusal(409, 'wrong_state', {
  en: 'This was edited after you opened it. Read it again before you decide.',
  sw: 'Hili limehaririwa baada ya wewe kulifungua. Lisome tena kabla ya kuamua.',
});

const endDatePassed = refusal(409, 'wrong_state', {
  en: 'Its end date has passed. Reject it, so that the fundraiser can choose a new one.',
  sw: 'Tarehe yake ya mwisho imepita. Ikatae ili mchangishaji achague tarehe mpya.',
});

/** The queue of things that need staff's word before the public sees them. */
function approvalQueue({ type, waiting, approval }) {
  const { change, tellOwner, show } = TARGETS[type];
  return {
    waiting,

    async list(services, query, staff) {
      const page = await readPage(
        waiting(services.db).select('serial', 'id'),
        query,
        { order: 'asc', present: row => row.id },
      );
      const shown = await show(services, page.items, staff);
      return {
        ...page,
        items: page.items.map(id => shown.find(item => item.id === id)),
      };
    },

    async decide(trx, { id, decision, reason, updatedAt, staff }, services) {
      const row = await lockForDecision(trx, type, id, staff);
      if (!(await waiting(trx).where({ id }).first('id')))
        throw errors.wrongState();
      if (updatedAt && updatedAt !== row.updatedAt) throw editedMeanwhile();

      if (decision === 'approve') {
        await change(trx, row, approval(row));
        await tellOwner(trx, row, `${type}.approved`);
      } else {
        await change(trx, row, { status: 'rejected', rejectReason: reason });
        await tellOwner(trx, row, `${type}.rejected`, reason);
      }
      return (await show({ ...services, db: trx }, [id], staff))[0];
    },
  };
}

export const campaignReview = approvalQueue({
  type: 'campaign',
  waiting: db => db('campaigns').where({ status: 'pending_review' }),
  approval(campaign) {
    if (isPastEndDate(campaign)) throw endDatePassed();
    return {
      status: 'active',
      approvedAt: now(),
      approvedWalletId: campaign.payoutWalletId,
    };
  },
});

export const orgReview = approvalQueue({
  type: 'org',
  waiting: db => db('orgs').where({ status: 'pending' }),
  approval: () => ({ status: 'approved' }),
});
