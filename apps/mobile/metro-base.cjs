const { withNativeWind } = require('nativewind/metro');

/** How the app is bundled, whether from this folder or from the dev app's. */
exports.withAppSettings = (config) => {
  // A module runs when it is first used, so a start pays only for what Home needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: require.resolve('./src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
