/** Each type of entry moves its amount from one account to another. */
export const ENTRY_TYPES = {
  donation: { from: 'donors', to: 'available' },
  'donation.reversed': { from: 'available', to: 'donors' },
  'withdrawal.requested': { from: 'available', to: 'reserved' },
  'withdrawal.released': { from: 'reserved', to: 'available' },
  'withdrawal.reinstated': { from: 'available', to: 'reserved' },
  'withdrawal.paid': { from: 'reserved', to: 'fundraiser' },
  'withdrawal.reversed': { from: 'fundraiser', to: 'available' },
  fee: { from: 'reserved', to: 'fees' },
  'fee.reversed': { from: 'fees', to: 'available' },
  receipt: { from: 'fundraiser', to: 'spent' },
  'receipt.voided': { from: 'spent', to: 'fundraiser' },
};

export const ZERO_HASH = '0'.repeat(64);

/**
 * A ledger's head: its newest entry, and the five sums from which every other total follows.
 * A campaign stores one, and a checker remembers one to go on from.
 */
export const EMPTY_HEAD = Object.freeze({
  seq: 0,
  hash: ZERO_HASH,
  raisedTzs: 0,
  withdrawnTzs: 0,
  feesTzs: 0,
  pendingTzs: 0,
  spentTzs: 0,
});

export const HEAD_FIELDS = Object.keys(EMPTY_HEAD);

/** The head after one more entry. */
export function applyEntry(head, { seq, hash, type, amountTzs }) {
  const { from, to } = ENTRY_TYPES[type];
  const gain = account =>
    (account === to ? amountTzs : 0) - (account === from ? amountTzs : 0);
  return {
    seq,
    hash,
    raisedTzs: head.raisedTzs - gain('donors'),
    withdrawnTzs:
      head.withdrawnTzs + gain('fees') + gain('fundraiser') + gain('spent'),
    feesTzs: head.feesTzs + gain('fees'),
    pendingTzs: head.pendingTzs + gain('reserved'),
    spentTzs: head.spentTzs + gain('spent'),
  };
}

export const availableTzsOf = head =>
  head.raisedTzs - head.withdrawnTzs - head.pendingTzs;

/** Every money total of a head. */
export function totalsOf(head) {
  const { raisedTzs, withdrawnTzs, feesTzs, pendingTzs, spentTzs, seq, hash } =
    head;
  const withFundraiserTzs = withdrawnTzs - feesTzs - spentTzs;
  return {
    raisedTzs,
    withdrawnTzs,
    feesTzs,
    pendingTzs,
    availableTzs: availableTzsOf(head),
    spentTzs,
    undocumentedTzs: Math.max(0, withdrawnTzs - spentTzs),
    awaitingReceiptsTzs: Math.max(0, withFundraiserTzs),
    spentAheadTzs: Math.max(0, -withFundraiserTzs),
    seq,
    hash,
  };
}

/** The totals that someone claims and a replayed head does not bear out. */
export function differingTotals(head, claimed) {
  return Object.entries(totalsOf(head))
    .filter(([field, replayed]) => claimed[field] !== replayed)
    .map(([field, replayed]) => ({ field, replayed, claimed: claimed[field] }));
}
