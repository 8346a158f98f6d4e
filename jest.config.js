const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/'];
const babelOptions = {
  configFile: false,
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
// pdf.js is 3 MB of ES modules, for which the whole preset takes minutes.
const moduleOnlyOptions = {
  configFile: false,
  compact: true,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{lib,plugins,server,scripts,adapters/node}/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', moduleOnlyOptions] },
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
