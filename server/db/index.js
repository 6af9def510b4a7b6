export { createBatcher } from './batcher.js';
export { addToRows, insertRows, updateRows, upsertRows } from './bulk.js';
export { announce, listenForChanges } from './changes.js';
export { copyToPostgres, takeSoleUse } from './copy.js';
export { isUnavailable, isUniqueViolation, Overloaded } from './errors.js';
export { newCode, newId } from './ids.js';
export { openDatabase } from './open.js';
export { createSharedReads } from './sharedReads.js';
export { movedSqliteFile, sqliteFile } from './sqlite.js';
export {
  claimDue,
  locked,
  lockKeys,
  skippingLocked,
  snapshot,
  write,
} from './transactions.js';
export { walk } from './walk.js';
