/* global __dirname */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this project, and Metro ignores edits to files it does not watch.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
