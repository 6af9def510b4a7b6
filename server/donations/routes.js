import { z } from 'zod';
import { donationFields, id, optional } from '#core/fields.js';
import { findOwnCampaign, presentTotals } from '../campaigns/index.js';
import { snapshot } from '../db/index.js';
import {
  field,
  fields,
  keyRule,
  orLeftOut,
  paging,
  readPage,
  storedKey,
  withStatus,
} from '../http/index.js';
import { donate } from './donate.js';
import { presentDonation } from './present.js';
import { donationsWithCampaign, findOwnDonation } from './queries.js';

async function givingTotals(db, donorId) {
  const totals = await db('donors')
    .where({ donorId })
    .where('donationCount', '>', 0)
    .sum({ givenTzs: 'givenTzs', donationCount: 'donationCount' })
    .count({ campaignCount: '*' })
    .first();
  return {
    ...totals,
    givenTzs: totals.givenTzs ?? 0,
    donationCount: totals.donationCount ?? 0,
  };
}

export const routes = [
  {
    method: 'post',
    path: '/donations',
    summary: "Donates, by sending a payment prompt to the payer's phone",
    access: 'user',
    status: 201,
    idempotency: 'required',
    body: z.object({
      campaignId: field(id),
      ...fields(donationFields),
      anonymous: orLeftOut(z.boolean(), false),
    }),
    async handle({ user, body, idempotency }, services) {
      const { donation, isNew } = await donate(services, user, {
        message: null,
        ...body,
        ...idempotency,
      });
      return withStatus(
        isNew ? 201 : 200,
        presentDonation(services.settings, donation),
      );
    },
  },
  {
    method: 'get',
    path: '/donations/:id',
    summary: 'A donation, with its receipt once it is credited',
    access: 'user',
    handle: async ({ params, user }, { db, settings }) =>
      presentDonation(settings, await findOwnDonation(db, params.id, user)),
  },
  {
    method: 'get',
    path: '/me/donations',
    summary: "The user's donations, with their totals on the first page",
    access: 'user',
    query: z.object({
      ...paging,
      campaignId: field(optional(id)),
      idempotencyKey: field(optional(keyRule)),
    }),
    async handle({ query, user }, { db, settings }) {
      const { campaignId, idempotencyKey } = query;
      const donations = donationsWithCampaign(db).where({
        donorId: user.id,
        ...(campaignId && { campaignId }),
        // After a lost reply, this tells the app what became of a request without prompting anyone.
        ...(idempotencyKey && {
          'donations.idempotencyKey': storedKey(user, idempotencyKey),
        }),
      });
      const page = await readPage(donations, query, {
        by: 'donations.serial',
        present: row => presentDonation(settings, row),
      });
      return query.cursor
        ? page
        : { ...page, totals: await givingTotals(db, user.id) };
    },
  },
  {
    method: 'get',
    path: '/campaigns/:id/dashboard',
    summary:
      'Totals, and the East Africa days that had donations, oldest first',
    access: 'user',
    async handle({ params, user }, { db }) {
      const { id: campaignId } = await findOwnCampaign(db, params.id, user, {
        orStaff: true,
      });
      return snapshot(db, async trx => ({
        totals: presentTotals(
          await trx('campaigns').where({ id: campaignId }).first(),
        ),
        daily: await trx('dailyTotals')
          .where({ campaignId })
          .where('count', '>', 0)
          .orderBy('date')
          .select('date', 'amountTzs', 'count'),
      }));
    },
  },
];
