/** A campaign's credited donations, up to the totals in hand, so that the two always agree. */
export const feedQuery = (db, campaign) =>
  db('donations')
    .join('users', 'users.id', 'donations.donorId')
    .where({ campaignId: campaign.id, reversalSeq: null })
    .where('seq', '<=', campaign.seq)
    .select(
      'donations.id',
      'seq',
      'amountTzs',
      'anonymous',
      'message',
      'settledAt',
      'displayName',
    );

export const presentFeedItem = row => ({
  id: row.id,
  seq: row.seq,
  amountTzs: row.amountTzs,
  anonymous: Boolean(row.anonymous),
  donorName: row.anonymous ? null : row.displayName,
  at: row.settledAt,
});
