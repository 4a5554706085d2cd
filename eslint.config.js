const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const NON_APP_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const UI_DIRECTORIES = ['screens', 'components'];
const REACT_DIRECTORIES = [...UI_DIRECTORIES, 'navigation', 'hooks', 'contexts'];

/** Forbids `files` to import from the given root directories or from non-app code. */
function restrictImports(files, directories) {
  const names = [...directories, ...NON_APP_DIRECTORIES].join('|');
  const pattern = {
    regex: `^(\\./|(\\.\\./)+)(${names})/`,
    message: 'Imports run downwards: see docs/architecture.md.',
  };
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'android', 'ios', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    // These rules parse every imported package to repeat checks that TypeScript makes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'platform/**', 'modules/**'], []),
  restrictImports(['App.tsx', 'navigation/**', 'screens/**'], ['platform']),
  restrictImports(['components/**'], ['platform', 'screens']),
  restrictImports(['hooks/**', 'contexts/**'], ['platform', ...UI_DIRECTORIES]),
  restrictImports(['stores/**'], ['platform', ...REACT_DIRECTORIES]),
  restrictImports(['services/**'], ['platform', ...REACT_DIRECTORIES, 'stores']),
  restrictImports(
    ['imaging/**', 'utils/**', 'types/**', 'constants/**'],
    ['platform', ...REACT_DIRECTORIES, 'stores', 'services'],
  ),
]);
