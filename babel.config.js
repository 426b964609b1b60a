// Jest reads the variables at run time. Inlined values would outlive a change in its cache.
const isJest = process.env.NODE_ENV === 'test';

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform. The worklets plugin goes last.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // A function, because Metro also loads this file with no file name, for its cache key.
      test: filePath => Boolean(filePath?.endsWith('phoneEntry.js')),
      plugins: isJest ? [] : ['transform-inline-environment-variables'],
    },
  ],
};
