import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually, newPhone, ok, refused } from '../support/index.js';
import { newsOf, openOrg, orgBody, report } from '../support/moderation.js';
import {
  checkScreen,
  see,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import { staffSteps } from './support/staffSteps.js';
import { wordsIn } from './support/words.js';

const bayana = await startBayanaWithApp({ env: { RECHECK_AFTER_S: '3600' } });
after(() => bayana.close());

const LONG_NAME = 'Test Organiser With A Very Long Family Name';
const LONG_TITLE =
  'Test fund for a long stay in hospital and the journey there and back again';

async function openAsStaff(t, language, person) {
  const page = await bayana.openPhone(t, {
    as: person ?? (await bayana.signInStaff()),
    language,
  });
  const steps = staffSteps(page, language);
  await steps.openStaffArea();
  return { page, ...steps };
}

async function fillQueues() {
  const [owner, donor] = [
    await bayana.signIn({ displayName: LONG_NAME }),
    await bayana.signIn(),
  ];
  const running = await bayana.openCampaign(owner, { title: LONG_TITLE });
  await bayana.aggregator.chargeAgain(
    (await bayana.donate(donor, running, { amountTzs: 5_000_000 })).reference,
  );
  const { id: payoutWalletId } = await bayana.addWallet(owner, {
    phone: newPhone(),
  });
  await report(donor, 'campaign', running);
  return {
    owner,
    running,
    withdrawal: await bayana.requestWithdrawal(
      owner,
      { ...running, payoutWalletId },
      4_500_000,
    ),
    waiting: await bayana.submitCampaign(owner, {
      title: LONG_TITLE,
      goalTzs: 500_000_000,
    }),
    org: await ok(
      owner.post(
        '/orgs',
        orgBody({
          name: 'Test Foundation for Wells, Schools and Village Clinics',
        }),
      ),
    ),
    wallet: await bayana.addWallet(owner, {
      network: 'halopesa',
      phone: newPhone(),
      accountName: LONG_NAME,
    }),
  };
}

for (const language of ['sw', 'en']) {
  const { staff: words, common } = wordsIn(language);

  test(`a reviewer reads and clears every queue, in ${language}`, async t => {
    const { owner, running, withdrawal, waiting, org, wallet } =
      await fillQueues();
    const { page, openQueue, decide, back } = await openAsStaff(t, language);
    await checkScreen(page, 'staff-queues');

    async function clear(type, row, evidence, decision, reason) {
      await openQueue(type);
      await see(page, row);
      if (type === 'withdrawal') await checkScreen(page, 'staff-queue');
      await tap(page, new RegExp(row));
      await see(page, evidence);
      await checkScreen(page, `staff-${type}`);
      if (['withdrawal', 'report'].includes(type)) {
        await tap(page, words.queues[type][decision].action);
        await see(page, common.confirm);
        await checkScreen(page, `staff-${type}-confirm`);
        await tap(page, common.cancel);
      }
      await decide(type, decision, reason);
      await see(page, words.empty.title);
      if (type === 'hidden') await checkScreen(page, 'staff-queue-empty');
      await back();
    }

    await clear(
      'withdrawal',
      'TSh 4,500,000',
      words.warnings.wallet_changed,
      'approve',
    );
    await eventually(() =>
      Boolean(bayana.aggregator.payment(withdrawal.reference)),
    );
    const { title, advice } = words.exceptions.charged_twice;
    await clear('exception', title, advice, 'approve', 'Refunded as R-1');
    await clear(
      'campaign',
      LONG_TITLE,
      'TSh 500,000,000',
      'reject',
      'Name the hospital',
    );
    await clear('org', org.name, org.mission, 'approve');
    await clear('wallet', LONG_NAME, '*150*88#', 'approve');
    await clear(
      'report',
      'A test report',
      running.story,
      'approve',
      'Not genuine',
    );
    await refused(
      bayana.nobody.get(`/campaigns/${running.id}`),
      404,
      'not_found',
    );
    await clear(
      'hidden',
      'Not genuine',
      words.hiddenBecause,
      'approve',
      'Genuine after all',
    );

    assert.equal(
      (await ok(owner.get(`/campaigns/${waiting.id}`))).rejectReason,
      'Name the hospital',
    );
    assert.deepEqual(await newsOf(owner, running), [
      'campaign.approved',
      'campaign.hidden',
      'campaign.restored',
    ]);
    assert.deepEqual(await newsOf(owner, org), ['org.approved']);
    assert.equal((await newsOf(owner, wallet)).at(-1), 'wallet.approved');
  });

  test(`a reviewer hides a reported update and a reported NGO, in ${language}`, async t => {
    const [owner, reporter] = [await bayana.signIn(), await bayana.signIn()];
    const campaign = await bayana.openCampaign(owner, { title: LONG_TITLE });
    const updates = `/campaigns/${campaign.id}/updates`;
    const update = await ok(owner.post(updates, { text: 'A doubtful update' }));
    const org = await openOrg(bayana, owner);
    await report(reporter, 'update', update);
    await report(reporter, 'org', org);

    const { page, openQueue, decide } = await openAsStaff(t, language);
    await openQueue('report');
    for (const [type, evidence] of [
      ['update', update.text],
      ['org', org.mission],
    ]) {
      await page.getByText('A test report').first().click();
      await see(page, evidence);
      await checkScreen(page, `staff-report-${type}`);
      await decide('report', 'approve', 'Not genuine');
    }
    assert.deepEqual((await ok(bayana.nobody.get(updates))).items, []);
    await refused(bayana.nobody.get(`/orgs/${org.id}`), 404, 'not_found');

    for (const { id } of [update, org]) await bayana.review('hidden', id);
    assert.equal((await ok(bayana.nobody.get(updates))).items.length, 1);
    await ok(bayana.nobody.get(`/orgs/${org.id}`));
  });

  test(`staff answer "I was charged and it isn't showing", and pay out a remainder, in ${language}`, async t => {
    const [owner, donor] = [
      await bayana.signIn(),
      await bayana.signIn({ displayName: LONG_NAME }),
    ];
    const campaign = await bayana.openCampaign(owner, { title: LONG_TITLE });
    const { reference } = await bayana.startDonation(donor, campaign, {
      amountTzs: 7_000,
      anonymous: true,
    });
    await bayana.aggregator.approve(reference, { callback: 'lost' });

    const { page, back } = await openAsStaff(t, language);
    await tap(page, new RegExp(words.payments.title));
    await see(page, words.payments.start.title);
    await checkScreen(page, 'staff-payments-start');
    await page
      .getByLabel(words.payments.search, { exact: true })
      .fill(donor.phone.replace('+255', '0'));
    await see(page, reference);
    await tap(page, words.payments.recheck);
    await see(page, `${campaign.code}-1`);
    await checkScreen(page, 'staff-payments');

    await ok(owner.post(`/campaigns/${campaign.id}/close`));
    await back();
    await tap(page, new RegExp(words.settlement.title));
    await page.getByRole('textbox').last().fill(campaign.code.toLowerCase());
    await tap(page, common.next);
    await see(page, 'TSh 7,000');
    await checkScreen(page, 'staff-settlement');
    await tap(page, common.confirm);
    await eventually(
      async () => (await bayana.totalsOf(campaign)).pendingTzs === 7_000,
    );
  });
}

test('staff cannot decide on their own, and others are not shown the way in', async t => {
  const staff = await bayana.signInStaff();
  const { title } = await bayana.submitCampaign(staff);
  const { page, openQueue } = await openAsStaff(t, 'en', staff);
  await openQueue('campaign');
  await tap(page, new RegExp(title));
  await see(page, 'another staff member must decide');
  assert.equal(await page.getByRole('button', { name: 'Approve' }).count(), 0);

  const users = await bayana.openPhone(t, { as: await bayana.signIn() });
  await tap(users, 'Profile', 'tab');
  await see(users, 'My NGOs');
  assert.equal(await shown(users, 'Staff review').count(), 0);
});

test('a decided item leaves its queue without waiting for a reload', async t => {
  const title = 'Test fund that is decided on a slow line';
  await bayana.submitCampaign(await bayana.signIn(), { title });
  const { page, openQueue, decide } = await openAsStaff(t, 'en');
  await openQueue('campaign');
  await tap(page, new RegExp(title));
  await page.route('**/staff/queue?*', () => {});
  await decide('campaign', 'approve');
  await page.getByText(title).first().waitFor({ state: 'detached' });
});
