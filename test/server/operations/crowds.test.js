import assert from 'node:assert/strict';
import { duplexPair } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { createApp, createHttpServer } from '../../../server/http/index.js';

/** Asks for a route of each given access, and notes which began in each turn of the event loop. */
async function askAtOnce(accesses) {
  const turns = [[]];
  const routes = ['machine', 'public'].map(access => ({
    method: 'get',
    path: `/${access}`,
    access,
    status: 204,
    handle() {
      if (turns.at(-1).push(access) === 1) setImmediate(() => turns.push([]));
    },
  }));
  const { app } = createApp(
    { settings: { REQUESTS_PER_MIN: 10_000 } },
    { routes, onAnswered() {} },
  );

  // Not TCP, which would deliver the crowd in pieces of its own choosing.
  const [client, socket] = duplexPair();
  createHttpServer(app).emit('connection', socket);
  const heads = accesses.map(path => `GET /${path} HTTP/1.1\r\nhost: a\r\n`);
  client.write(`${heads.join('\r\n')}connection: close\r\n\r\n`);
  const statuses = (await text(client)).match(/(?<=HTTP\/1.1 )\d+/g);
  return { turns, statuses };
}

for (const [access, bound] of [
  ['machine', 64 + 2048],
  ['public', 5000],
]) {
  test(`a flood on a ${access} route leaves turns for other work, and is refused past its bound`, async () => {
    const { turns, statuses } = await askAtOnce(Array(6000).fill(access));

    assert.deepEqual(statuses, Array(6000).fill('204').fill('503', bound));
    assert.equal(turns.flat().length, bound);
    assert.ok(turns.every(begun => begun.length <= 128));
  });
}

test('a webhook does not queue behind a crowd of readers', async () => {
  const { turns, statuses } = await askAtOnce([
    ...Array(6000).fill('public'),
    'machine',
  ]);

  assert.deepEqual(statuses.slice(-2), ['503', '204']);
  assert.ok(turns[0].includes('machine'));
});
