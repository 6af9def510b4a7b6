import { setImmediate as nextTurn } from 'node:timers/promises';
import { walkEntries } from '../ledger/index.js';
import { withReceiptNotes } from '../updates/index.js';

/** Yields a whole ledger in pages, with its receipts' notes, and lets credits in between them. */
export async function* ledgerPages({ db, settings }, campaign) {
  for await (const entries of walkEntries(db, campaign)) {
    yield await withReceiptNotes(db, settings, entries);
    await nextTurn();
  }
}
