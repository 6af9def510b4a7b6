import { useTranslation } from 'react-i18next';
import { wasApproved } from '#core/campaigns.js';
import { Screen, Unloaded } from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { useCampaign, useLiveCampaign } from '../../live';
import ApprovedDashboard from './ApprovedDashboard';
import AwaitingApproval from './AwaitingApproval';

const DashboardScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { campaignId, tab = 'overview' } = route.params;
  const campaign = useCampaign(campaignId);
  useLiveCampaign(campaignId);
  useRefreshOnFocus(campaign);

  if (!campaign.data) {
    return (
      <Screen title={t('dashboard.title')}>
        <Unloaded query={campaign} />
      </Screen>
    );
  }
  return wasApproved(campaign.data.status) ? (
    <ApprovedDashboard
      campaign={campaign.data}
      tab={tab}
      onChangeTab={next => navigation.setParams({ tab: next })}
    />
  ) : (
    <AwaitingApproval campaign={campaign.data} onRefresh={campaign.refetch} />
  );
};

export default DashboardScreen;
