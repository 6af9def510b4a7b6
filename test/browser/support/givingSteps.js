import { eventually } from '../../support/eventually.js';
import { openLink, see, tap } from './gestures.js';

export const linkTo = campaign => `bayana://c/${campaign.code}`;

/** A new donor's phone, on the campaign's page. A restart brings it back to Home. */
export async function openAsDonor(t, bayana, campaign, options) {
  const donor = await bayana.signIn({ displayName: 'Test Donor' });
  const page = await bayana.openPhone(t, { as: donor, ...options });
  await see(page, 'Recent campaigns');
  await openLink(page, linkTo(campaign));
  await see(page, campaign.story);
  return { donor, page };
}

export const amountBox = page =>
  page.getByRole('textbox', { name: /^(Amount|Kiasi)$/ });

/** From a campaign's page to the moment that Pay has been tapped. */
export async function payTenThousand(page) {
  await tap(page, 'Donate');
  await tap(page, '10,000', 'radio');
  await tap(page, 'Pay TSh 10,000');
}

export const seeWaiting = page =>
  see(page, 'Check your phone to approve the payment');

/** Waits for the campaign's total, which counts up, to come to rest at this. */
export const seeRaised = (page, text) =>
  page
    .getByTestId('raised')
    .and(page.getByText(text, { exact: true }))
    .filter({ visible: true })
    .waitFor();

/** Waits until the phone has saved this text for offline use. */
export const untilSaved = (page, text) =>
  page.waitForFunction(
    wanted => Object.values(localStorage).some(saved => saved.includes(wanted)),
    text,
  );

export const promptsTo = (bayana, phone) =>
  bayana.aggregator.payments({ kind: 'collection', phone });

/** The reference of the prompt that waits on this phone. */
export const waitingPrompt = (bayana, phone) =>
  eventually(
    () =>
      promptsTo(bayana, phone).findLast(({ status }) => status === 'pending')
        ?.reference ?? null,
  );

/** What these finished requests cost on the wire: headers and bodies, both ways. */
export async function bytesOf(requests) {
  const sizes = await Promise.all(requests.map(request => request.sizes()));
  return sizes
    .flatMap(Object.values)
    .reduce((sum, size) => sum + Math.max(0, size), 0);
}
