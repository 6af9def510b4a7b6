import { useTranslation } from 'react-i18next';
import { formatPhone } from '#core/phones.js';
import { Notice } from '../../components';
import useDonation from './useDonation';

const EarlierAttemptNotice = ({ attempt: { donationId, body } }) => {
  const { t } = useTranslation();
  const status = useDonation(donationId, body.campaignId).data?.status;
  const words = {
    amountTzs: body.amountTzs,
    phone: formatPhone(body.payerPhone),
  };

  if (status === 'failed' || status === 'reversed') return null;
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
