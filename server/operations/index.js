import { healthRoute } from './health.js';

export const routes = [healthRoute];
