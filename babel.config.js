/** These set the platform up when they load. */
const EAGER = ['expo', 'expo-asset'];

// Metro's inline requires leave default imports and re-exports to run at launch, and large
// libraries are made of little else. On the web, Babel defers those too.
const LAZY = { disableImportExportTransform: false, lazyImports: (name) => !EAGER.includes(name) };

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return { presets: [isWeb ? ['babel-preset-expo', LAZY] : 'babel-preset-expo'] };
};
