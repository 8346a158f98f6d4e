const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/'];
const babelOptions = {
  configFile: false,
  compact: false,
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{lib,plugins,server,scripts,adapters/node}/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['babel-jest', babelOptions] },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/|pdfjs-dist/)'],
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
