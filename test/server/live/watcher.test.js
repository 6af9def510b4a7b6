import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Socket } from 'node:net';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import { createSeats } from '../../../server/live/seats.js';
import { Watcher } from '../../../server/live/watcher.js';

async function connect(context, clientOptions) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(
    `ws://127.0.0.1:${server.address().port}`,
    clientOptions,
  );
  const [[socket]] = await Promise.all([
    once(server, 'connection'),
    once(client, 'open'),
  ]);
  context.after(() => {
    client.terminate();
    server.close();
  });
  return {
    client,
    socket,
    watcher: new Watcher(socket, {
      leave() {},
      heartbeat: () => Buffer.from('{}'),
    }),
  };
}

test('a reader that has stopped is dropped, with little buffered for it', async context => {
  const { client, socket, watcher } = await connect(context);
  client.pause();
  const frame = Buffer.alloc(3000, ' ');
  while (socket.readyState === WebSocket.OPEN) {
    assert.ok(socket.bufferedAmount < 300_000);
    watcher.send(frame);
    await nextTurn();
  }
});

test('a socket that answers pings stays, and one that does not is dropped', async context => {
  const alive = await connect(context);
  alive.watcher.ping();
  await once(alive.socket, 'pong');
  alive.watcher.ping();
  assert.equal(alive.socket.readyState, WebSocket.OPEN);

  const dead = await connect(context, { autoPong: false });
  dead.watcher.ping();
  dead.watcher.ping();
  assert.notEqual(dead.socket.readyState, WebSocket.OPEN);
});

test('a socket that floods the server is dropped', async context => {
  const { client } = await connect(context);
  for (let sent = 0; sent < 100; sent += 1) client.send('?');
  assert.deepEqual((await once(client, 'close'))[0], 1006);
});

test('one address can hold half of the seats, and gets each back when its socket closes', () => {
  const seats = createSeats({ TRUST_PROXY: 1 }, 4);
  const requests = ['a', 'a', 'a', 'b', 'c', 'd'].map(client => ({
    headers: { 'x-forwarded-for': client },
    socket: new Socket(),
  }));
  assert.deepEqual(requests.map(seats.take), [
    true,
    true,
    false,
    true,
    true,
    false,
  ]);
  requests[0].socket.emit('close');
  assert.equal(seats.take(requests[2]), true);
});
