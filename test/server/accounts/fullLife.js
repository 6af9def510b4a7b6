import { formatPhone } from '#core/phones.js';
import { newPhone, ok } from '../../support/index.js';
import { openOrg } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import { askToMove } from './support.js';

/** Someone who has done all that a user can, and written their details wherever text goes. */
export async function liveFullLife(bayana) {
  const [firstPhone, phone, payerPhone, walletPhone] = Array.from(
    { length: 4 },
    newPhone,
  );
  const details = {
    displayName: "Zuhura Ng'ombé-Test",
    email: 'zuhura.test@example.com',
  };
  const legalName = 'ZUHURA TEST LEGALNAME';
  const signed = text =>
    `${text} Ask ${details.displayName.toUpperCase()} (${legalName}), ${formatPhone(phone)}, ${details.email}`;
  const review = (type, { id }, decision) =>
    bayana.review(type, id, decision, signed('Checked.'));

  const newcomer = await bayana.signIn({
    ...details,
    phone: firstPhone,
    deviceName: "Zuhura's phone",
  });
  await ok(
    newcomer.post('/me/phone/verify', await askToMove(bayana, newcomer, phone)),
  );
  const person = { ...newcomer, phone };
  await ok(person.patch('/me', details));
  await ok(
    person.post('/me/push-tokens', {
      token: 'push-token-of-zuhura',
      platform: 'android',
    }),
  );

  bayana.aggregator.setWallet(walletPhone, legalName);
  await ok(
    person.post('/wallets/lookup', { network: 'mpesa', phone: walletPhone }),
  );
  const { id: payoutWalletId } = await bayana.addWallet(person, {
    phone: walletPhone,
  });
  await review(
    'wallet',
    await bayana.addWallet(person, {
      network: 'halopesa',
      accountName: 'Zuhura Typed',
    }),
    'reject',
  );
  await ok(
    person.delete(
      `/wallets/${(await bayana.addWallet(person, { phone: firstPhone })).id}`,
    ),
  );

  const other = await bayana.signIn({ displayName: 'Test Neighbour' });
  const othersCampaign = await bayana.openCampaign(other);
  const gift = await bayana.donate(person, othersCampaign, {
    payerPhone,
    message: 'A private wish',
  });
  await bayana.aggregator.chargeAgain(gift.reference);
  await review(
    'exception',
    await bayana.db('exceptions').where({ reference: gift.reference }).first(),
    'approve',
  );
  const unpaid = await bayana.startDonation(person, othersCampaign, {
    message: 'A private wish',
  });
  await bayana.donate(other, othersCampaign, { payerPhone: phone });
  const reportOn = ({ id }) => ({
    targetType: 'campaign',
    targetId: id,
    reason: signed('It looks wrong.'),
  });
  await ok(person.post('/reports', reportOn(othersCampaign)));

  const org = await openOrg(bayana, person, {
    name: `${details.displayName} Trust`,
    mission: signed('We help.'),
    logoKey: await uploadPhoto(person),
  });
  const ownCampaign = async fields => ({
    payoutWalletId,
    title: `Surgery for ${details.displayName}`,
    story: signed('The operation is in March.'),
    beneficiary: details.displayName,
    photoKeys: [await uploadPhoto(person)],
    ...fields,
  });
  const unapproved = await bayana.submitCampaign(
    person,
    await ownCampaign({ beneficiary: 'Zuhura' }),
  );
  const hidden = await bayana.openCampaign(person, await ownCampaign());
  await review(
    'report',
    await ok(other.post('/reports', reportOn(hidden))),
    'approve',
  );

  const campaign = await bayana.openCampaign(
    person,
    await ownCampaign({ orgId: org.id }),
  );
  const received = await bayana.donate(other, campaign, { anonymous: true });
  await review(
    'withdrawal',
    await bayana.requestWithdrawal(person, campaign, 10_000),
    'reject',
  );
  await bayana.withdraw(person, campaign, 10_000);
  const update = await ok(
    person.post(`/campaigns/${campaign.id}/updates`, {
      text: signed('It went well.'),
      receipts: [
        {
          fileKey: await uploadPhoto(person),
          spentTzs: 5000,
          note: signed('Ward.'),
        },
      ],
    }),
  );
  await ok(
    person.post(`/receipts/${update.receipts[0].id}/void`, {
      reason: signed('A typo.'),
      spentTzs: 4000,
    }),
  );

  const numbers = [firstPhone, phone, payerPhone, walletPhone].flatMap(each => [
    each.slice(4),
    formatPhone(each),
  ]);
  const traces = new RegExp(
    ['zuhura', 'ombé', 'legalname', 'private wish', ...numbers].join('|'),
    'i',
  );
  return {
    person,
    other,
    othersCampaign,
    gift,
    unpaid,
    campaign,
    unapproved,
    received,
    update,
    traces,
  };
}
