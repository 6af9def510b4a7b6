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

export const saveTokens = async next => {
  tokens = next;
  await setGenericPassword(next.userId, JSON.stringify(next), {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
};

export const clearTokens = async () => {
  tokens = null;
  await resetGenericPassword({ service });
};
