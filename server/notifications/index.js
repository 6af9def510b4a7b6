import { pushJob, textJob } from './delivery.js';

export { forgetNotificationsOf, notify } from './notify.js';
export { routes } from './routes.js';

export const jobs = [textJob, pushJob];
