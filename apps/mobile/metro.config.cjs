const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withAppSettings } = require('./metro-base.cjs');

// This stamps the bundle with the id by which Sentry finds its source map.
module.exports = withAppSettings(getSentryExpoConfig(__dirname));
