/* global __dirname */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// The app's source is outside this project, and Metro ignores edits to files it does not watch.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
