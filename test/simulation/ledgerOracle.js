// Written from the ledger's description and not from core/, so that it is a second opinion.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';

const MOVES = {
  donation: 'donors>available',
  'donation.reversed': 'available>donors',
  'withdrawal.requested': 'available>reserved',
  'withdrawal.released': 'reserved>available',
  'withdrawal.reinstated': 'available>reserved',
  'withdrawal.paid': 'reserved>fundraiser',
  'withdrawal.reversed': 'fundraiser>available',
  fee: 'reserved>fees',
  'fee.reversed': 'fees>available',
};

const MAY_OVERDRAW = ['donation.reversed', 'withdrawal.reinstated'];

export const noBalances = () => ({
  donors: 0,
  available: 0,
  reserved: 0,
  fundraiser: 0,
  fees: 0,
});

function post(balances, { type, amountTzs }) {
  const [from, to] = MOVES[type].split('>');
  balances[from] -= amountTzs;
  balances[to] += amountTzs;
  return balances;
}

export const balancesOf = entries => entries.reduce(post, noBalances());

/** Checks a campaign's chain and totals. Gives the refs of the entries that overdrew it. */
export function checkLedger(campaignId, entries, totals) {
  const balances = noBalances();
  const overdrawing = [];
  let head = '0'.repeat(64);

  entries.forEach((entry, index) => {
    const { type, amountTzs, ref, at } = entry;
    const where = `Campaign ${campaignId}, entry ${index + 1} (${type})`;
    head = hash(
      'sha256',
      [head, campaignId, index + 1, type, amountTzs, ref, at, ''].join('|'),
    );
    assert.equal(entry.hash, head, `${where} breaks the chain`);
    assert.ok(
      type !== 'withdrawal.requested' || balances.reserved === 0,
      `${where} opens a second withdrawal`,
    );

    const before = balances.available;
    post(balances, entry);
    if (balances.available < Math.min(0, before)) {
      assert.ok(MAY_OVERDRAW.includes(type), `${where} overdraws it`);
      overdrawing.push(ref);
    }
  });

  assert.deepEqual(totals, {
    ...totals,
    raisedTzs: 0 - balances.donors,
    availableTzs: balances.available,
    pendingTzs: balances.reserved,
    feesTzs: balances.fees,
    withdrawnTzs: balances.fees + balances.fundraiser,
    seq: entries.length,
    hash: head,
  });
  return overdrawing;
}
