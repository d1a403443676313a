const { getDefaultConfig } = require('expo/metro-config');
const app = require('../mobile/metro.config.js');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = app.resolver.assetExts;

module.exports = config;
