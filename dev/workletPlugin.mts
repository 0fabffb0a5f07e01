import { transformAsync, type TransformOptions } from '@babel/core';
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import workletPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = `${import.meta.dirname}/../.cache/worklets`;
const BABEL_OPTIONS: TransformOptions = {
  babelrc: false,
  configFile: false,
  sourceMaps: true,
  parserOpts: { plugins: ['jsx', 'typescript'] },
  plugins: [
    ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
  ],
};

/** Babel takes most of the preview's start-up time, so its results are cached on disk. */
async function transformWorklets(code: string, filename: string) {
  const key = hash('sha1', JSON.stringify([workletPackage.version, BABEL_OPTIONS, filename, code]));
  const cachePath = `${CACHE_DIRECTORY}/${key}.json`;
  if (!existsSync(cachePath)) {
    const result = await transformAsync(code, { ...BABEL_OPTIONS, filename });
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cachePath, JSON.stringify({ code: result?.code, map: result?.map }));
  }
  return JSON.parse(readFileSync(cachePath, 'utf8')) as { code: string };
}

/** Runs the worklets Babel plugin, which records the closures that Reanimated subscribes to. */
export function createWorkletPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [/^(?!.*node_modules).*\.tsx?$/, /react-native-keyboard-controller\/.*\.js$/],
        code: /worklet|useAnimated|useDerivedValue|Gesture/,
      },
      handler: transformWorklets,
    },
  };
}
