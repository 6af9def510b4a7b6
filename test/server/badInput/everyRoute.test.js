import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signWebhook } from '../../../dev/aggregator/signing.js';
import { routes } from '../../../server/features.js';
import { ok, startBayana, watch, withKey } from '../../support/index.js';
import { createSamples } from './samples.js';
import {
  BAD_BODIES,
  BAD_CURSORS,
  BAD_HEADERS,
  BAD_JSON_VALUES,
  BAD_URL_VALUES,
  placesIn,
} from './values.js';

const WEBHOOK = '/webhooks/aggregator';

const bayana = await startBayana();
after(() => bayana.close());
const sampleFor = await createSamples(bayana);

function send(route, { caller, params, query, body, headers }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => params[name]);
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(pair => pair.join('='));
  return caller.send(
    route.method.toUpperCase(),
    `${path}?${search.join('&')}`,
    body,
    { ...withKey(), ...headers },
  );
}

/** Each way to spoil a request, as a function from a good request to the part that differs. */
function* spoilersOf({ params, query, body }) {
  for (const name of Object.keys(params)) {
    for (const value of BAD_URL_VALUES)
      yield good => ({ params: { ...good.params, [name]: value } });
  }
  for (const name of Object.keys(query)) {
    for (const value of [
      ...BAD_URL_VALUES,
      ...(name === 'cursor' ? BAD_CURSORS : []),
      `1&${name}=2`,
      `&${name}[a]=1`,
      undefined,
    ]) {
      yield good => ({ query: { ...good.query, [name]: value } });
    }
  }
  for (const headers of BAD_HEADERS) yield () => ({ headers });
  if (!body) return;

  for (const place of placesIn(body).keys()) {
    for (const json of BAD_JSON_VALUES)
      yield good => ({ body: placesIn(good.body)[place](json) });
  }
  for (const name of Object.keys(body))
    yield good => ({ body: { ...good.body, [name]: undefined } });
  for (const bad of BAD_BODIES) yield () => ({ body: bad });
}

async function checkRoute(route, newSample) {
  const faults = [];
  let sample = await newSample();
  for (const spoil of spoilersOf(sample)) {
    const spoiled = spoil(sample);
    const { status, body } = await send(route, { ...sample, ...spoiled });
    const isExplained = status < 400 || route.produces || body.error?.message;
    if (status >= 500 || !isExplained)
      faults.push(`${status} for ${JSON.stringify(spoiled).slice(0, 400)}`);
    if (status < 300 && route.method !== 'get') sample = await newSample();
  }
  assert.deepEqual(faults, []);
  // Unspoiled, the same request succeeds: so nothing but the bad part kept any from the handler.
  await ok(send(route, sample));
}

for (const route of routes.filter(({ path }) => path !== WEBHOOK)) {
  test(`${route.method} ${route.path} answers bad input without failing`, () =>
    checkRoute(route, () => sampleFor(route)));
}

test('the webhook answers bad input without failing, though it is rightly signed', async () => {
  const donor = await bayana.signIn();
  const campaign = await bayana.openCampaign(donor);
  const caller = {
    send(method, path, body, headers) {
      const raw = typeof body === 'string' ? body : JSON.stringify(body);
      return bayana.nobody.send(method, path, raw, {
        ...signWebhook(bayana.aggregator.secret, raw),
        ...headers,
      });
    },
  };
  await checkRoute(
    routes.find(({ path }) => path === WEBHOOK),
    async () => {
      const {
        reference,
        amountTzs,
        createdAt: at,
      } = await bayana.startDonation(donor, campaign);
      const body = {
        kind: 'collection',
        status: 'succeeded',
        reference,
        providerRef: `P${reference}`,
        amountTzs,
        feeTzs: 0,
        reason: null,
        at,
      };
      return { caller, params: {}, query: {}, body };
    },
  );
});

test('the live socket refuses a bad id', async () => {
  for (const id of BAD_URL_VALUES)
    await assert.rejects(watch(bayana, { id }), /response: 404/);
});

test('what was accepted can be read by staff, and leaves every ledger sound', async () => {
  const staff = await bayana.signInStaff();
  for (const type of Object.keys(await ok(staff.get('/staff/queue/counts'))))
    await ok(staff.get(`/staff/queue?type=${type}&limit=100`));
  const { code, stdout, stderr } = await bayana.run('audit');
  assert.equal(code, 0, stdout + stderr);
});
