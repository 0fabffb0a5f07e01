// Fails unless each native dependency in the output of `react-native config` links on both platforms.
const { readFileSync } = require('node:fs');

const dependencies = Object.values(JSON.parse(readFileSync(process.argv[2], 'utf8')).dependencies);
const unlinkedNames = dependencies
  .filter(({ platforms }) => !platforms.ios?.podspecPath || !platforms.android?.sourceDir)
  .map(({ name }) => name);

if (unlinkedNames.length > 0) {
  console.error(`Not linked on both platforms: ${unlinkedNames.join(', ')}`);
  process.exit(1);
}
console.log(`${dependencies.length} native dependencies link on both platforms`);
