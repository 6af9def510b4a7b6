import { MONEY_PARTS } from '#core/ledger/words.js';
import i18n from '../../i18n';

export const partsOf = trace => MONEY_PARTS.filter(field => trace[field] > 0);

/** "Of your TSh 10,000: 6,200 paid for these 2 receipts, 190 went on fees, …" */
export const traceSentence = trace =>
  i18n.t('receipt.trace.sentence', {
    amountTzs: trace.amountTzs,
    parts: partsOf(trace)
      .map(field =>
        i18n.t(`receipt.trace.parts.${field}`, {
          amount: trace[field],
          count: trace.spent.length,
        }),
      )
      .join(', '),
  });
