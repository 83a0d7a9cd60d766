// A phone west of UTC shows a date that passes through UTC one day early.
process.env.TZ = 'America/Chicago';

const ESM_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|standard-navigation';

/** Runs every test as the app of one phone platform. */
const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    // The Node builds, which can reach the in-memory server.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
});

module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 30_000 };
