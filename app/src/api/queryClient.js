import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { DAY_MS } from '#core/dates.js';
import { isRefusal } from './errors';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5_000,
      gcTime: DAY_MS,
      refetchOnReconnect: 'always',
      retry: (failures, error) => failures < 2 && !isRefusal(error),
    },
    // A write is never queued to happen later, when nobody is looking.
    mutations: { networkMode: 'always' },
  },
});

/** Tells queries when the phone has a signal and the app is in front. Returns how to stop. */
export const followDeviceState = () => {
  // Left to itself, NetInfo keeps probing a third party's server on the user's data bundle.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopFollowingSignal = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    stopFollowingSignal();
    appState.remove();
  };
};
