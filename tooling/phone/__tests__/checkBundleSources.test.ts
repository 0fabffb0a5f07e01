import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'inkloom-'));
afterAll(() => rmSync(directory, { recursive: true }));

function checkSources(sources) {
  const sourceMapPath = join(directory, 'bundle.map');
  writeFileSync(sourceMapPath, JSON.stringify({ sources: sources.map(path => resolve(path)) }));
  return spawnSync(process.execPath, [require.resolve('../checkBundleSources'), sourceMapPath]);
}

test('a bundle of app code and libraries passes', () => {
  expect(checkSources(['index.js', 'src/App.tsx', 'node_modules/a/dev/b.js']).status).toBe(0);
});

test.each([
  'dev/device/files.ts',
  'src/testing/fakeServices.ts',
  'node_modules/react-native-web/dist/index.js',
])('a bundle with %s fails', source => {
  expect(checkSources(['index.js', source]).status).toBe(1);
});

test('a source map of another directory fails', () => {
  expect(checkSources(['/app/index.js', '/app/dev/device/files.ts']).status).toBe(1);
});
