import { formatTzs } from './money.js';

/** Every type of notification, in the words that Activity, a push and a text message all use. */
export const NOTIFICATIONS = {
  'donation.succeeded': amount => ({
    en: `Your donation of ${amount} was received`,
    sw: `Mchango wako wa ${amount} umepokelewa`,
  }),
  'donation.reversed': amount => ({
    en: `Your donation of ${amount} was reversed`,
    sw: `Mchango wako wa ${amount} umerudishwa`,
  }),
  'withdrawal.approved': amount => ({
    en: `Your withdrawal of ${amount} was approved`,
    sw: `Ombi lako la kutoa ${amount} limeidhinishwa`,
  }),
  'withdrawal.rejected': amount => ({
    en: `Your withdrawal of ${amount} was rejected`,
    sw: `Ombi lako la kutoa ${amount} limekataliwa`,
  }),
  'withdrawal.paid': amount => ({
    en: `Your withdrawal of ${amount} was paid`,
    sw: `Ombi lako la kutoa ${amount} limelipwa`,
  }),
  'withdrawal.failed': amount => ({
    en: `Your withdrawal of ${amount} failed. The money is back in the campaign`,
    sw: `Kutoa ${amount} hakukufanikiwa. Pesa zimerudi kwenye kampeni`,
  }),
  'update.posted': () => ({
    en: 'A campaign you gave to has a new update',
    sw: 'Kampeni uliyochangia ina taarifa mpya',
  }),
  'update.hidden': () => ({
    en: 'Staff hid one of your updates',
    sw: 'Wakaguzi wameficha moja ya taarifa zako',
  }),
  'update.restored': () => ({
    en: 'Your update can be seen again',
    sw: 'Taarifa yako inaonekana tena',
  }),
  'receipt.voided': () => ({
    en: 'Staff voided one of your receipts',
    sw: 'Wakaguzi wamebatilisha moja ya risiti zako',
  }),
  'media.taken_down': () => ({
    en: 'Staff took down a file that you uploaded',
    sw: 'Wakaguzi wameondoa faili ulilopakia',
  }),
  'campaign.approved': () => ({
    en: 'Your campaign was approved, and is open for donations',
    sw: 'Kampeni yako imeidhinishwa na inapokea michango',
  }),
  'campaign.rejected': () => ({
    en: 'Your campaign was rejected. Edit it and send it again',
    sw: 'Kampeni yako imekataliwa. Ihariri kisha uitume tena',
  }),
  'campaign.held': () => ({
    en: 'Your campaign was reported. Donations and withdrawals wait for staff to review it',
    sw: 'Kampeni yako imeripotiwa. Michango na utoaji wa pesa vinasubiri ukaguzi',
  }),
  'campaign.released': () => ({
    en: 'Staff rejected the reports on your campaign',
    sw: 'Wakaguzi wamekataa ripoti dhidi ya kampeni yako',
  }),
  'campaign.hidden': () => ({
    en: 'Staff hid your campaign. Donations and withdrawals have stopped',
    sw: 'Wakaguzi wameficha kampeni yako. Michango na utoaji wa pesa vimesimamishwa',
  }),
  'campaign.restored': () => ({
    en: 'Your campaign can be seen again',
    sw: 'Kampeni yako inaonekana tena',
  }),
  'campaign.ended': () => ({
    en: 'Your campaign has ended. You can still withdraw and post receipts',
    sw: 'Kampeni yako imeisha. Bado unaweza kutoa pesa na kuweka risiti',
  }),
  'org.approved': () => ({
    en: 'Your NGO was approved and verified',
    sw: 'Shirika lako limeidhinishwa na kuthibitishwa',
  }),
  'org.rejected': () => ({
    en: 'Your NGO was rejected. Edit it to send it again',
    sw: 'Shirika lako limekataliwa. Lihariri ili kulituma tena',
  }),
  'org.hidden': () => ({
    en: 'Staff hid your NGO',
    sw: 'Wakaguzi wameficha shirika lako',
  }),
  'org.restored': () => ({
    en: 'Your NGO can be seen again',
    sw: 'Shirika lako linaonekana tena',
  }),
  'wallet.added': () => ({
    en: 'A payout wallet was added to your account. If it is not yours, remove it',
    sw: 'Pochi ya kupokea pesa imeongezwa kwenye akaunti yako. Kama si yako, iondoe',
  }),
  'wallet.approved': () => ({
    en: 'Your payout wallet was verified',
    sw: 'Pochi yako ya kupokea pesa imethibitishwa',
  }),
  'wallet.rejected': () => ({
    en: 'Your payout wallet was rejected',
    sw: 'Pochi yako ya kupokea pesa imekataliwa',
  }),
  'device.added': () => ({
    en: 'A new device signed in to your account',
    sw: 'Kifaa kipya kimeingia kwenye akaunti yako',
  }),
  'phone.changed': () => ({
    en: 'The phone number of your account was changed',
    sw: 'Namba ya simu ya akaunti yako imebadilishwa',
  }),
};

export const describeNotification = ({ type, amountTzs }, language) =>
  NOTIFICATIONS[type](formatTzs(amountTzs))[language];
