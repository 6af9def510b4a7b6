import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { campaignIdQuery } from '../../services/campaignService';
import CampaignUnloaded from './CampaignUnloaded';

/** Turns the code in a shared link into its campaign, and then steps aside. */
const CampaignLinkScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useQuery(campaignIdQuery(route.params.code));
  const campaignId = query.data;
  useEffect(() => {
    if (campaignId) navigation.replace('Campaign', { campaignId });
  }, [campaignId, navigation]);

  return (
    <Screen title={t('campaign.title')}>
      <CampaignUnloaded query={query} />
    </Screen>
  );
};

export default CampaignLinkScreen;
