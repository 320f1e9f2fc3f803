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

// @hookform/resolvers loads react-hook-form with `require`, which would bundle its CommonJS build as a second copy.
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, moduleName, platform) =>
  resolveRequest(
    moduleName === 'react-hook-form' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
