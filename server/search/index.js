import { LANGUAGES, LIMITS } from '#core/limits.js';
import { regionName } from '#core/regions.js';
import { foldForSearch } from '#core/text.js';
import { insertRows } from '../db/index.js';

/*
 * Finds any part of a text, on both databases, with no extension. Every tail of a listed record's
 * text is indexed ("well", "ell", "ll", "l"), so the records that hold a term are one range of that
 * index. A rare or absent term is answered from the range. A common one would make it long, but
 * then the newest records soon fill a page, so those are read instead.
 */

const COMMON_FROM = 250;
const LAST_CHARACTER = '\u{10ffff}';

/** What a record is found by: its title or name, and its region in each language, a line each. */
export function searchTextOf(title, region) {
  const parts = [
    title,
    ...LANGUAGES.map(language => regionName(region, language)),
  ];
  return [...new Set(parts.map(foldForSearch))].join('\n');
}

// Folding can make a text many times longer, and an index entry has a size limit.
const tailFrom = (characters, start) =>
  characters.slice(start, start + LIMITS.search.max).join('');

function tailsOf(searchText) {
  const tails = searchText
    .split('\n')
    .flatMap(line =>
      [...line].map((_, start, characters) => tailFrom(characters, start)),
    );
  return [...new Set(tails)].filter(tail => !tail.startsWith(' '));
}

/** @param {{serial: number, searchText: string}[]} records rows of the table `source` */
export const indexForSearch = (trx, source, records) =>
  insertRows(
    trx,
    'searchTails',
    records.flatMap(({ serial, searchText }) =>
      tailsOf(searchText).map(tail => ({ source, tail, serial })),
    ),
  );

/** Keeps the index to the records that are listed, as one of them changes. */
export async function keepIndexed(trx, source, { before, after, isListed }) {
  const [was, is] = [before, after].map(
    record => isListed(record) && record.searchText,
  );
  if (was === is) return;
  await trx('searchTails').where({ source, serial: after.serial }).delete();
  if (is) await indexForSearch(trx, source, [after]);
}

/**
 * A condition, for Knex's `where`, that keeps the rows of `source` that hold what was typed.
 *
 * @param {number[]} alsoSerials rows that match for some other reason
 */
export async function searchCondition(db, source, typed, alsoSerials = []) {
  const term = foldForSearch(typed);
  const start = tailFrom([...term], 0);
  const range = db('searchTails')
    .where({ source })
    .whereBetween('tail', [start, start + LAST_CHARACTER])
    .orderBy('tail')
    .limit(COMMON_FROM)
    .select('serial');
  // One text is much cheaper to fetch than a row for each.
  const { found } = await db
    .from(range.as('tails'))
    .first(db.raw("string_agg(cast(serial as text), ',') as found"));
  const serials = found?.split(',').map(Number) ?? [];
  const isAmong = list =>
    list.length > 0 ? `"${source}".serial in (${list})` : 'false';

  return query => {
    if (serials.length < COMMON_FROM)
      query.whereRaw(isAmong([...serials, ...alsoSerials]));
    query.whereRaw(`(?? like ? escape '!' or ${isAmong(alsoSerials)})`, [
      `${source}.searchText`,
      `%${term.replace(/[%_!]/g, '!$&')}%`,
    ]);
  };
}
