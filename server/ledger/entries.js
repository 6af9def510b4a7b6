import { ENTRY_FIELDS } from '#core/ledger/chain.js';
import { walk } from '../db/index.js';

/** A campaign's entries, up to the totals in hand, so that the two always agree. */
export const entriesOf = (db, campaign) =>
  db('entries')
    .where({ campaignId: campaign.id })
    .where('seq', '<=', campaign.seq)
    .select(ENTRY_FIELDS);

/** Yields a campaign's whole ledger in pages, oldest first. */
export const walkEntries = (db, campaign) =>
  walk(entriesOf(db, campaign), 'seq');

export const findEntry = (db, hash) =>
  db('entries').where({ hash: hash.toLowerCase() }).first(ENTRY_FIELDS);
