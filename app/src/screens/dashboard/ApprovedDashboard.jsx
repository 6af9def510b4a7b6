import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../../api';
import {
  FeedRow,
  IconButton,
  PagedList,
  Screen,
  SegmentedTabs,
  ShareSheet,
  WithdrawalSlip,
} from '../../components';
import useWithdrawals from '../../hooks/useWithdrawals';
import { campaignDonationsQuery } from '../../services/campaignService';
import DashboardActions from './DashboardActions';
import DashboardHeading from './DashboardHeading';
import FirstStep from './FirstStep';
import LiveBalance from './LiveBalance';
import Overview from './Overview';

const renderDonation = ({ item }) => <FeedRow item={item} />;
const renderWithdrawal = ({ item }) => <WithdrawalSlip withdrawal={item} />;

const ApprovedDashboard = ({ campaign, tab, onChangeTab }) => {
  const { t } = useTranslation();
  const [isSharing, setSharing] = useState(false);
  const donations = useInfiniteQuery({
    ...campaignDonationsQuery(campaign.id),
    enabled: tab === 'donors',
  });
  const withdrawals = useWithdrawals(campaign.id, tab === 'withdrawals');

  const lists = {
    overview: { footer: <Overview campaign={campaign} /> },
    donors: {
      query: donations,
      renderItem: renderDonation,
      empty: {
        icon: 'hand-heart-outline',
        title: t('dashboard.noDonors.title'),
        message: t('dashboard.noDonors.message'),
      },
    },
    withdrawals: {
      query: withdrawals,
      renderItem: renderWithdrawal,
      empty: {
        icon: 'wallet-outline',
        title: t('dashboard.noWithdrawals.title'),
        message: t('dashboard.noWithdrawals.message'),
      },
    },
  };
  const tabs = Object.keys(lists).map(value => ({
    value,
    label: t(`dashboard.tabs.${value}`),
  }));

  return (
    <Screen
      scroll={false}
      title={t('dashboard.title')}
      action={
        !campaign.hidden && (
          <IconButton
            icon="share-variant-outline"
            label={t('dashboard.share')}
            onPress={() => setSharing(true)}
          />
        )
      }
      footer={<DashboardActions campaignId={campaign.id} />}
    >
      <PagedList
        {...lists[tab]}
        onRefresh={() => refresh(`/campaigns/${campaign.id}`)}
        header={
          <>
            <DashboardHeading campaign={campaign} />
            <FirstStep campaign={campaign} onShare={() => setSharing(true)} />
            <LiveBalance campaign={campaign} />
            <SegmentedTabs options={tabs} value={tab} onChange={onChangeTab} />
          </>
        }
      />
      <ShareSheet
        campaign={campaign}
        visible={isSharing}
        onClose={() => setSharing(false)}
      />
    </Screen>
  );
};

export default ApprovedDashboard;
