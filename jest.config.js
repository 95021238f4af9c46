const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  '@formatjs',
  '@expo',
  'expo',
];
const transformIgnorePatterns = [`node_modules/(?!${untranspiled.join('|')})`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/hermesIntl.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/hermesIntl.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/nativeSetup.ts'],
      transformIgnorePatterns,
    },
  ],
};
