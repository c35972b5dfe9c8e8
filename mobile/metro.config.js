const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cities, places and map tiles ship as assets, which keeps them out of the bytecode.
config.resolver.assetExts.push('tsv');

// Evaluates each module on first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
