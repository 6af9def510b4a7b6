export { showProgress } from './progress.js';
export { withServices } from './withServices.js';
