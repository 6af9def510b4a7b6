import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components';

/** For a donation whose money is not in the campaign: it never came, or it went back. */
const NothingCredited = ({ donation: { id: donationId, status } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = status === 'reversed' ? 'reversed' : 'unpaid';
  return (
    <Empty
      icon={state === 'reversed' ? 'undo-variant' : 'clock-outline'}
      tone="neutral"
      title={t(`receipt.${state}.title`)}
      message={t(`receipt.${state}.message`)}
      action={{
        label: t('receipt.openDonation'),
        variant: 'secondary',
        onPress: () => navigation.replace('Donation', { donationId }),
      }}
    />
  );
};

export default NothingCredited;
