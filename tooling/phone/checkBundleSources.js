// Fails if a source map, with paths relative to the repository, lists development code.
const { readFileSync } = require('node:fs');

const DEVELOPMENT_PATTERNS = [
  /^(dev|e2e|tooling|src\/testing)\//,
  /^src\/.*__tests__\//,
  /node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//,
];

const sourceMapPath = process.argv[2];
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const developmentSources = sources.filter(source =>
  DEVELOPMENT_PATTERNS.some(pattern => pattern.test(source)),
);

if (!sources.includes('index.js')) {
  console.error(`The sources of ${sourceMapPath} must be relative to the repository`);
  process.exit(1);
}
if (developmentSources.length > 0) {
  console.error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  process.exit(1);
}
