import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useCampaign } from '../../live';
import CampaignPage from './CampaignPage';
import CampaignUnloaded from './CampaignUnloaded';

const CampaignScreen = ({ route }) => {
  const { t } = useTranslation();
  const { campaignId, tab } = route.params;
  const query = useCampaign(campaignId);

  // A saved copy must not outlive a campaign that staff have hidden.
  if (query.data && query.error?.code !== 'not_found') {
    return (
      <CampaignPage
        key={campaignId}
        campaign={query.data}
        tab={tab}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen title={t('campaign.title')}>
      <CampaignUnloaded query={query} />
    </Screen>
  );
};

export default CampaignScreen;
