import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notificationsQuery } from '../../services/notificationService';
import MarkAllRead from './MarkAllRead';
import NotificationRow from './NotificationRow';

const renderItem = ({ item }) => <NotificationRow notification={item} />;

/** Activity's notifications, as the props of a `PagedList`. */
const useNotificationsTab = isOpen => {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...notificationsQuery(),
    enabled: isOpen,
    staleTime: 0,
  });
  return {
    query,
    renderItem,
    header: query.data?.pages[0].unreadCount > 0 && <MarkAllRead />,
    empty: {
      icon: 'bell-outline',
      title: t('notifications.empty.title'),
      message: t('notifications.empty.message'),
    },
  };
};

export default useNotificationsTab;
