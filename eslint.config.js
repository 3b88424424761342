import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = [
  '**/*.{test,spec}.{ts,tsx}',
  '**/{testing,__mocks__}/**',
  'e2e/**',
  'server/system/**',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'data/', 'test-results/']),
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // The compiler checks imports already, and these rules parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    ignores: ['app/**'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['server/src/demo/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/demo/*'], message: 'The released server holds no demo.' }] },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
