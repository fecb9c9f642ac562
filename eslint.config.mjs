import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** For each directory of src, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'navigation', 'ui', 'state', 'storage', 'services', 'locale', 'domain', 'lib'],
  features: [
    'components',
    'navigation',
    'ui',
    'state',
    'formats',
    'services',
    'locale',
    'domain',
    'lib',
  ],
  components: ['navigation', 'ui', 'state', 'services', 'locale', 'domain', 'lib'],
  navigation: ['domain'],
  state: ['storage', 'services', 'locale', 'domain', 'lib'],
  storage: ['services', 'domain', 'lib'],
  formats: ['locale', 'domain', 'lib'],
  native: ['services', 'ui', 'domain', 'lib'],
  locale: ['domain', 'lib'],
  domain: ['lib'],
  ui: ['lib'],
  services: ['lib'],
  lib: [],
};

const FEATURES = readdirSync(new URL('src/features', import.meta.url));

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `src/${directory}`,
  from: 'src',
  except: [directory, ...allowedDirectories],
}));

const featureZones = FEATURES.map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'process',
  'ReadableStream',
  'Temporal',
  'WebAssembly',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  'Array.fromAsync',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'RegExp.escape',
  'Uint8Array.fromBase64',
].map((path) => {
  const [object, property] = path.split('.');
  return { object, property, message: 'Hermes does not implement it.' };
});

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results', 'vendor']),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  { files: ['index.js'], languageOptions: { parser: typescript.parser } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Metro would bundle every icon. Import from lucide-react-native/icons/<name>.',
        },
      ],
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: 'src', from: ['dev', 'e2e', 'scripts', 'test'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/{domain,formats,lib,locale,storage}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }] },
  },
  {
    // tsc does not check these files.
    files: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: { 'import-x/named': 'error', 'import-x/no-unresolved': 'error' },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
  },
);
