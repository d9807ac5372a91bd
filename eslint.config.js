const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'db', 'domain', 'platform', 'constants', 'utils'];
const NODE_LAYERS = ['services', 'db', 'domain', 'constants', 'utils'];

const MISSING_IN_HERMES = [
  ...['toSorted', 'toBase64', 'toHex'].map((property) => ({ property })),
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Uint8Array.fromBase64',
    'Uint8Array.fromHex',
    'Intl.PluralRules',
    'Intl.Segmenter',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
  ].map((name) => {
    const [object, property] = name.split('.');
    return { object, property };
  }),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

function createLayerConfig(layer, index) {
  const patterns = [
    {
      regex: `^@/(${[...LAYERS.slice(0, index), 'dev', 'tests', 'scripts', 'functions', 'platform/native'].join('|')})(/|$)`,
      message: `Imports run one way: ${LAYERS.join(' → ')}. Only index.ts imports platform/native.`,
    },
    { regex: '^\\.\\./', message: 'Use the @/ alias outside the current directory.' },
    { regex: '^node:', message: 'Shipped code cannot use Node modules.' },
  ];
  if (NODE_LAYERS.includes(layer))
    patterns.push({ regex: '^@?(react|expo)($|[-/])', message: `${layer} must load in plain Node.` });
  if (index < LAYERS.indexOf('services'))
    patterns.push({
      regex: '^@/db/',
      allowTypeImports: true,
      message: 'Reach the database through a service.',
    });
  const paths = [
    {
      name: 'react-native',
      importNames: ['Text', 'TextInput', 'Alert', 'Modal'],
      allowTypeImports: true,
      message: 'Use the design system in components/ui.',
    },
  ];
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'document', 'localStorage', 'window'],
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'dev/public/sqlite', 'functions/lib', 'test-results']),
  expoConfig,
  {
    rules: {
      // These rules parse every dependency. tsc and the test runners report the same errors.
      ...Object.fromEntries(
        [
          'namespace',
          'named',
          'default',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
      'prefer-const': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['components/ui/AppText.tsx', 'components/ui/AppTextInput.tsx'],
    rules: { '@typescript-eslint/no-restricted-imports': 'off' },
  },
  { files: ['**/*.{js,jsx,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.test.{js,jsx}', 'tests/**'],
    ignores: ['tests/browser/**'],
    languageOptions: { globals: globals.jest },
  },
]);
