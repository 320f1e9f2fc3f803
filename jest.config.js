const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry',
  'expo',
  '@expo',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'marked',
  'standard-navigation',
];

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/build'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

const NATIVE_TESTS = '**/*.native.test.ts?(x)';
const RULE_TESTS = '<rootDir>/lib/**/*.test.ts';

module.exports = {
  testTimeout: 30_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    // The rules in lib/ are free of React Native, so they skip its slow test environment.
    { ...common, displayName: 'rules', testMatch: [RULE_TESTS] },
    {
      ...common,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/lib/'],
    },
    { ...common, displayName: 'android', preset: 'jest-expo/android', testMatch: [NATIVE_TESTS] },
  ],
};
