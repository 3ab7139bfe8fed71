const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PRODUCTION_FILES = ['index.tsx', '{src,contract,functions}/**/*.{ts,tsx}'];

/** From the top layer to the bottom one. A module may import its own layer and those below it. */
const LAYERS = [
  ['src/adapters', 'src/api'],
  ['src/AppRoot.tsx'],
  ['src/app'],
  ['src/features'],
  ['src/components'],
  ['src/hooks', 'src/context'],
  ['src/runtime'],
  ['src/theme', 'src/i18n'],
  ['src/sync'],
  ['src/store'],
  ['src/async'],
  ['src/services'],
  ['src/domain'],
  ['contract'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A module must not import a layer above its own.',
}));

const RESTRICTED_IMPORTS = [
  { name: 'react-native', importNames: ['Alert'], message: 'Use the confirmation sheet.' },
  { name: 'lucide-react-native', message: 'Import one icon by its path.', allowTypeImports: true },
];
const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use the Text of src/components.',
};
const FIREBASE_IMPORTS = { regex: '^(firebase|axios)', message: 'Only src/api calls the server.' };
const PLATFORM_IMPORTS = { regex: '^@?(react|expo)', message: 'This layer must load in Node.' };

module.exports = defineConfig([
  globalIgnores(['build', '**/.expo', '{,dev/}{ios,android}/', '{,dev/}functions/lib']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // These rules parse every dependency to find what the compiler already reports.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['index.tsx', 'src', 'contract', 'functions'],
              from: ['dev', 'test', 'bench'],
            },
            { target: 'functions', from: 'src' },
            { target: ['src', 'contract'], from: 'functions' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry point passes its own services.' },
        { name: 'crypto', message: 'Hermes has no global crypto. Use RandomSource.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'RelativeTimeFormat',
          'Segmenter',
          'DisplayNames',
          'ListFormat',
          'supportedValuesOf',
        ].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open two screens. Use router.navigate.',
        },
      ],
    },
  },
  {
    files: ['src/{components,hooks,context}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: [FIREBASE_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/{app,features}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...RESTRICTED_IMPORTS, RAW_TEXT_IMPORT], patterns: [FIREBASE_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/{runtime,theme,i18n,sync,store,async,services,domain}/**', 'contract/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [PLATFORM_IMPORTS, FIREBASE_IMPORTS] }],
    },
  },
  {
    files: ['src/{app,features,components}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(aria-)?label',
              'accessibility(Label|Hint)',
              '(sub)?title',
              'message',
              'placeholder',
            ],
          },
          callees: { exclude: ['.*'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Take the colour from a token in src/theme.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
