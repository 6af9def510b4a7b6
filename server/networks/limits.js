import { LIMITS } from '#core/limits.js';
import { parseAmountWithin } from '#core/money.js';
import { NETWORK_IDS } from '#core/networks.js';
import { invalid, wholeList } from '../http/index.js';
import { perServer } from '../perServer.js';

const FRESH_FOR_MS = 60_000;
const RETRY_AFTER_MS = 5_000;
const OURS = { minTzs: LIMITS.donationTzs.min, maxTzs: LIMITS.donationTzs.max };

const readerOf = perServer(({ aggregator, log }) => {
  let limits = NETWORK_IDS.map(network => ({ network, ...OURS }));
  let staleAt = 0;
  let firstAnswer;

  async function refresh() {
    staleAt = Infinity;
    try {
      limits = (await aggregator.networks()).filter(({ network }) =>
        NETWORK_IDS.includes(network),
      );
      staleAt = Date.now() + FRESH_FOR_MS;
    } catch (err) {
      log.warn({ err }, "could not read the networks' limits");
      staleAt = Date.now() + RETRY_AFTER_MS;
    }
  }

  // Only the first answer is waited for. After it, a slow aggregator delays nobody.
  return async () => {
    if (Date.now() >= staleAt) {
      const refreshed = refresh();
      firstAnswer ??= refreshed;
    }
    await firstAnswer;
    return limits;
  };
});

/** The aggregator's last answer: `{network, minTzs, maxTzs}` for each network that it serves. */
export const networkLimits = services => readerOf(services)();

/** The refusal of an amount that its network cannot move, or null. */
export function refuseOutsideLimits(limits, { network, amountTzs }) {
  const limit = limits.find(each => each.network === network);
  if (!limit)
    return invalid({
      network: {
        code: 'not_a_choice',
        choices: limits.map(each => each.network),
      },
    });
  const { problem } = parseAmountWithin(amountTzs, {
    min: limit.minTzs,
    max: limit.maxTzs,
  });
  return problem ? invalid({ amountTzs: problem }) : null;
}

const withinOurs = ({ network, minTzs, maxTzs }) => ({
  network,
  minTzs: Math.max(minTzs, OURS.minTzs),
  maxTzs: Math.min(maxTzs, OURS.maxTzs),
});

export const routes = [
  {
    method: 'get',
    path: '/networks',
    summary: 'The smallest and largest donation on each mobile money network',
    access: 'public',
    handle: async (_call, services) =>
      wholeList((await networkLimits(services)).map(withinOurs)),
  },
];
