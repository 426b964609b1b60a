const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const defaultConfig = getDefaultConfig(__dirname);
const buildDirectory = path.join(__dirname, 'build', path.sep);

module.exports = mergeConfig(defaultConfig, {
  // babel.config.js inlines these variables into the debug entry point.
  cacheVersion: [
    process.env.JALON_DEV_HOST,
    process.env.JALON_PORT_OFFSET,
  ].join(':'),
  resolver: {
    // The local backend writes there while Metro watches.
    blockList: [
      defaultConfig.resolver.blockList,
      new RegExp(`^${escapeRegExp(buildDirectory)}`),
    ],
  },
});
