import { z } from 'zod';
import {
  id,
  optional,
  reason,
  receiptFields,
  updateFields,
} from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import { findVisibleCampaign, isOwnerOrStaff } from '../campaigns/index.js';
import {
  emptyPage,
  errors,
  field,
  fields,
  orLeftOut,
  paging,
  readPage,
  withStatus,
} from '../http/index.js';
import { postUpdate } from './post.js';
import {
  findReceipts,
  findUpdates,
  presentReceipt,
  presentUpdates,
  receiptsQuery,
} from './present.js';
import { voidReceipt } from './receipts.js';
import { readTrace } from './trace.js';

const updateBody = z.object({
  ...fields(updateFields),
  photoKeys: orLeftOut(z.array(field(id)).max(LIMITS.updatePhotos), []),
  receipts: orLeftOut(
    z
      .array(z.object(fields({ fileKey: id, ...receiptFields })))
      .max(LIMITS.updateReceipts),
    [],
  ),
});

async function readReceipt({ params, user }, { db, settings }) {
  const [receipt] = (await findReceipts(db, settings, [params.id])).values();
  if (!receipt) throw errors.notFound();
  await findVisibleCampaign(db, receipt.campaignId, user);
  return receipt;
}

export const routes = [
  {
    method: 'get',
    path: '/campaigns/:id/updates',
    summary: "A campaign's updates, with their photos and receipts",
    access: 'optional',
    query: z.object(paging),
    async handle({ params, query, user }, { db, settings }) {
      const { campaign, view } = await findVisibleCampaign(db, params.id, user);
      if (view !== 'full') return emptyPage();
      const updates = db('updates').where({ campaignId: campaign.id });
      if (!isOwnerOrStaff(campaign, user)) updates.where({ hiddenAt: null });
      const page = await readPage(updates, query);
      return { ...page, items: await presentUpdates(db, settings, page.items) };
    },
  },
  {
    method: 'post',
    path: '/campaigns/:id/updates',
    summary: 'Post an update, book its receipts and notify the donors',
    access: 'user',
    body: updateBody,
    idempotency: 'optional',
    status: 201,
    async handle(call, services) {
      const { db, settings } = services;
      const posted = await postUpdate(services, call);
      const [update] = await findUpdates(db, settings, [posted.id]);
      return withStatus(posted.isRepeat ? 200 : 201, update);
    },
  },
  {
    method: 'get',
    path: '/campaigns/:id/receipts',
    summary: "A campaign's receipts, voided ones too",
    access: 'optional',
    query: z.object(paging),
    async handle({ params, query, user }, { db, settings }) {
      const { campaign } = await findVisibleCampaign(db, params.id, user);
      return readPage(
        receiptsQuery(db).where('receipts.campaignId', campaign.id),
        query,
        { by: 'seq', present: row => presentReceipt(settings, row) },
      );
    },
  },
  {
    method: 'get',
    path: '/receipts/:id',
    summary: 'One receipt',
    access: 'optional',
    handle: readReceipt,
  },
  {
    method: 'post',
    path: '/receipts/:id/void',
    summary: 'Void a receipt, or correct its amount, with a public reason',
    access: 'user',
    body: z.object(
      fields({ reason, spentTzs: optional(receiptFields.spentTzs) }),
    ),
    async handle(call, services) {
      await voidReceipt(services, call.params.id, call.user, call.body);
      return readReceipt(call, services);
    },
  },
  {
    method: 'get',
    path: '/donations/:id/trace',
    summary: 'Follow my shilling: the receipts that a donation paid for',
    access: 'user',
    handle: ({ params, user }, services) =>
      readTrace(services, params.id, user),
  },
];
