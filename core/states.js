/** @param {Record<string, string[]>} moves each status, and those that may follow it */
const machine = moves => ({
  statuses: Object.keys(moves),
  allows: (from, to) => moves[from].includes(to),
  sourcesOf: to => Object.keys(moves).filter(from => moves[from].includes(to)),
});

export const campaignStates = machine({
  draft: ['pending_review'],
  pending_review: ['active', 'rejected'],
  rejected: ['pending_review'],
  active: ['paused', 'ended'],
  paused: ['active', 'ended'],
  ended: [],
});

// Money that moved is always booked, so a success may follow a failure or an expiry.
// A reversal can overtake the success that it undoes, and is final.
export const donationStates = machine({
  initiated: ['pending', 'succeeded', 'failed', 'expired', 'reversed'],
  pending: ['succeeded', 'failed', 'expired', 'reversed'],
  failed: ['succeeded', 'reversed'],
  expired: ['succeeded', 'reversed'],
  succeeded: ['reversed'],
  reversed: [],
});

// A paid payout fails when it is reversed, and a failed one can turn out paid.
export const withdrawalStates = machine({
  requested: ['approved', 'rejected'],
  approved: ['processing', 'rejected'],
  processing: ['paid', 'failed'],
  paid: ['failed'],
  failed: ['paid'],
  rejected: [],
});

export const DONATION_IN_FLIGHT = ['initiated', 'pending'];

/** While a withdrawal is in one of these, its amount is reserved. */
export const WITHDRAWAL_OPEN = ['requested', 'approved', 'processing'];
