import { Platform } from 'react-native';
import { api, listQuery, recordQuery, refresh } from '../api';
import { unlessGone } from '../api/unlessGone';
import { endSession, setUser, startSession } from '../store/session';

const deviceName = Platform.select({
  android: () =>
    `${Platform.constants.Manufacturer} ${Platform.constants.Model}`.replace(
      /^(\S+) (?=\1)/i,
      '',
    ),
  ios: () => (Platform.isPad ? 'iPad' : 'iPhone'),
  default: () => null,
});

const timeAfter = seconds => Date.now() + seconds * 1000;

/** Resolves to the time at which another code may be asked for. */
export const requestCode = async phone => {
  try {
    const { resendAfterS } = await api.post('/auth/otp', { phone });
    return timeAfter(resendAfterS);
  } catch (error) {
    // The reply to an earlier try was lost, or the user came back: that code is still good.
    if (error.details?.codeSent) return timeAfter(error.details.retryAfterS);
    throw error;
  }
};

export const signIn = async (phone, code) =>
  startSession(
    await api.post('/auth/verify', { phone, code, deviceName: deviceName() }),
  );

export const saveProfile = async details =>
  setUser(await api.patch('/me', details));

export const givingQuery = {
  ...recordQuery('/me/donations', { limit: 1 }),
  select: page => page.totals,
};

export const supportQuery = recordQuery('/support');

export const devicesQuery = listQuery('/me/devices');

export const removeDevice = async id => {
  await api.delete(`/me/devices/${id}`).catch(unlessGone);
  await refresh('/me/devices');
};

/** Resolves to the time at which the codes may be asked for again. */
export const requestNumberChange = async phone => {
  const { resendAfterS } = await api.post('/me/phone', { phone });
  return timeAfter(resendAfterS);
};

export const confirmNumberChange = async answers => {
  const user = await api
    .post('/me/phone/verify', answers)
    .catch(async error => {
      // The codes are also spent when an earlier try worked, and only its reply was lost.
      const current = error.code === 'code_expired' && (await api.get('/me'));
      if (current.phone !== answers.phone) throw error;
      return current;
    });
  await setUser(user);
  refresh('/notifications');
};

export const deletionBlockersQuery = {
  ...recordQuery('/me/deletion-blockers'),
  select: page => page.items,
  staleTime: 0,
  gcTime: 0,
  meta: { persist: false },
};

export const deleteAccount = async () => {
  try {
    await api.delete('/me');
  } catch (error) {
    refresh('/me/deletion-blockers');
    throw error;
  }
  await endSession();
};
