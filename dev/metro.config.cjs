const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const release = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
config.watchFolders = [dirname(__dirname)];
// Otherwise each screenshot and test build sets off a hot reload.
config.resolver.blockList.push(/\/\.cache\/(screens|acceptance|copy-\d+)\//);

module.exports = config;
