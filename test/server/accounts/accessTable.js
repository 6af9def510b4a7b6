import {
  campaignBody,
  donationBody,
  newPhone,
  ok,
} from '../../support/index.js';
import { orgBody } from '../../support/moderation.js';
import { photoForm, uploadPhoto } from '../../support/photos.js';
import { askToMove } from './support.js';

export const CALLERS = ['nobody', 'stranger', 'donor', 'owner', 'staff'];

// The status that each of the callers gets, in that order.
const anyone = (yes = 200) => [yes, yes, yes, yes, yes];
const signedIn = (yes = 200) => [401, yes, yes, yes, yes];
const staffOnly = (yes = 200) => [401, 403, 403, 403, yes];
const ownerOnly = (yes = 200) => [401, 403, 403, yes, 403];
const secretlyOwners = yes => [401, 404, 404, yes, 404];
const OWNER_AND_STAFF = [401, 403, 403, 200, 200];
const OWNER_SEEN_BY_STAFF = [401, 404, 404, 200, 403];
const DONOR_AND_STAFF = [401, 404, 200, 404, 200];

const campaign = scene => scene.campaign;
const donation = scene => scene.donation;
const entry = scene => scene.donation.receipt;
const photo = scene => ({ key: scene.receipt.fileKey });
const sending = makeBody => async scene => ({ body: await makeBody(scene) });
const wallet = sending(() => ({ network: 'mpesa', phone: newPhone() }));
const payout = ({ id, payoutWalletId }) => ({
  campaignId: id,
  amountTzs: 10_000,
  walletId: payoutWalletId,
});

/**
 * Who may call each route: `[statuses, request]`. `request(scene)` gives the path's
 * parameters, `query` and `body` of a call that is right in everything but who makes it.
 */
