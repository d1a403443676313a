const { availableParallelism } = require('node:os');
const path = require('node:path');

/** Packages that are published as ES modules or uncompiled source. */
const compiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@hookform',
  '@noble',
  '@reduxjs',
  '@scure',
  '@shopify',
  'axios',
  'client-zip',
  'exifreader',
  'immer',
  'p-limit',
  'quick-lru',
  'react-redux',
  'sonner-native',
  'standard-navigation',
  'uqr',
  'uuid',
  'yocto-queue',
];

const loadingLazily = {
  test: ['signatures', 'exporting'].map((area) => path.join(__dirname, '../core/src', area)),
  plugins: [require.resolve('./jest/importAsRequire.js')],
};

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/plugins'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/setUp.ts'],
  // The preset's own, with `overrides` added.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform }, overrides: [loadingLazily] },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${compiled.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 300_000,
};
