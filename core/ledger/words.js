import { formatTzs } from '../money.js';

/* The ledger in plain words, so that the app, the web pages and the PDFs all say the same. */

export const ENTRY_WORDS = {
  donation: { en: 'Donation received', sw: 'Mchango umepokelewa' },
  'donation.reversed': { en: 'Donation reversed', sw: 'Mchango umerudishwa' },
  'withdrawal.requested': {
    en: 'Withdrawal requested',
    sw: 'Ombi la kutoa pesa',
  },
  'withdrawal.released': {
    en: 'Withdrawal not made',
    sw: 'Pesa hazikutolewa',
  },
  'withdrawal.reinstated': {
    en: 'Withdrawal went through late',
    sw: 'Utoaji umefanikiwa baadaye',
  },
  'withdrawal.paid': {
    en: 'Paid to the fundraiser',
    sw: 'Mchangishaji amelipwa',
  },
  'withdrawal.reversed': {
    en: 'Withdrawal reversed',
    sw: 'Pesa zilizotolewa zimerudishwa',
  },
  fee: { en: 'Withdrawal fee', sw: 'Makato ya kutoa pesa' },
  'fee.reversed': { en: 'Fee returned', sw: 'Makato yamerudishwa' },
  receipt: { en: 'Spent, with a receipt', sw: 'Matumizi yenye risiti' },
  'receipt.voided': { en: 'Receipt voided', sw: 'Risiti imebatilishwa' },
};

export const TOTAL_WORDS = {
  raisedTzs: { en: 'Collected', sw: 'Zilizokusanywa' },
  withdrawnTzs: { en: 'Withdrawn', sw: 'Zilizotolewa' },
  spentTzs: { en: 'Spent with receipts', sw: 'Matumizi yenye risiti' },
  awaitingReceiptsTzs: { en: 'Awaiting receipts', sw: 'Zinasubiri risiti' },
  feesTzs: { en: 'Fees', sw: 'Makato' },
  pendingTzs: { en: 'Being withdrawn', sw: 'Zinasubiri kutolewa' },
  availableTzs: { en: 'Balance', sw: 'Salio' },
  undocumentedTzs: { en: 'Undocumented', sw: 'Zisizo na risiti' },
  spentAheadTzs: { en: 'Spent ahead', sw: 'Matumizi yaliyotangulia' },
};

export const TOTAL_HINTS = {
  raisedTzs: {
    en: 'Every donation, less any that were reversed.',
    sw: 'Michango yote, ukiondoa iliyorudishwa.',
  },
  withdrawnTzs: {
    en: 'Taken out of the campaign, fees included.',
    sw: 'Zilizotoka kwenye kampeni, pamoja na makato.',
  },
  spentTzs: {
    en: 'Backed by receipts that anyone can open.',
    sw: 'Risiti zipo, na yeyote anaweza kuzifungua.',
  },
  awaitingReceiptsTzs: {
    en: 'With the fundraiser, and no receipt yet.',
    sw: 'Ziko kwa mchangishaji, bado hazina risiti.',
  },
  feesTzs: {
    en: 'What mobile money charged for withdrawals.',
    sw: 'Gharama za kutoa pesa kwa simu.',
  },
  pendingTzs: {
    en: 'Asked for by the fundraiser, and not yet paid.',
    sw: 'Zimeombwa na mchangishaji, bado hazijalipwa.',
  },
  availableTzs: {
    en: 'Still in the campaign.',
    sw: 'Bado ziko kwenye kampeni.',
  },
  undocumentedTzs: {
    en: 'Withdrawn less spent with receipts, so it includes fees.',
    sw: 'Zilizotolewa ukiondoa matumizi yenye risiti; makato yamo.',
  },
  spentAheadTzs: {
    en: 'Receipts that were paid before the money was withdrawn.',
    sw: 'Risiti zilizolipiwa kabla ya pesa kutolewa.',
  },
};

/** The parts into which a campaign's money, or one donation, divides, in the order drawn. */
export const MONEY_PARTS = [
  'spentTzs',
  'awaitingReceiptsTzs',
  'feesTzs',
  'pendingTzs',
  'availableTzs',
];

// With spending ahead, the bar holds only some of the spending, and one name must mean one amount.
const SPENT_OF_WITHDRAWN = {
  en: 'Withdrawn and spent',
  sw: 'Zilizotolewa na kutumika',
};

/**
 * Those parts of a campaign's totals, each with its `share` of a bar. What was spent ahead is left
 * out, so that they sum to what was raised. A balance that a reversal took below zero has no share.
 */
