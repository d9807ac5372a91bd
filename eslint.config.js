const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const {
  ITERATOR_HELPERS,
  MISSING_GLOBALS,
  MISSING_METHODS,
  MISSING_STATIC_MEMBERS,
} = require('./dev/missingBuiltIns');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'db', 'domain', 'platform', 'constants', 'utils'];
const NODE_LAYERS = ['services', 'db', 'domain', 'constants', 'utils'];

const addHermesMessage = (restriction) => ({ ...restriction, message: 'Hermes does not implement this.' });

const HERMES_RESTRICTIONS = {
  globals: MISSING_GLOBALS.map((name) => addHermesMessage({ name })),
  properties: [
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, names]) =>
      names.map((property) => ({ object, property })),
    ),
    { object: 'signal', property: 'reason' },
  ].map(addHermesMessage),
  syntax: [
    // Zod has a `union` and an `intersection` of its own.
    `CallExpression[callee.property.name=/^(${Object.values(MISSING_METHODS).flat().join('|')})$/][callee.object.name!='z']`,
    `MemberExpression[property.name=/^(${ITERATOR_HELPERS.join('|')})$/] > CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']`,
    'Literal[regex.flags=/v/]',
  ].map((selector) => addHermesMessage({ selector })),
};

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
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS.properties],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS.syntax],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'document',
        'localStorage',
        'window',
        { name: 'Blob', message: 'React Native cannot create a Blob from bytes.' },
        ...HERMES_RESTRICTIONS.globals,
      ],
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
