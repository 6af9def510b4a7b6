import { z } from 'zod';
import { text } from '#core/fields.js';
import { errors, field, paging } from '../http/index.js';
import { requestRecheck } from './rechecks.js';
import { searchPayments, tidyReference } from './search.js';

export const staffRoutes = [
  {
    method: 'get',
    path: '/staff/payments',
    summary:
      "Finds payments by phone, reference, the provider's reference or receipt number",
    access: 'staff',
    query: z.object({ ...paging, q: field(text({ min: 1, max: 200 })) }),
    handle: ({ query }, services) => searchPayments(services, query),
  },
  {
    method: 'post',
    path: '/staff/payments/:reference/recheck',
    summary: 'Asks the aggregator about a payment again',
    access: 'staff',
    status: 202,
    async handle({ params }, { db }) {
      const reference = tidyReference(params.reference);
      if (!(await requestRecheck(db, reference))) throw errors.notFound();
      return { reference };
    },
  },
];
