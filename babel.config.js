const { BUILD_VARIABLES, validateApiHost } = require('./tooling/phone/buildVariables');

module.exports = api => {
  const apiHost = api.cache.using(() => process.env.INKLOOM_API_HOST);
  validateApiHost(apiHost, { isRelease: api.env('production') });
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: BUILD_VARIABLES }],
      // zod uses `export * as`.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
