// The preview and Jest run worklets on the JavaScript thread, where any function can be called.
import { parseSync, traverse } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const WORKLET_HOOK = /useAnimated(Style|Props|Reaction)|useDerivedValue/;
const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

function visitSource(source, visitor) {
  const parserOpts = { plugins: ['jsx', 'typescript'] };
  traverse(parseSync(source, { configFile: false, parserOpts }), visitor);
}

function isWorklet(path) {
  return (
    path.isFunction() &&
    (path.node.body.directives?.[0]?.value.value === 'worklet' ||
      WORKLET_HOOK.test(path.parent.callee?.name))
  );
}

function isImportedWorklet(importerPath, specifier, name) {
  if (!specifier.startsWith('.')) {
    return WORKLET_PACKAGES.includes(specifier);
  }
  let result;
  visitSource(readFileSync(join(dirname(importerPath), `${specifier}.ts`), 'utf8'), {
    Program: ({ scope }) => void (result = isWorklet(scope.getBinding(name).path)),
  });
  return result;
}

function isCallable(binding, worklet, filePath) {
  if (binding.kind === 'module') {
    return isImportedWorklet(filePath, binding.path.parent.source.value, binding.identifier.name);
  }
  // The Babel plugin captures values where a worklet is defined, and worklets are not hoisted.
  const isEarlierWorklet = isWorklet(binding.path) && binding.path.node.start <= worklet.node.start;
  return isEarlierWorklet || binding.kind === 'param' || binding.path.isDescendant(worklet);
}

/** Lists the functions that a worklet calls and the UI thread lacks. Parameters are not checked. */
function listInvalidCalls(filePath, source) {
  const names = [];
  visitSource(source, {
    CallExpression(call) {
      const worklet = call.findParent(isWorklet);
      const binding = call.scope.getBinding(call.node.callee.name);
      if (worklet && binding && !isCallable(binding, worklet, filePath)) {
        names.push(`${filePath}: ${binding.identifier.name}`);
      }
    },
  });
  return names;
}

test('the worklets of the app call only worklets that are defined before them', () => {
  const invalidCalls = readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => [join('src', path), readFileSync(join('src', path), 'utf8')])
    .filter(([, source]) => source.includes("'worklet'") || WORKLET_HOOK.test(source))
    .flatMap(([path, source]) => listInvalidCalls(path, source));

  expect(invalidCalls).toEqual([]);
});

test.each([
  ['a plain function', 'function sortLayers() {} useDerivedValue(() => sortLayers());'],
  [
    'an imported plain function',
    "import { sortLayers } from './artwork/geometry'; useDerivedValue(() => sortLayers());",
  ],
  ['a later worklet', "useDerivedValue(() => sortLayers()); function sortLayers() { 'worklet'; }"],
])('a call of %s is reported', (_description, source) => {
  expect(listInvalidCalls('src/example.ts', source)).toEqual(['src/example.ts: sortLayers']);
});
