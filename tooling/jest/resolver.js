const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves Skia's internal imports to its CanvasKit implementation. */
module.exports = function resolveModule(request, options) {
  const isInsideSkia =
    request.startsWith('.') && options.basedir.includes('@shopify/react-native-skia');
  return isInsideSkia
    ? options.defaultResolver(request, { ...options, extensions: ['.web.js', '.js'] })
    : resolveWithReanimated(request, options);
};
