import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NETWORKS } from '#core/networks.js';
import { Button, Screen } from '../../components';
import Outcome from './Outcome';
import PaymentFacts from './PaymentFacts';

const KNOWN_REASONS = [
  'declined',
  'insufficient_funds',
  'wrong_pin',
  'limit_exceeded',
  'wallet_unknown',
];

const LOOKS = {
  failed: { icon: 'close', tone: 'danger' },
  expired: { icon: 'clock-alert-outline', tone: 'warning' },
  reversed: { icon: 'undo-variant', tone: 'neutral' },
};

const NotPaid = ({ donation, onStartOver }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: donationId, status, reason, receipt } = donation;
  const cause =
    status === 'failed' && KNOWN_REASONS.includes(reason) ? reason : status;

  const action = receipt ? (
    <Button
      variant="secondary"
      icon="receipt-text-outline"
      label={t('donate.thanks.receipt')}
      onPress={() => navigation.navigate('Receipt', { donationId })}
    />
  ) : (
    <Button icon="refresh" label={t('common.retry')} onPress={onStartOver} />
  );

  return (
    <Screen title={t('donate.donation')} footer={action}>
      <Outcome
        {...LOOKS[status]}
        title={t(`donate.notPaid.${status}`)}
        message={t(`donate.causes.${cause}`, {
          network: NETWORKS[donation.network].name,
        })}
      />
      <PaymentFacts payment={donation} />
    </Screen>
  );
};

export default NotPaid;
