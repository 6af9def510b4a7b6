export { showProgress } from './progress.js';
export { readBy } from './readBy.js';
export { withServices } from './withServices.js';
