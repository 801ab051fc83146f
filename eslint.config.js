import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'integration/**'];
const APP = 'apps/mobile/**/*.{ts,tsx}';

const GLOBAL_TYPES = { NodeJS: false, RequestInit: false, HeadersInit: false };

const APP_FROM_SERVER = {
  regex: '@cashier/mobile|/mobile/|/packages/core|^react|^expo',
  message: 'The server shares code with the app only through @cashier/core.',
};

/** Each of these parses every imported module again, to check what `tsc` has checked. */
const LEFT_TO_TYPESCRIPT = Object.fromEntries(
  [
    'no-unresolved',
    'named',
    'namespace',
    'default',
    'export',
    'no-named-as-default',
    'no-named-as-default-member',
  ].map((rule) => [`import/${rule}`, 'off']),
);

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  { files: [APP], extends: [expo], rules: LEFT_TO_TYPESCRIPT },
  { files: ['**/*.{ts,tsx}'], ignores: [APP], extends: [typescript.configs.recommended] },
  { ignores: [APP, 'packages/core/**'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    // `tsc` does not read tests, so a missing import would show only when its line runs.
    files: TESTS,
    ignores: [APP],
    languageOptions: { globals: { ...globals.browser, ...GLOBAL_TYPES } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['packages/core/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports({
        regex: '^(?!\\.|zod$|date-fns/|currency-codes$|@leeoniya/ufuzzy$)|/apps/',
        message: 'Core is pure: no app, React, database, network or Node.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core has no clock: pass the time in.',
        },
      ],
    },
  },
  { files: ['apps/server/**'], rules: forbidImports(APP_FROM_SERVER) },
  {
    files: ['apps/server/src/*/**'],
    ignores: TESTS,
    rules: forbidImports(APP_FROM_SERVER, {
      regex: '\\.\\./sync/',
      message: 'Sync imports the subjects. What they need of it belongs in changes/.',
    }),
  },
  {
    files: [APP],
    rules: {
      'no-undef': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement:has(> JSXAttribute[name.name='className']) > JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrayExpression",
          message:
            'On the web NativeWind pushes classes into this array, which React Compiler keeps between renders. Flatten it.',
        },
        {
          selector:
            "JSXOpeningElement[name.name=/(ScrollView|FlatList)$/]:not(:has(> JSXAttribute[name.name='keyboardShouldPersistTaps']))",
          message:
            'Set keyboardShouldPersistTaps="handled", or on a phone the first tap only closes the keyboard.',
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal",
          message: 'A phone cannot draw text outside a Text, not even a space.',
        },
      ],
      ...forbidImports(
        {
          regex: '@cashier/server|/server/src|/packages/core|/integration/',
          message: 'The app shares code with the server only through @cashier/core.',
        },
        {
          regex: '^date-fns$',
          message: 'Import each function by its own path, or Metro bundles them all.',
        },
      ),
    },
  },
  { files: ['apps/mobile/src/**/*.tsx'], ignores: TESTS, ...i18next.configs['flat/recommended'] },
);
