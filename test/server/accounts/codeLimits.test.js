import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  eventually,
  newPhone,
  ok,
  refused,
  startBayana,
} from '../../support/index.js';
import { hoursAgo, tally, times } from './support.js';

const bayana = await startBayana({
  env: { OTP_RESEND_S: '3600', TRUST_PROXY: '1', REQUESTS_PER_MIN: '' },
});
after(() => bayana.close());
beforeEach(() => bayana.db('allowances').del());

const ask = (phone, address = '192.0.2.1') =>
  bayana.nobody.post('/auth/otp', { phone }, { 'x-forwarded-for': address });
const verify = phone =>
  bayana.nobody.post(
    '/auth/verify',
    { phone, code: bayana.sms.codeFor(phone) },
    { 'x-forwarded-for': '192.0.2.1' },
  );
const ageCodes = hours =>
  bayana.db('codes').update({ createdAt: hoursAgo(hours) });
const setBudget = texts =>
  bayana.restart({ env: { SMS_PER_DAY: String(texts) } });

test('400 people on one network all get in', async () => {
  const responses = [];
  while (responses.length < 400) {
    responses.push(
      ...(await times(40, async () => {
        const phone = newPhone();
        await ok(ask(phone));
        return verify(phone);
      })),
    );
  }
  assert.deepEqual(tally(responses), { 200: 400 });
});

test('a number must wait between codes, even over a restart, and its code stays good', async () => {
  const phone = newPhone();
  await ok(ask(phone));
  await bayana.restart();
  const { status, headers, body } = await ask(phone, '192.0.2.2');
  assert.deepEqual([status, body.error.codeSent], [429, true]);
  assert.ok(
    headers.get('retry-after') > 0 && headers.get('retry-after') <= 3600,
  );
  await ok(verify(phone));
});

test('a number gets ten codes in a day', async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 10; sent++) {
    await ok(ask(phone));
    await ageCodes(2.5);
  }
  const error = await refused(ask(phone), 429, 'rate_limited');
  assert.match(error.message, /10 codes.*22 hours/);
  assert.equal(bayana.sms.messages(phone).length, 10);

  await ageCodes(24);
  await ok(ask(phone));
});

test('a text that failed costs no turn and no budget, and leaves the earlier code good', async () => {
  await setBudget(5);
  const phone = newPhone();
  await ok(ask(phone));
  await ageCodes(2);

  bayana.sms.failNext(12);
  for (let tries = 0; tries < 12; tries++)
    await refused(ask(phone), 503, 'sms_unavailable');
  await ok(verify(phone));
  await ok(ask(phone));
});

test('one address cannot spend the budget, and the budget holds over a restart', async () => {
  await setBudget(10);
  assert.deepEqual(tally(await times(12, () => ask(newPhone()))), {
    202: 8,
    rate_limited: 4,
  });
  await bayana.restart();
  const fromElsewhere = await times(5, index =>
    ask(newPhone(), `198.51.100.${index}`),
  );
  assert.deepEqual(tally(fromElsewhere), { 202: 2, sms_unavailable: 3 });

  await bayana.db('allowances').update({ resetsAt: hoursAgo(0) });
  await ok(ask(newPhone()));
});

test('an IPv6 prefix is one address, and so is an IPv4 one however it is written', async () => {
  await setBudget(10);
  for (const [addressOf, neighbour] of [
    [index => `2001:db8:1:${index}::${index}`, '2001:db8:2::1'],
    [
      index =>
        [`192.0.2.9:${4000 + index}`, '::ffff:192.0.2.9', '192.0.2.9'][
          index % 3
        ],
      '192.0.2.10',
    ],
  ]) {
    await bayana.db('allowances').del();
    assert.deepEqual(
      tally(await times(9, index => ask(newPhone(), addressOf(index)))),
      { 202: 8, rate_limited: 1 },
    );
    await ok(ask(newPhone(), neighbour));
  }
});

test('codes and counts are swept away once their day is over, and no sooner', async () => {
  await ok(ask(newPhone(), '192.0.2.77'));
  await ageCodes(24);
  await bayana.db('allowances').update({ resetsAt: hoursAgo(0) });
  await ok(ask(newPhone()));

  const rowsIn = async table => (await bayana.db(table)).length;
  await eventually(async () =>
    assert.deepEqual(
      [await rowsIn('codes'), await rowsIn('allowances')],
      [1, 2],
    ),
  );
});

test('requests are limited for each user, and ten times as loosely for an address', async () => {
  const [first, second] = [await bayana.signIn(), await bayana.signIn()];
  await bayana.restart({ env: { REQUESTS_PER_MIN: '2' } });

  assert.deepEqual(tally(await times(4, () => first.get('/me'))), {
    200: 2,
    rate_limited: 2,
  });
  assert.deepEqual(
    tally(await times(22, () => bayana.nobody.get('/campaigns'))),
    { 200: 20, rate_limited: 2 },
  );
  await ok(second.get('/me'));
  await ok(bayana.nobody.get('/health'));
  await ok(bayana.nobody.get('/campaigns', { 'x-forwarded-for': '192.0.2.3' }));
});
