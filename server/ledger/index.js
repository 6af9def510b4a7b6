export { withBook } from './book.js';
export { entriesOf, findEntry, walkEntries } from './entries.js';
export { routes } from './routes.js';
