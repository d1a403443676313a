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

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/plugins'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/setUp.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${compiled.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
