// Lazy imports match Metro's inlineRequires, and skip the modules that a test file never uses.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
