import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getGenericPassword } from 'react-native-keychain';
import Toast from 'react-native-toast-message';
import { queryClient } from '../src/api';
import useDraft from '../src/hooks/useDraft';
import {
  endSession,
  onSignOut,
  restoreSession,
  startSession,
  useSession,
} from '../src/store/session';
import { userStorage } from '../src/store/userStorage';

const DRAFT = { title: 'Half written' };

const wipeFiles = jest.fn();
onSignOut(wipeFiles);

const signIn = id =>
  startSession({
    accessToken: 'access',
    refreshToken: 'refresh',
    user: { id, displayName: 'Test Person', language: 'en' },
  });

const restartWithBrokenKeystore = async () => {
  useSession.setState({ isRestored: false, user: null });
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));
  await restoreSession();
  expect(useSession.getState()).toEqual({ isRestored: true, user: null });
};

beforeEach(async () => {
  jest.useFakeTimers();
  await signIn('user-1');
  await userStorage.set('draft:campaign', DRAFT);
  wipeFiles.mockClear();
});

afterEach(endSession);

test('an app that is mounted again stops saving its cache at sign-out all the same', async () => {
  await restoreSession();
  await endSession();

  expect(queryClient.getQueryCache().hasListeners()).toBe(false);
});

test('someone whom the keystore signed out finds their drafts on signing in again', async () => {
  await restartWithBrokenKeystore();
  await signIn('user-1');

  expect(await userStorage.get('draft:campaign')).toEqual(DRAFT);
  expect(wipeFiles).not.toHaveBeenCalled();
});

test('anyone else who signs in then finds neither their drafts nor their files', async () => {
  await restartWithBrokenKeystore();
  await signIn('user-2');

  expect(String(await AsyncStorage.getAllKeys())).not.toContain('user-1');
  expect(wipeFiles).toHaveBeenCalled();
});

test('a reply that comes after sign-out is not there for the next person', async () => {
  await endSession();
  queryClient.setQueryData(['wallets'], { items: ['private'] });
  await signIn('user-2');

  expect(queryClient.getQueryData(['wallets'])).toBeUndefined();
});

test('a phone that is too full for a draft says so, and keeps what was typed on screen', async () => {
  const show = jest.spyOn(Toast, 'show');
  const { result } = renderHook(() => useDraft('campaign', {}));
  await waitFor(() => expect(result.current.value).toEqual(DRAFT));

  jest.spyOn(userStorage, 'set').mockRejectedValueOnce(new Error('Disk full'));
  await act(async () => {
    result.current.set({ title: 'Longer' });
  });

  expect(result.current.value).toEqual({ title: 'Longer' });
  expect(show.mock.lastCall[0].text1).toMatch(/could not be saved/);
});
