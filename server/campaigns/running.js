import { errors, refusal } from '../http/index.js';
import { changeCampaign, requireMove } from './change.js';

const heldByReports = refusal(409, 'wrong_state', {
  en: 'This campaign was reported, and stays paused until staff have reviewed it.',
  sw: 'Kampeni hii imeripotiwa, na itabaki imesitishwa hadi wakaguzi waikague.',
});

const moveTo = status => (trx, campaign) => {
  requireMove(campaign, status);
  return changeCampaign(trx, campaign, { status });
};

export const pauseCampaign = moveTo('paused');

export const closeCampaign = moveTo('ended');

export function resumeCampaign(trx, campaign) {
  // A campaign in review can become active too, but not by its owner's word.
  if (campaign.status !== 'paused') throw errors.wrongState();
  if (campaign.heldAt || campaign.hiddenAt) throw heldByReports();
  return changeCampaign(trx, campaign, { status: 'active' });
}
