// Packages that publish untranspiled or ESM-only code.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@noble',
  '@scure',
  'd3-[^/]+',
  'internmap',
  'lucide-react-native',
  'memoize-one',
  'p-limit',
  'sonner-native',
  'uuid',
  'yocto-queue',
];

const transformOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      ...transformOptions,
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
      ...transformOptions,
    },
  ],
};
