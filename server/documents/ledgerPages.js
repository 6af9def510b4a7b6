import { setImmediate as nextTurn } from 'node:timers/promises';
import PQueue from 'p-queue';
import { walkEntries } from '../ledger/index.js';
import { perServer } from '../perServer.js';
import { withReceiptNotes } from '../updates/index.js';

const turnsOf = perServer(() => new PQueue({ concurrency: 1 }));

/**
 * Yields a whole ledger in pages, with its receipts' notes. All readers together get one page at a
 * time, so a credit waits behind one page however many there are.
 */
export async function* ledgerPages(services, campaign) {
  const { db, settings } = services;
  const pages = walkEntries(db, campaign);
  async function readNext() {
    await nextTurn();
    const { value: entries } = await pages.next();
    return entries && withReceiptNotes(db, settings, entries);
  }
  for (let page; (page = await turnsOf(services).add(readNext));) yield page;
}
