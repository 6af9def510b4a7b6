import { isOwnerOrStaff } from '../campaigns/index.js';
import { thumbUrl } from '../media/index.js';

export const presentOrg = (settings, org, user) => ({
  id: org.id,
  ownerId: org.ownerId,
  name: org.name,
  mission: org.mission,
  region: org.region,
  registrationNo: org.registrationNo,
  categories: JSON.parse(org.categories),
  logoKey: org.logoKey,
  logoUrl: org.logoKey && thumbUrl(settings, org.logoKey),
  status: org.status,
  verified: org.status === 'approved',
  generalCampaignId: org.generalCampaignId,
  donorCount: org.donorCount,
  createdAt: org.createdAt,
  updatedAt: org.updatedAt,
  ...(isOwnerOrStaff(org, user) && {
    rejectReason: org.rejectReason,
    hidden: Boolean(org.hiddenAt),
  }),
});
