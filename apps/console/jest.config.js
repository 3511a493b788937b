// Every test runs twice, against the iOS and the Android flavour of React Native.
const publishedAsEsm = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'tinyqueue',
  'pbf',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${publishedAsEsm.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
