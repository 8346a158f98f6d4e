const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryDirectory = path.resolve(__dirname, '..');

/** Returns the Metro configuration shared by the app and the preview, for the Expo project in `projectDirectory`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [repositoryDirectory];
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList = [config.resolver.blockList, /\/(build\/packs|test-results)\/.*/].flat();
  return withNativeWind(config, {
    input: path.join(repositoryDirectory, 'global.css'),
    configPath: path.join(repositoryDirectory, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
