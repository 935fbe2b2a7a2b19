const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** From the top layer down. A directory may import from its own layer and the layers below it. */
const LAYERS = [
  ['dev', 'scripts', 'bench', 'e2e', '__tests__'],
  ['app'],
  ['components/panels'],
  ['components/domain'],
  ['components/ui'],
  ['hooks'],
  ['lib/store', 'lib/storage', 'lib/haptics'],
  ['lib/grading', 'lib/ink', 'lib/kanji', 'lib/geometry', 'lib/progress', 'lib/layout'],
  ['constants', 'types'],
];
const PURE_DIRECTORIES = LAYERS.slice(-2).flat();

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layer table in docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['build', 'public', 'ios', 'android', '.expo'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
    },
  },
  {
    files: ['*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: ['components/ui/AppText.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text'],
          message: 'Use AppText, which sets a bundled font.',
        },
      ],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', 'expo*', '@shopify/*'],
              message: 'This layer is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
]);
