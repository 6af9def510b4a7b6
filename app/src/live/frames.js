// A frame brings at most this many donations, so a feed of this length never has a gap.
export const FEED_LENGTH = 20;

const merged = (feed, arrivals) =>
  [
    ...arrivals,
    ...feed.filter(item => !arrivals.some(arrival => arrival.id === item.id)),
  ]
    .sort((a, b) => b.seq - a.seq)
    .slice(0, FEED_LENGTH);

const feedAfter = (feed, frame) => {
  if (frame.type === 'donation.succeeded') return merged(feed, frame.donations);
  // The socket names nobody once a campaign is not active, but its donors and owner still see the feed.
  return frame.type === 'snapshot' && frame.status === 'active'
    ? frame.donations
    : feed;
};

/** The campaign as it stands after a frame. One that is behind the campaign changes no money. */
export const applyFrame = (campaign, frame) => ({
  ...campaign,
  status: frame.status ?? campaign.status,
  ...(frame.totals.seq >= campaign.seq && {
    ...frame.totals,
    donations: feedAfter(campaign.donations ?? [], frame),
  }),
});

/** Whether a frame hints at more than it carries, so that the campaign has to be asked for. */
export const needsReload = (campaign, frame) => {
  const isAhead = frame.totals.seq > campaign.seq;
  switch (frame.type) {
    case 'snapshot':
      return (
        frame.status !== campaign.status ||
        (frame.status !== 'active' && isAhead)
      );
    case 'donation.succeeded':
      return frame.donations.length === 0 && isAhead;
    default:
      return (
        frame.type === 'ledger.changed' || frame.type === 'campaign.status'
      );
  }
};
