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

/** The query fields of a paged list. */
export const paging = {
  cursor: z.string().optional(),
  limit: pageLimit({ usual: 20, most: 100 }),
};

export const wholeList = items => ({ items, nextCursor: null });

export const emptyPage = () => wholeList([]);

export const encodeCursor = numbers =>
  Buffer.from(`at:${numbers.join()}`).toString('base64url');

export function decodeCursor(cursor, count) {
  const numbers = Buffer.from(cursor, 'base64url')
    .toString()
    .slice(3)
    .split(',')
    .map(Number);
  if (
    numbers.length !== count ||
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
 * @param {{by?: string[], order?: 'asc' | 'desc', present?: Function}} options `by` names selected
 *   integer columns that together are unique
 */
export async function readPage(
  query,
  { cursor, limit },
  { by = ['serial'], order = 'desc', present = row => row } = {},
) {
  if (cursor) {
    const comparison = `(${by.map(() => '??')}) ${order === 'desc' ? '<' : '>'} (${by.map(() => '?')})`;
    query.whereRaw(comparison, [...by, ...decodeCursor(cursor, by.length)]);
  }
  const rows = await query
    .orderBy(by.map(column => ({ column, order })))
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map(row => present(row)),
    nextCursor:
      last && encodeCursor(by.map(column => last[column.split('.').at(-1)])),
  };
}
