import { create } from 'zustand';
import { keepCacheOnPhone } from '../api/offlineCache';
import { queryClient } from '../api/queryClient';
import { restoreLanguage, setLanguage } from '../i18n';
import { clearTokens, loadTokens, saveTokens } from './tokens';
import { openUserStorage, userStorage, wipeUserStorage } from './userStorage';

export const useSession = create(() => ({ isRestored: false, user: null }));

export const useUser = () => useSession(session => session.user);

const signOutTasks = new Set([clearTokens, wipeUserStorage]);

let stopKeepingCache;

/** Adds to what is wiped from the phone when a session ends. */
export const onSignOut = task => {
  signOutTasks.add(task);
};

const restoreUser = async () => {
  const tokens = await loadTokens();
  if (!tokens) return null;

  openUserStorage(tokens.userId);
  const user = await userStorage.get('profile');
  if (user) {
    stopKeepingCache = await keepCacheOnPhone();
  } else {
    // The iOS keychain outlives an uninstall, and a fresh install starts signed out.
    await clearTokens();
  }
  return user;
};

/** Reads only the phone, so the app opens signed in without a signal. */
export const restoreSession = async () => {
  const [user] = await Promise.allSettled([restoreUser(), restoreLanguage()]);
  useSession.setState({ isRestored: true, user: user.value ?? null });
};

export const startSession = async ({ accessToken, refreshToken, user }) => {
  // A sign-out that was cut short may have left someone else's things behind.
  await wipeUserStorage();
  openUserStorage(user.id);
  await userStorage.set('profile', user);
  await saveTokens({ userId: user.id, accessToken, refreshToken });
  stopKeepingCache = await keepCacheOnPhone();
  if (user.displayName) await setLanguage(user.language);
  useSession.setState({ user });
};

/** Takes a newer record of the signed-in user. One that arrives after they left is ignored. */
export const setUser = async user => {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await userStorage.set('profile', user);
};

export const endSession = async () => {
  stopKeepingCache?.();
  await Promise.allSettled(Array.from(signOutTasks, async task => task()));
  useSession.setState({ user: null });
  queryClient.clear();
};
