import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { serveOnLoopback } from '../../../dev/support/loopback.js';
import { openSms, smsSettings } from '../../../server/adapters/sms/index.js';
import { readSettings } from '../../../server/settings.js';
import {
  eventually,
  newPhone,
  ok,
  refused,
  startBayana,
} from '../../support/index.js';

const MESSAGE = { to: newPhone(), text: 'He said "a&b=c" \\ +1 {to} $& 100%' };

let received;
let reply;
const gateway = await serveOnLoopback(async (req, res) => {
  const { method, url, headers } = req;
  received = {
    method,
    url: new URL(url, gateway.url),
    headers,
    body: await readText(req),
  };
  reply(res);
});
after(() => gateway.close());
beforeEach(() => {
  reply = res => res.end();
});

const settingsOf = env =>
  readSettings({ SMS_URL: `${gateway.url}/send?key=k%2B1`, ...env }, [
    smsSettings,
  ]);
const send = async (env = {}) =>
  (await openSms(settingsOf({ SMS_TIMEOUT_MS: '60000', ...env }), env)).send(
    MESSAGE,
  );

test('by default it posts the number and the text as JSON', async () => {
  await send();
  assert.deepEqual(
    [received.method, received.headers['content-type']],
    ['POST', 'application/json'],
  );
  assert.deepEqual(JSON.parse(received.body), MESSAGE);
});

test('a JSON gateway gets its own shape, headers and form of number', async () => {
  await send({
    SMS_METHOD: 'put',
    SMS_HEADERS:
      '{"Authorization": "Basic abc=", "Content-Type": "application/vnd.sms+json"}',
    SMS_TEMPLATE:
      '{"encoding": 0, "ref": "{id}", "message": "{text}", "recipients": [{"dest": "{to}"}]}',
    SMS_KEEP_PLUS: 'false',
  });
  const { ref, ...body } = JSON.parse(received.body);
  assert.match(ref, /^[\da-f-]{36}$/);
  assert.deepEqual(body, {
    encoding: 0,
    message: MESSAGE.text,
    recipients: [{ dest: MESSAGE.to.slice(1) }],
  });
  assert.deepEqual(
    [
      received.method,
      received.headers.authorization,
      received.headers['content-type'],
    ],
    ['PUT', 'Basic abc=', 'application/vnd.sms+json'],
  );
});

test('a form gateway gets encoded fields', async () => {
  await send({
    SMS_FORMAT: 'form',
    SMS_TEMPLATE: 'from=My+Name&to={to}&text={text}',
  });
  assert.equal(
    received.headers['content-type'],
    'application/x-www-form-urlencoded',
  );
  assert.deepEqual(Object.fromEntries(new URLSearchParams(received.body)), {
    from: 'My Name',
    ...MESSAGE,
  });
});

test("a query gateway gets the fields after its address's own", async () => {
  for (const [env, method] of [
    [{ SMS_METHOD: 'GET' }, 'GET'],
    [{ SMS_FORMAT: 'query' }, 'POST'],
  ]) {
    await send(env);
    assert.deepEqual(
      [received.method, received.body, received.headers['content-type']],
      [method, '', undefined],
    );
    assert.deepEqual(Object.fromEntries(received.url.searchParams), {
      key: 'k+1',
      ...MESSAGE,
    });
  }
});

test('a text counts as sent only on a 2xx, in time, that passes the test of the reply', async () => {
  const SMS_SENT_PATTERN = '"status":\\s*"sent"';
  reply = res => res.writeHead(201).end('{"status": "sent"}');
  await send({ SMS_SENT_PATTERN });

  reply = res => res.end('{"status": "no credit"}');
  await assert.rejects(send({ SMS_SENT_PATTERN }), /SMS_SENT_PATTERN/);
  for (const status of [302, 401, 500]) {
    reply = res => res.writeHead(status).end();
    await assert.rejects(send(), new RegExp(`answered ${status}`));
  }
  reply = res => res.destroy();
  await assert.rejects(send());
  reply = () => {};
  await assert.rejects(send({ SMS_TIMEOUT_MS: '50' }), {
    name: 'TimeoutError',
  });
});

test('each bad setting is named, and never repeated', () => {
  for (const env of [
    { SMS_URL: '' },
    { SMS_METHOD: 'SECRET' },
    { SMS_FORMAT: 'json', SMS_METHOD: 'GET' },
    { SMS_HEADERS: 'Authorization: SECRET' },
    { SMS_HEADERS: '{"bad name": "SECRET"}' },
    { SMS_TEMPLATE: '{"key": "SECRET", "to": "{to}"}' },
    { SMS_TEMPLATE: 'key=SECRET&to={to}&text={text}' },
    {
      SMS_TEMPLATE: '{"key": "SECRET", "to": "{to}", "text": "{text}"}',
      SMS_FORMAT: 'form',
    },
    { SMS_KEEP_PLUS: 'SECRET' },
    { SMS_SENT_PATTERN: '(SECRET' },
  ]) {
    const [name] = Object.keys(env);
    assert.throws(
      () => settingsOf(env),
      ({ message }) =>
        message.includes(`  ${name} `) && !message.includes('SECRET'),
      JSON.stringify(env),
    );
  }
});

test("an operator's module sends the texts, and its errors leak no code into the log", async t => {
  const bayana = await startBayana({ spawn: true });
  t.after(() => bayana.close());
  const file = path.join(bayana.env.DATA_DIR, 'sender.mjs');
  await writeFile(
    file,
    `export default ({ env }) => ({
      async send({ to, text, signal }) {
        const body = JSON.stringify({ to, text });
        const headers = { 'content-type': 'application/json' };
        const { ok } = await fetch(env.OWN_GATEWAY, { method: 'POST', headers, body, signal });
        if (!ok) throw new Error('refused ' + body);
      },
    });`,
  );
  await bayana.restart({
    env: { SMS_ADAPTER: file, SMS_URL: '', OWN_GATEWAY: bayana.sms.url },
  });
  await ok((await bayana.signIn()).get('/me'));

  bayana.sms.failNext();
  await refused(
    bayana.nobody.post('/auth/otp', { phone: newPhone() }),
    503,
    'sms_unavailable',
  );
  const [logged] = await eventually(() =>
    bayana.server.output().match(/refused .*/),
  );
  assert.doesNotMatch(logged, /\d/);
});
