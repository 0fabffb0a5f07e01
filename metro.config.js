const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getBuildCacheKey } = require('./tooling/phone/buildVariables');

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: getBuildCacheKey() });
