// Packages that publish untranspiled or ESM-only code.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@noble',
  '@scure',
  '@tokenizer',
  '@borewit',
  'd3-[^/]+',
  'internmap',
  'leven',
  'lucide-react-native',
  'memoize-one',
  'p-limit',
  'sonner-native',
  'strtok3',
  'token-types',
  'uuid',
  'yocto-queue',
];

const SOURCE_FILE_PATTERN = '\\.(m?js|tsx?)$';
const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

module.exports = {
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/sequencer.js',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      // These tests load no React Native code, so a faster transformer than Babel is enough.
      transform: { [SOURCE_FILE_PATTERN]: ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      // Metro resolves the package to its source too. Its compiled build needs the dev menu module.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      transform: { [SOURCE_FILE_PATTERN]: 'babel-jest' },
      transformIgnorePatterns,
    },
  ],
};
