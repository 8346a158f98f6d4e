const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const NON_PRODUCTION_LAYERS = ['dev', 'test'];
const TOOLING_LAYERS = ['server', 'scripts'];

/** Forbids the source files in `directories` to import from `layers` or from the `packages` patterns. */
function restrictImports(directories, layers, packages = []) {
  const group = [
    ...[...layers, ...NON_PRODUCTION_LAYERS].flatMap((layer) => [`@/${layer}`, `@/${layer}/*`]),
    ...packages,
  ];
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'Imports run one way; see docs/architecture.md.' }] },
      ],
    },
  };
}

module.exports = defineConfig([
  {
    ignores: ['build/', 'dev/public/', '**/.expo/', 'android/', 'ios/', 'test-results/', '**/expo-env.d.ts'],
  },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // The type checker already covers these, and they are the slowest rules.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-empty': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['app'], ['adapters', 'widgets', ...TOOLING_LAYERS], ['node:*']),
  restrictImports(['components'], ['app', 'adapters', 'widgets', ...TOOLING_LAYERS], ['node:*']),
  restrictImports(['hooks'], ['app', 'components', 'adapters', 'widgets', ...TOOLING_LAYERS], ['node:*']),
  restrictImports(['adapters', 'widgets'], ['app', 'components', 'hooks', ...TOOLING_LAYERS]),
  restrictImports(TOOLING_LAYERS, ['app', 'components', 'hooks']),
  restrictImports(
    ['lib'],
    ['app', 'components', 'hooks', 'adapters', 'widgets', ...TOOLING_LAYERS],
    ['node:*', 'react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  ),
]);
