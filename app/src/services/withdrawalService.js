import { WITHDRAWAL_OPEN } from '#core/states.js';
import { api, listQuery, recordQuery, refresh } from '../api';

const OPEN_POLL_MS = 10_000;

export const isOpenWithdrawal = withdrawal =>
  WITHDRAWAL_OPEN.includes(withdrawal?.status);

export const withdrawalsQuery = campaignId => ({
  ...listQuery(`/campaigns/${campaignId}/withdrawals`),
  // Approving and sending add nothing to the ledger, so no live frame tells of them.
  refetchInterval: ({ state }) =>
    isOpenWithdrawal(state.data?.pages[0].items[0]) && OPEN_POLL_MS,
});

export const quoteQuery = ({ campaignId, walletId, amountTzs }) => ({
  ...recordQuery('/quotes/withdrawal', { campaignId, walletId, amountTzs }),
  enabled: Boolean(walletId && amountTzs),
  gcTime: 0,
  meta: { persist: false },
});

// After a failure too: a refusal means that the screen was out of date, and silence that it may be.
const refreshBalance = campaignId => () => {
  refresh(`/campaigns/${campaignId}`, '/me/campaigns');
};

export const requestWithdrawal = (request, idempotencyKey) =>
  api
    .post('/withdrawals', request, {
      headers: { 'Idempotency-Key': idempotencyKey },
    })
    .catch(error => {
      refresh('/quotes', '/wallets');
      throw error;
    })
    .finally(refreshBalance(request.campaignId));

export const cancelWithdrawal = ({ id, campaignId }) =>
  api.post(`/withdrawals/${id}/cancel`).finally(refreshBalance(campaignId));
