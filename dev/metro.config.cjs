const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../mobile/metro.config.js');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts = appConfig.resolver.assetExts;
config.resolver.resolverMainFields = appConfig.resolver.resolverMainFields;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
