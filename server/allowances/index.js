export { dailyLimit, refundAllowance, spendAllowance } from './daily.js';
export { countSubmission } from './submissions.js';
