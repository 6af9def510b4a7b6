import { readOwnDonationsTo } from '../services/ledgerService';
import { userStorage } from './userStorage';

const nameFor = campaignId => `receipts-seen:${campaignId}`;

const markOf = ({ amountTzs, receipt: { seq, hash } }) => ({
  seq,
  hash,
  amountTzs,
});

const remember = async (campaignId, donations) => {
  const seen = (await userStorage.get(nameFor(campaignId))) ?? [];
  const fresh = donations
    .filter(({ receipt }) => receipt)
    .map(markOf)
    .filter(mark => !seen.some(({ hash }) => hash === mark.hash));
  const marks = [...seen, ...fresh];
  if (fresh.length > 0) await userStorage.set(nameFor(campaignId), marks);
  return marks;
};

/** A server that rewrote its ledger would rewrite its receipts too, so the phone keeps its own copy. */
export const rememberReceipt = donation =>
  remember(donation.campaignId, [donation]);

/** The user's receipts from a campaign: those this phone has seen, and those the server lists now. */
export const ownReceipts = async (campaignId, signal) =>
  remember(campaignId, await readOwnDonationsTo(campaignId, signal));
