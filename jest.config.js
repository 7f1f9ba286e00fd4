module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'web', 'dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@shopify/flash-list|nativewind|standard-navigation|qr|uuid)/)',
  ],
};
