module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@notifee|uuid|immer|@noble|@scure|@exodus|lucide-react-native|nativewind|standard-navigation|postal-mime|html-to-text|htmlparser2|domhandler|domutils|dom-serializer|domelementtype|entities|selderee|@selderee|parseley|leac|peberminta|deepmerge-ts))',
  ],
};
