import { expireDonations } from './expiry.js';
import { ageRecentDonors } from './recentDonors.js';

export { presentDonation } from './present.js';
export { donationsWithCampaign, findOwnDonation } from './queries.js';
export { routes } from './routes.js';
export { collections } from './settle.js';

export const jobs = [expireDonations, ageRecentDonors];
