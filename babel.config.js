const alias = require('./pathAliases.config');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias, extensions: ['.ts', '.tsx']}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Leaves the unused Paper components out of the release bundle.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
