import sharp from 'sharp';
import { addDays, eastAfricaDate } from '#core/dates.js';
import { campaignBody } from '../../support/scenes.js';
import { pickFiles, see, tap } from './gestures.js';

export const box = (page, name) =>
  page.getByRole('textbox', { name, exact: true }).last();

export const type = (page, name, text) => box(page, name).fill(text);

/** Waits for a label with this value beside it. */
export const seeFact = (page, label, value) =>
  see(page, `${label}${value}`, { exact: true });

export const seeDisabled = (page, name) =>
  page.getByRole('button', { name, exact: true, disabled: true }).waitFor();

export const seeBalance = (page, text) =>
  page
    .getByTestId('balance')
    .and(page.getByText(text, { exact: true }))
    .filter({ visible: true })
    .waitFor();

export const openMyCampaigns = page =>
  tap(page, /^(My campaigns|Kampeni zangu)$/, 'tab');

export async function openDashboard(page, campaign) {
  await openMyCampaigns(page);
  await tap(page, new RegExp(campaign.title));
  await see(page, /^(Dashboard|Dashibodi)$/);
}

export async function addPhotos(page, colours) {
  const photos = await Promise.all(
    colours.map(async background => ({
      name: `${background}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp({
        create: { width: 400, height: 300, channels: 3, background },
      })
        .jpeg()
        .toBuffer(),
    })),
  );
  await pickFiles(page, () => tap(page, /^(Gallery|Picha zangu):/), photos);
  await page
    .getByRole('button', { name: /^(Remove|Ondoa)\b/ })
    .nth(photos.length - 1)
    .waitFor();
}

export const END_DATE = addDays(eastAfricaDate(), 45);

/** Fills a new medical campaign in, as far as its payout wallet. */
export async function fillCampaignSteps(page, title, photos = []) {
  await tap(page, 'Medical', 'radio');
  await type(page, 'Title', title);
  await tap(page, 'Next');
  await type(page, 'Beneficiary', 'Test Beneficiary');
  await tap(page, /agreed to be named/, 'checkbox');
  await type(page, 'Story', campaignBody().story);
  if (photos.length > 0) await addPhotos(page, photos);
  await tap(page, 'Next');
  await type(page, 'Goal', '1,000,000');
  await tap(page, 'End date');
  await page.locator('input[type=date]').fill(END_DATE);
  await tap(page, 'Done');
}

/** An active campaign of a new owner's, that has received these amounts. */
export async function fundCampaign(bayana, amounts, fields) {
  const owner = await bayana.signIn({ displayName: 'Test Owner' });
  const donor = await bayana.signIn({ displayName: 'Test Donor' });
  const campaign = await bayana.openCampaign(owner, fields);
  for (const amountTzs of amounts)
    await bayana.donate(donor, campaign, { amountTzs });
  return { owner, donor, campaign };
}
