import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { ENTRY_FIELDS } from '#core/ledger/chain.js';
import { ENTRY_TYPES } from '#core/ledger/totals.js';
import { tidyLine } from '#core/text.js';
import { CannotCheck } from './CannotCheck.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;

const columnName = cell => cell.toLowerCase().replace(/[^a-z\d]/g, '');

async function* recordsOf(file, options) {
  const parser = parse({
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: 100_000,
    ...options,
  });
  // Counted here, since the parser's own `info` costs more than the parsing.
  let line = 0;
  try {
    // A failure of either stream is thrown here.
    const records = pipeline(createReadStream(file), parser, () => {});
    for await (const record of records) {
      line += record.join().split(/\r\n|[\r\n]/).length;
      yield { record, line };
    }
  } catch (error) {
    throw new CannotCheck(
      error.code === 'ENOENT'
        ? `There is no file ${file}. An address starts with https://.`
        : `${file} cannot be read as CSV: ${error.message}`,
    );
  }
}

/** A spreadsheet chooses its own delimiter, and people add titles and move columns. */
async function findHeader(file) {
  let fewestMissing = ENTRY_FIELDS;
  for (const delimiter of DELIMITERS) {
    const start = recordsOf(file, {
      delimiter,
      quote: false,
      to_line: HEADER_WITHIN_LINES,
    });
    for await (const { record, line } of start) {
      const names = record.map(columnName);
      const columns = ENTRY_FIELDS.map(field =>
        names.indexOf(columnName(field)),
      );
      const missing = ENTRY_FIELDS.filter(
        (_field, index) => columns[index] < 0,
      );
      if (missing.length === 0) return { delimiter, columns, headerLine: line };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  throw new CannotCheck(
    `${file} has no column named ${fewestMissing.join(', ')}. Give the campaign's ledger.csv, saved as CSV.`,
  );
}

/** Yields `{line, cells}` for each row that holds an entry, with the cells by field. */
export async function* entryRowsOf(file) {
  const { delimiter, columns, headerLine } = await findHeader(file);
  for await (const { record, line } of recordsOf(file, { delimiter })) {
    const cells = Object.fromEntries(
      ENTRY_FIELDS.map((field, index) => [
        field,
        tidyLine(record[columns[index]] ?? ''),
      ]),
    );
    // Blank rows, sums, remarks and repeated headers have neither of these.
    const isEntry =
      Object.hasOwn(ENTRY_TYPES, cells.type) || cells.hash.length === 64;
    if (isEntry && line > headerLine) yield { line, cells };
  }
}
