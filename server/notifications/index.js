export { notify } from './notify.js';

export const routes = [];
