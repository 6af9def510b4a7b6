process.env.API_URL = 'https://api.bayana.test';
delete process.env.PUSH_CHANNEL;

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@dr.pogodin',
  '@noble',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  setupFiles: ['<rootDir>/__tests__/support/nativeModules.js'],
  // The first test of a file pays for compiling React Native.
  testTimeout: 60000,
  moduleNameMapper: {
    '^#core/(.*)$': '<rootDir>/../core/$1',
    '^#push-channel$': '<rootDir>/src/config/noPushChannel.js',
  },
  modulePaths: ['<rootDir>/node_modules'],
  transform: { '\\.[cm]?jsx?$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};
