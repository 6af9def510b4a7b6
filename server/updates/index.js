import { notifyDonors } from './notifyDonors.js';

export {
  findUpdates,
  presentReceipt,
  receiptsQuery,
  withReceiptNotes,
} from './present.js';
export { routes } from './routes.js';

export const jobs = [notifyDonors];
