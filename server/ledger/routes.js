import { z } from 'zod';
import { findVisibleCampaign, presentTotals } from '../campaigns/index.js';
import {
  errors,
  orLeftOut,
  pageLimit,
  paging,
  readPage,
  wholeNumber,
} from '../http/index.js';
import { entriesOf, findEntry } from './entries.js';

export const routes = [
  {
    method: 'get',
    path: '/campaigns/:id/ledger',
    summary: "A campaign's entries, oldest first, with its totals",
    access: 'optional',
    query: z.object({
      ...paging,
      limit: pageLimit({ usual: 20, most: 1000 }),
      after: orLeftOut(wholeNumber, 0),
    }),
    async handle({ params, query, user }, { db }) {
      const { campaign } = await findVisibleCampaign(db, params.id, user);
      const entries = entriesOf(db, campaign);
      // A cursor already lies beyond `after`, and SQLite would seek to only one of the two.
      if (!query.cursor) entries.where('seq', '>', query.after);
      const page = await readPage(entries, query, {
        by: 'seq',
        order: 'asc',
      });
      return { ...page, totals: presentTotals(campaign) };
    },
  },
  {
    method: 'get',
    path: '/entries/:hash',
    summary: 'One entry, whatever has become of its campaign',
    access: 'public',
    async handle({ params }, { db }) {
      const entry = await findEntry(db, params.hash);
      if (!entry) throw errors.notFound();
      return entry;
    },
  },
];
