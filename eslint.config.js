const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each directory of src, with the directories of src that it must not import. */
const FORBIDDEN_IMPORTS = {
  app: ['db'],
  components: ['app', 'db'],
  hooks: ['app', 'components'],
  stores: ['app', 'components', 'hooks'],
  documents: ['app', 'components', 'hooks', 'stores', 'db'],
  db: ['app', 'components', 'hooks', 'stores'],
  services: ['app', 'components', 'hooks', 'stores'],
  catalog: ['app', 'components', 'hooks', 'stores', 'db', 'services'],
  domain: ['app', 'components', 'hooks', 'stores', 'documents', 'db', 'services', 'catalog', 'i18n', 'theme'],
};

const restrictedImportZones = Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
  target: `./src/${directory}`,
  from: forbiddenDirectories.map((forbiddenDirectory) => `./src/${forbiddenDirectory}`),
}));

const MISSING_HERMES_APIS = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
];

const TEST_FILES = ['tests/**', 'e2e/**', '**/__tests__/**'];

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'android/', 'ios/', 'src/db/migrations/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...restrictedImportZones, { target: './src', from: ['./dev', './server', './tests'] }] },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: 'Hermes does not implement this API.' })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'drizzle-orm'] }],
    },
  },
]);
