const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The Python environment and the build output hold many files and no app code.
const ignoredDirectories = ['server', 'build'].map((name) => path.join(__dirname, name, path.sep));
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...ignoredDirectories.map((directory) => new RegExp(`^${directory.replace(/\W/g, '\\$&')}`)),
];

module.exports = config;
