const { metroConfigFor } = require('./metro-base.cjs');

module.exports = metroConfigFor(__dirname);
