import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/tests/**', 'e2e/**'];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'apps/mobile/{ios,android}/', '**/expo-env.d.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], ignores: TESTS, ...reactHooks.configs.flat.recommended },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap would open the screen twice: use navigate.' },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|node:|@/)', message: 'The core runs anywhere: hand it what it needs.' },
          ],
        },
      ],
    },
  },
);
