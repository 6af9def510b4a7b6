import {
  campaignBody,
  donationBody,
  newPhone,
  ok,
} from '../../support/index.js';
import { openOrg, orgBody, report } from '../../support/moderation.js';
import { photoForm, uploadPhoto } from '../../support/photos.js';

const pick = (schema, values) =>
  schema &&
  Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, values[name]]),
  );

async function setScene(bayana) {
  const owner = await bayana.signIn();
  const org = await openOrg(bayana, owner);
  const funded = async (amountTzs = 1_000_000) => {
    const campaign = await bayana.openCampaign(owner, { orgId: org.id });
    return {
      ...campaign,
      donation: await bayana.donate(owner, campaign, { amountTzs }),
    };
  };
  const campaign = await funded();
  const newReceipts = async () => [
    { fileKey: await uploadPhoto(owner), spentTzs: 100, note: 'A note' },
  ];
  const postReceipt = async () =>
    (
      await ok(
        owner.post(`/campaigns/${campaign.id}/updates`, {
          text: 'News',
          receipts: await newReceipts(),
        }),
      )
    ).receipts[0];
  const newWithdrawal = async () =>
    bayana.requestWithdrawal(owner, await funded(), 10_000);
  const toEdit = {
    campaign: await bayana.submitCampaign(owner),
    org: await openOrg(bayana, owner),
  };
  return {
    owner,
    org,
    toEdit,
    campaign,
    funded,
    newReceipts,
    postReceipt,
    newWithdrawal,
  };
}

/** Values for the routes that use up what they are given, or that need something of their own. */
function particularValues(
  bayana,
  { owner, toEdit, funded, newReceipts, postReceipt, newWithdrawal },
) {
  const asNewcomer = prepare => async () => {
    const caller = await bayana.signIn();
    return { caller, ...(await prepare?.(caller)) };
  };
  const codeSentBy = async (caller, path) => {
    const phone = newPhone();
    await ok(caller.post(path, { phone }));
    return { phone, code: bayana.sms.codeFor(phone) };
  };
  return {
    'post /auth/otp': () => ({ phone: newPhone() }),
    'post /auth/verify': () => codeSentBy(bayana.nobody, '/auth/otp'),
    'post /auth/refresh': asNewcomer(({ refreshToken }) => ({ refreshToken })),
    'post /auth/sign-out': asNewcomer(),
    'delete /me': asNewcomer(),
    'get /me/export': asNewcomer(),
    'delete /me/devices/:id': asNewcomer(
      async caller => (await ok(caller.get('/me/devices'))).items[0],
    ),
    'post /me/phone': asNewcomer(() => ({ phone: newPhone() })),
    'post /me/phone/verify': asNewcomer(async caller => ({
      ...(await codeSentBy(caller, '/me/phone')),
      oldCode: bayana.sms.codeFor(caller.phone),
    })),
    'post /wallets/lookup': asNewcomer(),
    'post /wallets': asNewcomer(() => ({
      network: 'halopesa',
      accountName: 'Test Holder',
    })),
    'delete /wallets/:id': asNewcomer(bayana.addWallet),
    'patch /campaigns/:id': () => toEdit.campaign,
    'patch /orgs/:id': () => toEdit.org,
    'post /campaigns/:id/submit': () =>
      bayana.submitCampaign(owner, { draft: true }),
    'post /campaigns/:id/pause': () => bayana.openCampaign(owner),
    'post /campaigns/:id/close': () => bayana.openCampaign(owner),
    'post /campaigns/:id/resume': async () =>
      ok(
        owner.post(`/campaigns/${(await bayana.openCampaign(owner)).id}/pause`),
      ),
    'post /campaigns/:id/updates': async () => ({
      receipts: await newReceipts(),
    }),
    'post /receipts/:id/void': postReceipt,
    'get /receipts/:id': postReceipt,
    'post /withdrawals': async () => ({ campaignId: (await funded()).id }),
    'post /withdrawals/:id/cancel': async () => ({
      id: (await newWithdrawal()).id,
    }),
    'get /withdrawals/:id': newWithdrawal,
    'post /media': async () => ({ form: await photoForm() }),
    'post /staff/media/:key/takedown': async () => ({
      key: await uploadPhoto(owner),
    }),
    'post /reports': async () => ({
      targetId: (await bayana.openCampaign(owner)).id,
    }),
    'post /staff/reviews': async () =>
      report(owner, 'campaign', await bayana.openCampaign(owner)),
    'post /staff/settlements': async () => ({
      campaignId: (
        await ok(owner.post(`/campaigns/${(await funded(5000)).id}/close`))
      ).id,
    }),
    'get /assets/:name': async () => ({
      name: /\/assets\/([\w.-]+)/.exec(
        await ok(owner.get(`/c/${(await funded()).code}`)),
      )[1],
    }),
  };
}

/** Returns `sampleFor(route)`, which makes a request that the route would accept. */
export async function createSamples(bayana) {
  const scene = await setScene(bayana);
  const { owner, org, campaign } = scene;
  const { donation } = campaign;
  const staff = await bayana.signInStaff();
  const key = await uploadPhoto(owner);
  const particular = particularValues(bayana, scene);
  const records = { campaigns: campaign, donations: donation, orgs: org };

  const usual = {
    ...orgBody({ logoKey: key }),
    ...campaignBody({
      payoutWalletId: campaign.payoutWalletId,
      orgId: org.id,
      photoKeys: [key],
    }),
    ...donationBody(owner, campaign),
    key,
    code: campaign.code,
    hash: donation.receipt.hash,
    reference: donation.reference,
    q: donation.reference,
    phone: owner.phone,
    walletId: campaign.payoutWalletId,
    text: 'Some news',
    reason: 'A reason',
    ids: ['unknown'],
    token: 'a-push-token',
    platform: 'android',
    targetType: 'campaign',
    type: 'report',
    decision: 'approve',
  };

  return async route => {
    const values = {
      ...usual,
      caller: route.access === 'staff' ? staff : owner,
      id: records[route.path.split('/')[1]]?.id,
      ...(await particular[`${route.method} ${route.path}`]?.()),
    };
    return {
      caller: values.caller,
      params: Object.fromEntries(
        (route.path.match(/(?<=:)\w+/g) ?? []).map(name => [
          name,
          values[name],
        ]),
      ),
      query: pick(route.query, values) ?? {},
      body: values.form ?? pick(route.body, values),
    };
  };
}
