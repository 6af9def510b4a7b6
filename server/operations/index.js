import { backupCommand, restoreCommand } from './backup.js';
import { checkAdapterCommand } from './checkAdapter.js';
import { healthRoute } from './health.js';
import { moveToPostgresCommand } from './moveToPostgres.js';

export { startMonitoring } from './monitoring.js';
export { withDescription } from './openapi.js';
export { description, version } from './version.js';

export const routes = [healthRoute];
export const commands = [
  backupCommand,
  restoreCommand,
  moveToPostgresCommand,
  checkAdapterCommand,
];
