export {
  acceptsDonations,
  findOwnCampaign,
  findVisibleCampaign,
  strangersView,
} from './access.js';
export { feedQuery, presentFeedItem } from './feed.js';
export { presentTotals } from './totals.js';

export const routes = [];
