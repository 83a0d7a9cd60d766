const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const MISSING_IN_HERMES = 'Hermes does not provide this on both platforms.';

module.exports = defineConfig([
  { ignores: ['build/', 'server/', 'src/services/generated/', '**/.expo/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // TypeScript checks these, without parsing every imported package again.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use askConfirmation.' },
            ...['lodash', 'date-fns', '@expo/vector-icons'].map((name) => ({ name, message: 'Import by path.' })),
          ],
          patterns: [{ group: ['@dev/*', '**/dev/*'], message: 'The release holds nothing from dev/.' }],
        },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'formatToParts', 'RelativeTimeFormat', 'PluralRules'].map((property) => ({
          property,
          message: MISSING_IN_HERMES,
        })),
        ...['watch', 'formState'].map((property) => ({
          object: 'form',
          property,
          message: 'React Compiler memoises this read. Use useWatch or useFormState.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='notation'][value.value='compact']", message: MISSING_IN_HERMES },
      ],
    },
  },
]);
