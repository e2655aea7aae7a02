const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/__tests__/**', 'e2e/**', 'rules/**'];

const DEV_IMPORTS = { group: ['**/dev/**', '@pagesprout/dev'], message: 'dev/ is not shipped.' };
const FIREBASE_IMPORTS = {
  group: ['firebase', 'firebase/*', 'firebase-admin', 'firebase-functions'],
  message: 'Only services/, lib/ and function handlers use Firebase.',
};
const NATIVE_IMPORTS = {
  group: ['react', 'react-native', 'expo*'],
  message: 'Keep this portable.',
};

function forbidLayers(...layers) {
  return {
    group: layers.map((layer) => `**/${layer}/**`),
    allowTypeImports: true,
    message: 'Imports run one way: screens, hooks, stores, services, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist', '.runtime', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker covers these, and they make up most of the linter's running time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@pagesprout/**', group: 'external' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    // These variables are read by Node, not inlined by the bundler.
    files: ['functions/**', 'dev/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  restrictImports(['index.ts', 'functions/**/*.ts']),
  restrictImports(['src/**/*.{ts,tsx}'], FIREBASE_IMPORTS),
  restrictImports(['src/screens/**'], FIREBASE_IMPORTS, forbidLayers('stores', 'services')),
  restrictImports(
    ['src/components/**'],
    FIREBASE_IMPORTS,
    forbidLayers('screens', 'stores', 'services'),
  ),
  restrictImports(['src/hooks/**'], FIREBASE_IMPORTS, forbidLayers('screens', 'components')),
  restrictImports(['src/stores/**'], FIREBASE_IMPORTS, forbidLayers('screens', 'hooks')),
  restrictImports(['src/services/**', 'src/lib/**'], forbidLayers('screens', 'hooks', 'stores')),
  restrictImports(
    ['domain/**/*.ts', 'functions/src/{extraction,generation,pipeline}/**/*.ts'],
    FIREBASE_IMPORTS,
    NATIVE_IMPORTS,
  ),
]);
