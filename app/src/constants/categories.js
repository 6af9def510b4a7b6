export const CATEGORY_ICONS = {
  medical: 'medical-bag',
  education: 'school-outline',
  community: 'account-group-outline',
  religious: 'hands-pray',
  emergency: 'lifebuoy',
};
