const { availableParallelism } = require('node:os');

/** Packages that are published as ES modules or JSX, and so need Babel. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpScreens.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/build'],
  };
}

module.exports = {
  // Jest's default leaves one core idle, which doubles the duration on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With a cold cache, the first screen test also waits for Babel to transform the whole app.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      // Each global lookup crosses Jest's sandbox boundary, which makes geometry several times slower.
      sandboxInjectedGlobals: ['Math'],
      modulePathIgnorePatterns: ['<rootDir>/build'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
