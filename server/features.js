import * as accounts from './accounts/index.js';
import * as audit from './audit/index.js';
import * as campaigns from './campaigns/index.js';
import * as documents from './documents/index.js';
import * as donations from './donations/index.js';
import * as ledger from './ledger/index.js';
import * as media from './media/index.js';
import * as networks from './networks/index.js';
import * as notifications from './notifications/index.js';
import * as operations from './operations/index.js';
import * as orgs from './orgs/index.js';
import * as pages from './pages/index.js';
import * as payments from './payments/index.js';
import * as review from './review/index.js';
import * as updates from './updates/index.js';
import * as verify from './verify/index.js';
import * as wallets from './wallets/index.js';
import * as withdrawals from './withdrawals/index.js';

// Express tries routes in order, so the busiest features come first.
const FEATURES = [
  payments,
  campaigns,
  donations,
  networks,
  ledger,
  media,
  updates,
  notifications,
  accounts,
  wallets,
  withdrawals,
  orgs,
  documents,
  pages,
  review,
  audit,
  operations,
  verify,
];

const gather = part => FEATURES.flatMap(feature => feature[part] ?? []);

export const routes = operations.withDescription(gather('routes'));
export const jobs = gather('jobs');
export const commands = gather('commands');
