/** Selects what `presentNotification` needs. */
export const notificationsQuery = db =>
  db('notifications')
    .leftJoin('campaigns', 'campaigns.id', 'notifications.campaignId')
    .leftJoin('orgs', 'orgs.id', 'notifications.targetId')
    .select(
      'notifications.*',
      'campaigns.code',
      'campaigns.title',
      'campaigns.ownerId',
      'campaigns.hiddenAt',
      'orgs.name as orgName',
    );

// The donors of a hidden campaign keep its code, and not its title.
const subjectOf = row =>
  row.hiddenAt && row.ownerId !== row.userId
    ? row.code
    : (row.title ?? row.orgName);

export const presentNotification = row => ({
  id: row.id,
  userId: row.userId,
  type: row.type,
  targetId: row.targetId,
  campaignId: row.campaignId,
  subject: subjectOf(row),
  amountTzs: row.amountTzs,
  reason: row.reason,
  read: Boolean(row.readAt),
  createdAt: row.createdAt,
});
