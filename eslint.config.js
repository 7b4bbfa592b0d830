const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'services', 'rules', 'constants'];

const importsPointDown = LAYERS.slice(1).map((layer, index) => ({
  files: [`src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: LAYERS.slice(0, index + 1).map((above) => `../**/${above}/**`) },
    ],
  },
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-phones', 'test-results', 'android', 'ios', '.expo']),
  expo,
  importsPointDown,
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['tests/**', 'bench/**', 'scripts/**', 'plugins/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
