import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../support/index.js';
import {
  linkTo,
  openAsDonor,
  payTenThousand,
  promptsTo,
  seeRaised,
  seeWaiting,
  waitingPrompt,
} from './support/givingSteps.js';
import {
  openLink,
  see,
  setInFront,
  setOffline,
  startBayanaWithApp,
  tap,
} from './support/index.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const owner = await bayana.signIn();

const atNewCampaign = async (t, options) => {
  const campaign = await bayana.openCampaign(owner);
  return { campaign, ...(await openAsDonor(t, bayana, campaign, options)) };
};

test('Activity picks up a donation after the app was closed during payment', async t => {
  const { page, donor, campaign } = await atNewCampaign(t);
  await payTenThousand(page);
  await seeWaiting(page);

  await page.reload();
  await tap(page, /Activity/, 'tab');
  await tap(page, /Pending/);
  await seeWaiting(page);
  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));

  await see(page, `${campaign.code}-1`);
  await tap(page, 'Done');
  await see(page, 'Received');
  await see(page, '1 donation · 1 campaign');
});

test('Activity shows an expiry as it happens, and trying again warns of the first prompt', async t => {
  const { page, donor } = await atNewCampaign(t);
  await payTenThousand(page);
  await seeWaiting(page);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, /Activity/, 'tab');
  await see(page, 'Pending');

  await bayana
    .db('donations')
    .where({ donorId: donor.id })
    .update({ expiresAt: new Date().toISOString() });

  await tap(page, /Expired/);
  await tap(page, 'Try again');
  await see(page, 'Your earlier payment may still go through');
});

test('retrying after "payment service unavailable" charges once, across a restart too', async t => {
  const { page, donor, campaign } = await atNewCampaign(t);
  bayana.aggregator.misbehave('collections', 'errorAfterTaking');
  await payTenThousand(page);
  await see(page, 'Payment service unavailable');

  await page.reload();
  await tap(page, /Activity/, 'tab');
  await tap(page, /Unconfirmed/);
  await tap(page, 'Try again');
  await seeWaiting(page);
  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));

  await see(page, 'Thank you!');
  assert.equal(promptsTo(bayana, donor.phone).length, 1);
  assert.equal((await bayana.totalsOf(campaign)).raisedTzs, 10_000);
});

test('an app killed before the reply came finds its donation, and sends nothing again', async t => {
  const { page, donor, campaign } = await atNewCampaign(t);
  let sends = 0;
  await page.route(
    url => url.pathname === '/donations',
    async route => {
      await route.fetch();
      sends += 1;
    },
  );
  await payTenThousand(page);
  await eventually(() => sends === 1);

  await page.reload();
  await see(page, 'Recent campaigns');
  await openLink(page, linkTo(campaign));
  await tap(page, 'Donate');

  await seeWaiting(page);
  assert.equal(sends, 1);
  assert.equal(promptsTo(bayana, donor.phone).length, 1);
});

test('with no signal the donor is told not to pay again, and gets the receipt when it returns', async t => {
  const { page, donor } = await atNewCampaign(t);
  await payTenThousand(page);
  await seeWaiting(page);

  await setOffline(page, true);
  await see(page, 'The outcome is not known yet');
  await see(page, 'Do not pay again');
  await bayana.aggregator.approve(await waitingPrompt(bayana, donor.phone));
  await setOffline(page, false);

  await see(page, 'Thank you!');
});

test('totals move by polling while the socket is down, and it comes back by itself', async t => {
  const line = { isCut: false, sockets: [] };
  const prepare = phone =>
    phone.routeWebSocket(/\/live\//, socket => {
      if (line.isCut) return socket.close();
      line.sockets.push(socket);
      return socket.connectToServer();
    });
  const { page, donor, campaign } = await atNewCampaign(t, { prepare });
  await see(page, 'Live', { exact: true });

  line.isCut = true;
  await Promise.all(line.sockets.map(socket => socket.close()));
  await see(page, 'Connecting');
  await bayana.donate(donor, campaign);
  await seeRaised(page, 'TSh 10,000');

  line.isCut = false;
  await see(page, 'Live', { exact: true });
});

test('a campaign catches up on returning to the front, and drops a reversed donation', async t => {
  const { page, donor, campaign } = await atNewCampaign(t);
  await tap(page, 'Donations', 'tab');
  await see(page, 'Live', { exact: true });

  await setInFront(page, false);
  const { reference } = await bayana.donate(donor, campaign);
  await setInFront(page, true);
  await seeRaised(page, 'TSh 10,000');
  await see(page, 'Test Donor');

  await bayana.aggregator.reverse(reference);
  await seeRaised(page, 'TSh 0');
  await see(page, 'No donations yet');
});
