import { z } from 'zod';
import { wasApproved } from '#core/campaigns.js';
import * as rules from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import { write } from '../db/index.js';
import {
  field,
  fields,
  flag,
  holdAccount,
  orLeftOut,
  paging,
  withStatus,
} from '../http/index.js';
import { findOwnCampaign, isPastEndDate } from './access.js';
import { readDetail, replyWithDetail } from './detail.js';
import { createCampaign, editCampaign, submitCampaign } from './editing.js';
import { listActive, listFeed, listOwn } from './lists.js';
import { closeCampaign, pauseCampaign, resumeCampaign } from './running.js';

const campaignBody = z.object({
  // How far ahead the end must be depends on the campaign's status, so the handlers judge that.
  ...fields({ ...rules.campaignFields, endDate: rules.date }),
  photoKeys: orLeftOut(
    z
      .array(field(rules.id))
      .max(LIMITS.campaignPhotos)
      .overwrite(keys => [...new Set(keys)]),
  ),
});

/** A route on which the owner does `change(trx, campaign, body)`, and gets the campaign back. */
const ownersRoute = ({ change, ...route }) => ({
  method: 'post',
  access: 'user',
  ...route,
  async handle({ params, body, user }, services) {
    await write(services.db, async trx => {
      await holdAccount(trx, user);
      const campaign = await findOwnCampaign(trx, params.id, user);
      const hasEnded = wasApproved(campaign.status) && isPastEndDate(campaign);
      await change(
        trx,
        hasEnded ? { ...campaign, status: 'ended' } : campaign,
        body,
      );
    });
    return readDetail(services, params.id, user);
  },
});

export const routes = [
  {
    method: 'get',
    path: '/campaigns',
    summary:
      'Active campaigns: the newest first, or those with the most donors this week',
    access: 'public',
    query: z.object({
      ...paging,
      ...fields({
        category: rules.optional(rules.category),
        region: rules.optional(rules.region),
        orgId: rules.optional(rules.id),
        q: rules.search,
      }),
      featured: orLeftOut(flag),
    }),
    handle: ({ query }, services) => listActive(services, query),
  },
  {
    method: 'get',
    path: '/campaigns/:id',
    summary: 'A campaign, with its totals and newest donations',
    access: 'optional',
    handle: ({ params, user }, services) =>
      replyWithDetail(services, 'id', params.id, user),
  },
  {
    method: 'get',
    path: '/campaigns/by-code/:code',
    summary: 'A campaign, by the short code in its link',
    access: 'optional',
    handle: ({ params, user }, services) =>
      replyWithDetail(services, 'code', params.code.toUpperCase(), user),
  },
  {
    method: 'get',
    path: '/campaigns/:id/donations',
    summary: "A campaign's feed; its owner also gets the messages",
    access: 'optional',
    query: z.object(paging),
    handle: ({ params, query, user }, services) =>
      listFeed(services, params.id, query, user),
  },
  {
    method: 'get',
    path: '/me/campaigns',
    summary: 'Your campaigns, in every status',
    access: 'user',
    query: z.object(paging),
    handle: ({ query, user }, services) => listOwn(services, query, user),
  },
  {
    method: 'post',
    path: '/campaigns',
    summary: 'Send a new campaign for review, or keep it as a draft',
    access: 'user',
    body: campaignBody.extend({ draft: orLeftOut(z.boolean()) }),
    idempotency: 'optional',
    status: 201,
    async handle(call, services) {
      const { id, isRepeat } = await write(services.db, trx =>
        createCampaign(trx, services.settings, call),
      );
      return withStatus(
        isRepeat ? 200 : 201,
        await readDetail(services, id, call.user),
      );
    },
  },
  ownersRoute({
    method: 'patch',
    path: '/campaigns/:id',
    summary: 'Edit your campaign',
    body: campaignBody.partial(),
    change: editCampaign,
  }),
  ownersRoute({
    path: '/campaigns/:id/submit',
    summary: 'Send a draft or a rejected campaign for review',
    change: submitCampaign,
  }),
  ownersRoute({
    path: '/campaigns/:id/pause',
    summary: 'Stop taking donations for now',
    change: pauseCampaign,
  }),
  ownersRoute({
    path: '/campaigns/:id/resume',
    summary: 'Take donations again',
    change: resumeCampaign,
  }),
  ownersRoute({
    path: '/campaigns/:id/close',
    summary: 'End your campaign for good',
    change: closeCampaign,
  }),
];
