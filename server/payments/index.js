import { reconcileCommand, reconcileDaily } from './reconcileRuns.js';
import { recheckJobs } from './rechecks.js';
import { staffRoutes } from './staffRoutes.js';
import { flagStuckPayouts } from './stuckPayouts.js';
import { webhookRoute } from './webhook.js';

export { exceptionReview } from './exceptions.js';

export const routes = [webhookRoute, ...staffRoutes];
export const jobs = [...recheckJobs, flagStuckPayouts, reconcileDaily];
export const commands = [reconcileCommand];