export const ACCESS = {
  'post /auth/otp': [anyone(202), sending(() => ({ phone: newPhone() }))],
  'post /auth/verify': [anyone(), sending(scene => scene.newCode())],
  'post /auth/refresh': [
    anyone(),
    sending(scene => ({ refreshToken: scene.owner.refreshToken })),
  ],
  'post /auth/sign-out': [signedIn(204)],
  'get /me': [signedIn()],
  'patch /me': [signedIn(), sending(() => ({ region: 'TZ-03' }))],
  'delete /me': [[401, 204, 204, 409, 204]],
  'get /me/deletion-blockers': [signedIn()],
  'get /me/devices': [signedIn()],
  'delete /me/devices/:id': [secretlyOwners(204), scene => scene.newDevice()],
  'post /me/phone': [signedIn(202), sending(() => ({ phone: newPhone() }))],
  'post /me/phone/verify': [
    [401, 422, 422, 200, 422],
    sending(scene => askToMove(scene.bayana, scene.owner, newPhone())),
  ],
  'get /me/export': [signedIn()],
  'get /me/donations': [signedIn()],
  'get /me/campaigns': [signedIn()],
  'get /me/orgs': [signedIn()],
  'post /me/push-tokens': [
    signedIn(204),
    sending(() => ({ token: 'a-token', platform: 'android' })),
  ],
  'get /notifications': [signedIn()],
  'post /notifications/read': [signedIn(204)],
  'post /wallets/lookup': [signedIn(), wallet],
  'post /wallets': [signedIn(201), wallet],
  'get /wallets': [signedIn()],
  'delete /wallets/:id': [
    secretlyOwners(204),
    scene => scene.bayana.addWallet(scene.owner, { phone: newPhone() }),
  ],

  'get /campaigns': [anyone()],
  'get /campaigns/:id': [anyone(), campaign],
  'get /campaigns/by-code/:code': [anyone(), campaign],
  'get /campaigns/:id/donations': [anyone(), campaign],
  'get /campaigns/:id/dashboard': [OWNER_AND_STAFF, campaign],
  // Anyone may start a campaign, but not with the owner's wallet.
  'post /campaigns': [
    [401, 422, 422, 201, 422],
    sending(scene =>
      campaignBody({ payoutWalletId: scene.campaign.payoutWalletId }),
    ),
  ],
  'patch /campaigns/:id': [
    ownerOnly(),
    scene => ({ ...scene.campaign, body: { goalTzs: 2_000_000 } }),
  ],
  'post /campaigns/:id/submit': [
    OWNER_SEEN_BY_STAFF,
    scene => scene.bayana.submitCampaign(scene.owner, { draft: true }),
  ],
  'post /campaigns/:id/pause': [ownerOnly(), scene => scene.newCampaign()],
  'post /campaigns/:id/resume': [
    ownerOnly(),
    scene => scene.newCampaign({ move: 'pause' }),
  ],
  'post /campaigns/:id/close': [ownerOnly(), scene => scene.newCampaign()],
  'get /orgs': [anyone()],
  'get /orgs/:id': [anyone(), scene => scene.org],
  'post /orgs': [
    signedIn(201),
    sending(() => orgBody({ registrationNo: 'TEST/0002' })),
  ],
  'patch /orgs/:id': [
    ownerOnly(),
    scene => ({ ...scene.org, body: { mission: 'A new mission' } }),
  ],
  'post /reports': [
    signedIn(201),
    sending(scene => ({
      targetType: 'org',
      targetId: scene.org.id,
      reason: 'A test',
    })),
  ],

  'get /networks': [anyone()],
  'post /donations': [
    signedIn(201),
    sending(async scene =>
      donationBody({ phone: newPhone() }, await scene.newCampaign()),
    ),
  ],
  'get /donations/:id': [DONOR_AND_STAFF, donation],
  'get /donations/:id/trace': [DONOR_AND_STAFF, donation],
  'get /donations/:id/receipt.pdf': [DONOR_AND_STAFF, donation],
  'get /quotes/withdrawal': [
    OWNER_AND_STAFF,
    scene => ({ query: payout(scene.campaign) }),
  ],
  'post /withdrawals': [
    ownerOnly(201),
    sending(async scene => payout(await scene.newCampaign())),
  ],
  'get /withdrawals/:id': [
    [401, 404, 404, 200, 200],
    scene => scene.newWithdrawal(),
  ],
  'post /withdrawals/:id/cancel': [
    OWNER_SEEN_BY_STAFF,
    scene => scene.newWithdrawal(),
  ],
  'get /campaigns/:id/withdrawals': [OWNER_AND_STAFF, campaign],
  // No sign-in stands in for the aggregator's signature.
  'post /webhooks/aggregator': [anyone(401), sending(() => ({}))],

  'post /media': [signedIn(201), sending(() => photoForm())],
  'get /media/:key': [anyone(), photo],
  'get /media/:key/small': [anyone(), photo],
  'get /media/:key/medium': [anyone(), photo],
  'post /campaigns/:id/updates': [
    ownerOnly(201),
    scene => ({ ...scene.campaign, body: { text: 'Some news' } }),
  ],
  'get /campaigns/:id/updates': [anyone(), campaign],
  'get /campaigns/:id/receipts': [anyone(), campaign],
  'get /receipts/:id': [anyone(), scene => scene.receipt],
  'post /receipts/:id/void': [
    OWNER_AND_STAFF,
    async scene => ({
      ...(await scene.newReceipt()),
      body: { reason: 'A test' },
    }),
  ],
  'get /campaigns/:id/ledger': [anyone(), campaign],
  'get /campaigns/:id/ledger.csv': [anyone(), campaign],
  'get /campaigns/:id/statement.pdf': [anyone(), campaign],
  'get /entries/:hash': [anyone(), entry],
  'get /r/:hash': [anyone(), entry],
  'get /c/:code': [anyone(), campaign],
  'get /assets/:name': [
    anyone(),
    async scene => ({
      name: /assets\/([\w.-]+)/.exec(
        await ok(scene.nobody.get(`/c/${scene.campaign.code}`)),
      )[1],
    }),
  ],
  'get /support': [anyone()],
  'get /health': [anyone()],
  'get /openapi.json': [anyone()],

  'get /staff/queue': [staffOnly(), () => ({ query: { type: 'campaign' } })],
  'get /staff/queue/counts': [staffOnly()],
  'post /staff/reviews': [
    staffOnly(),
    sending(async scene => ({
      type: 'withdrawal',
      id: (await scene.newWithdrawal()).id,
      decision: 'approve',
    })),
  ],
  'get /staff/payments': [
    staffOnly(),
    scene => ({ query: { q: scene.donor.phone } }),
  ],
  'post /staff/payments/:reference/recheck': [staffOnly(202), donation],
  'post /staff/media/:key/takedown': [
    staffOnly(204),
    async scene => ({
      key: await uploadPhoto(scene.owner),
      body: { reason: 'A test' },
    }),
  ],
  'post /staff/settlements': [
    staffOnly(201),
    sending(async scene => ({
      campaignId: (await scene.newCampaign({ amountTzs: 5000, move: 'close' }))
        .id,
    })),
  ],
};

/** These change or end their callers' accounts, so each is given people of its own. */
export const SPOILS_ITS_SCENE = [
  'post /auth/sign-out',
  'delete /me',
  'post /me/phone/verify',
];
