// Each directory of src/ and the other directories of src/ that it may import.
const ALLOWED_IMPORTS = {
  Navigators: ['Screens', 'Components', 'Hooks', 'Themes', 'Domain'],
  Screens: ['Components', 'Hooks', 'Themes', 'Domain'],
  Components: ['Hooks', 'Themes', 'Domain'],
  Hooks: ['Context', 'Redux', 'Locales', 'Domain'],
  Context: [],
  Controllers: ['Sync', 'API', 'Database', 'Redux', 'Locales', 'Domain'],
  Sync: ['API', 'Database', 'Redux', 'Domain'],
  Redux: ['Domain'],
  API: ['Domain'],
  Database: ['Domain'],
  Platform: ['Themes', 'Domain'],
  Locales: ['Domain'],
  Themes: [],
  Domain: [],
};

const DEVICE_LIBRARIES = [
  '@iternio/react-native-tts',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-sqlite-storage',
  'react-native-vision-camera*',
  'react-native-webview',
];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(
  ([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map(name => `./${name}`),
    message: `${layer} may import only: ${allowedLayers.join(', ')}.`,
  }),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/'],
  env: { es2022: true },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: './App.js', from: './src/Platform' },
          {
            target: ['./functions', './admin'],
            from: './src',
            except: ['./Domain'],
          },
          {
            target: [
              './index.js',
              './App.js',
              './src',
              './functions',
              './admin',
              './scripts',
            ],
            from: ['./dev', './test', './benchmark'],
            message:
              'The product must work with dev/, test/ and benchmark/ deleted.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['App.js', 'src/**/*.js'],
      excludedFiles: ['src/Platform/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }],
      },
    },
    {
      files: [
        '*.config.js',
        '{admin,benchmark,dev,functions,scripts,test}/**/*.js',
      ],
      env: { node: true },
    },
    {
      files: [
        'dev/preview*.js',
        'benchmark/screensBenchmark.js',
        '{dev/preview,test/e2e,test/screenshots}/**/*.js',
      ],
      env: { browser: true },
    },
    { files: ['test/**/*.js'], env: { jest: true } },
  ],
};
