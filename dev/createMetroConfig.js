const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Returns the Metro configuration of a dev entry, whose sources lie outside `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [...config.resolver.blockList, /[\\/](\.venv|test-results)[\\/]/];
  return config;
};
