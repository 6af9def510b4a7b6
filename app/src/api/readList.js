import { api } from './client';

const LARGEST_PAGE = 100;

/** A paged list read to its end, or until it holds `most` items. */
export const readList = async (path, { params, most = Infinity, signal }) => {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, {
      params: { ...params, cursor, limit: LARGEST_PAGE },
      signal,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < most);
  return { items, isWhole: !cursor };
};
