import { api } from '../api';
import { endSession, setUser, useSession } from '../store/session';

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

/** A lent phone has to be left clean even when the server cannot be told. */
export const signOut = async () => {
  await Promise.allSettled([
    api.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS }),
  ]);
  await endSession();
};
