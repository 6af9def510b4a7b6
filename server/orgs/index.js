export { findVisibleOrg } from './access.js';
export { changeOrg, retireOrgsOf } from './editing.js';
export { presentOrg } from './present.js';
export { routes } from './routes.js';
