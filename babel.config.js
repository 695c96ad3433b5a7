module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the React Native preset does not transform. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    // Jest runs CommonJS, so `import()` has to become `require()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
