const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import only from the layers that follow it.
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/query'],
  ['./src/services'],
  ['./src/network'],
];

// These directories hold no data access. They may import the generated API types.
const LEAF_DIRECTORIES = ['config', 'design', 'domain', 'i18n', 'platform', 'stores', 'validation'];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: routes, components, hooks, query, services, network.',
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/generated', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './app', './src'],
              from: ['./dev', './tests', './e2e'],
              message: 'Production code must not import stand-ins. A dev entry passes them in.',
            },
            ...layerZones,
            {
              target: ['./app', './src/components'],
              from: ['./src/services', './src/network/apiClient.ts'],
              message: 'Routes and components reach the API through a hook.',
            },
            {
              target: LEAF_DIRECTORIES.map((directory) => `./src/${directory}`),
              from: ['./app', './src/components', './src/hooks', './src/query', './src/services'],
              message: 'This directory must not depend on screens or data access.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Put what the browser lacks behind an interface in src/platform.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright names a fixture's callback `use`, and jest.mock factories must call require.
    files: ['e2e/**', 'tests/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
