const reactNative = require('@react-native/eslint-config/flat');

const standIns = { group: ['**/dev/**', '**/test/**'], message: 'Entry points hand stand-ins in.' };

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  ...reactNative,
  {
    // The project has no Flow, and the Flow plugin's rules do not load in ESLint 9.
    rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [standIns], paths: [{ name: 'date-fns', message: 'Import by subpath to keep the bundle small.' }] },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
];
