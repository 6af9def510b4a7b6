import PQueue from 'p-queue';
import { eastAfricaDate } from '#core/dates.js';
import {
  applyEntry,
  availableTzsOf,
  EMPTY_HEAD,
  totalsOf,
} from '#core/ledger/totals.js';
import { shareUrl } from '../campaigns/index.js';
import { now } from '../clock.js';
import { createSharedReads } from '../db/index.js';
import { invalid } from '../http/index.js';
import { perServer } from '../perServer.js';
import { ledgerPages } from './ledgerPages.js';
import { print, printerBusy } from './printer.js';

const MOST_LISTED_SINGLY = 1000;
const MOST_LINES = 3000;
const MOST_WAITING = 64;

const statementsOf = perServer(() => ({
  turns: new PQueue({ concurrency: 1 }),
  shared: createSharedReads(),
}));

/** In an unbroken run of one day's donations and reversals, each of the two takes one line. */
function addMerging(lines, line) {
  const isInRun = ({ type, date }) =>
    type.startsWith('donation') && date === line.date;
  const run = lines.slice(lines.findLastIndex(other => !isInRun(other)) + 1);
  const index = run.findIndex(({ type }) => type === line.type);
  if (index < 0) {
    lines.push({ ...line });
    return;
  }
  const changeTzs = line.balanceTzs - run.at(-1).balanceTzs;
  run[index].count += 1;
  run[index].amountTzs += line.amountTzs;
  for (const later of run.slice(index)) later.balanceTzs += changeTzs;
}

/** The totals at both ends of a period, and the lines between them. */
export async function readPeriod(pages, { from, to }) {
  const singly = [];
  const merged = [];
  let opening = EMPTY_HEAD;
  let closing = EMPTY_HEAD;
  const period = () => ({
    opening: totalsOf(opening),
    closing: totalsOf(closing),
    lines: closing.seq - opening.seq > MOST_LISTED_SINGLY ? merged : singly,
  });

  for await (const entries of pages) {
    for (const entry of entries) {
      const date = eastAfricaDate(entry.at);
      if (to && date > to) return period();
      closing = applyEntry(closing, entry);
      if (from && date < from && merged.length === 0) {
        opening = closing;
        continue;
      }
      const { seq, type, amountTzs, note, url } = entry;
      const line = {
        seq,
        date,
        type,
        amountTzs,
        note,
        url,
        count: 1,
        balanceTzs: availableTzsOf(closing),
      };
      if (singly.length < MOST_LISTED_SINGLY) singly.push(line);
      addMerging(merged, line);
      if (merged.length > MOST_LINES)
        throw invalid({ from: { code: 'period_too_long', max: MOST_LINES } });
    }
  }
  return period();
}

async function makeStatement(services, { id, view, from, to, language }) {
  const campaign = await services.db('campaigns').where({ id }).first();
  return print(services, 'statement', {
    language,
    from,
    to,
    madeAt: now(),
    code: campaign.code,
    title: view === 'full' ? campaign.title : null,
    url: shareUrl(services.settings, campaign),
    ...(await readPeriod(ledgerPages(services, campaign), { from, to })),
  });
}

/** Statements are made one at a time, and people who ask for the same one together share it. */
export function printStatement(services, request) {
  const { turns, shared } = statementsOf(services);
  return shared(JSON.stringify(request), () => {
    if (turns.size >= MOST_WAITING) throw printerBusy();
    return turns.add(() => makeStatement(services, request));
  });
}
