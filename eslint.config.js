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

const NOT_ON_PHONES = 'Phones run this file too, and lack this. Keep it in a `browser` folder.';
const browserGlobals =
  'window document navigator location localStorage sessionStorage indexedDB crypto WebAssembly Worker Buffer CompressionStream DecompressionStream BroadcastChannel DOMParser createImageBitmap';
const browserSyntax = [
  'MemberExpression[object.name="Intl"][property.name!=/^(NumberFormat|DateTimeFormat)$/]',
  'MemberExpression[property.name=/^(throwIfAborted|createObjectURL)$/]',
  'MemberExpression[property.name="reason"]:matches([object.name="signal"], [object.property.name="signal"])',
  'NewExpression[callee.name="TextDecoder"] > Literal[value!="utf-8"]',
];

/** TypeScript's DOM types allow all of these, and so do Jest and Chromium. */
const runsOnPhones = {
  files: ['{core,mobile}/src/**/*.{ts,tsx}'],
  ignores: [...tests, '**/browser/**', 'mobile/src/serviceWorker/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...browserGlobals.split(' ').map((name) => ({ name, message: NOT_ON_PHONES })),
    ],
    'no-restricted-syntax': [
      'error',
      ...browserSyntax.map((selector) => ({ selector, message: NOT_ON_PHONES })),
    ],
  },
};

const deviceOnly = {
  regex: '^(node:|react|preact|expo|@react)',
  message: 'core runs on every device, so it is handed what it needs.',
};

/** Contracts, formats and rules stand below the areas of `core` that use them. */
const belowTheAreas = {
  ...importsOf('core', deviceOnly, {
    regex: '^(\\.\\./)+(?!(api|contracts|transport|crypto|rules|\\.\\.)/)[^/]+/',
    message: 'Move what both need down into `rules`, `crypto` or the contract.',
  }),
  files: ['core/src/{api,crypto,rules}/**/*.ts'],
};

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
  { files: ['bench/upload/baseline*.js'], languageOptions: { globals: globals.browser } },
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
  runsOnPhones,
  importsOf('core', deviceOnly),
  belowTheAreas,
  importsOf('mobile'),
  importsOf('portal', {
    regex: 'locales/(en|de|fr|es)/',
    message: 'Import from #words, which is in the client’s language.',
  }),
  importsOf('server'),
);
