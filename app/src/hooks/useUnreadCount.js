import { useInfiniteQuery } from '@tanstack/react-query';
import { notificationsQuery } from '../services/notificationService';

const unreadCountOf = ({ pages }) => pages[0].unreadCount;

/** Read from the list itself, so that the badge and Activity cannot disagree. */
const useUnreadCount = () =>
  useInfiniteQuery({
    ...notificationsQuery(),
    select: unreadCountOf,
    refetchOnWindowFocus: 'always',
  }).data ?? 0;

export default useUnreadCount;
