import { useTranslation } from 'react-i18next';
import { Banner, Money, Text } from '../../components';

const GivingTotal = ({ totals }) => {
  const { t } = useTranslation();
  if (!totals) return null;
  return (
    <Banner>
      <Text variant="label" color="whiteSoft">
        {t('activity.given')}
      </Text>
      <Money amountTzs={totals.givenTzs} variant="display" color="white" />
      <Text variant="small" color="whiteSoft">
        {t('activity.donations', { count: totals.donationCount })} ·{' '}
        {t('activity.campaigns', { count: totals.campaignCount })}
      </Text>
    </Banner>
  );
};

export default GivingTotal;
