const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Metro does not inline default imports. fontkit's import of brotli, which only WOFF2 fonts need, would
      // decompress a dictionary for longer than a typical page takes to draw.
      test: filePath => /node_modules[\\/]fontkit[\\/]/.test(filePath),
      presets: [[PRESET, { lazyImportExportTransform: specifier => specifier.startsWith('brotli') }]],
    },
  ],
  env: {
    // Jest runs CommonJS, so `import()` has to become `require()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
