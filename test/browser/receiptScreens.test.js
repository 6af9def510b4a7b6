import { after, test } from 'node:test';
import { LIMITS } from '#core/limits.js';
import { ok } from '../support/index.js';
import { hide } from '../support/moderation.js';
import { fundCampaign, type } from './support/fundraisingSteps.js';
import {
  checkScreen,
  deny,
  see,
  setOffline,
  shown,
  startBayanaWithApp,
  tap,
} from './support/index.js';
import {
  addFiles,
  pdfFile,
  photoFile,
  postUpdate,
  slipFile,
  visit,
  wordsIn,
} from './support/receiptSteps.js';

const bayana = await startBayanaWithApp();
after(() => bayana.close());

const LONG_NOTE =
  'Mabati 240 ya geji 28, misumari na mbao za kenchi, pamoja na usafiri kutoka mjini';

/** An everyday campaign, with money in every place that it can be. */
const well = await fundCampaign(bayana, [300_000], {
  title: 'Kisima cha mfano cha kijiji',
  category: 'community',
});
const giver = await bayana.signIn({ displayName: 'Test Giver' });
await bayana.donate(giver, well.campaign, {
  amountTzs: 450_000,
  anonymous: true,
});
await bayana.withdraw(well.owner, well.campaign, 500_000);
await bayana.requestWithdrawal(well.owner, well.campaign, 80_000);
await postUpdate(well.owner, well.campaign, {
  text: 'Uchimbaji umeanza leo asubuhi.',
  scenes: ['well'],
});
await postUpdate(well.owner, well.campaign, {
  text: 'Pampu imefungwa na maji yanatoka. Asanteni wote mliochangia.',
  scenes: ['well', 'school', 'clinic'],
  receipts: [
    { note: 'Pampu ya mkono', spentTzs: 340_000 },
    { note: 'Mabomba', spentTzs: 85_000, isPdf: true },
  ],
});

/** One with long words and nine-digit amounts, that has spent ahead and been corrected. */
const school = await fundCampaign(bayana, [], {
  title:
    'Ujenzi wa mfano wa madarasa, mabweni na maabara ya shule ya sekondari ya kata',
  category: 'education',
  goalTzs: LIMITS.goalTzs.max,
});
const patron = await bayana.signIn({
  displayName:
    'Test Association of Traders and Farmers of the Southern Highlands',
});
for (let count = 0; count < 48; count++)
  await bayana.donate(patron, school.campaign, { amountTzs: 4_999_999 });
await bayana.aggregator.reverse(
  (await bayana.donate(giver, school.campaign, { amountTzs: 5_000_000 }))
    .reference,
);
await bayana.withdraw(school.owner, school.campaign, 4_000_000);
const { receipts } = await postUpdate(school.owner, school.campaign, {
  receipts: [
    { note: LONG_NOTE, spentTzs: 213_456_789 },
    { note: 'Kadi ya fundi', spentTzs: 20_000 },
  ],
});
const staff = await bayana.signInStaff();
await ok(
  staff.post(`/receipts/${receipts[0].id}/void`, {
    reason: 'Tarakimu mbili zilibadilishana.',
    spentTzs: 123_456_789,
  }),
);
await ok(
  staff.post(`/staff/media/${receipts[1].fileKey}/takedown`, {
    reason: 'Ina namba ya kitambulisho.',
  }),
);

await hide(
  bayana,
  patron,
  'update',
  await postUpdate(school.owner, school.campaign, {
    text: 'Taarifa ya mfano iliyofichwa.',
  }),
);

async function startWalk(t, language, as, campaign) {
  const page = await bayana.openPhone(t, { as, language });
  if (campaign) await visit(page, campaign);
  const words = wordsIn(language);
  return {
    page,
    words,
    press: (key, role) => tap(page, new RegExp(`^${words(key)}`), role),
    /** Checks the screen once `text` is on it, scrolled to where that is. */
    async look(name, text) {
      await shown(page, text).evaluate(element => {
        element.style.scrollMarginTop = '84px';
        element.scrollIntoView();
      });
      await checkScreen(page, name);
    },
  };
}

