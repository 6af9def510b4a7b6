import {
  acceptsDonations,
  cardsQuery,
  presentCard,
} from '../campaigns/index.js';
import { readPage } from '../http/index.js';
import { searchCondition } from '../search/index.js';
import { findVisibleOrg } from './access.js';
import { presentOrg } from './present.js';

export async function listApproved({ db, settings }, query) {
  const orgs = db('orgs').where({ status: 'approved', hiddenAt: null });
  if (query.category) orgs.whereLike('categories', `%"${query.category}"%`);
  if (query.q) orgs.where(await searchCondition(db, 'orgs', query.q));
  return readPage(orgs, query, { present: org => presentOrg(settings, org) });
}

export const listOwn = ({ db, settings }, query, user) =>
  readPage(db('orgs').where({ ownerId: user.id }), query, {
    present: org => presentOrg(settings, org, user),
  });

export async function readProfile({ db, settings }, id, user) {
  const org = await findVisibleOrg(db, id, user);
  const [sums, general] = await Promise.all([
    db('campaigns')
      .where({ orgId: id, hiddenAt: null })
      .whereNotNull('approvedAt')
      .sum({ raisedTzs: 'raisedTzs' })
      .count({ campaignCount: '*' })
      .first(),
    cardsQuery(db)
      .where('campaigns.id', org.generalCampaignId)
      .first('campaigns.hiddenAt'),
  ]);
  return {
    ...presentOrg(settings, org, user),
    totals: {
      raisedTzs: sums.raisedTzs ?? 0,
      campaignCount: sums.campaignCount,
      donorCount: org.donorCount,
    },
    generalCampaign:
      general && acceptsDonations(general)
        ? presentCard(settings, general)
        : null,
  };
}
