import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { ENTRY_FIELDS } from '#core/ledger/chain.js';
import { errors } from '../http/index.js';
import { perServer } from '../perServer.js';
import { ledgerPages } from './ledgerPages.js';

// A short ledger is sent at once. A long one holds a page in memory for as long as its reader takes.
const LONG_FROM_ENTRIES = 200;
const MOST_LONG_DOWNLOADS = 64;
const STALLED_AFTER_MS = 60_000;

const longDownloadsOf = perServer(() => new Set());

const FORMAT = {
  columns: [...ENTRY_FIELDS, 'note', 'url'],
  escape_formulas: true,
  // LibreOffice also splits at a semicolon, after which a formula could begin.
  quoted_match: ';',
};

/** Yields the text of a campaign's `ledger.csv`, a page of entries at a time. */
async function* ledgerCsv(services, campaign) {
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  yield stringify([], { ...FORMAT, header: true, bom: true });
  for await (const entries of ledgerPages(services, campaign))
    yield stringify(entries, FORMAT);
}

export async function sendLedgerCsv(services, campaign, res) {
  const longDownloads = longDownloadsOf(services);
  if (campaign.seq >= LONG_FROM_ENTRIES) {
    if (longDownloads.size >= MOST_LONG_DOWNLOADS)
      throw errors.busy({ retryAfterS: 5 });
    longDownloads.add(res);
  }
  try {
    res.setTimeout(STALLED_AFTER_MS);
    await pipeline(ledgerCsv(services, campaign), res);
  } finally {
    longDownloads.delete(res);
  }
}
