import { api } from '../api';
import { readList } from '../api/readList';

const ENTRIES_A_PAGE = 20;

export const readLedger = (campaignId, { after, limit, signal }) =>
  api.get(`/campaigns/${campaignId}/ledger`, {
    params: { after, limit },
    signal,
  });

/** The page that ends at `top`, oldest first. Entries never change, so `known` ones cost no data. */
const readUpTo = async (campaignId, top, known) => {
  const below = Math.max(0, top.seq - ENTRIES_A_PAGE);
  const kept = [];
  for (let seq = below + 1; seq <= top.seq && known.has(seq); seq += 1)
    kept.push(known.get(seq));

  const after = below + kept.length;
  const { items } =
    after < top.seq
      ? await readLedger(campaignId, { after, limit: top.seq - after })
      : { items: [] };
  const isOneChain =
    kept.length === 0 ||
    known.get(after).hash === (items[0]?.prevHash ?? top.hash);
  return isOneChain
    ? [...kept, ...items]
    : readUpTo(campaignId, top, new Map());
};

/** Newest first. The route reads oldest first, but `seq` has no gaps, so any page can be named. */
export const entriesQuery = campaignId => ({
  queryKey: ['campaigns', campaignId, 'ledger'],
  queryFn: async ({ client, queryKey, pageParam }) => {
    const pages = client.getQueryData(queryKey)?.pages ?? [];
    const known = pages.flatMap(page => page.items);
    const entries = await readUpTo(
      campaignId,
      pageParam ?? (await readLedger(campaignId, { limit: 1 })).totals,
      new Map(known.map(entry => [entry.seq, entry])),
    );
    return { items: entries.reverse() };
  },
  initialPageParam: null,
  getNextPageParam: ({ items }) => {
    const oldest = items[items.length - 1];
    return oldest?.seq > 1
      ? { seq: oldest.seq - 1, hash: oldest.prevHash }
      : null;
  },
});

export const readOwnDonationsTo = async (campaignId, signal) =>
  (await readList('/me/donations', { params: { campaignId }, signal })).items;

export const ledgerSheet = ({ id, code }) => ({
  route: `/campaigns/${id}/ledger.csv`,
  name: `bayana-${code}-ledger.csv`,
  mime: 'text/csv',
});

export const statement = ({ id, code }, period) => ({
  route: `/campaigns/${id}/statement.pdf${period ? `?from=${period.from}&to=${period.to}` : ''}`,
  name: `bayana-${code}-statement${period ? `-${period.from}-${period.to}` : ''}.pdf`,
  mime: 'application/pdf',
});