export function moneyPartsOf(totals) {
  const amounts = MONEY_PARTS.map(
    field => totals[field] - (field === 'spentTzs' ? totals.spentAheadTzs : 0),
  );
  const drawnTzs = amounts.reduce((sum, tzs) => sum + Math.max(0, tzs), 0);
  return amounts.map((amountTzs, index) => ({
    field: MONEY_PARTS[index],
    words:
      MONEY_PARTS[index] === 'spentTzs' && totals.spentAheadTzs > 0
        ? SPENT_OF_WITHDRAWN
        : TOTAL_WORDS[MONEY_PARTS[index]],
    amountTzs,
    share: amountTzs > 0 ? amountTzs / drawnTzs : 0,
  }));
}

export const NOT_PROVED = {
  en: 'A check shows that the record has not been rewritten. It cannot show that a shop’s receipt is genuine, or that the operator still holds the money.',
  sw: 'Ukaguzi unaonyesha kuwa rekodi haijabadilishwa. Hauwezi kuonyesha kuwa risiti ya duka ni halisi, wala kuwa mwendeshaji bado ana pesa hizo.',
};

export const FAULT_WORDS = {
  out_of_sequence: ({ seq }) => ({
    en: `Entry ${seq} is missing or out of place.`,
    sw: `Rekodi ya ${seq} haipo au haiko mahali pake.`,
  }),
  other_campaign: ({ seq }) => ({
    en: `Entry ${seq} belongs to another campaign.`,
    sw: `Rekodi ya ${seq} ni ya kampeni nyingine.`,
  }),
  malformed: ({ seq }) => ({
    en: `Entry ${seq} has a type or an amount that no entry can have.`,
    sw: `Rekodi ya ${seq} ina aina au kiasi kisichokubalika.`,
  }),
  broken_link: ({ seq }) => ({
    en: `Entry ${seq} does not follow from the entry before it.`,
    sw: `Rekodi ya ${seq} haiungani na rekodi iliyotangulia.`,
  }),
  altered: ({ seq }) => ({
    en: `Entry ${seq} was changed after it was written.`,
    sw: `Rekodi ya ${seq} imebadilishwa baada ya kuandikwa.`,
  }),
  rewritten: ({ seq }) => ({
    en: `Entry ${seq} is not the one seen before: the ledger was rewritten there or earlier.`,
    sw: `Rekodi ya ${seq} si ile iliyoonekana awali: daftari limeandikwa upya hapo au kabla yake.`,
  }),
  hash_absent: () => ({
    en: 'No entry has the fingerprint seen earlier: the ledger was rewritten or cut short, or this copy is older than that fingerprint.',
    sw: 'Hakuna rekodi yenye alama iliyoonekana awali: daftari limeandikwa upya au limekatwa, au nakala hii ni ya zamani.',
  }),
  cut_short: ({ seq }) => ({
    en: `The ledger ends too soon: entry ${seq} is missing.`,
    sw: `Daftari linaishia njiani: rekodi ya ${seq} haipo.`,
  }),
  receipt_differs: ({ seq }) => ({
    en: `Entry ${seq} does not match your receipt.`,
    sw: `Rekodi ya ${seq} hailingani na risiti yako.`,
  }),
  receipt_misstated: ({ seq }) => ({
    en: `The receipt of entry ${seq} is shown with another amount than was entered.`,
    sw: `Risiti ya rekodi ya ${seq} inaonyesha kiasi tofauti na kilichoandikwa.`,
  }),
  file_swapped: ({ seq }) => ({
    en: `The receipt file of entry ${seq} is not the one that was entered.`,
    sw: `Faili la risiti ya rekodi ya ${seq} si lile lililowekwa awali.`,
  }),
  file_missing: ({ seq }) => ({
    en: `The receipt file of entry ${seq} is missing.`,
    sw: `Faili la risiti ya rekodi ya ${seq} halipo.`,
  }),
  totals_differ: ({ seq, field, replayed, claimed }) => ({
    en: `“${TOTAL_WORDS[field].en}” is shown as ${formatTzs(claimed)}, but up to entry ${seq} it comes to ${formatTzs(replayed)}.`,
    sw: `“${TOTAL_WORDS[field].sw}” inaonyesha ${formatTzs(claimed)}, lakini hadi rekodi ya ${seq} jumla ni ${formatTzs(replayed)}.`,
  }),
};

export const describeFault = (fault, language) =>
  FAULT_WORDS[fault.kind](fault)[language];
