const path = require('node:path');

const PRESET = 'module:@react-native/babel-preset';

/** These make an import load its module at its first use, and look the module up only then. */
const LAZY_IMPORT_OVERRIDES = [
  {
    // Metro's inline requires repeat the lookup at every use, which slows the engine's loops.
    test: filePath => filePath?.startsWith(path.join(__dirname, 'src', 'utils')),
    presets: [[PRESET, { lazyImportExportTransform: specifier => !specifier.startsWith('@babel/runtime') }]],
  },
  {
    // Metro does not inline default imports. fontkit's import of brotli, which only WOFF2 fonts need, would
    // decompress a dictionary for longer than a typical page takes to draw.
    test: filePath => /node_modules[\\/]fontkit[\\/]/.test(filePath),
    presets: [[PRESET, { lazyImportExportTransform: specifier => specifier.startsWith('brotli') }]],
  },
];

module.exports = api => ({
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  // Jest compiles a module when it loads, which a lazy import would add to a test's time.
  overrides: api.env('test') ? [] : LAZY_IMPORT_OVERRIDES,
  env: {
    // Jest runs CommonJS, so `import()` has to become `require()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
});
