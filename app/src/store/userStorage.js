import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user:';

let userId = null;

const keyOf = name => `${PREFIX}${userId}:${name}`;

/** JSON kept on the phone for whoever is signed in. A write that comes after sign-out is dropped. */
export const userStorage = {
  get: async name => JSON.parse(await AsyncStorage.getItem(keyOf(name))),
  set: async (name, value) => {
    if (userId) await AsyncStorage.setItem(keyOf(name), JSON.stringify(value));
  },
  remove: name => AsyncStorage.removeItem(keyOf(name)),
};

export const openUserStorage = id => {
  userId = id;
};

export const wipeUserStorage = async () => {
  userId = null;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.startsWith(PREFIX)));
};
