const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const alias = { '^@/(.*)$': '<rootDir>/$1' };

const node = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!@scure)'],
  moduleNameMapper: alias,
});

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,components,hooks,services}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/phone-setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(sonner-native|@rn-primitives|@shopify|@scure|'),
  ),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/no-styles.js',
    '^lucide-react-native/(.*)': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1',
    ...alias,
  },
});

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    node('unit', ['<rootDir>/{lib,locales,dev,functions,theme}/**/*.test.ts']),
    node('cloud', ['<rootDir>/test/cloud/**/*.test.ts']),
    phone('ios'),
    phone('android'),
  ],
};
