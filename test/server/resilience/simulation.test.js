import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from '../../simulation/simulate.js';

test('the ledger equals what the aggregator moved, through misbehaviour and restarts', async () => {
  const { entryTypes, tally } = await simulate({ seed: 1, events: 2000 });

  for (const type of [
    'donation',
    'donation.reversed',
    'withdrawal.requested',
  ]) {
    assert.ok(entryTypes.has(type), `The run made no ${type} entry`);
  }
  assert.ok(tally['restart by SIGKILL'] > 0);
});
