const alias = require('./pathAliases.config');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias, extensions: ['.ts', '.tsx']}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Leaves the unused Paper components out of bundles and tests.
    'react-native-paper/babel',
  ],
  overrides: [
    {
      // The worklets plugin must be last.
      plugins: ['react-native-worklets/plugin'],
      // Jest has no UI runtime, so Reanimated's own worklets run as plain functions.
      exclude: api.env('test') ? [/node_modules.react-native-reanimated/] : [],
    },
  ],
});
