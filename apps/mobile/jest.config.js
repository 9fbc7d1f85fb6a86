const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gluestack-ui',
  '@legendapp',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro takes its source too. In the compiled build, an animation captures the whole of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // Its React Native build needs XMLHttpRequest, which jest lacks.
    '^axios$': require.resolve('axios/dist/node/axios.cjs'),
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
