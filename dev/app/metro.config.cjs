const { getDefaultConfig } = require('expo/metro-config');
const { withStyles } = require('../../apps/mobile/metro-styles.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = withStyles(config);
