export { createApp } from './app.js';
export { changesTo } from './changesTo.js';
export { errors, invalid, refusal, REFUSALS } from './errors.js';
export { holdAccount } from './holdAccount.js';
export {
  findRepeat,
  idempotencyConflict,
  keyAsSent,
  keyRule,
  storedKey,
} from './idempotency.js';
export {
  decodeCursor,
  emptyPage,
  encodeCursor,
  LARGEST_PAGE,
  pageLimit,
  paging,
  readPage,
  wholeList,
} from './paging.js';
export { prepareJson, withStatus } from './replies.js';
export { createHttpServer, finishRequests } from './server.js';
export { field, fields, flag, orLeftOut, wholeNumber } from './validation.js';
