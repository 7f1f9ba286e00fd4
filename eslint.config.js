const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const AREAS = 'auth,home,warehouse,scanning,checks,sales,events,finance,company';
const TEST_FILES = '**/*.test.{ts,tsx}';

const DEV_IMPORT = { regex: '(^|/)dev/', message: 'Only dev/ and tests import from dev/.' };
const NATIVE_IMPORT = {
  group: ['@/lib/native/*'],
  message: 'Only the phone entry imports native adapters. Call useAdapters().',
};
const AREA_IMPORT = {
  group: AREAS.split(',').map(area => `@/${area}/*`),
  message: 'Shared code imports no area.',
};
const PAGES_IMPORT = { regex: '(^|/)pages/', message: 'Imports point from pages to hooks.' };
const HOOKS_IMPORT = { regex: '(^|/)hooks/', message: 'Imports point from hooks to api.' };
const API_IMPORT = { regex: '\\.api$', message: 'Pages reach the API through hooks.' };

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: [TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, ...patterns] }] },
  };
}

module.exports = [
  { ignores: ['build', 'android', 'ios', 'server', 'src/lib/api/generated'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['{src,web,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: [TEST_FILES, 'dev/testing/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [TEST_FILES, 'src/theme/**', 'src/lib/printing/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b|rgba?\\(/]',
          message: 'Colours are defined in src/theme.',
        },
        {
          selector: 'BinaryExpression > MemberExpression[property.name="role"] ~ Literal',
          message: 'Check a permission with usePermission(), not a role name.',
        },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone rejects a space outside Text, although a browser accepts it.',
        },
      ],
    },
  },
  { files: ['src/lib/{rfid,printing}/**', 'src/lib/bytes.ts'], rules: { 'no-bitwise': 'off' } },
  restrictImports('{web/**/*.{ts,tsx},index.js}', []),
  restrictImports('src/**/*.{ts,tsx}', [NATIVE_IMPORT]),
  restrictImports('src/{components,helpers,i18n,lib,sync,theme}/**/*.{ts,tsx}', [
    NATIVE_IMPORT,
    AREA_IMPORT,
  ]),
  restrictImports(`src/{${AREAS}}/{pages,components}/**/*.{ts,tsx}`, [NATIVE_IMPORT, API_IMPORT]),
  restrictImports(`src/{${AREAS}}/{hooks,store}/**/*.{ts,tsx}`, [NATIVE_IMPORT, PAGES_IMPORT]),
  restrictImports(`src/{${AREAS}}/api/**/*.{ts,tsx}`, [NATIVE_IMPORT, PAGES_IMPORT, HOOKS_IMPORT]),
];
