import assert from 'node:assert/strict';
import { Agent, request } from 'undici';
import { until } from '../../dev/support/until.js';
import { startBayana } from '../support/index.js';

export const DONORS = 24;
export const FUNDRAISERS = 16;

const SETTINGS = {
  AGGREGATOR_TIMEOUT_MS: '1000',
  DONATION_TTL_S: '2',
  RECHECK_AFTER_S: '1',
};

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

/** The real server and the stand-in, the people who use them, and notes on what they did. */
export async function startWorld() {
  const bayana = await startBayana({
    spawn: true,
    env: { ACCESS_TOKEN_TTL_S: '86400', SMS_PER_DAY: '100000000' },
  });
  const dispatcher = new Agent();
  const urls = [bayana.url];
  let turn = 0;
  const nextUrl = () => urls[turn++ % urls.length];

  async function tryOnce(person, method, path, body, key) {
    const response = await request(nextUrl() + path, {
      dispatcher,
      method,
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${person.accessToken}`,
        'content-type': 'application/json',
        'idempotency-key': key,
      },
    });
    return { status: response.statusCode, body: await response.body.json() };
  }

  const world = {
    bayana,
    aggregator: bayana.aggregator,
    /** Each is `{id, reference, amountTzs, campaignId}` and what its story noted. */
    donations: [],
    withdrawals: [],
    campaigns: [],
    tally: {},
    events: 0,
    isClosed: false,

    note(name) {
      world.tally[name] = (world.tally[name] ?? 0) + 1;
    },

    /** An event is one act of a person, the aggregator or the operator. Retries are not counted. */
    event(name) {
      world.events += 1;
      world.note(name);
    },

    until: (what, condition) =>
      until(what, () => {
        assert.ok(!world.isClosed);
        return condition();
      }),

    /** Calls the API as the app does, again and again while the outcome is unknown. */
    async call(person, method, path, { body, key, refusals = [] } = {}) {
      const answer = await world.until(
        `an answer to ${method} ${path}`,
        async () => {
          const reply = await tryOnce(person, method, path, body, key).catch(
            () => null,
          );
          return reply?.status !== 503 && reply;
        },
      );
      assert.ok(
        answer.status < 300 || refusals.includes(answer.body.error.code),
        `${method} ${path} answered ${JSON.stringify(answer)}`,
      );
      return answer.body;
    },

    read: (person, path) => world.call(person, 'GET', path),

    async readAll(person, path) {
      const items = [];
      const first = `${path}${path.includes('?') ? '&' : '?'}limit=100`;
      for (let next = first; next;) {
        const page = await world.read(person, next);
        items.push(...page.items);
        next =
          page.nextCursor &&
          `${first}&cursor=${encodeURIComponent(page.nextCursor)}`;
      }
      return items;
    },

    /** Sends a webhook until it is acknowledged, as aggregators do. */
    insist: payment =>
      world.until(
        `a 200 for the webhook ${JSON.stringify(payment)}`,
        async () => {
          const { status } = await world.aggregator.sendWebhook(payment);
          return status === 200;
        },
      ),

    /** Has the aggregator act. `wasTold` says whether the server has acknowledged the outcome. */
    async move(name, callback, act) {
      world.event(name);
      world.note(`callback ${callback}`);
      const { payment, status } = await act({
        callback,
        url: `${nextUrl()}/webhooks/aggregator`,
      });
      assert.ok(
        callback !== 'unsigned' || status !== 200,
        'An unsigned webhook was accepted',
      );
      const wasTold = !['lost', 'unsigned', 'withoutAmount'].includes(callback);
      if (wasTold && status !== 200) await world.insist(payment);
      return { ...payment, wasTold };
    },

    async populate() {
      world.staff = await times(2, () => bayana.signInStaff());
      world.donors = await times(DONORS, () => bayana.signIn());
      world.fundraisers = await times(FUNDRAISERS, async () => {
        const owner = await bayana.signIn();
        const campaign = await bayana.openCampaign(owner);
        world.campaigns.push(campaign);
        return { owner, campaign };
      });
      // Only now, since nothing above tries again after a timeout.
      await bayana.restart({ env: SETTINGS });
      if (bayana.env.DATABASE_URL) urls.push((await bayana.addProcess()).url);
    },

    async close() {
      world.isClosed = true;
      await dispatcher.destroy();
      await bayana.close();
    },
  };
  return world;
}
