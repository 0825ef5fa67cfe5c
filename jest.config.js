const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  'react-native',
  'standard-navigation',
  'uuid',
];

const PHONE_SERVICE_TESTS = '**/phone*.test.ts';

const SHARED_OPTIONS = {
  roots: ['src', 'test', 'dev', 'bench'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
};

module.exports = {
  // The default leaves one core idle, so two cores would run one test file at a time.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'node',
      testMatch: ['**/*.test.ts', `!${PHONE_SERVICE_TESTS}`],
    },
    {
      ...SHARED_OPTIONS,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx', PHONE_SERVICE_TESTS],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      moduleNameMapper: {
        // The entry point that Metro uses.
        '^react-native-draggable-flatlist$':
          'react-native-draggable-flatlist/src',
      },
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
        'node_modules/.+/lib/commonjs/',
      ],
    },
  ],
};
