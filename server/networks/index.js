export { networkLimits, refuseOutsideLimits, routes } from './limits.js';
export { callLeaseS, newReference, sendPayment, WEBHOOK_PATH } from './send.js';
