import packageLock from '../../package-lock.json';
import packageConfig from '../../package.json';

// iOS has no permission that removes network access. Before adding a package, read its source and
// confirm that neither it nor its dependencies contact a server on their own.
const ALLOWED_DEPENDENCIES = [
  '@cantoo/fontkit',
  '@cantoo/pdf-lib',
  '@gorhom/bottom-sheet',
  '@hookform/resolvers',
  '@noble/ciphers',
  '@noble/hashes',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@scure/base',
  '@shopify/flash-list',
  '@tokenizer/inflate',
  'd3-scale',
  'd3-shape',
  'dayjs',
  'fflate',
  'html-entities',
  'leven',
  'lucide-react-native',
  'memoize-one',
  'p-limit',
  'papaparse',
  'react',
  'react-error-boundary',
  'react-hook-form',
  'react-native',
  'react-native-file-access',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-keyboard-controller',
  'react-native-localize',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'sonner-native',
  'strtok3',
  'uuid',
  'zod',
  'zustand',
];

test('the runtime dependencies are exactly those on the allowlist', () => {
  expect(Object.keys(packageConfig.dependencies)).toEqual(ALLOWED_DEPENDENCIES);
});

test('package.json has a decision for every install script', () => {
  const packageNames = Object.entries(packageLock.packages)
    .filter(([, { hasInstallScript }]) => hasInstallScript)
    .map(([packagePath]) => packagePath.split('node_modules/').at(-1));

  expect(Object.keys(packageConfig.allowScripts)).toEqual(expect.arrayContaining(packageNames));
});
