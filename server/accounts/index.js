export { authenticate } from './authenticate.js';
export { commands } from './commands.js';
export { routes } from './routes.js';
export { jobs } from './sweep.js';
