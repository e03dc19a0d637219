const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app and the server share the rules in this directory.
config.watchFolders.push(path.resolve(__dirname, '../backend/src/rules'));

module.exports = config;
