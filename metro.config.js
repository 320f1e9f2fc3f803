const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, without the parts of Sentry that the app does not use.
const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  injectReleaseForWeb: false,
  enableSourceContextInDevelopment: false,
});

// The Python environment and the build output hold many files and no app code.
const ignoredDirectories = ['server', 'build'].map((name) => path.join(__dirname, name, path.sep));
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...ignoredDirectories.map((directory) => new RegExp(`^${directory.replace(/\W/g, '\\$&')}`)),
];

module.exports = config;
