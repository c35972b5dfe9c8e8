const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cities, places and map tiles ship as assets, which keeps them out of the bytecode.
config.resolver.assetExts.push('tsv');

// Without `module`, @hookform/resolvers resolves to CommonJS and bundles a second react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel's module transform yields less bytecode than Expo's, and is the one that Jest runs.
    experimentalImportSupport: false,
    // Evaluates each module on first use instead of at start-up.
    inlineRequires: true,
  },
});

module.exports = config;
