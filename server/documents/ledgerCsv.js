import { stringify } from 'csv-stringify/sync';
import { ENTRY_FIELDS } from '#core/ledger/chain.js';
import { ledgerPages } from './ledgerPages.js';

const FORMAT = {
  columns: [...ENTRY_FIELDS, 'note', 'url'],
  escape_formulas: true,
  // LibreOffice also splits at a semicolon, after which a formula could begin.
  quoted_match: ';',
};

/** Yields the text of a campaign's `ledger.csv`, a page of entries at a time. */
export async function* ledgerCsv(services, campaign) {
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  yield stringify([], { ...FORMAT, header: true, bom: true });
  for await (const entries of ledgerPages(services, campaign))
    yield stringify(entries, FORMAT);
}
