import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError, errors } from './errors.js';

// A mobile network puts thousands of phones behind one address.
const USERS_PER_ADDRESS = 10;

const bearerOf = req =>
  /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

function createLimit(perMinute) {
  const limiter = new RateLimiterMemory({
    points: perMinute,
    duration: 60,
    keyPrefix: '',
  });
  return key =>
    limiter.consume(key).catch(({ msBeforeNext }) => {
      throw errors.rateLimited({
        retryAfterS: Math.max(1, Math.ceil(msBeforeNext / 1000)),
      });
    });
}

/** Returns `admit(req, route)`, which gives the signed-in user or null, or refuses the request. */
export function createAdmission(services, authenticate) {
  const limitUser = createLimit(services.settings.REQUESTS_PER_MIN);
  const limitAddress = createLimit(
    services.settings.REQUESTS_PER_MIN * USERS_PER_ADDRESS,
  );

  return async (req, { access }) => {
    const token = bearerOf(req);
    let user = null;
    let badToken = null;
    try {
      if (token) user = await authenticate(services, token);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      badToken = error;
    }
    await (user ? limitUser(user.id) : limitAddress(req.ip));

    if (access === 'public') return user;
    if (badToken) throw badToken;
    if (!user && access !== 'optional') throw errors.unauthenticated();
    if (access === 'staff' && user.role !== 'staff') throw errors.forbidden();
    return user;
  };
}
