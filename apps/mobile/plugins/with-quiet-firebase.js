const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// expo-notifications links Firebase Messaging. Given a configuration, it would register with Google at
// start-up, before the reader has asked for any notification.
const SWITCHED_OFF = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const name of SWITCHED_OFF) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return manifest;
  });
