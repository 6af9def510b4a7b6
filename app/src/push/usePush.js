import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import pushChannel from '#push-channel';
import { refresh } from '../api';
import { savePushToken } from '../services/notificationService';
import { useSession } from '../store/session';
import { openNotification, refreshTopic } from './topics';

/**
 * The default export of the module that PUSH_CHANNEL names.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<?string>} register asks leave to notify, and gives this phone's push
 *   token, or null if leave was refused or the channel needs no token
 * @property {(listener: (notification: object, how?: {wasTapped: boolean}) => void) => () => void}
 *   onMessage returns how to stop listening
 */

const register = async () => {
  const token = await pushChannel.register();
  if (token) await savePushToken(token);
  return Boolean(token);
};

/** Mounted while someone is signed in. Without a channel, Activity still shows everything. */
const usePush = () => {
  const navigation = useNavigation();

  // As a query, it waits for a signal and is tried again after a failure.
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: register,
    enabled: Boolean(pushChannel),
    staleTime: 'static',
    meta: { persist: false },
  });

  useEffect(
    () =>
      pushChannel?.onMessage((notification, { wasTapped } = {}) => {
        // On a shared phone, the tray can still hold what was sent to the last person.
        if (notification.userId !== useSession.getState().user?.id) return;
        refresh('/notifications');
        if (wasTapped) openNotification(navigation, notification);
        else refreshTopic(notification);
      }),
    [navigation],
  );
};

export default usePush;
