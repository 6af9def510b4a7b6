import { addDays, eastAfricaDate } from '#core/dates.js';
import { suggestNetwork } from '#core/networks.js';
import { until } from '../support/until.js';
import {
  orgLogo,
  receiptPdf,
  receiptPhoto,
  scenePhoto,
} from './artwork/index.js';
import { MESSAGES } from './content.js';

const ANONYMOUS_EVERY = 4;

export const approve = (staff, type, { id }) =>
  staff.post('/staff/reviews', {
    type,
    id,
    decision: 'approve',
    reason: 'Checked for the demo',
  });

export const addWallet = (owner, fields) =>
  owner.post('/wallets', {
    network: suggestNetwork(owner.phone),
    phone: owner.phone,
    ...fields,
  });

export const registerOrg = async (owner, { colour, ...org }) =>
  owner.post('/orgs', { ...org, logoKey: await owner.upload(orgLogo(colour)) });

export async function submitCampaign(owner, wallet, content) {
  const { scene, days, gifts, ...fields } = content;
  return owner.post('/campaigns', {
    ...fields,
    endDate: addDays(eastAfricaDate(), days),
    payoutWalletId: wallet.id,
    photoKeys: [await owner.upload(scenePhoto(scene))],
  });
}

export async function collectGifts(aggregator, campaign, gifts, donors) {
  for (const [turn, thousands] of gifts.entries()) {
    const place = turn % donors.length;
    const donor = donors[place];
    const { reference } = await donor.post('/donations', {
      campaignId: campaign.id,
      amountTzs: thousands * 1000,
      network: suggestNetwork(donor.phone),
      payerPhone: donor.phone,
      anonymous: (place + 1) % ANONYMOUS_EVERY === 0,
      message: MESSAGES[turn],
    });
    await aggregator.approve(reference);
  }
}

export const requestWithdrawal = (owner, campaign, amountTzs) =>
  owner.post('/withdrawals', {
    campaignId: campaign.id,
    walletId: campaign.payoutWalletId,
    amountTzs,
  });

export async function payOut(aggregator, staff, withdrawal) {
  await approve(staff, 'withdrawal', withdrawal);
  const { reference } = await until('the demo payout', () =>
    aggregator.payments({ kind: 'payout', status: 'pending' }).at(0),
  );
  await aggregator.approve(reference);
}

export async function postUpdate(owner, campaign, { scene, text, receipts }) {
  const withFile = async ({ isPdf, ...receipt }) => ({
    ...receipt,
    fileKey: await owner.upload(
      (isPdf ? receiptPdf : receiptPhoto)(receipt),
      'receipt',
    ),
  });
  return owner.post(`/campaigns/${campaign.id}/updates`, {
    text,
    photoKeys: scene ? [await owner.upload(scenePhoto(scene))] : [],
    receipts: await Promise.all(receipts.map(withFile)),
  });
}

export const report = (reporter, targetType, { id }, reason) =>
  reporter.post('/reports', { targetType, targetId: id, reason });
