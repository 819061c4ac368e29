const { getDefaultConfig } = require('expo/metro-config');
const { withAppSettings } = require('../../apps/mobile/metro-base.cjs');

const config = withAppSettings(getDefaultConfig(__dirname));
config.resolver.assetExts.push('wasm');

module.exports = config;
