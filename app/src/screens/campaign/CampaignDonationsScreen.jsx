import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FeedRow, PagedList, Screen } from '../../components';
import { campaignDonationsQuery } from '../../services/campaignService';
import { spacing } from '../../theme';

const renderDonation = ({ item }) => <FeedRow item={item} />;

const CampaignDonationsScreen = ({ route }) => {
  const { t } = useTranslation();
  const donations = useInfiniteQuery(
    campaignDonationsQuery(route.params.campaignId),
  );
  return (
    <Screen title={t('campaign.feed.all')} scroll={false}>
      <PagedList
        query={donations}
        renderItem={renderDonation}
        gap={spacing.sm}
        initialNumToRender={12}
        empty={{ icon: 'hand-heart-outline', title: t('campaign.feed.empty') }}
      />
    </Screen>
  );
};

export default CampaignDonationsScreen;
