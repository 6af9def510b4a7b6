import { donationStates } from '#core/states.js';

/* Moves that book nothing. Each changes a row in memory, and leaves one that is past it alone. */

export function markPending(donation, at) {
  if (!donationStates.allows(donation.status, 'pending')) return;
  Object.assign(donation, { status: 'pending', sentAt: at });
}

export function markFailed(donation, at, reason) {
  if (!donationStates.allows(donation.status, 'failed')) return;
  Object.assign(donation, {
    status: 'failed',
    reason,
    failedAt: at,
    expiresAt: null,
    recheckAt: null,
  });
}
