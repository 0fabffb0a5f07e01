jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Only the on-screen view is replaced; offscreen drawing runs on CanvasKit.
jest.mock('@shopify/react-native-skia/lib/module/renderer/Canvas', () => ({
  Canvas: require('react-native').View,
}));
