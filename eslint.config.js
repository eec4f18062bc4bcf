const reactNativeConfig = require('@react-native/eslint-config/flat');
const {importX} = require('eslint-plugin-import-x');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const typescriptEslint = require('typescript-eslint');
const {IMPORT_ZONES} = require('./scripts/lint/importZones');
const {PHONE_RUNTIME_RULES} = require('./scripts/lint/phoneRuntimeRules');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'playwright.config.ts'];

module.exports = typescriptEslint.config(
  {ignores: ['android', 'ios', 'build', 'server', '**/*.generated.*']},
  ...reactNativeConfig,
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    // `void promise` marks a promise that is deliberately not awaited.
    rules: {'no-void': 'off'},
  },
  {
    files: ['**/*.mjs'],
    languageOptions: {parser: typescriptEslint.parser},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['index.js', '{src,core,desktop}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'import-x/no-restricted-paths': ['error', {zones: IMPORT_ZONES}]},
  },
  {
    files: ['{src,core}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: PHONE_RUNTIME_RULES,
  },
  {
    files: ['jest.setup.js'],
    languageOptions: {globals: {jest: 'readonly', beforeEach: 'readonly'}},
  },
);
