import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const JEST_FILES = ['**/*.test.{ts,tsx}'];

const NETWORK_GLOBALS = [
  'EventSource',
  'WebSocket',
  'XMLHttpRequest',
  'fetch',
  'navigator',
];

const SOURCE_IMPORT_RESTRICTIONS = [
  {
    regex: '^(@|(\\.\\./)+)(dev|test|bench)/',
    message: 'The app must build without dev/, test/ and bench/.',
  },
  {
    regex: '(^@|/)services/(.*/)?(createPhone|phone)[A-Z]',
    message: 'Only index.js imports the phone implementation of a service.',
  },
];

/** Forbids `files` to import the src/ directories in `layers` and the packages matching `packagePattern`. */
function restrictImports(files, layers, packagePattern) {
  const patterns = [
    ...SOURCE_IMPORT_RESTRICTIONS,
    {
      regex: `^(@|(\\.\\./)+)(${layers.join('|')})/`,
      message: 'Dependencies point screens → hooks → store → domain → data.',
    },
  ];
  if (packagePattern) {
    patterns.push({regex: packagePattern, message: 'This layer has no UI.'});
  }
  return {
    files: [files],
    ignores: JEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const UI_LAYERS = ['screens', 'navigation', 'hooks', 'components', 'theme'];

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'output/', 'vendor/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'import-sort': importSort},
    rules: {
      'import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^@?\\w'],
            [
              '^@(components|dev|domain|hooks|i18n|navigation|screens|services|specs|store|test|theme)/',
              '^\\.',
            ],
          ],
        },
      ],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: {globals: globals.node, sourceType: 'commonjs'},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {patterns: SOURCE_IMPORT_RESTRICTIONS},
      ],
      'no-restricted-globals': [
        'error',
        ...[...NETWORK_GLOBALS, 'global', 'globalThis', 'self', 'window'].map(
          name => ({name, message: 'The app makes no network requests.'}),
        ),
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        {checksVoidReturn: {attributes: false, properties: false}},
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  restrictImports(
    'src/domain/**',
    [...UI_LAYERS, 'store', 'services', 'specs', 'i18n'],
    '^@?react',
  ),
  restrictImports('src/services/**', [...UI_LAYERS, 'store']),
  restrictImports('src/store/**', [...UI_LAYERS, 'specs'], '^@?react'),
  restrictImports('src/hooks/**', ['screens', 'specs']),
  restrictImports('src/{components,i18n,theme}/**/*.{ts,tsx}', [
    'screens',
    'navigation',
    'hooks',
    'store',
    'services',
    'specs',
  ]),
  restrictImports('src/screens/**', ['screens', '\\w+Screen', 'specs']),
  {
    files: JEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {'jest/consistent-test-it': ['error', {fn: 'it'}]},
  },
);
