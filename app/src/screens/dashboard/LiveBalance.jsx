import { useTranslation } from 'react-i18next';
import { BalanceBanner, LiveDot, Text } from '../../components';
import { useCampaignTotals } from '../../live';

const LiveBalance = ({ campaign }) => {
  const { t } = useTranslation();
  const { availableTzs, raisedTzs, pendingTzs } = useCampaignTotals(
    campaign.id,
  );
  return (
    <BalanceBanner
      availableTzs={availableTzs}
      badge={!campaign.hidden && <LiveDot campaignId={campaign.id} />}
    >
      <Text variant="small" color="whiteSoft">
        {pendingTzs > 0
          ? t('dashboard.beingWithdrawn', { pendingTzs })
          : t('dashboard.ofRaised', { raisedTzs })}
      </Text>
    </BalanceBanner>
  );
};

export default LiveBalance;
