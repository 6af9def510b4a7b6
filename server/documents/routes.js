import { z } from 'zod';
import { date, oneOf, optional } from '#core/fields.js';
import { LANGUAGES } from '#core/limits.js';
import { findVisibleCampaign } from '../campaigns/index.js';
import { fields, invalid } from '../http/index.js';
import { sendLedgerCsv } from './ledgerCsv.js';
import { printReceipt } from './receipt.js';
import { printStatement } from './statement.js';

const lang = optional(oneOf(LANGUAGES));

const asDownload = (res, name) =>
  res.attachment(`bayana-${name}`).set('Cache-Control', 'no-store');

export const routes = [
  {
    method: 'get',
    path: '/donations/:id/receipt.pdf',
    summary: "A credited donation's receipt, in its donor's language",
    access: 'user',
    query: z.object(fields({ lang })),
    produces: 'application/pdf',
    async handle({ params, query, user, res }, services) {
      const { number, pdf } = await printReceipt(services, {
        donationId: params.id,
        user,
        language: query.lang,
      });
      asDownload(res, `${number}-receipt.pdf`).end(pdf);
    },
  },
  {
    method: 'get',
    path: '/campaigns/:id/ledger.csv',
    summary: "A campaign's whole ledger, with its receipts' notes and links",
    access: 'optional',
    produces: 'text/csv',
    async handle({ params, user, res }, services) {
      const { campaign } = await findVisibleCampaign(
        services.db,
        params.id,
        user,
      );
      asDownload(res, `${campaign.code}-ledger.csv`);
      await sendLedgerCsv(services, campaign, res);
    },
  },
  {
    method: 'get',
    path: '/campaigns/:id/statement.pdf',
    summary: 'A statement for a period, with opening and closing balances',
    access: 'optional',
    query: z.object(fields({ from: optional(date), to: optional(date), lang })),
    produces: 'application/pdf',
    async handle({ params, query, user, language, res }, services) {
      const { from, to } = query;
      if (from && to && to < from)
        throw invalid({ to: { code: 'date_order' } });
      const { campaign, view } = await findVisibleCampaign(
        services.db,
        params.id,
        user,
      );
      const pdf = await printStatement(services, {
        id: campaign.id,
        view,
        from,
        to,
        language: query.lang ?? language,
      });
      asDownload(res, `${campaign.code}-statement.pdf`).end(pdf);
    },
  },
];
