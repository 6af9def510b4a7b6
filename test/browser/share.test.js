import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok } from '../support/index.js';
import { fundCampaign } from './support/fundraisingSteps.js';
import { nextShare, see, startBayanaWithApp, tap } from './support/index.js';
import { visit } from './support/receiptSteps.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

async function openShare(t, as, campaign) {
  const page = await visit(await bayana.openPhone(t, { as }), campaign);
  await tap(page, 'Share');
  return page;
}

test('the list is numbered from the first donation, and names no anonymous donor whoever shares it', async t => {
  const { owner, donor, campaign } = await fundCampaign(bayana, [50_000]);
  const shy = await bayana.signIn({ displayName: 'Shy Donor' });
  await bayana.donate(shy, campaign, {
    amountTzs: 20_000,
    anonymous: true,
    message: 'For the owner alone',
  });
  await bayana.aggregator.reverse(
    (await bayana.donate(donor, campaign)).reference,
  );
  await bayana.donate(donor, campaign, { amountTzs: 5_000 });

  for (const person of [owner, shy, await bayana.signInStaff()]) {
    const page = await openShare(t, person, campaign);
    await tap(page, /^The list of donations/, 'radio');
    await see(page, '2. Anonymous – TSh 20,000');
    await tap(page, 'Share the list');
    const [title, time, ...lines] = (await nextShare(page)).message
      .replaceAll('\u00a0', ' ')
      .split('\n');
    assert.equal(title, `*${campaign.title}*`);
    assert.match(time, /^Donations up to \d+ \w+ \d{4}, \d\d:\d\d$/);
    assert.deepEqual(lines, [
      '',
      '1. Test Donor – TSh 50,000',
      '2. Anonymous – TSh 20,000',
      '3. Test Donor – TSh 5,000',
      '',
      '*Total: TSh 75,000*',
      'Goal: TSh 1,000,000',
      'Still needed: TSh 925,000',
      '',
      'Donate, and see where every shilling goes:',
      campaign.shareUrl,
    ]);
  }
});

test('a stranger shares an ended campaign by its link alone, which invites no donation', async t => {
  const { owner, campaign } = await fundCampaign(bayana, [50_000]);
  await ok(owner.post(`/campaigns/${campaign.id}/close`));
  const page = await openShare(t, await bayana.signIn(), campaign);
  await see(page, campaign.shareUrl);
  assert.equal(await page.getByText('The list of donations').count(), 0);
  await tap(page, 'Share the link');
  assert.equal(
    (await nextShare(page)).message,
    `*Campaign ${campaign.code}*\n\nSee where every shilling went:\n${campaign.shareUrl}`,
  );
});
