// Forked by the app's Jest tests: a real server with something for every screen to show.
import { startBayana } from './bayana.js';
import { ok } from './client.js';
import { openOrg, orgBody, report } from './moderation.js';
import { uploadPhoto } from './photos.js';
import { spend } from './receipts.js';

const bayana = await startBayana();
process.once('disconnect', () => bayana.close());

const owner = await bayana.signIn();
const donor = await bayana.signIn();
const staff = await bayana.signInStaff();
const newcomer = await bayana.signIn({ displayName: null });

const org = await openOrg(bayana, owner);
const campaign = await bayana.openCampaign(owner, {
  orgId: org.id,
  photoKeys: [await uploadPhoto(owner), await uploadPhoto(owner)],
});
const donation = await bayana.donate(donor, campaign, {
  amountTzs: 100_000,
  message: 'A test message',
});
await bayana.donate(donor, campaign, { anonymous: true });
const waitingDonation = await bayana.startDonation(donor, campaign);
await bayana.withdraw(owner, campaign, 40_000);
const receipt = await spend(owner, campaign, 25_000, 'A test receipt');

const untouched = await bayana.openCampaign(owner);
const submitted = await bayana.submitCampaign(owner);
const withdrawing = await bayana.openCampaign(owner);
await bayana.donate(donor, withdrawing);
await bayana.requestWithdrawal(owner, withdrawing, 10_000);
await ok(donor.post('/orgs', orgBody({ registrationNo: 'TEST/0002' })));
await report(donor, 'campaign', campaign);

const queued = {};
for (const type of ['withdrawal', 'report', 'campaign', 'org']) {
  [queued[type]] = (await ok(staff.get(`/staff/queue?type=${type}`))).items;
}

process.send({
  url: bayana.url,
  people: { owner, donor, staff, newcomer },
  org,
  campaign,
  untouched,
  submitted,
  withdrawing,
  donation,
  waitingDonation,
  receipt,
  queued,
});
