import { strangersView } from '../campaigns/index.js';
import { findEntry } from '../ledger/index.js';

/** For each entry that a later one can undo, where the time of that is kept. */
const UNDONE_AT = {
  donation: ['donations', 'reversedAt'],
  receipt: ['receipts', 'voidedAt'],
  'withdrawal.paid': ['withdrawals', 'reversedAt'],
  fee: ['withdrawals', 'reversedAt'],
};

async function undoneAtOf(db, { type, ref }) {
  if (!UNDONE_AT[type]) return null;
  const [table, column] = UNDONE_AT[type];
  const [undoneAt] = await db(table).where({ id: ref }).pluck(column);
  return undoneAt;
}

/** What `/r/:hash` shows. An entry always answers, whatever has become of its campaign. */
export async function readEntryPage({ db }, { hash }) {
  const entry = await findEntry(db, hash);
  if (!entry) return null;

  const campaign = await db('campaigns')
    .where({ id: entry.campaignId })
    .first('code', 'title', 'status', 'hiddenAt');
  const strangers = strangersView(campaign);
  return {
    view: 'entry',
    entry,
    undoneAt: await undoneAtOf(db, entry),
    code: campaign.code,
    campaignTitle: strangers === 'full' ? campaign.title : null,
    hasPage: Boolean(strangers),
  };
}
