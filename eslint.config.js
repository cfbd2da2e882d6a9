const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const layers = require('./scripts/lib/eslintLayers');

const TYPESCRIPT = ['**/*.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/dist-*/', '**/.expo/', 'coverage/', 'ios/', 'android/']),
  expo,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // These parse every imported package to find what the type check finds anyway.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TYPESCRIPT, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: TYPESCRIPT,
    ignores: ['src/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/services/device/deviceServices.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['/services$'] }] },
  },
  layers,
]);
