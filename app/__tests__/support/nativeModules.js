jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: jest.fn(async (username, password, options) => {
      entries.set(options?.service, { username, password });
      return { service: options?.service };
    }),
    getGenericPassword: jest.fn(
      async options => entries.get(options?.service) ?? false,
    ),
    resetGenericPassword: jest.fn(async options => {
      entries.delete(options?.service);
      return true;
    }),
  };
});

// Enough of each remaining native half for its library to load. A test that calls one mocks the library.
for (const name of ['ReactNativeFs', 'RNDocumentPicker', 'RNShare']) {
  require('react-native').NativeModules[name] = { getConstants: () => ({}) };
}
