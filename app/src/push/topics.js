import { refresh } from '../api';
import { markAsRead } from '../services/notificationService';

const aboutCampaign =
  (icon, screen, tab) =>
  ({ campaignId }) => ({
    icon,
    route: [screen, { campaignId, tab }],
    paths: ['/me/campaigns', `/campaigns/${campaignId}`],
  });

/**
 * By the first word of a notification's type: its icon, the screen that it opens, and the paths
 * whose data it has put out of date.
 */
const TOPICS = {
  donation: ({ targetId }) => ({
    icon: 'hand-heart-outline',
    route: ['Receipt', { donationId: targetId }],
    paths: ['/me/donations', `/donations/${targetId}`],
  }),
  campaign: aboutCampaign('bullhorn-variant-outline', 'Dashboard'),
  update: aboutCampaign('newspaper-variant-outline', 'Campaign', 'updates'),
  receipt: aboutCampaign('receipt-text-outline', 'Campaign', 'updates'),
  withdrawal: aboutCampaign('cash-fast', 'Dashboard', 'withdrawals'),
  // A file that is on no campaign is an NGO's logo.
  media: notification => ({
    ...aboutCampaign('image-off-outline', 'Campaign')(notification),
    ...(!notification.campaignId && { route: ['MyOrgs'], paths: ['/me/orgs'] }),
  }),
  org: ({ targetId }) => ({
    icon: 'office-building-outline',
    route: ['Org', { orgId: targetId }],
    paths: ['/me/orgs', `/orgs/${targetId}`],
  }),
  wallet: () => ({
    icon: 'wallet-outline',
    route: ['Wallets'],
    paths: ['/wallets'],
  }),
  // A wallet may still be on the old number.
  phone: () => ({ icon: 'sim-outline', route: ['Wallets'], paths: ['/me'] }),
  device: () => ({
    icon: 'cellphone-key',
    route: ['Devices'],
    paths: ['/me/devices'],
  }),
};

/** By the second word. Any other is plain news. */
const TONES = {
  success: ['succeeded', 'approved', 'paid', 'released', 'restored'],
  warning: ['reversed', 'held', 'voided'],
  danger: ['rejected', 'failed', 'hidden', 'taken_down'],
};

export const topicOf = notification => {
  const [topic, outcome] = notification.type.split('.');
  return {
    ...TOPICS[topic]?.(notification),
    tone: Object.keys(TONES).find(tone => TONES[tone].includes(outcome)),
  };
};

export const refreshTopic = notification =>
  refresh(...(topicOf(notification).paths ?? []));

export const openNotification = (navigation, notification) => {
  const { route } = topicOf(notification);
  if (!notification.read) {
    refreshTopic(notification);
    // With no signal it simply stays unread.
    markAsRead([notification.id]).catch(() => {});
  }
  if (route) navigation.navigate(...route);
};
