import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useCampaignTotals } from '../../live';

const ReceiptsDue = ({ campaignId }) => {
  const { t } = useTranslation();
  const { awaitingReceiptsTzs } = useCampaignTotals(campaignId);
  return awaitingReceiptsTzs > 0 ? (
    <Notice tone="warning" icon="receipt-text-outline">
      {t('dashboard.receiptsDue', { awaitingReceiptsTzs })}
    </Notice>
  ) : null;
};

export default ReceiptsDue;
