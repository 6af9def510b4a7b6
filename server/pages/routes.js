import { z } from 'zod';
import { LANGUAGES } from '#core/limits.js';
import { createSharedReads } from '../db/index.js';
import { wholeNumber } from '../http/index.js';
import { perServer } from '../perServer.js';
import { assetRoute } from './assets.js';
import { LISTS, readCampaignPage } from './campaignPage.js';
import { readEntryPage } from './entryPage.js';
import { render } from './render.js';

// Chats mangle links, and a page should open all the same.
const ifReadable = schema => schema.optional().catch(undefined);
const lang = ifReadable(z.enum(LANGUAGES));

const sharedReads = perServer(createSharedReads);

/** A route for a page. A crowd that opens the same link shares one reading of it. */
const pageRoute = ({ subject, read, ...route }) => ({
  ...route,
  method: 'get',
  access: 'public',
  produces: 'text/html',
  async handle({ params, query, language, res }, services) {
    const asked = { ...params, ...query, lang: query.lang ?? language };
    const { status, html } = await sharedReads(services)(
      JSON.stringify(asked),
      async () => {
        const found = await read(services, asked);
        const { view, ...content } = found ?? { view: 'missing', subject };
        return {
          status: found ? 200 : 404,
          html: render(services.settings, asked.lang, view, content),
        };
      },
    );
    res.set({ 'Cache-Control': 'no-cache', 'Content-Language': asked.lang });
    res.vary('Accept-Language').status(status).send(html);
  },
});

export const routes = [
  pageRoute({
    path: '/c/:code',
    summary: "A campaign's web page, with its ledger and receipts",
    query: z.object({
      lang,
      list: ifReadable(z.enum(Object.keys(LISTS))),
      before: ifReadable(wholeNumber),
    }),
    subject: 'campaign',
    read: readCampaignPage,
  }),
  pageRoute({
    path: '/r/:hash',
    summary: "One entry's web page, which a receipt's QR code opens",
    query: z.object({ lang }),
    subject: 'entry',
    read: readEntryPage,
  }),
  assetRoute,
];
