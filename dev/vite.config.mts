import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

import pathAliases from '../pathAliases.config.js';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_FILES = [
  /node_modules\/react-native-(draggable-flatlist|gesture-handler|reanimated|worklets)\/.*\.js$/,
  /\/src\/(components|screens)\/.*\.tsx?$/,
];

/** Reanimated tracks a worklet's dependencies only after its Babel plugin has run. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {id: WORKLET_FILES, code: /worklet|reanimated/i},
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
} satisfies Plugin;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  // Serves the Android app's OCR models at /tessdata.
  publicDir: '../android/app/src/main/assets',
  plugins: [react(), workletsPlugin],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    alias: {...pathAliases, 'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    outDir: '../output/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
  },
}));
