import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const forbidDirectories = (...directories) => ({
  regex: `^(\\.\\.?/)+(${directories.join('|')})/`,
  message: 'This import runs against the layers in docs/architecture.md.',
});
const restrictImports = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const TOOLING = ['dev', 'test', 'bench'];
const DEVICE_MODULES = {
  group: [
    'axios',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'expo-constants',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-location',
    'expo-secure-store',
    'react-native-maps',
  ],
  message: 'Only src/services/ accesses the network, storage or the device.',
};
const IMPURE_MODULES = {
  regex: '^(?!\\./|zod$|ngeohash$|libphonenumber-js)',
  message: 'domain/ imports only pure libraries.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    // The compiler checks these, and the rules are slow because they parse every dependency.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright fixtures call a parameter named `use`.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['domain/**'], [IMPURE_MODULES]),
  restrictImports(['server/**'], [forbidDirectories('src', ...TOOLING)]),
  restrictImports(['index.ts', 'src/services/**'], [forbidDirectories('server', ...TOOLING)]),
  restrictImports(
    ['App.tsx', 'src/**'],
    [forbidDirectories('server', ...TOOLING), DEVICE_MODULES],
    ['src/services/**'],
  ),
  {
    files: ['server/**'],
    ignores: ['server/db/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.object.name=/^(db|tx)$/][callee.property.name="query"]',
          message: 'SQL belongs in server/db/.',
        },
      ],
    },
  },
);
