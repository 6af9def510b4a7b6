import { z } from 'zod';
import {
  category,
  id as key,
  optional,
  orgFields,
  search,
} from '#core/fields.js';
import { write } from '../db/index.js';
import { fields, paging, withStatus } from '../http/index.js';
import { editOrg, registerOrg } from './editing.js';
import { listApproved, listOwn, readProfile } from './reading.js';

const orgBody = z.object(fields({ ...orgFields, logoKey: optional(key) }));

export const routes = [
  {
    method: 'get',
    path: '/orgs',
    summary: 'Approved NGOs',
    access: 'public',
    query: z.object({
      ...paging,
      ...fields({ category: optional(category), q: search }),
    }),
    handle: ({ query }, services) => listApproved(services, query),
  },
  {
    method: 'get',
    path: '/orgs/:id',
    summary: 'An NGO, with its totals and its general campaign',
    access: 'optional',
    handle: ({ params, user }, services) =>
      readProfile(services, params.id, user),
  },
  {
    method: 'get',
    path: '/me/orgs',
    summary: 'Your NGOs, in every status',
    access: 'user',
    query: z.object(paging),
    handle: ({ query, user }, services) => listOwn(services, query, user),
  },
  {
    method: 'post',
    path: '/orgs',
    summary: 'Register an NGO for review',
    access: 'user',
    body: orgBody,
    idempotency: 'optional',
    status: 201,
    async handle(call, services) {
      const { id, isRepeat } = await write(services.db, trx =>
        registerOrg(trx, services.settings, call),
      );
      return withStatus(
        isRepeat ? 200 : 201,
        await readProfile(services, id, call.user),
      );
    },
  },
  {
    method: 'patch',
    path: '/orgs/:id',
    summary:
      'Edit your NGO; a new name or registration number goes back to review',
    access: 'user',
    body: orgBody.partial(),
    async handle({ params, body, user }, services) {
      await write(services.db, trx => editOrg(trx, params.id, user, body));
      return readProfile(services, params.id, user);
    },
  },
];
