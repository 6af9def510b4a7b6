import { api, dropFromList, listQuery, recordQuery, refresh } from '../api';

const RECHECK_POLL_MS = 4000;

// Other staff work on the same queues, so what was loaded a moment ago may be gone.
const ALWAYS_RELOAD = { staleTime: 0 };

export const queueCountsQuery = () => ({
  ...recordQuery('/staff/queue/counts'),
  ...ALWAYS_RELOAD,
});

export const queueQuery = type => ({
  ...listQuery('/staff/queue', { type }),
  ...ALWAYS_RELOAD,
});

export const paymentsQuery = q => ({
  ...listQuery('/staff/payments', { q }),
  ...ALWAYS_RELOAD,
  enabled: q !== '',
  refetchInterval: ({ state }) =>
    state.data?.pages[0].items.some(payment => payment.recheckAt) &&
    RECHECK_POLL_MS,
});

// After a refusal too, which means that the screen was out of date.
const postAsStaff = (path, body, onDone) =>
  api
    .post(`/staff/${path}`, body)
    .then(onDone)
    .finally(() => {
      refresh('/staff', '/campaigns', '/orgs');
    });

/** `updatedAt` makes the server refuse if the item was edited while the reviewer read it. */
export const decide = (type, { id, updatedAt }, decision, reason) =>
  postAsStaff('reviews', { type, id, updatedAt, decision, reason }, () =>
    dropFromList(queueQuery(type), id),
  );

export const recheckPayment = reference =>
  postAsStaff(`payments/${reference}/recheck`);

export const settleRemainder = campaignId =>
  postAsStaff('settlements', { campaignId });

export const findCampaignByCode = code =>
  api.get(`/campaigns/by-code/${encodeURIComponent(code.replace(/ /g, ''))}`);
