import { keyAsSent } from '../http/index.js';
import { coverUrl } from '../media/index.js';

const receiptOf = (settings, { code, seq, hash }) => ({
  number: `${code}-${seq}`,
  seq,
  hash,
  url: `${settings.PUBLIC_URL}/r/${hash}`,
});

/** A row of `donationsWithCampaign`, as its donor and staff see it. */
export const presentDonation = (settings, row) => ({
  id: row.id,
  campaignId: row.campaignId,
  donorId: row.donorId,
  amountTzs: row.amountTzs,
  network: row.network,
  payerPhone: row.payerPhone,
  anonymous: Boolean(row.anonymous),
  message: row.message,
  status: row.status,
  reason: row.reason,
  reference: row.reference,
  providerRef: row.providerRef,
  idempotencyKey: keyAsSent(row.idempotencyKey),
  createdAt: row.createdAt,
  settledAt: row.settledAt,
  expiresAt: row.expiresAt,
  receipt: row.seq ? receiptOf(settings, row) : null,
  supportContact: settings.SUPPORT_CONTACT ?? null,
  campaign: {
    id: row.campaignId,
    code: row.code,
    title: row.title,
    category: row.category,
    coverUrl: row.hiddenAt
      ? null
      : coverUrl(settings, JSON.parse(row.photoKeys)),
  },
});
