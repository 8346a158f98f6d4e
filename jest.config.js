const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/'];

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{lib,server,scripts,adapters/node}/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/{adapters,components,hooks,widgets,test/screens}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/adapters/node/'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
