import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTzs } from '#core/money.js';
import { ConfirmSheet, Destination, Fact, QuoteFacts } from '../../components';
import { requestWithdrawal } from '../../services/withdrawalService';

/** Holds the quote that it opened with, so that the fee never changes without a word. */
const RequestSheet = ({
  campaignId,
  wallet,
  quote,
  idempotencyKey,
  onRequested,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(quote);
  const { amountTzs, feeTzs } = shown;

  const request = async () => {
    try {
      const { id } = await requestWithdrawal(
        { campaignId, walletId: wallet.id, amountTzs, feeTzs },
        idempotencyKey,
      );
      onRequested(id);
    } catch (error) {
      const { code, details } = error;
      // An earlier try arrived though its reply was lost, so that is the one to show.
      if (code === 'idempotency_conflict') return onRequested(details.id);
      if (code === 'fee_changed')
        setShown({ amountTzs, feeTzs: details.feeTzs, netTzs: details.netTzs });
      throw error;
    }
  };

  return (
    <ConfirmSheet
      visible
      variant="money"
      title={t('withdraw.confirm.title')}
      confirmLabel={t('withdraw.confirm.action')}
      cancelLabel={t('withdraw.confirm.change')}
      onConfirm={request}
      onClose={onClose}
    >
      <QuoteFacts quote={shown}>
        <Fact label={t('withdraw.gross')} value={formatTzs(amountTzs)} />
      </QuoteFacts>
      <Destination wallet={wallet} />
      {children}
    </ConfirmSheet>
  );
};

export default RequestSheet;
