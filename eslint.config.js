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
const layer = (files, folders, ...more) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...['dev', 'test', ...folders].map(folder), allIcons, ...more] },
    ],
    'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry hands stand-ins in.' }],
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
