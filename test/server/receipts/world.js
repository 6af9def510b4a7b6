import { after } from 'node:test';
import { startBayana } from '../../support/index.js';

/** A server for one file of tests, with an owner, a donor and a staff member. */
export async function startWorld(options) {
  const bayana = await startBayana(options);
  after(() => bayana.close());
  const owner = await bayana.signIn({ displayName: 'Test Owner' });
  const donor = await bayana.signIn({ displayName: 'Test Donor' });
  const staff = await bayana.signInStaff();

  /** A new campaign, and the donation that is all it has raised. */
  async function raise(amountTzs, fields) {
    const campaign = await bayana.openCampaign(owner, fields);
    const donation = await bayana.donate(donor, campaign, { amountTzs });
    return { campaign, donation, path: `/campaigns/${campaign.id}` };
  }
  return { bayana, nobody: bayana.nobody, owner, donor, staff, raise };
}