for (const language of ['sw', 'en']) {
  test(`the ledger and the timeline read well in ${language}`, async t => {
    const { page, words, press, look } = await startWalk(
      t,
      language,
      giver,
      well.campaign,
    );
    await press('campaign.tabs.ledger', 'tab');
    await look('ledger-picture', words('ledger.picture'));
    const held = new Promise(resolve =>
      page.route(/limit=500/, resolve, { times: 1 }),
    );
    await press('ledger.check.start');
    await look('ledger-checking', words('ledger.check.checking'));
    await (await held).continue();
    await look('ledger-sound', words('ledger.check.sound'));
    await see(page, '#3 ·');
    await tap(page, /#4 ·/);
    await look('ledger-entry', words('ledger.fingerprint'));
    await press('common.close');
    await press('ledger.statement.title');
    await press('ledger.statement.periods.chosen', 'radio');
    await look('ledger-statement', words('ledger.statement.about'));
    await press('common.close');
    await page.route(/limit=500/, route =>
      route.fulfill({ json: { items: [], totals: { seq: 5 } } }),
    );
    await press('ledger.check.again');
    await look('ledger-faulty', words('ledger.check.faulty'));

    await press('campaign.tabs.updates', 'tab');
    await look('updates-timeline', /^\d+ \w+ \d{4}, \d\d:\d\d$/);
    await tap(page, /^(Photo|Picha ya) 2$/);
    await look('updates-viewer', /^2 .* 3$/);
    await press('common.close');
    await tap(page, /^Pampu ya mkono/);
    await look('spending-photo', words('updates.post.amount'));
    await press('updates.spending.enlarge');
    await press('updates.viewer.zoomIn');
    await checkScreen(page, 'spending-magnified');
  });

  test(`large amounts, corrections and sharing read well in ${language}`, async t => {
    const { page, words, press, look } = await startWalk(
      t,
      language,
      staff,
      school.campaign,
    );
    await press('campaign.share');
    await look('share-link', words('share.what'));
    await press('share.list.title', 'radio');
    await see(page, '48. Test Association');
    await look('share-list', words('share.what'));
    await press('common.close');

    await press('campaign.tabs.updates', 'tab');
    await look('updates-hidden', words('updates.hidden'));
    await press('campaign.tabs.ledger', 'tab');
    await look('ledger-spent-ahead', words('ledger.picture'));
    await see(page, '#54 ·');
    await look(
      'ledger-large-entries',
      new RegExp(`^${words('ledger.record')}$`),
    );
    await press('ledger.receipts.title', 'radio');
    await see(page, 'Kadi ya fundi');
    await look('ledger-receipts', new RegExp(`^${words('ledger.record')}$`));
    await tap(page, new RegExp(words('updates.state.voided')));
    await look('spending-corrected', 'Tarakimu mbili');
    await press('updates.takeDown.action');
    await look('spending-take-down', words('updates.takeDown.message'));
    await press('common.cancel');
    await press('common.back');
    await tap(page, /^Kadi ya fundi/);
    await look('spending-taken-down', words('updates.post.amount'));
    await press('updates.correct.action');
    await type(page, words('updates.correct.amount'), '100200300');
    await checkScreen(page, 'spending-correct');
    await press('common.close');
    await press('updates.void.action');
    await look('spending-void', words('updates.void.title'));
  });

  test(`posting an update reads well in ${language}`, async t => {
    const { page, words, press, look } = await startWalk(
      t,
      language,
      school.owner,
      school.campaign,
    );
    const receipt = { note: 'Saruji', spentTzs: 100_200_300 };
    await press('campaign.owner.postUpdate');
    await look('post-empty', words('updates.post.draft'));

    await deny(page, 'camera');
    await tap(page, words('media.add.photo.camera'));
    await look('post-denied', words('media.denied.camera'));
    await page.route(/\/media\?/, route => route.abort(), { times: 1 });
    await addFiles(
      page,
      words('media.add.photo.gallery'),
      ...['school', 'well', 'clinic'].map(photoFile),
      {
        name: 'IMG_0001.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('Not a photo'),
      },
    );
    await see(page, words('media.wait.failed'));
    await look('post-failed', '0/2,000');
    await press('common.retry');

    await type(page, words('updates.post.text'), 'Paa la bweni limekamilika.');
    await addFiles(page, words('media.add.receipt.gallery'), slipFile(receipt));
    await type(page, words('updates.post.amount'), '100200300');
    await type(page, words('updates.post.note'), LONG_NOTE);
    await addFiles(page, words('media.add.receipt.files'), pdfFile(receipt));
    await see(page, '.pdf');
    await type(page, words('updates.post.amount'), '99000000');
    await look('post-too-much', /^(Receipt|Risiti ya) 1$/);
    await type(page, words('updates.post.amount'), '990000');
    await press('updates.post.review');
    await look('post-confirm', words('updates.confirm.amounts.message'));
  });

  test(`a donor’s receipt and trace read well in ${language}`, async t => {
    const { page, words, press, look } = await startWalk(t, language, giver);
    await press('common.tabs.Activity', 'tab');
    await tap(page, /TSh 5,000,000$/);
    await look('receipt-reversed', words('receipt.reversed.message'));
    await press('common.back');
    await tap(page, /TSh 450,000$/);
    await look('receipt', words('receipt.title'));
    await press('receipt.trace.title');
    await see(page, words('receipt.trace.paidFor'));
    await checkScreen(page, 'trace');
    await press('common.back');
    await setOffline(page, true);
    await look('receipt-offline', words('media.document.offline'));
  });

  test(`a campaign with nothing yet, and a trace that waits, read well in ${language}`, async t => {
    const { owner, campaign } = await fundCampaign(bayana, []);
    const { page, words, press, look } = await startWalk(
      t,
      language,
      owner,
      campaign,
    );
    await press('campaign.tabs.updates', 'tab');
    await look('updates-empty', words('updates.empty.owner'));
    await press('campaign.tabs.ledger', 'tab');
    await see(page, words('ledger.entries.emptyMessage'));
    await look('ledger-empty', words('ledger.picture'));

    await bayana.donate(owner, campaign);
    await page.reload();
    await press('common.tabs.Activity', 'tab');
    await press('receipt.trace.title');
    await see(page, words('receipt.trace.noReceipts'));
    await checkScreen(page, 'trace-waiting');
    await postUpdate(owner, campaign, {
      receipts: [{ note: 'Dawa', spentTzs: 6_000 }],
    });
    await press('common.back');
    await press('receipt.trace.title');
    await see(page, words('receipt.trace.ahead'));
    await checkScreen(page, 'trace-ahead');
  });
}
