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
  'unpdf',
  'uuid',
  'yocto-queue',
];

const SOURCE_FILE_PATTERN = '\\.(m?js|tsx?)$';
const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

/** Returns a project that resolves React Native and the libraries for `platform`. */
function createPlatformProject(platform, testMatch) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    testMatch: [...testMatch, '<rootDir>/src/native/**/*.test.*', `!**/*.${otherPlatform}.test.*`],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves these to their sources too. The sheet's compiled build needs the dev menu
    // module, and Reanimated's would be a second copy beside the one that gesture-handler requires.
    moduleNameMapper: { '^(@gorhom/bottom-sheet|react-native-reanimated)$': '$1/src/index.ts' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { [SOURCE_FILE_PATTERN]: '<rootDir>/test/babelTransformer.js' },
    transformIgnorePatterns,
  };
}

module.exports = {
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/sequencer.js',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts', '!**/src/native/**'],
      // The package exports this path only for `import`, and Jest resolves for `require`.
      moduleNameMapper: { '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs' },
      // Looking up a global in Jest's sandbox is slow. These become local variables.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
      // These tests load no React Native code, so a faster transformer than Babel is enough.
      transform: { [SOURCE_FILE_PATTERN]: ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns,
    },
    createPlatformProject('ios', ['<rootDir>/{src,test}/**/*.test.tsx']),
    createPlatformProject('android', [
      '<rootDir>/test/acceptance.test.tsx',
      '<rootDir>/src/**/*.android.test.tsx',
    ]),
  ],
};
