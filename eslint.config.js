import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/jest/**'];

/** Imports point one way: each production workspace may use `core` and itself. */
function importsOf(workspace, ...alsoBanned) {
  const others = ['mobile', 'portal', 'server', 'dev'].filter((name) => name !== workspace);
  const patterns = [
    {
      regex: `^@glassine/(${others.join('|')})(/|$)|/(dev|e2e|bench)/|/(${others.join('|')})/src/`,
      message: `${workspace} may import only core and itself.`,
    },
    ...alsoBanned,
  ];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'screens',
    'test-results',
    '{mobile,dev}/public',
    'mobile/{ios,android,generated}',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: {
      parserOptions: {
        project: [
          '{core,server,portal,mobile,dev}/tsconfig.json',
          'dev/tsconfig.app.json',
          'mobile/tsconfig.workers.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', 350],
    },
  },
  {
    files: ['{mobile,portal,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    // Jest's mock factories cannot use imports, and tests carry no annotations.
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
  importsOf('core', {
    regex: '^(node:|react|preact|expo|@react)',
    message: 'core runs on every device, so it is handed what it needs.',
  }),
  importsOf('mobile'),
  importsOf('portal'),
  importsOf('server'),
);
