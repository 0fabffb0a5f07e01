import react from '@vitejs/plugin-react';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { defineConfig, type Plugin } from 'vite';
import { createWorkletPlugin } from './workletPlugin.mts';

// Libraries publish their browser implementations as `.web.*` files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-progress publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

/** Rolldown evaluates `require('x.png')` to `{ default: url }`, but `<Image>` expects the URL. */
function createImageRequirePlugin(): Plugin {
  return {
    name: 'image-requires',
    transform: {
      filter: { id: /reanimated-color-picker\/.*\.js$/ },
      handler: code => ({
        code: code.replace(/require\('[^']+\.png'\)/g, '$&.default'),
        map: null,
      }),
    },
  };
}

/** Answers `/api-ready` once the API listens, so that an early visit gets no retry screen. */
function createApiWaitPlugin(): Plugin {
  return {
    name: 'wait-for-api',
    configureServer(server) {
      const apiStarted = once(fork(`${import.meta.dirname}/waitForApi.mjs`), 'exit');
      server.middlewares.use('/api-ready', (_request, response) => {
        void apiStarted.then(() => response.end());
      });
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  clearScreen: false,
  envPrefix: 'API_PORT',
  plugins: [
    createApiWaitPlugin(),
    createWorkletPlugin(),
    createImageRequirePlugin(),
    react({ exclude: [/node_modules/, /\.cache/] }),
  ],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [createWorkletPlugin(), createImageRequirePlugin()],
    },
  },
  server: { ...address, warmup: { clientFiles: ['./preview/Preview.tsx'] } },
  preview: address,
  build: {
    outDir: '../.cache/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
});
