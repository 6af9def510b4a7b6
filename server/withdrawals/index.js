import { sendPayouts } from './sendPayouts.js';

export { presentWithdrawal } from './present.js';
export { withdrawalsWithWallet } from './queries.js';
export { withdrawalReview } from './review.js';
export { routes } from './routes.js';
export { payouts } from './settle.js';

export const jobs = [sendPayouts];
