import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const onHermes = {
  'no-restricted-globals': ['error', { name: 'Intl', message: 'Intl differs from phone to phone.' }],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString', 'tz'].map((property) => ({
      property,
      message: 'This is missing or wrong on Hermes.',
    })),
  ],
};

export default defineConfig(
  globalIgnores(['dist', 'data', '.cache', 'test-results', 'app/{.expo,android,ios,dist}']),
  js.configs.recommended,
  { files: ['app/**'], extends: [expo], rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  { files: ['**/*.{ts,tsx}'], ignores: ['app/**'], extends: [tseslint.configs.strict] },
  { languageOptions: { globals: globals.node } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['{e2e,bench}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['{app,domain,server}/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['{app,domain}/src/**'], rules: onHermes },
  {
    files: ['app/src/**'],
    // The desk is always in English.
    ignores: ['app/src/features/desk*/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name="t"]:not(:function *)',
          message: 'Outside a function, this would stay in the language that the app started in.',
        },
      ],
    },
  },
  {
    files: ['server/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@home-saree/domain/text',
          importNames: ['showLanguage'],
          message: 'The server has many readers at once. Use readerOf(request).',
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: '@home-saree/domain/contract',
          allowTypeImports: true,
          message: 'Values would bring valibot into the app.',
        },
      ],
    },
  },
);
