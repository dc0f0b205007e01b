const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const APP_FILES = ['index.js', 'App.tsx', 'app/**', 'contract/**'];

/** Layers of the app, outermost first. A layer may import only the layers after it. */
const LAYERS = [
  ['app/screens'],
  ['app/components', 'app/hooks', 'app/context'],
  ['app/redux'],
  ['app/interpretation', 'app/services'],
  ['app/types', 'app/utils'],
  ['contract'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  {
    target: ['index.js', 'App.tsx', 'app', 'contract', 'functions'],
    from: ['dev', '__tests__', 'benchmarks'],
  },
  {
    target: [
      'App.tsx',
      'app/navigation',
      ...LAYERS.slice(0, 3).flat(),
      'app/interpretation',
    ],
    from: [
      'app/services/device',
      'app/services/firebase',
      'app/services/storage',
    ],
  },
  {target: ['contract', 'functions'], from: 'app'},
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const missingHermesProperties = [
  ...['DisplayNames', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map(
    property => ({object: 'Intl', property}),
  ),
  {property: 'toSorted'},
].map(entry => ({...entry, message: HERMES_MESSAGE}));

module.exports = [
  {ignores: ['android', 'ios', '**/lib', '**/build', 'test-results']},
  ...reactNativeConfig,
  {
    plugins: {import: importPlugin},
    settings: {
      'import/resolver': {typescript: true},
      'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': ['error', {zones: importZones}],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {name: 'crypto', message: HERMES_MESSAGE},
      ],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-imports': [
        'error',
        {name: 'zod', message: 'Import zod/v3, which is 500 KB smaller.'},
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
];
