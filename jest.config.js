// These packages ship ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@math.gl',
  'immer',
  'jose',
  'kdbush',
  'p-limit',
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

module.exports = {
  testTimeout: 90_000,
  projects: [
    ...['unit', 'rules', 'integration', 'e2e'].map(createNodeProject),
    ...['screens', 'platform'].map(createReactNativeProject),
  ],
};
