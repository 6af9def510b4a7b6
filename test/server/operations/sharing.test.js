import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  createBatcher,
  createSharedReads,
  Overloaded,
} from '../../../server/db/index.js';
import { eventually } from '../../support/eventually.js';

test('items that arrive together share a batch, and a bad one fails alone', async () => {
  const sizes = [];
  const add = createBatcher(async items => {
    sizes.push(items.length);
    if (items.includes(3)) throw new Error('bad item');
    return items.map(item => item * 10);
  });
  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(add));
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.message),
    [10, 20, 'bad item', 40, 50],
  );
  assert.equal(sizes[0], 5);
});

test('requests that each open a connection still share a batch and a read', async t => {
  t.mock.method(performance, 'now', () => 0);
  const addToBatch = createBatcher(async items =>
    items.map(() => items.length),
  );
  const share = createSharedReads();
  let loads = 0;
  const answers = [];
  const server = createServer(socket => {
    socket.end();
    answers.push(Promise.all([addToBatch(), share('key', () => ++loads)]));
  });
  t.after(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  await Promise.all(
    Array.from({ length: 20 }, () =>
      once(connect(server.address().port, '127.0.0.1'), 'close'),
    ),
  );
  assert.deepEqual(await Promise.all(answers), Array(20).fill([20, 1]));
});

test('a trickle on a busy process does not hold up its first item', async t => {
  let turns = 0;
  t.mock.method(performance, 'now', () => turns * 10);
  const add = createBatcher(async items => items.map(() => turns));
  const ranAt = [];
  for (; turns < 50; turns += 1) {
    ranAt.push(add());
    await nextTurn();
  }
  assert.equal(await ranAt[0], 3);
});

test('a full queue refuses at once', async () => {
  const add = createBatcher(async items => items, { maxWaiting: 2 });
  const taken = [add(1), add(2)];
  await assert.rejects(add(3), Overloaded);
  assert.deepEqual(await Promise.all(taken), [1, 2]);
});

test('a read is shared only with requests that came before it began', async () => {
  const share = createSharedReads();
  const loads = [];
  const read = () =>
    share('key', () => new Promise(resolve => loads.push(resolve)));

  const early = [read(), read()];
  await eventually(() => loads.length === 1);
  const late = [read(), read()];
  loads[0]('before the write');
  await eventually(() => loads.length === 2);
  loads[1]('after the write');
  assert.deepEqual(await Promise.all([...early, ...late]), [
    'before the write',
    'before the write',
    'after the write',
    'after the write',
  ]);
});
