import { z } from 'zod';
import { refusal } from './errors.js';
import { orLeftOut } from './validation.js';

const badCursor = refusal(400, 'malformed', {
  en: 'This cursor did not come from this list.',
  sw: 'Alama hii ya ukurasa haitoki kwenye orodha hii.',
});

export const pageLimit = ({ usual, most }) =>
  orLeftOut(
    z
      .string()
      .regex(/^[1-9]\d*$/)
      .transform(limit => Math.min(Number(limit), most)),
    usual,
  );

export const LARGEST_PAGE = 100;

/** The query fields of a paged list. */
export const paging = {
  cursor: z.string().optional(),
  limit: pageLimit({ usual: 20, most: LARGEST_PAGE }),
};

export const wholeList = items => ({ items, nextCursor: null });

export const emptyPage = () => wholeList([]);

export const encodeCursor = numbers =>
  Buffer.from(`at:${numbers.join()}`).toString('base64url');

export function decodeCursor(cursor, fewest, most = fewest) {
  const numbers = Buffer.from(cursor, 'base64url')
    .toString()
    .slice(3)
    .split(',')
    .map(Number);
  if (
    numbers.length < fewest ||
    numbers.length > most ||
    !numbers.every(Number.isSafeInteger) ||
    encodeCursor(numbers) !== cursor
  ) {
    throw badCursor();
  }
  return numbers;
}

/**
 * One page of a query. The cursor holds the last row's place, so rows added meanwhile are neither
 * skipped nor repeated.
 *
 * @param {{by?: string, order?: 'asc' | 'desc', present?: Function}} options `by` names a selected
 *   integer column that is unique in the list
 */
export async function readPage(
  query,
  { cursor, limit },
  { by = 'serial', order = 'desc', present = row => row } = {},
) {
  if (cursor)
    query.where(by, order === 'desc' ? '<' : '>', decodeCursor(cursor, 1)[0]);
  const rows = await query.orderBy(by, order).limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map(row => present(row)),
    nextCursor: last && encodeCursor([last[by.split('.').at(-1)]]),
  };
}
