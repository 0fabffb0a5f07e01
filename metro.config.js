const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_VARIABLES } = require('./tooling/phone/buildVariables');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines these values, so a transform cached under other values is stale.
  cacheVersion: JSON.stringify(BUILD_VARIABLES.map(name => process.env[name])),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
