import { openServices } from '../services.js';

/**
 * Makes a command's action from `run(services, ...arguments)`.
 *
 * @param {string[]} needs the adapters that it uses beside the database, such as `aggregator`
 */
export const withServices =
  (needs, run) =>
  async (...commandArguments) => {
    const services = await openServices(process.env, needs);
    try {
      await run(services, ...commandArguments);
    } finally {
      await services.db.destroy();
    }
  };
