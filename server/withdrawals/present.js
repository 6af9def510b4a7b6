export const netTzsOf = ({ amountTzs, feeTzs }) => amountTzs - feeTzs;

/** A row of `withdrawalsWithWallet`. */
export const presentWithdrawal = row => ({
  id: row.id,
  campaignId: row.campaignId,
  amountTzs: row.amountTzs,
  feeTzs: row.feeTzs,
  netTzs: netTzsOf(row),
  walletId: row.walletId,
  wallet: {
    network: row.network,
    phone: row.phone,
    accountName: row.accountName,
  },
  status: row.status,
  reason: row.reason,
  reference: row.reference,
  providerRef: row.providerRef,
  createdAt: row.createdAt,
  settledAt: row.settledAt,
});

/** Tells the campaign's owner of a withdrawal's new status. */
export const noticeOf = (book, { id, campaignId, amountTzs, status }) => ({
  userId: book.campaign(campaignId).ownerId,
  type: `withdrawal.${status}`,
  targetId: id,
  campaignId,
  amountTzs,
});
