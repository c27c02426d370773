const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A feature may import those before it and none after it, which rules out cycles between features. */
const FEATURES = [
  'geo',
  'settings',
  'subscriptions',
  'days',
  'presence',
  'map',
  'trips',
  'stays',
  'review',
  'calendar',
  'tracking',
  'visas',
  'planner',
  'alerts',
  'widgets',
  'reports',
  'imports',
  'photos',
  'backup',
];

const importZones = [
  { target: ['./app', './src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
  { target: './dev', from: './test' },
  { target: './src', from: './app' },
  { target: './src/!(features)/**/*', from: './src/features' },
  ...FEATURES.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURES.slice(index + 1).map((later) => `./src/features/${later}`),
  })),
];

const localTimeGetters = ['getTimezoneOffset', 'getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // These four parse every imported package to repeat checks that tsc already makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands stand-ins in.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...localTimeGetters.map((property) => ({
          property,
          message: 'Hermes caches the time zone, so this is wrong after a flight. Use the Clock service.',
        })),
      ],
    },
  },
  { files: ['src/services/assets/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // The boundary and map builders install their own packages.
  { files: ['scripts/{boundaries,map}/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
