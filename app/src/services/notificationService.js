import { Platform } from 'react-native';
import { api, listQuery, refresh } from '../api';

export const notificationsQuery = () => listQuery('/notifications');

/** Marks them all when no ids are given. */
export const markAsRead = async ids => {
  await api.post('/notifications/read', { ids });
  await refresh('/notifications');
};

export const savePushToken = token =>
  api.post('/me/push-tokens', { token, platform: Platform.OS });
