// The phone's screens, rendered down to the props that native code receives. Everything else runs in Vitest.
const preset = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests/native'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/native/support/nativeModules.ts',
    '<rootDir>/tests/native/support/network.ts',
  ],
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(@maplibre|@gorhom|phosphor-react-native|'),
    ...otherPatterns,
  ],
  testTimeout: 120_000,
};
