const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const babelJest = createTransformer();

/** Omits the project's configuration, on which Babel's output does not depend. */
function getCacheKey(sourceText, sourcePath, options) {
  return babelJest.getCacheKey(sourceText, sourcePath, { ...options, configString: '' });
}

/**
 * babel-jest with one cache for the ios and android projects. Jest's own cache is per project, so
 * each would transform React Native and the UI libraries.
 */
module.exports = {
  canInstrument: true,
  getCacheKey,
  process(sourceText, sourcePath, options) {
    const cacheDirectory = path.join(options.config.cacheDirectory, 'babel');
    const cachePath = path.join(cacheDirectory, getCacheKey(sourceText, sourcePath, options));
    if (options.config.cache && fs.existsSync(cachePath)) {
      return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
    }
    const result = babelJest.process(sourceText, sourcePath, options);
    // Renamed when complete, because another worker can read it at any time.
    const temporaryPath = `${cachePath}.${process.pid}`;
    fs.mkdirSync(cacheDirectory, { recursive: true });
    fs.writeFileSync(temporaryPath, JSON.stringify(result));
    fs.renameSync(temporaryPath, cachePath);
    return result;
  },
};
