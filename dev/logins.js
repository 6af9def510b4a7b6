/** The test logins. Their codes arrive on the development page's phone. */
export const LOGINS = {
  donor: {
    phone: '+255754000001',
    displayName: 'Demo Donor',
    region: 'TZ-02',
    purpose: 'Gives, holds receipts and follows each shilling',
  },
  fundraiser: {
    phone: '+255754000002',
    displayName: 'Demo Fundraiser',
    region: 'TZ-18',
    purpose: 'Runs campaigns, withdraws and posts receipts',
  },
  staff: {
    phone: '+255754000003',
    displayName: 'Demo Staff One',
    region: 'TZ-03',
    purpose: 'Reviews campaigns, withdrawals and reports',
    isStaff: true,
  },
  otherStaff: {
    phone: '+255754000004',
    displayName: 'Demo Staff Two',
    region: 'TZ-01',
    purpose: 'Decides on what belongs to Demo Staff One',
    isStaff: true,
  },
};

export const PHONE_WITHOUT_WALLET = '+255754000404';
