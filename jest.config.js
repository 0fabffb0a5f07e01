module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tooling'],
  testMatch: ['**/__tests__/*.test.{ts,tsx}'],
  testEnvironment: './tooling/jest/environment.js',
  testTimeout: 60_000,
  resolver: './tooling/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './tooling/jest/setup.js'],
  // Worklets in the CommonJS build capture the whole react-native module, which throws.
  moduleNameMapper: { '^reanimated-color-picker$': 'reanimated-color-picker/lib/module' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@gorhom|@exodus|@noble|@reduxjs|reanimated-color-picker|lucide-react-native|react-redux|immer|p-limit|yocto-queue|fontkit|brotli|dfa|unicode-properties|unicode-trie))',
  ],
};
