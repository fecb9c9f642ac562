import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

// Libraries ship their browser code as `.web.js` files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    include:
      /(\/src\/.*\.tsx?|(reanimated|worklets|gesture-handler|keyboard-controller|bottom-sheet|sonner-native)\/.*\.js)$/,
    exclude: [],
    plugins: ['react-native-worklets/plugin'],
  });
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
    build: { outDir: '../build/preview', emptyOutDir: true },
  };
});
