const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Keeps a build with push credentials from registering with Google before the user allows notifications. */
module.exports = function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
};
