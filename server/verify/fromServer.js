import { createHash } from 'node:crypto';
import { Agent, fetch, RetryAgent } from 'undici';
import { z } from 'zod';
import { formatNumber } from '#core/money.js';
import { showProgress } from '../cli/index.js';
import { CannotCheck } from './CannotCheck.js';

const ADDRESS =
  /^([^?#]+)\/(c|r|campaigns)\/([\w-]+)(?:\/(?:ledger(?:\.csv)?)?)?(?:[?#].*)?$/;
const TAKEN_DOWN = 410;

const id = z.string().regex(/^[\w-]+$/);
const totals = z.looseObject({ seq: z.int(), hash: z.string() });
const SHAPES = {
  campaign: totals.extend({ id }),
  entry: z.looseObject({ campaignId: id }),
  receipt: z.object({ fileKey: id, spentTzs: z.number() }),
  page: z.object({
    items: z.array(z.looseObject({})),
    nextCursor: z.string().nullable(),
    totals,
  }),
};

function connect(base) {
  // A busy server says how long to wait.
  const dispatcher = new RetryAgent(new Agent(), {
    statusCodes: [429, 503],
    errorCodes: ['ECONNRESET', 'UND_ERR_SOCKET'],
  });
  const get = (route, read) =>
    fetch(base + route, { dispatcher })
      .then(read)
      .catch(error => {
        throw new CannotCheck(
          `${base}${route}: ${error.cause?.message || error.cause?.code || error.message}`,
        );
      });
  const requireOk = ({ ok, status }) => {
    if (status === 404)
      throw new Error('not found, or not public. Check the address.');
    if (!ok) throw new Error(`the server answered ${status}.`);
  };

  return {
    json: (route, shape) =>
      get(route, async response => {
        requireOk(response);
        const { data } = shape.safeParse(
          await response.json().catch(() => null),
        );
        if (!data)
          throw new Error('the answer is not that of a Bayana server.');
        return data;
      }),

    file: key =>
      get(`/media/${key}`, async response => {
        const hash = createHash('sha256');
        for await (const chunk of response.body) hash.update(chunk);
        if (![404, TAKEN_DOWN].includes(response.status)) requireOk(response);
        return { status: response.status, digest: hash.digest('hex') };
      }),
  };
}

async function checkFiles(server, receiptEntries) {
  const advance = showProgress('receipt files');
  const notes = [];
  for (const { seq, ref, amountTzs, fileSha256 } of receiptEntries) {
    const { fileKey, spentTzs } = await server.json(
      `/receipts/${encodeURIComponent(ref)}`,
      SHAPES.receipt,
    );
    if (spentTzs !== amountTzs)
      return { fault: { kind: 'receipt_misstated', seq } };
    const { status, digest } = await server.file(fileKey);
    if (status === TAKEN_DOWN)
      notes.push(`The receipt file of seq ${seq} was taken down by staff.`);
    else if (digest !== fileSha256)
      return {
        fault: { kind: status === 404 ? 'file_missing' : 'file_swapped', seq },
      };
    advance(1);
  }
  const matching = formatNumber(receiptEntries.length - notes.length);
  return {
    notes: [`Receipt files that match their entries: ${matching}.`, ...notes],
  };
}

/** A running server as a source for the check, from a campaign's or an entry's address. */
export async function openServer(address) {
  const [, base, kind, key] = ADDRESS.exec(address) ?? [];
  if (!base)
    throw new CannotCheck(
      'The address should end in /c/CODE, /r/HASH or /campaigns/ID.',
    );

  const server = connect(base);
  const entry =
    kind === 'r' && (await server.json(`/entries/${key}`, SHAPES.entry));
  const route = kind === 'c' ? `by-code/${key}` : (entry.campaignId ?? key);
  const campaign = await server.json(`/campaigns/${route}`, SHAPES.campaign);
  const receiptEntries = [];

  return {
    campaignId: campaign.id,
    claims: [campaign],
    marks: entry ? [{ seq: entry.seq, hash: key.toLowerCase() }] : [],

    async readPage(after) {
      const page = await server.json(
        `/campaigns/${campaign.id}/ledger?limit=1000&after=${after}`,
        SHAPES.page,
      );
      receiptEntries.push(
        ...page.items.filter(({ type }) => type === 'receipt'),
      );
      return page;
    },

    finish: fault => (fault ? {} : checkFiles(server, receiptEntries)),
  };
}
