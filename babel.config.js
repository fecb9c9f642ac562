module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself. Jest needs it as `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
