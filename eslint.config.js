const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only from itself and from the layers after it. */
const LAYERS = [
  ['./app'],
  ['./components', './hooks', './contexts'],
  ['./services', './store'],
  ['./schemas', './utils', './constants', './types'],
];
const PRODUCT_PATHS = [...LAYERS.flat(), './index.tsx', './Root.tsx'];

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: routes, components and hooks, services and store, utils.',
}));
const productZone = {
  target: PRODUCT_PATHS,
  from: ['./dev', './test', './scripts'],
  message: 'Product code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores(['out/', 'server/', '**/.expo/', 'types/api.generated.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [productZone, ...layerZones] }],
    },
  },
  {
    files: PRODUCT_PATHS.map((path) => (path.endsWith('.tsx') ? path : `${path}/**`).slice(2)),
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...items].sort().' },
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement this.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'Text ignores aria-live, and so does iOS. Use useChangeAnnouncement.',
        },
        {
          selector: 'JSXFragment > JSXExpressionContainer > Literal[value=" "]',
          message: 'A space outside Text is an error on a device, and invisible in a browser.',
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'crypto'],
    },
  },
  {
    files: ['utils/scoring/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react*', 'expo*', '@react-native*/*', '@tanstack/*', 'axios', 'zustand'],
              message: 'Scoring is pure: it imports neither React nor I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, which may be `{}`.
    files: ['test/{e2e,faults}/support/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they load modules with require.
    files: ['test/support/mockNativeModules.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
