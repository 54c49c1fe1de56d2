const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}'];
const folder = (name) => ({
  regex: `^(@|\\.{1,2})(/\\.\\.)*/${name}(/|$)`,
  message: 'Imports point one way: app → components → hooks → lib. An entry hands services in.',
});
const allIcons = { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons singly.' };
const frameworks = {
  regex: '^(react|expo|@expo|@react|firebase|nativewind|zustand$)',
  message: 'lib is plain TypeScript: declare an interface, and let an entry hand it in.',
};
// These pass the compiler, Jest and Chromium, but React Native does not guarantee them.
const UNSUPPORTED_BUILT_INS = [
  ...['toSorted', 'toReversed', 'toSpliced', 'throwIfAborted'].map((property) => ({ property })),
  ...['difference', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf'].map((property) => ({ property })),
  ...['union', 'intersection', 'isDisjointFrom'].map((property) => ({ property, allowObjects: ['z'] })),
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    RegExp: ['escape'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((builtIn) => ({ ...builtIn, message: 'Hermes may lack this built-in.' }));
const UNSUPPORTED_GLOBALS = ['Buffer', 'crypto', 'document', 'localStorage', 'MessageChannel'].map(
  (name) => ({
    name,
    message: 'React Native does not define this global.',
  }),
);
const layer = (files, folders, ...more) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...['dev', 'test', ...folders].map(folder), allIcons, ...more] },
    ],
    'no-restricted-globals': [
      'error',
      { name: '__DEV__', message: 'The dev entry hands stand-ins in.' },
      ...UNSUPPORTED_GLOBALS,
    ],
    'no-restricted-properties': ['error', ...UNSUPPORTED_BUILT_INS],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
        message: 'Hermes may lack iterator helpers: spread the iterator into an array.',
      },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expo,
  {
    // The compiler checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  layer(['index.ts', 'services/**'], []),
  layer(['app/**'], ['services']),
  layer(['components/**'], ['app', 'services']),
  layer(['hooks/**', 'context/**'], ['app', 'components', 'services']),
  layer(['lib/**', 'locales/**'], ['app', 'components', 'hooks', 'context', 'services'], frameworks),
]);
