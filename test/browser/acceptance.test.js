// One story, in order, from an empty database. Whatever a person does is done on their phone.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { campaignBody, newPhone } from '../support/index.js';
import {
  addWalletByLookup,
  askForCode,
  enterCode,
  openFromProfile,
  setUpProfile,
  signInThroughScreens,
} from './support/accountSteps.js';
import {
  fillCampaignSteps,
  openDashboard,
  openMyCampaigns,
  seeDisabled,
  seeFact,
  type,
} from './support/fundraisingSteps.js';
import {
  amountBox,
  payTenThousand,
  seeRaised,
  seeWaiting,
  untilSaved,
  waitingPrompt,
} from './support/givingSteps.js';
import {
  see,
  setOffline,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import {
  addFiles,
  publish,
  seeTotals,
  slipFile,
} from './support/receiptSteps.js';
import { staffSteps } from './support/staffSteps.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const SURGERY = 'Test surgery fund';
const GENERAL = 'Test general fund';
const ORG = 'Test Health Society';
const EXACT = { exact: true };

/** Starts the app again, which brings it to Home, and opens the surgery fund. */
async function openSurgeryFund(page) {
  await page.reload();
  await shown(page, SURGERY).click();
  await see(page, campaignBody().story);
}

async function approve(page, queue, title) {
  const { openStaffArea, openQueue, decide } = staffSteps(page);
  await page.reload();
  await openStaffArea();
  await openQueue(queue);
  await tap(page, new RegExp(title));
  await decide(queue, 'approve');
}

test('the acceptance checks', async t => {
  const phones = { owner: newPhone(), donor: newPhone(), staff: newPhone() };
  const owner = await bayana.openPhone(t);
  const donor = await bayana.openPhone(t);
  const staff = await bayana.openPhone(t);
  let reference;

  // Each check builds on those before it, so the first failure ends the story.
  let hasFailed = false;
  const check = (name, steps) =>
    t.test(name, { skip: hasFailed }, async () => {
      hasFailed = true;
      await steps();
      hasFailed = false;
    });

  await check(
    '1. a number and its code lead to Profile setup, then to an empty Home',
    async () => {
      await askForCode(owner, phones.owner);
      await enterCode(owner, bayana.sms.codeFor(phones.owner));
      await see(owner, 'Set up your profile');
      await setUpProfile(owner, 'Test Owner');
      await see(owner, 'No campaigns yet');
    },
  );

  await check(
    '2. a submitted medical campaign is pending review, and not on Home',
    async () => {
      await openMyCampaigns(owner);
      await tap(owner, 'Start a campaign');
      await fillCampaignSteps(owner, SURGERY);
      await addWalletByLookup(owner);
      await tap(owner, 'Next');
      await seeFact(owner, 'Goal', 'TSh 1,000,000');
      await tap(owner, 'Send for review');
      await see(owner, 'Pending review');
      await owner
        .getByRole('tab', { name: 'My campaigns', selected: true })
        .waitFor();

      await signInThroughScreens(bayana, donor, phones.donor, {
        displayName: 'Test Donor',
      });
      await see(donor, 'No campaigns yet');
    },
  );

  await check(
    '3. once staff approve it, it is on Home under Medical',
    async () => {
      await signInThroughScreens(bayana, staff, phones.staff, {
        displayName: 'Test Staff',
      });
      await see(staff, 'No campaigns yet');
      const { code, stderr } = await bayana.run('staff', 'grant', phones.staff);
      assert.equal(code, 0, stderr);
      await approve(staff, 'campaign', SURGERY);

      await tap(donor, 'Education', 'radio');
      await see(donor, 'No campaigns found');
      await tap(donor, 'Medical', 'radio');
      await see(donor, SURGERY);
    },
  );

  await check(
    '4. 500 keeps the button disabled, and the minimum is named',
    async () => {
      await shown(donor, SURGERY).click();
      await tap(donor, 'Donate');
      await amountBox(donor).fill('500');
      await see(donor, 'The minimum is TSh 1,000.');
      await seeDisabled(donor, 'Pay');
    },
  );

  await check(
    '5. 10,000 by M-Pesa shows as collected, with one donor and a feed entry',
    async () => {
      await openSurgeryFund(owner);
      await tap(owner, 'Donations', 'tab');
      await see(owner, 'Live', EXACT);
      // With its requests cut, this phone can only be told at once by the socket, never by a later poll.
      await owner.route('**/campaigns/**', route => route.abort());

      await tap(donor, '10,000', 'radio');
      await tap(donor, 'M-Pesa', 'radio');
      await tap(donor, 'Pay TSh 10,000');
      await seeWaiting(donor);
      reference = await waitingPrompt(bayana, phones.donor);
      await bayana.aggregator.approve(reference);
      await tap(donor, 'Done');
      await tap(donor, 'Donations', 'tab');

      for (const page of [owner, donor]) {
        await seeRaised(page, 'TSh 10,000');
        await see(page, '1 donor', EXACT);
        await see(page, 'Test Donor');
      }
      await owner.unroute('**/campaigns/**');
    },
  );

  await check('6. the same webhook again changes no total', async () => {
    assert.equal((await bayana.aggregator.resend(reference)).status, 200);
    // This phone has no saved copy of the campaign's page.
    await openSurgeryFund(staff);
    await tap(staff, 'Ledger', 'tab');
    await seeTotals(staff, { raisedTzs: 10_000 });
  });

  await check(
    '7. a prompt that nobody approves expires in Activity, and changes no total',
    async () => {
      await bayana.restart({ env: { DONATION_TTL_S: '3' } });
      await payTenThousand(donor);
      await see(donor, 'Your donation', EXACT);
      await donor.reload();
      await tap(donor, /^Activity/, 'tab');
      await tap(donor, /Expired/);
      await tap(donor, 'Try again');
      await see(donor, 'Your earlier payment may still go through');
      await bayana.restart({ env: { DONATION_TTL_S: '600' } });

      await openSurgeryFund(donor);
      await see(donor, 'Live', EXACT);
      await seeRaised(donor, 'TSh 10,000');
      await see(donor, '1 donor', EXACT);
    },
  );

  await check(
    '8. 20,000 cannot be withdrawn from 10,000, and the balance is named',
    async () => {
      await owner.reload();
      await openDashboard(owner, { title: SURGERY });
      await tap(owner, 'Withdraw');
      await type(owner, 'Amount', '20,000');
      await tap(owner, 'Continue');
      await see(
        owner,
        'That is more than the available balance of TSh 10,000.',
      );
    },
  );

  await check(
    '9. a receipt of 5,000 is told to the donor, and is spent in the ledger',
    async () => {
      await openSurgeryFund(owner);
      await tap(owner, 'Post update');
      await type(owner, 'What is new?', 'The medicine has been bought.');
      await addFiles(
        owner,
        'Gallery: add a receipt',
        slipFile({ note: 'Medicine', spentTzs: 5_000 }),
      );
      await type(owner, 'Paid from this campaign', '5,000');
      await publish(owner);
      await owner
        .getByRole('tab', { name: 'Updates', selected: true })
        .waitFor();

      await donor.reload();
      await tap(donor, /^Activity/, 'tab');
      await tap(donor, /^Notifications/, 'tab');
      await tap(donor, /has a new update/);
      await see(donor, 'The medicine has been bought.');
      await tap(donor, 'Ledger', 'tab');
      await seeTotals(donor, { spentTzs: 5_000 });
    },
  );

  await check(
    '10. an anonymous donation is "Anonymous" in the public feed',
    async () => {
      await tap(donor, 'Donate');
      await tap(donor, '5,000', 'radio');
      await tap(donor, 'Give anonymously', 'switch');
      await tap(donor, 'Pay TSh 5,000');
      await seeWaiting(donor);
      await bayana.aggregator.approve(
        await waitingPrompt(bayana, phones.donor),
      );
      await tap(donor, 'Done');

      await tap(staff, 'Donations', 'tab');
      await see(staff, 'Anonymous', EXACT);
      const named = staff.getByText('Test Donor').filter({ visible: true });
      assert.equal(await named.count(), 1);
    },
  );

  await check(
    '11. in airplane mode Home shows what is saved, and Donate is disabled',
    async () => {
      await untilSaved(donor, '"raisedTzs":15000');
      await setOffline(donor, true);
      await donor.reload();
      await see(donor, 'Offline', EXACT);
      await shown(donor, SURGERY).click();
      await see(donor, 'Donating needs a connection.');
      await seeDisabled(donor, 'Donate');
      await setOffline(donor, false);
    },
  );

  await check(
    '12. an approved NGO shows its totals, and Support opens its general campaign',
    async () => {
      await owner.reload();
      await openFromProfile(owner, 'My NGOs');
      await tap(owner, 'Register an NGO');
      await type(owner, 'Registered name', ORG);
      await type(owner, 'Registration number', 'TEST/001');
      await type(owner, 'Mission', 'Clinics for test villages.');
      await tap(owner, 'Medical', 'checkbox');
      await tap(owner, 'Send for review');
      await see(owner, 'Staff are checking the registration.');
      await approve(staff, 'org', ORG);

      await owner.reload();
      await tap(owner, 'NGOs', 'tab');
      await tap(owner, new RegExp(ORG));
      await tap(owner, 'Start a campaign');
      await fillCampaignSteps(owner, GENERAL);
      await tap(owner, 'Next');
      await tap(owner, 'Send for review');
      await see(owner, 'Pending review');
      await approve(staff, 'campaign', GENERAL);

      await owner.reload();
      await tap(owner, 'NGOs', 'tab');
      await tap(owner, new RegExp(ORG));
      await tap(owner, 'Edit NGO');
      await tap(owner, /^General campaign/);
      await tap(owner, GENERAL, 'radio');
      await tap(owner, 'Save changes');
      await see(owner, `Goes to “${GENERAL}”`);

      await donor.reload();
      await tap(donor, 'NGOs', 'tab');
      await tap(donor, new RegExp(ORG));
      await see(donor, 'Verified NGO');
      await tap(donor, 'Support');
      await tap(donor, '50,000', 'radio');
      await see(donor, GENERAL, EXACT);
      await tap(donor, 'Pay TSh 50,000');
      await seeWaiting(donor);
      await bayana.aggregator.approve(
        await waitingPrompt(bayana, phones.donor),
      );
      await tap(donor, 'Done');
      await seeFact(donor, 'TSh 50,000', 'Collected');
      await seeFact(donor, '1', 'Campaign');
      await seeFact(donor, '1', 'Donor');
    },
  );
});
