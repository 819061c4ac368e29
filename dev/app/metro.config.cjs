const { metroConfigFor } = require('../../apps/mobile/metro-base.cjs');

const config = metroConfigFor(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
