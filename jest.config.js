const { availableParallelism } = require('node:os');

// These packages ship ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@iternio',
  '@math.gl',
  '@sayem314',
  'immer',
  'is-network-error',
  'jose',
  'kdbush',
  'nitro-core',
  'p-limit',
  'p-retry',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'yocto-queue',
];

function createIgnorePattern(transformedPackages) {
  return `node_modules/(?!(${transformedPackages.join('|')})/)`;
}

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/test/${name}`],
    testMatch: ['**/*.test.js'],
    transform: {
      '\\.(m?js|tsx?)$': '<rootDir>/test/sharedBabelTransformer.js',
    },
    transformIgnorePatterns: [createIgnorePattern(UNTRANSPILED_PACKAGES)],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpTeardown.js'],
  };
}

function createReactNativeProject(name) {
  const nodeProject = createNodeProject(name);
  return {
    ...nodeProject,
    preset: '@react-native/jest-preset',
    testEnvironment: '@react-native/jest-preset/jest/react-native-env.js',
    // Under the react-native export condition, Firebase resolves to ES modules too.
    transformIgnorePatterns: [
      createIgnorePattern([...UNTRANSPILED_PACKAGES, '@?firebase']),
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      ...nodeProject.setupFilesAfterEnv,
      '<rootDir>/test/helpers/setUpReactNative.js',
    ],
  };
}

/** Runs test/platform with the files of one platform. A `.android.test.js` file skips the other. */
function createPlatformProject(platform) {
  const project = createReactNativeProject('platform');
  return {
    ...project,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['**/+([a-zA-Z0-9_-]).test.js', `**/*.${platform}.test.js`],
    setupFilesAfterEnv: [
      ...project.setupFilesAfterEnv,
      '<rootDir>/test/platform/fakes/setUpPlatform.js',
    ],
  };
}

module.exports = {
  // The emulator and Chromium tests mostly wait, so even 2 cores gain from a second worker.
  maxWorkers: Math.max(2, Math.min(4, availableParallelism() - 1)),
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    ...['unit', 'rules', 'integration', 'e2e'].map(createNodeProject),
    createReactNativeProject('screens'),
    ...['android', 'ios'].map(createPlatformProject),
  ],
};
