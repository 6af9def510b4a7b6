import { findVisibleCampaign } from '../campaigns/index.js';
import { createBatcher } from '../db/index.js';
import { errors, refusal } from '../http/index.js';
import { networkLimits } from '../networks/index.js';
import { perServer } from '../perServer.js';
import { awaitPrompt, promptPayer } from './prompt.js';
import { storeDonations } from './store.js';

const notAccepting = refusal(409, 'wrong_state', {
  en: 'This campaign is not taking donations now.',
  sw: 'Kampeni hii haipokei michango kwa sasa.',
});

const storeOf = perServer(services =>
  createBatcher(async requests =>
    storeDonations(services, requests, await networkLimits(services)),
  ),
);

/** Makes a donation, or finds the one that this request already made, and has its payer prompted. */
export async function donate(services, user, request) {
  const { campaign, donation, isNew, mayPrompt } = await storeOf(services)({
    ...request,
    donorId: user.id,
  });
  if (!donation) {
    await findVisibleCampaign(services.db, request.campaignId, user);
    throw notAccepting();
  }

  // The stored number is gone if its holder has deleted their account since the first try.
  const { payerPhone } = request;
  const prompt = mayPrompt ? promptPayer : awaitPrompt;
  const current =
    donation.status === 'initiated'
      ? await prompt(services, { ...donation, payerPhone }, campaign)
      : donation;
  if (current.status === 'initiated')
    throw errors.paymentUnavailable({ donationId: donation.id });
  return { isNew, donation: { ...campaign, ...current } };
}
