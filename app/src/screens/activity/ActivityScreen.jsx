import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../api';
import { PagedList, Screen, SegmentedTabs } from '../../components';
import useUnreadCount from '../../hooks/useUnreadCount';
import { POLL_MS } from '../../live/connection';
import { isInFlight, ownDonationsQuery } from '../../services/donationService';
import useNotificationsTab from '../notifications/useNotificationsTab';
import GivingTotal from './GivingTotal';
import OwnDonationRow from './OwnDonationRow';

const renderDonation = ({ item }) => <OwnDonationRow donation={item} />;

const ActivityScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const isInFront = useIsFocused();
  const tab = route.params?.tab ?? 'donations';
  const unreadCount = useUnreadCount();
  const donations = useInfiniteQuery({
    ...ownDonationsQuery(),
    enabled: isInFront,
    refetchInterval: ({ state }) => itemsOf(state).some(isInFlight) && POLL_MS,
  });

  const lists = {
    donations: {
      query: donations,
      renderItem: renderDonation,
      empty: {
        icon: 'hand-heart-outline',
        title: t('activity.empty.title'),
        message: t('activity.empty.message'),
        action: {
          label: t('activity.empty.action'),
          onPress: () => navigation.navigate('Home'),
        },
      },
    },
    notifications: useNotificationsTab(isInFront && tab === 'notifications'),
  };

  const tabs = [
    { value: 'donations', label: t('activity.tabs.donations') },
    {
      value: 'notifications',
      label: t('activity.tabs.notifications'),
      count: unreadCount,
    },
  ];

  return (
    <Screen title={t('common.tabs.Activity')} scroll={false}>
      <PagedList
        {...lists[tab]}
        header={
          <>
            <GivingTotal totals={donations.data?.pages[0].totals} />
            <SegmentedTabs
              options={tabs}
              value={tab}
              onChange={next => navigation.setParams({ tab: next })}
            />
            {lists[tab].header}
          </>
        }
      />
    </Screen>
  );
};

export default ActivityScreen;
