const { withNativeWind } = require('nativewind/metro');

exports.withStyles = (config) =>
  withNativeWind(config, {
    input: require.resolve('./src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
