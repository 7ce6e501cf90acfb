const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder of chord-app/src may import only from the folders after it.
const LAYERS = [
  'screens',
  'components',
  'stores',
  'services',
  'utils',
  'locales',
  'constants',
  'engine',
];
const folder = (layer) => `./chord-app/src/${layer}`;
const zones = LAYERS.slice(1).map((layer, index) => ({
  target: folder(layer),
  from: LAYERS.slice(0, index + 1).map(folder),
}));
const ENGINE_FRONT_DOOR = {
  target: LAYERS.slice(0, -1).map(folder),
  from: folder('engine'),
  except: ['./index.js'],
};

const TESTS = ['**/*.test.js', 'chord-app/testing/**', 'chord-app/jest.setup.js'];
const NOT_ON_HERMES = [
  'toSorted',
  'toSpliced',
  'groupBy',
  'Segmenter',
  'ListFormat',
  'WebAssembly',
];
const THIRD_PARTY_VERIFIERS = ['verifyPurchaseWithProvider', 'kitApi'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.test-build', '**/test-results']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These resolve packages by their folders, so they miss every "exports" map.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['chord-app/App.js', 'chord-app/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...zones, ENGINE_FRONT_DOOR] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lucide-react-native', message: 'Import icons singly: the barrel is 2.5 MB.' },
            {
              name: 'react-native',
              importNames: ['Alert', 'Platform'],
              message: 'Use Dialog for alerts, and a .web.js twin for a platform difference.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Identifier[name=/^(${NOT_ON_HERMES.join('|')})$/]`,
          message: 'Hermes may lack this.',
        },
        ...THIRD_PARTY_VERIFIERS.map((name) => ({
          selector: `Identifier[name='${name}']`,
          message: 'This sends the purchase to a third party.',
        })),
      ],
    },
  },
  {
    // The engine is pure, and plain node imports it as it stands.
    files: ['chord-app/src/engine/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The engine imports no packages.' }] },
      ],
      'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'localStorage'],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
      'import/extensions': ['error', 'always'],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: [
      '*.js',
      'scripts/**',
      'backend/**',
      'chord-app/{e2e,bench,scripts}/**',
      '**/*.config.js',
    ],
    languageOptions: { globals: globals.node },
  },
]);
