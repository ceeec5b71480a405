const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'jsbarcode',
  'kdbush',
  'lucide-react-native',
  'plist',
  'react-error-boundary',
  'standard-navigation',
  'suncalc',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // The first render of a test file loads all of React Native.
  testTimeout: 120_000,
};
