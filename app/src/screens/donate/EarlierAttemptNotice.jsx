import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { waitingDonationQuery } from '../../services/donationService';
import useDonation from './useDonation';

const EarlierAttemptNotice = ({ attempt: { donationId, body } }) => {
  const { t } = useTranslation();
  const status = useDonation(donationId, body.campaignId).data?.status;
  const isOver = status === 'failed' || status === 'reversed';
  // Behind a try that failed there can be an older one whose prompt is still out.
  const waiting = useQuery({
    ...waitingDonationQuery(body.campaignId),
    enabled: isOver,
  }).data;
  const payment = isOver ? waiting : body;
  if (!payment) return null;

  const words = {
    amountTzs: payment.amountTzs,
    phone: payment.payerPhone,
  };
  return status === 'succeeded' ? (
    <Notice
      role="alert"
      tone="success"
      title={t('donate.earlier.receivedTitle')}
    >
      {t('donate.earlier.received', words)}
    </Notice>
  ) : (
    <Notice role="alert" tone="warning" title={t('donate.earlier.openTitle')}>
      {t('donate.earlier.open', words)}
    </Notice>
  );
};

export default EarlierAttemptNotice;
