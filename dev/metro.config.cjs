const { getDefaultConfig } = require('expo/metro-config');
const app = require('../mobile/metro.config.js');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = app.resolver.assetExts;
// Of two cores, Metro would use one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
