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
      // Metro compiles this library from source. In its prebuilt files, the gestures are not worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFilesAfterEnv: ['<rootDir>/test/nativeSetup.ts'],
      transformIgnorePatterns,
    },
  ],
};
