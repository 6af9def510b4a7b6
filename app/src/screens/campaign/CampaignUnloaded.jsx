import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Empty, Unloaded } from '../../components';

const CampaignUnloaded = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.error?.code !== 'not_found') return <Unloaded query={query} />;
  return (
    <Empty
      icon="eye-off-outline"
      tone="neutral"
      title={t('campaign.gone.title')}
      message={t('campaign.gone.message')}
      action={{
        label: t('campaign.gone.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );
};

export default CampaignUnloaded;
