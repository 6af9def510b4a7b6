import sharp from 'sharp';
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

/** An active campaign of a new owner's, that has received these amounts. */
export async function fundCampaign(bayana, amounts, fields) {
  const owner = await bayana.signIn({ displayName: 'Test Owner' });
  const donor = await bayana.signIn({ displayName: 'Test Donor' });
  const campaign = await bayana.openCampaign(owner, fields);
  for (const amountTzs of amounts)
    await bayana.donate(donor, campaign, { amountTzs });
  return { owner, donor, campaign };
}
