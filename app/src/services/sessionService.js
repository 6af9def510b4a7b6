import { focusManager, onlineManager } from '@tanstack/react-query';
import { api } from '../api';
import { revokeSession } from '../api/client';
import { endSession, setUser, useSession } from '../store/session';
import { currentTokens, loadUnrevoked, saveUnrevoked } from '../store/tokens';

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** Keeps the saved user, and so their role, in step with the server's record. */
export const ownUserQuery = {
  queryKey: ['me', 'user'],
  queryFn: async () => {
    const before = useSession.getState().user;
    const user = await api.get('/me');
    const wasEditedMeanwhile = useSession.getState().user !== before;
    if (!wasEditedMeanwhile) await setUser(user);
    return user;
  },
  meta: { persist: false },
};

const revokeLater = async refreshToken =>
  saveUnrevoked([...(await loadUnrevoked()), refreshToken]);

/** A lent phone has to be left clean even when the server cannot be told yet. */
export const signOut = async () => {
  await Promise.allSettled([
    api
      .post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(
        () => currentTokens() && revokeLater(currentTokens().refreshToken),
      ),
  ]);
  await endSession();
};

const revokeWaiting = async () => {
  for (const refreshToken of await loadUnrevoked()) {
    await revokeSession(refreshToken);
    const waiting = await loadUnrevoked();
    await saveUnrevoked(waiting.filter(token => token !== refreshToken));
  }
};

/** Tells the server of sign-outs that it missed, at each chance until it has heard. Returns how to stop. */
export const finishSignOuts = () => {
  const attempt = () => Promise.allSettled([revokeWaiting()]);
  const subscriptions = [onlineManager, focusManager].map(manager =>
    manager.subscribe(isBack => isBack && attempt()),
  );
  attempt();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
