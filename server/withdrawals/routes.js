import { z } from 'zod';
import { amount, id, optional, withdrawalFields } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import { findOwnCampaign } from '../campaigns/index.js';
import {
  field,
  fields,
  paging,
  readPage,
  wholeNumber,
  withStatus,
} from '../http/index.js';
import { presentWithdrawal } from './present.js';
import {
  findOwnWithdrawal,
  readWithdrawal,
  withdrawalsWithWallet,
} from './queries.js';
import { findOwnersWallet, quoteWithdrawal } from './quote.js';
import { settleRemainder } from './remainder.js';
import { requestWithdrawal } from './request.js';
import { cancelWithdrawal } from './review.js';

const request = { campaignId: field(id), ...fields(withdrawalFields) };

export const routes = [
  {
    method: 'get',
    path: '/quotes/withdrawal',
    summary:
      "The fee on a withdrawal, cut to the most that the wallet's network allows",
    access: 'user',
    query: z.object({
      ...request,
      amountTzs: wholeNumber.pipe(request.amountTzs),
    }),
    async handle({ query, user }, services) {
      const campaign = await findOwnCampaign(
        services.db,
        query.campaignId,
        user,
        { orStaff: true },
      );
      const wallet = await findOwnersWallet(
        services.db,
        campaign,
        query.walletId,
      );
      return quoteWithdrawal(services, wallet, query.amountTzs);
    },
  },
  {
    method: 'post',
    path: '/withdrawals',
    summary: 'Reserves an amount, and asks staff to approve paying it out',
    access: 'user',
    status: 201,
    idempotency: 'optional',
    body: z.object({
      ...request,
      feeTzs: field(optional(amount({ ...LIMITS.withdrawalTzs, min: 0 }))),
    }),
    async handle({ user, body, idempotency }, services) {
      const made = await requestWithdrawal(services, user, body, idempotency);
      return withStatus(
        made.isNew ? 201 : 200,
        await readWithdrawal(services.db, made.id),
      );
    },
  },
  {
    method: 'post',
    path: '/withdrawals/:id/cancel',
    summary: 'Takes back a withdrawal that staff have not yet approved',
    access: 'user',
    async handle({ params, user }, { db }) {
      await cancelWithdrawal(db, params.id, user);
      return readWithdrawal(db, params.id);
    },
  },
  {
    method: 'get',
    path: '/withdrawals/:id',
    summary: 'A withdrawal',
    access: 'user',
    handle: async ({ params, user }, { db }) =>
      presentWithdrawal(await findOwnWithdrawal(db, params.id, user)),
  },
  {
    method: 'get',
    path: '/campaigns/:id/withdrawals',
    summary: "A campaign's withdrawals",
    access: 'user',
    query: z.object(paging),
    async handle({ params, query, user }, { db }) {
      const campaign = await findOwnCampaign(db, params.id, user, {
        orStaff: true,
      });
      return readPage(
        withdrawalsWithWallet(db).where({ campaignId: campaign.id }),
        query,
        {
          by: 'withdrawals.serial',
          present: presentWithdrawal,
        },
      );
    },
  },
  {
    method: 'post',
    path: '/staff/settlements',
    summary: "Pays out an ended campaign's small remainder, free of fee",
    access: 'staff',
    status: 201,
    body: z.object({ campaignId: field(id) }),
    handle: async ({ user, body }, services) =>
      readWithdrawal(
        services.db,
        await settleRemainder(services, user, body.campaignId),
      ),
  },
];
