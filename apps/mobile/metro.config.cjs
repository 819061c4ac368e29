const { getDefaultConfig } = require('expo/metro-config');
const { withStyles } = require('./metro-styles.cjs');

module.exports = withStyles(getDefaultConfig(__dirname));
