const { getDefaultConfig } = require('expo/metro-config');

/** The bundler's settings, the same for the shipped entry and the dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // SQLite in a browser is a WebAssembly file.
  config.resolver.assetExts.push('wasm');
  // A module runs when it is first used, not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The app's version is compiled into the web bundle, and Metro's cache would keep an old one.
  config.cacheVersion = require('../../app.json').expo.version;
  return config;
}

module.exports = { createMetroConfig };
