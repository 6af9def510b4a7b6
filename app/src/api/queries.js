import { MINUTE_MS } from '#core/dates.js';
import { exchange } from './client';
import { queryClient } from './queryClient';

const segmentsOf = path => path.split('/').filter(Boolean);

const withoutBlanks = params =>
  Object.fromEntries(
    Object.entries(params).filter(([, value]) => (value ?? '') !== ''),
  );

/** Each answer keeps its ETag, so asking again costs only headers while nothing has changed. */
const revalidate = async (url, params, known) => {
  const response = await exchange({
    url,
    params,
    headers: known?.etag ? { 'If-None-Match': known.etag } : {},
  });
  return response.status === 304
    ? known
    : { ...response.data, etag: response.headers.etag };
};

/** Options for `useQuery`. A query's key is its path, segment by segment, and then its parameters. */
export const recordQuery = (path, params = {}) => {
  const record = withoutBlanks(params);
  return {
    queryKey: [...segmentsOf(path), { record }],
    queryFn: ({ client, queryKey }) =>
      revalidate(path, record, client.getQueryData(queryKey)),
  };
};

/** Options for `useInfiniteQuery`, over a route that answers `{items, nextCursor}`. */
export const listQuery = (path, params = {}, cursorName = 'cursor') => {
  const list = withoutBlanks(params);
  return {
    queryKey: [...segmentsOf(path), { list }],
    queryFn: ({ client, queryKey, pageParam }) => {
      const known = client.getQueryData(queryKey);
      return revalidate(
        path,
        { ...list, ...withoutBlanks({ [cursorName]: pageParam }) },
        known?.pages[known.pageParams.indexOf(pageParam)],
      );
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    // Half-typed searches would crowd out what is worth having offline.
    ...(list.q && { gcTime: MINUTE_MS, meta: { persist: false } }),
  };
};

export const itemsOf = query =>
  query.data?.pages.flatMap(page => page.items) ?? [];

// On a slow line a reload takes seconds, in which the list would seem to have lost the change.
const editList = ({ queryKey }, edit) =>
  queryClient.setQueryData(
    queryKey,
    list =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          etag: undefined,
          items: edit(page.items, index),
        })),
      },
  );

export const dropFromList = (query, id) =>
  editList(query, items => items.filter(item => item.id !== id));

export const addToList = (query, record) => {
  dropFromList(query, record.id);
  editList(query, (items, page) => (page === 0 ? [record, ...items] : items));
};

/** Reloads what is on screen under these paths, and marks the rest as out of date. */
export const refresh = (...paths) =>
  Promise.all(
    paths.map(path =>
      queryClient.invalidateQueries({ queryKey: segmentsOf(path) }),
    ),
  );
