import { dialectOf } from './dialect.js';

/** Tells the watchers of these campaigns, in every process, to look again once `trx` commits. */
export const announce = async (trx, campaignIds) =>
  dialectOf(trx).announce(trx, campaignIds);

/**
 * Calls `onChange(campaignIds)` for each announcement, and `onUnknownChanges()` when some may have
 * been missed. Returns a function that stops listening.
 */
export const listenForChanges = (services, listener) =>
  dialectOf(services.db).listen(services, listener);
