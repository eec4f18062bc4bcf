import {transformAsync} from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

const {SERVER_PORT = 3000, MOCK_PORT = 4010, PREVIEW_PORT = 5173} = process.env;

// The `.web` extensions select the browser builds of libraries. The app has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
];
const moduleTypes = {'.js': 'jsx'};

/** Without Reanimated's Babel plugin, animations and swipes do nothing. */
const workletsPlugin = {
  name: 'worklets',
  async transform(code, id) {
    const isLibrary =
      /react-native-(reanimated|gesture-handler|worklets)\/lib\/.*\.js$/.test(
        id,
      );
    const isSource =
      !id.includes('node_modules') &&
      /\.tsx?$/.test(id) &&
      /react-native-(reanimated|gesture-handler)/.test(code);
    if (!isLibrary && !isSource) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx', 'typescript']},
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return {code: result.code, map: result.map};
  },
};

function createProxy(port) {
  return {
    target: `http://127.0.0.1:${port}`,
    rewrite: path => path.replace(/^\/\w+/, ''),
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss()]}},
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {'/api': createProxy(SERVER_PORT), '/mock': createProxy(MOCK_PORT)},
  },
  preview: {port: Number(PREVIEW_PORT)},
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    rolldownOptions: {moduleTypes},
  },
}));
