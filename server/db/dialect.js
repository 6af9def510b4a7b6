import { postgres } from './postgres.js';
import { sqlite } from './sqlite.js';

/** All that differs between the two databases, for a Knex instance, transaction or query. */
export const dialectOf = ({ client }) =>
  client.dialect === 'postgresql' ? postgres : sqlite;
