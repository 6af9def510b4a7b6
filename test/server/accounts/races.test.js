import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createClient,
  donationBody,
  eventually,
  newPhone,
  ok,
  refused,
  startBayana,
  withKey,
} from '../../support/index.js';
import { askToMove, hoursAgo, otherThan, tally, times } from './support.js';

const bayana = await startBayana({
  spawn: true,
  env: { OTP_RESEND_S: '3600', LOG_LEVEL: 'trace' },
});
after(() => bayana.close());
const servers = [bayana.server, await bayana.addProcess()];

const postAt = (index, path, body) =>
  bayana.nobody.at(servers[index % 2]).post(path, body);

async function codeFor(phone) {
  await bayana.db('codes').update({ createdAt: hoursAgo(2) });
  await ok(postAt(0, '/auth/otp', { phone }));
  return bayana.sms.codeFor(phone);
}

test('parallel requests for a code send one text', async () => {
  const phone = newPhone();
  const responses = await times(20, index =>
    postAt(index, '/auth/otp', { phone }),
  );
  assert.deepEqual(tally(responses), { 202: 1, rate_limited: 19 });
  assert.equal(bayana.sms.messages(phone).length, 1);
});

test('parallel guesses get five tries in all', async () => {
  const phone = newPhone();
  const code = await codeFor(phone);
  const responses = await times(30, index =>
    postAt(index, '/auth/verify', { phone, code: otherThan(code, index + 1) }),
  );
  assert.deepEqual(tally(responses), { code_wrong: 5, code_expired: 25 });
  await refused(
    postAt(0, '/auth/verify', { phone, code }),
    422,
    'code_expired',
  );
});

test('a code signs in once', async () => {
  const phone = newPhone();
  const code = await codeFor(phone);
  const responses = await times(20, index =>
    postAt(index, '/auth/verify', { phone, code }),
  );
  assert.deepEqual(tally(responses), { 200: 1, code_expired: 19 });
});

test('parallel refreshes all succeed, and any of their answers can be used', async () => {
  const { refreshToken } = await bayana.signIn();
  const pairs = await times(10, index =>
    ok(postAt(index, '/auth/refresh', { refreshToken })),
  );
  await Promise.all(
    pairs.map(({ accessToken }) =>
      ok(createClient(bayana.url, accessToken).get('/me')),
    ),
  );
  await ok(postAt(0, '/auth/refresh', pairs[3]));
});

test('a sign-out and a revoked role act at once in another process', async () => {
  const person = await bayana.signIn();
  const elsewhere = person.at(servers[1]);
  await bayana.run('staff', 'grant', person.phone);
  await ok(elsewhere.get('/staff/queue/counts'));
  await bayana.run('staff', 'revoke', person.phone);
  await refused(elsewhere.get('/staff/queue/counts'), 403, 'forbidden');

  await ok(person.post('/auth/sign-out'));
  await refused(elsewhere.get('/me'), 401, 'unauthenticated');
});

test('of two devices that remove each other, one stays', async () => {
  const first = await bayana.signIn();
  await bayana.db('codes').del();
  const second = await bayana.signIn({ phone: first.phone });
  const [newer, older] = (await ok(first.get('/me/devices'))).items;
  const responses = await Promise.all([
    first.delete(`/me/devices/${newer.id}`),
    second.at(servers[1]).delete(`/me/devices/${older.id}`),
  ]);
  assert.deepEqual(tally(responses), { 204: 1, unauthenticated: 1 });
});

test('a number that is moved to as it signs up ends with one account', async () => {
  const person = await bayana.signIn();
  const phone = newPhone();
  const move = await askToMove(bayana, person, phone);
  const code = await codeFor(phone);
  const [moved, { user }] = await Promise.all([
    person.post('/me/phone/verify', move),
    ok(postAt(1, '/auth/verify', { phone, code })),
  ]);
  assert.deepEqual(
    tally([moved]),
    user.id === person.id ? { 200: 1 } : { phone_taken: 1 },
  );
});

test('nothing that races a deletion leaves a name, a number or a device behind', async () => {
  const campaign = await bayana.openCampaign(await bayana.signIn());
  for (let round = 0; round < 8; round++) {
    const person = await bayana.signIn();
    const { id, phone } = person;
    const code = await codeFor(phone);
    const elsewhere = person.at(servers[round % 2]);
    const [deleted, ...others] = await Promise.all([
      person.delete('/me'),
      elsewhere.patch('/me', { displayName: 'Late Name' }),
      elsewhere.post('/wallets', { network: 'mpesa', phone }),
      elsewhere.post('/donations', donationBody(person, campaign), withKey()),
      postAt(round, '/auth/verify', { phone, code }),
    ]);
    assert.equal(deleted.status, 204);
    assert.deepEqual(
      others.filter(({ status }) => status >= 500).map(({ body }) => body),
      [],
    );
    const leftovers = [
      await bayana.db('users').where({ id }).whereNotNull('displayName'),
      await bayana.db('devices').where({ userId: id }),
      await bayana.db('wallets').where({ phone }),
      await bayana.db('donations').where({ payerPhone: phone }),
    ];
    assert.deepEqual(leftovers.flat(), []);
  }
});

test("a donation and its campaign owner's deletion never both succeed", async () => {
  const donor = await bayana.signIn();
  for (let round = 0; round < 8; round++) {
    const owner = await bayana.signIn();
    const campaign = await bayana.openCampaign(owner);
    const responses = await Promise.all([
      owner.delete('/me'),
      donor
        .at(servers[round % 2])
        .post('/donations', donationBody(donor, campaign), withKey()),
    ]);
    const expected =
      responses[0].status === 204
        ? { 204: 1, wrong_state: 1 }
        : { 201: 1, balance_remaining: 1 };
    assert.deepEqual(tally(responses), expected);
  }
});

test('the most detailed log holds no token, code or whole number', async () => {
  const person = await bayana.signIn();
  const renewed = await ok(postAt(0, '/auth/refresh', person));
  await person.get(`/staff/payments?q=${encodeURIComponent(person.phone)}`);
  bayana.aggregator.misbehave('lookups', 'error');
  await refused(
    person.post('/wallets', { network: 'mpesa', phone: person.phone }),
    503,
    'payment_unavailable',
  );
  bayana.sms.failNext();
  await refused(
    person.post('/me/phone', { phone: newPhone() }),
    503,
    'sms_unavailable',
  );
  await eventually(() =>
    assert.match(bayana.server.output(), /a text was not sent/),
  );

  // A process id or a duration could equal a code by chance, so only the logged texts are searched.
  const log = servers
    .map(server => server.output().replace(/":[\d.]+/g, '"'))
    .join();
  const secrets = [person, renewed].flatMap(pair => [
    pair.accessToken,
    pair.refreshToken,
  ]);
  const numbers = bayana.sms.messages().map(({ to }) => to.slice(4));
  assert.deepEqual(
    [...secrets, ...numbers].filter(secret => log.includes(secret)),
    [],
  );
  assert.doesNotMatch(
    log,
    new RegExp(`\\b${bayana.sms.codeFor(person.phone)}\\b`),
  );
});
