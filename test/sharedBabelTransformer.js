const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

// Jest keeps one transform cache per project, so a first run would compile React Native three
// times. This is babel-jest with one cache for all projects.

const babelTransformer = createTransformer();

function getCacheKey(source, sourcePath, options) {
  return babelTransformer.getCacheKey(source, sourcePath, {
    ...options,
    configString: '',
  });
}

function transformSource(source, sourcePath, options) {
  const cachePath = path.join(
    options.config.cacheDirectory,
    'shared-babel',
    getCacheKey(source, sourcePath, options),
  );
  if (fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }

  const result = babelTransformer.process(source, sourcePath, options);
  // Renamed into place, because other workers read the same directory.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cachePath), { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource };
