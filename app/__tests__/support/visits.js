const about = (name, rest) => scene => ({
  campaignId: scene[name].id,
  ...rest,
});
const ofDonation = name => scene => ({ donationId: scene[name].id });
const ofOrg = ({ org }) => ({ orgId: org.id });
const ofPhones = ({ people }) => ({
  phone: people.newcomer.phone,
  oldPhone: people.donor.phone,
  resendAt: 0,
});

const TITLE = /Test fund for an operation/;
const ORG = /Test Foundation/;

/** By who is signed in: a screen, words that it shows once it has loaded, and its parameters. */
export const VISITS = {
  nobody: [
    ['Welcome', /\+255/],
    ['Code', /code/, ofPhones],
    ['Privacy', /Privacy/],
  ],
  newcomer: [['ProfileSetup', /Kiswahili/]],
  donor: [
    ['Home', TITLE],
    ['Orgs', ORG],
    ['Activity', TITLE],
    ['Activity', /was received/, () => ({ tab: 'notifications' })],
    ['Profile', /120,000/],
    ['CampaignLink', TITLE, ({ campaign }) => ({ code: campaign.code })],
    ['Campaign', /100,000/, about('campaign', { tab: 'donations' })],
    ['Campaign', /A test update/, about('campaign', { tab: 'updates' })],
    ['Campaign', /Withdrawal fee/, about('campaign', { tab: 'ledger' })],
    ['Campaign', /0 donors/, about('untouched')],
    ['Campaign', /Collected/, about('untouched', { tab: 'ledger' })],
    ['CampaignDonations', /100,000/, about('campaign')],
    ['Donate', /M-Pesa/, about('campaign')],
    ['Donation', /100,000/, ofDonation('donation')],
    ['Donation', /10,000/, ofDonation('waitingDonation')],
    ['Receipt', /100,000/, ofDonation('donation')],
    ['Trace', /A test receipt/, ofDonation('donation')],
    ['Spending', /25,000/, ({ receipt }) => ({ receiptId: receipt.id })],
    ['Viewer', /1.+2/, ({ campaign }) => ({ photos: campaign.photos })],
    ['Org', TITLE, ofOrg],
    [
      'Report',
      /Report/,
      ({ org }) => ({ targetType: 'org', targetId: org.id }),
    ],
    ['Details', /Dar es Salaam/],
    ['Devices', /This/],
    ['ChangeNumber', /\+255/],
    ['ConfirmNumber', /code/, ofPhones],
  ],
  owner: [
    ['MyCampaigns', TITLE],
    ['CampaignForm', /Medical/],
    ['CampaignForm', /M-Pesa/, about('campaign')],
    ['Dashboard', /\d donation/, about('campaign')],
    ['Dashboard', /A test message/, about('campaign', { tab: 'donors' })],
    ['Dashboard', /M-Pesa/, about('campaign', { tab: 'withdrawals' })],
    ['Dashboard', /0 donations/, about('untouched')],
    ['Dashboard', TITLE, about('submitted')],
    ['Withdraw', /M-Pesa/, about('campaign')],
    ['Withdraw', /M-Pesa/, about('withdrawing')],
    ['PostUpdate', TITLE, about('campaign')],
    ['MyOrgs', ORG],
    ['OrgForm', /Education/, ofOrg],
    ['Wallets', /M-Pesa/],
    ['DeleteAccount', TITLE],
  ],
  staff: [
    ['Staff', /^4$/],
    ['StaffQueue', TITLE, () => ({ type: 'campaign' })],
    ...['withdrawal', 'report', 'campaign', 'org'].map(type => [
      'StaffReview',
      /Test Person/,
      ({ queued }) => ({ type, item: queued[type] }),
    ]),
    [
      'StaffPayments',
      TITLE,
      ({ donation }) => ({ search: donation.reference }),
    ],
    ['StaffSettlement', /10,000/],
  ],
};
