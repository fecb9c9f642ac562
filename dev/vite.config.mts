import babel, { defineRolldownBabelPreset } from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

// Libraries ship their browser code as `.web.js` files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Babel is slow, so it gets only the modules that can hold a worklet.
const WORKLETS_PRESET = defineRolldownBabelPreset({
  preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
  rolldown: {
    filter: {
      id: /\.tsx?$|reanimated|worklets|gesture-handler|keyboard-controller|bottom-sheet|sonner-native/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\b|runOnUI|scheduleOnUI/,
    },
  },
});

function createWorkletsPlugin(): ReturnType<typeof babel> {
  // By default the plugin excludes node_modules, but libraries leave their worklets untransformed.
  return babel({ presets: [WORKLETS_PRESET], exclude: [] });
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    // In development mode, React Navigation warns about minified component names.
    build: { outDir: '../build/preview', emptyOutDir: true, minify: mode === 'production' },
  };
});
