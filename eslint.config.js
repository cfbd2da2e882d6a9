const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const layers = require('./scripts/lib/eslintLayers');

const TYPESCRIPT = ['**/*.{ts,tsx}'];

/** TypeScript, Node and browsers all have these, so only a device would show the fault. */
const NOT_ON_EVERY_DEVICE = [
  '[property.name=/^(toSorted|fromAsync|formatToParts)$/]',
  '[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  '[object.name="Intl"][property.name=/^(PluralRules|ListFormat|RelativeTimeFormat|Segmenter)$/]',
].map((member) => ({
  selector: `MemberExpression${member}`,
  message: 'Hermes, which runs the app on iOS and Android, may lack this.',
}));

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
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_ON_EVERY_DEVICE] },
  },
  {
    files: ['src/services/device/deviceServices.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['/services$'] }] },
  },
  layers,
]);
