const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCT_FILES = ['index.ts', '{app,components,constants,hooks,lib,redux,services}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = {
  group: ['@/dev/*', '@/test/*', '**/dev/*', '**/test/*'],
  message: 'Product code imports nothing from dev/ or test/. Pass stand-ins through the adapters.',
};
const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Import by subpath, such as date-fns/addDays, to keep the bundle small.' },
  { name: 'date-fns-tz/formatInTimeZone', message: 'It bundles all of date-fns. Use lib/dates/berlin.' },
  { name: 'date-fns/locale', message: 'Import one locale, such as date-fns/locale/de.' },
];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS, ...patterns] }],
  };
}

module.exports = defineConfig([
  { ignores: ['build/', 'dist/', '.expo/', 'android/', 'ios/', 'server/', 'services/api/generated/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these faults, and the rules take most of ESLint's time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(),
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Use [...items].sort().' },
        { property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports({
      group: ['react', 'react-native', '@/hooks/*', '@/components/*', '@/redux/*'],
      allowTypeImports: true,
      message: 'lib/ holds pure rules, free of React and I/O.',
    }),
  },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: [...TEST_FILES, 'app/createApp.tsx', 'app/Providers.tsx'],
    rules: restrictImports({
      group: ['@tanstack/react-query', 'react-redux', 'axios', '@/services/api/generated/*'],
      allowTypeImports: true,
      message: 'A component reads and writes data only through hooks/.',
    }),
  },
]);
