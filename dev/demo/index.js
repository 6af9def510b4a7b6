import { LOGINS } from '../logins.js';
import { signUp } from './client.js';
import { CAMPAIGNS, ORGS, SUPPORTERS, UPDATES } from './content.js';
import * as steps from './steps.js';

const signOut = people =>
  Promise.all(people.map(person => person.post('/auth/sign-out')));

async function signUpLogins(world) {
  const signUpLogin = async ([role, login]) => {
    const person = await signUp(world, login);
    if (login.isStaff) {
      await world.grantStaff(login.phone);
    }
    return [role, person];
  };
  return Object.fromEntries(
    await Promise.all(Object.entries(LOGINS).map(signUpLogin)),
  );
}

async function runCampaigns(
  aggregator,
  { fundraiser, staff, donor },
  supporters,
) {
  const wallet = await steps.addWallet(fundraiser);
  const org = await steps.registerOrg(fundraiser, ORGS.approved);
  await steps.approve(staff, 'org', org);

  async function launch(content, orgId) {
    const campaign = await steps.submitCampaign(fundraiser, wallet, {
      ...content,
      orgId,
    });
    await steps.approve(staff, 'campaign', campaign);
    await steps.collectGifts(aggregator, campaign, content.gifts, [
      donor,
      ...supporters,
    ]);
    return campaign;
  }

  const trees = await launch(CAMPAIGNS.trees, org.id);
  const roof = await launch(CAMPAIGNS.roof);
  const desks = await launch(CAMPAIGNS.desks);
  await launch(CAMPAIGNS.well, org.id);
  const flood = await launch(CAMPAIGNS.flood, org.id);
  const surgery = await launch(CAMPAIGNS.surgery);

  await fundraiser.patch(`/orgs/${org.id}`, { generalCampaignId: trees.id });
  await steps.payOut(
    aggregator,
    staff,
    await steps.requestWithdrawal(fundraiser, surgery, 1_800_000),
  );
  await steps.postUpdate(fundraiser, flood, UPDATES.flood);
  await steps.postUpdate(fundraiser, surgery, UPDATES.surgery);
  return { roof, desks };
}

async function fillStaffQueues(
  aggregator,
  { fundraiser, staff },
  supporter,
  { roof, desks },
) {
  await steps.submitCampaign(
    supporter,
    await steps.addWallet(supporter),
    CAMPAIGNS.library,
  );
  await steps.registerOrg(supporter, ORGS.waiting);
  await steps.addWallet(fundraiser, {
    network: 'halopesa',
    accountName: LOGINS.fundraiser.displayName,
  });
  await steps.requestWithdrawal(fundraiser, desks, 1_500_000);
  await steps.report(
    supporter,
    'campaign',
    roof,
    'A demo report: the price of the iron sheets looks high.',
  );

  const advert = await steps.postUpdate(fundraiser, roof, UPDATES.advert);
  await steps.approve(
    staff,
    'report',
    await steps.report(
      supporter,
      'update',
      advert,
      'A demo report: this is an advert.',
    ),
  );

  const [chargedTwice] = aggregator.payments({ phone: supporter.phone });
  await aggregator.chargeAgain(chargedTwice.reference);
}

export async function addLogins(world) {
  await signOut(Object.values(await signUpLogins(world)));
}

/** Fills a new server through its API, as the people in the demo would. */
export async function addDemoData(world) {
  const logins = await signUpLogins(world);
  const supporters = await Promise.all(
    SUPPORTERS.map(supporter => signUp(world, supporter)),
  );
  const campaigns = await runCampaigns(world.aggregator, logins, supporters);
  await fillStaffQueues(world.aggregator, logins, supporters[0], campaigns);
  await signOut([...Object.values(logins), ...supporters]);
}
