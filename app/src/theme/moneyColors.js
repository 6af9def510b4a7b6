import { colors } from './colors';

/** One colour for each place that money can be, the same as on the web pages and PDFs. */
export const moneyColors = {
  spentTzs: colors.money,
  awaitingReceiptsTzs: '#F59E0B',
  feesTzs: '#9CA3AF',
  pendingTzs: colors.navy,
  availableTzs: colors.accent,
};
