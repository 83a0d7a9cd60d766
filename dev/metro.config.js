const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const repositoryDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) => path.join(repositoryDirectory, name));
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
