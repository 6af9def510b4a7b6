import { endingJob } from './ending.js';

export {
  acceptsDonations,
  findOwnCampaign,
  findVisibleCampaign,
  isOwnerOrStaff,
  isPastEndDate,
  strangersView,
} from './access.js';
export { changeCampaign, tellOwner } from './change.js';
export { endCampaignsOf } from './ending.js';
export { feedQuery, presentFeedItem } from './feed.js';
export {
  campaignsQuery,
  cardsQuery,
  presentCampaign,
  presentCard,
  presentOwnersPart,
  shareUrl,
} from './present.js';
export { routes } from './routes.js';
export { presentTotals } from './totals.js';

export const jobs = [endingJob];
