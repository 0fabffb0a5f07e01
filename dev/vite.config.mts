import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { defineConfig, type Plugin } from 'vite';

// Libraries publish their browser implementations as `.web.*` files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-progress publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

/** Runs the worklets Babel plugin, which records the closures that Reanimated subscribes to. */
function createWorkletPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [/^(?!.*node_modules).*\.tsx?$/, /react-native-keyboard-controller\/.*\.js$/],
        code: /worklet|useAnimated|useDerivedValue|Gesture/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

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

/** Holds requests until the API answers, so that an early visit does not get the retry screen. */
function createApiWaitPlugin(): Plugin {
  return {
    name: 'wait-for-api',
    configureServer(server) {
      const apiStarted = once(fork(`${import.meta.dirname}/waitForApi.mjs`), 'exit');
      server.middlewares.use((_request, _response, next) => void apiStarted.then(() => next()));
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
