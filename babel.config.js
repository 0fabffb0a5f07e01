const {
  BUILD_VARIABLES,
  getBuildCacheKey,
  validateBuildVariables,
} = require('./tooling/phone/buildVariables');

module.exports = api => {
  api.cache.using(getBuildCacheKey);
  validateBuildVariables({ isRelease: api.env() === 'production' });
  return {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`. The worklets plugin must be last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    overrides: [
      {
        test: filename => filename?.endsWith('apiUrl.ts'),
        plugins: [['transform-inline-environment-variables', { include: BUILD_VARIABLES }]],
      },
    ],
  };
};
