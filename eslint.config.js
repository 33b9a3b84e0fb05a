import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'e2e/**'];
const hermesMessage = 'Not implemented by Hermes or React Native.';
const hermesMissingGlobals = [
  'Iterator',
  'structuredClone',
  'crypto',
  'TextDecoder',
  'DOMException',
  'MessageEvent',
  'ReadableStream',
];
const hermesMissingProperties = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'URL', property: 'canParse' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
];

export default defineConfig(
  globalIgnores(['**/dist', '.data', '**/test-results', 'app/android', 'app/ios']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'object-shorthand': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // The peers' packages, and so their types, are installed only by the benchmark.
    ignores: [...testFiles, 'bench/peers/**'],
    extends: [tseslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{app,core,dev/phone}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...hermesMissingGlobals.map((name) => ({ name, message: hermesMessage })),
      ],
      'no-restricted-properties': [
        'error',
        ...hermesMissingProperties.map((entry) => ({ ...entry, message: hermesMessage })),
      ],
    },
  },
);
