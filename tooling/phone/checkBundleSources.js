// Fails if a bundle's source map lists development code. Run it from the repository root.
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const DEVELOPMENT_PATTERNS = [
  /^(dev|e2e|tooling|src\/testing)\//,
  /^src\/.*__tests__\//,
  /node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//,
];

const sourceMapPath = process.argv[2];
const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const sources = sourceMap.sources.map(source => relative('.', source));
const developmentSources = sources.filter(source =>
  DEVELOPMENT_PATTERNS.some(pattern => pattern.test(source)),
);

if (!sources.includes('index.js')) {
  console.error(`${sourceMapPath} does not list the index.js of ${process.cwd()}`);
  process.exit(1);
}
if (developmentSources.length > 0) {
  console.error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  process.exit(1);
}
