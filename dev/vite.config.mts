import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries keep their browser implementations in `.web.*` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries ship JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const GLOBALS = { global: 'globalThis', __DEV__: 'true' };

/** In a browser, only the callers of Reanimated's hooks need its Babel plugin, which records their dependencies. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.(js|tsx?)$/,
        exclude: [/\.generated\.ts$/, /\/node_modules\/(?!@gorhom|react-native-keyboard-controller)/],
      },
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  publicDir: '../assets',
  appType: 'mpa',
  plugins: [workletsPlugin],
  define: GLOBALS,
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
      transform: { define: GLOBALS },
    },
  },
  build: {
    minify: false,
    rolldownOptions: { input: fileURLToPath(new URL('app.html', import.meta.url)), moduleTypes: MODULE_TYPES },
  },
});
