const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = rootConfig.resolver.assetExts;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

module.exports = config;
