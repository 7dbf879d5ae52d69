import path from 'node:path';
import {defineConfig} from 'vite';
import {jsxPlugin, workletsPlugin} from './server/transform_plugins.mjs';
import {createVolumePlugin} from './server/volume_plugin.mjs';

const root = import.meta.dirname;
const storageDirectory = path.resolve(
  process.env.STORAGE_DIRECTORY ?? path.join(root, '.storage'),
);
const extensions = [
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({command}) => ({
  root,
  plugins: [jsxPlugin, workletsPlugin, createVolumePlugin(storageDirectory)],
  define: {__DEV__: String(command === 'serve'), global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: true,
    watch: {ignored: [`${storageDirectory}/**`]},
  },
  build: {outDir: '.build', minify: false, rolldownOptions: {moduleTypes}},
}));
