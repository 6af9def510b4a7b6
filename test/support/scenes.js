import { randomUUID } from 'node:crypto';
import { addDays, eastAfricaDate } from '#core/dates.js';
import { createClient, ok } from './client.js';
import { eventually } from './eventually.js';

let phonesMade = 0;

export const newPhone = () => `+25575${String(9_000_001 + phonesMade++)}`;

export const withKey = (key = randomUUID()) => ({ 'idempotency-key': key });

export const campaignBody = fields => ({
  category: 'medical',
  title: 'Test fund for an operation',
  story:
    'This campaign exists only in a test. Its story is long enough to be accepted by the form.',
  goalTzs: 1_000_000,
  endDate: addDays(eastAfricaDate(), 30),
  beneficiary: 'Test Beneficiary',
  region: 'TZ-02',
  ...fields,
});

export const donationBody = (donor, campaign, fields) => ({
  campaignId: campaign.id,
  amountTzs: 10_000,
  network: 'mpesa',
  payerPhone: donor.phone,
  ...fields,
});

/** The steps that tests take to get to what they test, all through the API. */
export const createScenes = bayana => ({
  /** A person: an API client with their `id`, `phone`, `user` and tokens. */
  async signIn({
    phone = newPhone(),
    displayName = 'Test Person',
    language = 'en',
    deviceName,
  } = {}) {
    await ok(bayana.nobody.post('/auth/otp', { phone }));
    const session = await ok(
      bayana.nobody.post('/auth/verify', {
        phone,
        deviceName,
        code: bayana.sms.codeFor(phone),
      }),
    );
    const client = createClient(bayana.url, session.accessToken);
    const needsProfile = displayName && !session.user.displayName;
    const user = needsProfile
      ? await ok(
          client.patch('/me', { displayName, language, region: 'TZ-02' }),
        )
      : session.user;
    return { ...client, ...session, user, id: user.id, phone };
  },

  async signInStaff(profile) {
    const staff = await bayana.signIn({
      displayName: 'Test Staff',
      ...profile,
    });
    await bayana.db('users').where({ id: staff.id }).update({ role: 'staff' });
    return { ...staff, user: { ...staff.user, role: 'staff' } };
  },

  /** Decides as a staff member who is kept for the purpose. */
  async review(type, id, decision = 'approve', reason = undefined) {
    const reviewer = await (bayana.reviewer ??= bayana.signInStaff());
    return ok(reviewer.post('/staff/reviews', { type, id, decision, reason }));
  },

  addWallet: (owner, fields) =>
    ok(
      owner.post('/wallets', {
        network: 'mpesa',
        phone: owner.phone,
        ...fields,
      }),
    ),

  /** A campaign that waits for review. */
  async submitCampaign(owner, fields) {
    const payoutWalletId =
      fields?.payoutWalletId ??
      (await (owner.wallet ??= bayana.addWallet(owner))).id;
    return ok(
      owner.post('/campaigns', campaignBody({ payoutWalletId, ...fields })),
    );
  },

  /** An active campaign. */
  openCampaign: async (owner, fields) =>
    bayana.review('campaign', (await bayana.submitCampaign(owner, fields)).id),

  /** A donation that waits for its payer. */
  startDonation: (donor, campaign, fields) =>
    ok(
      donor.post(
        '/donations',
        donationBody(donor, campaign, fields),
        withKey(),
      ),
    ),

  /** A credited donation. */
  async donate(donor, campaign, fields) {
    const { id, reference } = await bayana.startDonation(
      donor,
      campaign,
      fields,
    );
    await bayana.aggregator.approve(reference);
    return ok(donor.get(`/donations/${id}`));
  },

  requestWithdrawal: (owner, campaign, amountTzs) =>
    ok(
      owner.post('/withdrawals', {
        campaignId: campaign.id,
        amountTzs,
        walletId: campaign.payoutWalletId,
      }),
    ),

  /** A withdrawal that the aggregator has taken, and not yet paid. */
  async sendWithdrawal(owner, campaign, amountTzs) {
    const { id, reference } = await bayana.requestWithdrawal(
      owner,
      campaign,
      amountTzs,
    );
    await bayana.review('withdrawal', id);
    await eventually(() => Boolean(bayana.aggregator.payment(reference)));
    return ok(owner.get(`/withdrawals/${id}`));
  },

  /** A paid withdrawal. */
  async withdraw(owner, campaign, amountTzs) {
    const { id, reference } = await bayana.sendWithdrawal(
      owner,
      campaign,
      amountTzs,
    );
    await bayana.aggregator.approve(reference);
    return ok(owner.get(`/withdrawals/${id}`));
  },

  totalsOf: async campaign =>
    (await ok(bayana.nobody.get(`/campaigns/${campaign.id}/ledger?limit=1`)))
      .totals,
});
