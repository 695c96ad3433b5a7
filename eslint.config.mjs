import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NATIVE_MODULES = [
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-app-auth',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-print',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
];

// Imports run one way: screens → store → api → utils.
const LAYER_ZONES = [
  { target: './src', from: ['./dev', './test', './scripts'] },
  { target: './src/store', from: './src/screens' },
  { target: './src/api', from: ['./src/screens', './src/store'] },
  { target: './src/utils', from: ['./src/screens', './src/store', './src/api'] },
];

export default defineConfig(
  { ignores: ['android', 'ios', 'out', 'coverage', 'vendor', '**/*.generated.ts'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules', '\\.generated\\.ts$'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  {
    files: ['src/App.tsx', 'src/screens/**', 'src/store/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: NATIVE_MODULES, patterns: ['node:*'] }] },
  },
  {
    files: ['src/utils/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: NATIVE_MODULES, patterns: ['react*', '@react*', 'node:*'] }] },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
