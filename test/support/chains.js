import { nextEntry } from '#core/ledger/chain.js';
import { EMPTY_HEAD } from '#core/ledger/totals.js';
import { sha256 } from '../../server/sha256.js';

export const AT = '2027-01-07T09:30:00.000Z';

/** The ledger of campaign `c`, from `[type, amountTzs, at?]` movements. */
export function chainOf(movements) {
  let last = EMPTY_HEAD;
  return movements.map(([type, amountTzs, at = AT]) => {
    const movement = { campaignId: 'c', type, amountTzs, ref: 'r', at };
    return (last = nextEntry(last, movement, sha256));
  });
}
