import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'tz.bayana.session';

let tokens = null;

/** @returns {{userId: string, accessToken: string, refreshToken: string} | null} */
export const currentTokens = () => tokens;

export const loadTokens = async () => {
  const saved = await getGenericPassword({ service });
  tokens = saved ? JSON.parse(saved.password) : null;
  return tokens;
};

/** Using new tokens retires the old ones, so they are not used until they are safe in the keychain. */
export const saveTokens = async next => {
  const before = tokens;
  await setGenericPassword(next.userId, JSON.stringify(next), {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (tokens === before) tokens = next;
};

export const clearTokens = async () => {
  tokens = null;
  await resetGenericPassword({ service });
};

const UNREVOKED = {
  service: 'tz.bayana.unrevoked',
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Refresh tokens of sessions that ended with no signal, kept only so that they can be revoked. */
export const loadUnrevoked = async () => {
  const saved = await getGenericPassword({ service: UNREVOKED.service });
  return saved ? JSON.parse(saved.password) : [];
};

export const saveUnrevoked = refreshTokens =>
  setGenericPassword('unrevoked', JSON.stringify(refreshTokens), UNREVOKED);
