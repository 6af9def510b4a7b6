import { addToList, api, listQuery, recordQuery, refresh } from '../api';

// A receipt moves the campaign's totals, its owner's list and every donor's trace.
const refreshSpending = campaignId =>
  refresh(`/campaigns/${campaignId}`, '/me/campaigns', '/donations');

export const updatesQuery = campaignId =>
  listQuery(`/campaigns/${campaignId}/updates`);

export const postUpdate = async (campaignId, body, key) => {
  const update = await api.post(`/campaigns/${campaignId}/updates`, body, {
    headers: { 'Idempotency-Key': key },
  });
  addToList(updatesQuery(campaignId), update);
  refreshSpending(campaignId);
};

export const receiptsQuery = campaignId =>
  listQuery(`/campaigns/${campaignId}/receipts`);

export const receiptQuery = receiptId => recordQuery(`/receipts/${receiptId}`);

/** With `spentTzs`, the same file is entered again at that amount. */
export const voidReceipt = ({ id, campaignId }, { reason, spentTzs }) =>
  // Also after a failure: the reply may be all that was lost, or someone else may have been first.
  api.post(`/receipts/${id}/void`, { reason, spentTzs }).finally(() => {
    refresh(`/receipts/${id}`);
    refreshSpending(campaignId);
  });

export const traceQuery = donationId =>
  recordQuery(`/donations/${donationId}/trace`);

export const donorReceiptPdf = ({ id, receipt }, language) => ({
  route: `/donations/${id}/receipt.pdf?lang=${language}`,
  name: `bayana-${receipt.number}.pdf`,
  mime: 'application/pdf',
});
