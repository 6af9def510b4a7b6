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

const wipePhone = () =>
  Promise.allSettled(Array.from(signOutTasks, async task => task()));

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
  // Reopened after Back, Android mounts the app again over JavaScript that never stopped.
  if (useSession.getState().user) return;

  const [user] = await Promise.allSettled([restoreUser(), restoreLanguage()]);
  useSession.setState({ isRestored: true, user: user.value ?? null });
};

export const startSession = async ({ accessToken, refreshToken, user }) => {
  // A keystore that fails to open ends a session without a sign-out, so drafts and files may be
  // left. They are kept for the person whose they are, and for nobody else.
  openUserStorage(user.id);
  if (!(await userStorage.get('profile'))) {
    await wipePhone();
    openUserStorage(user.id);
  }
  // A reply to the last person can arrive after they signed out.
  queryClient.clear();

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
  await wipePhone();
  useSession.setState({ user: null });
  queryClient.clear();
};
