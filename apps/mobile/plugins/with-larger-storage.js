const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage holds 6 MB on Android. This leaves the reader's own data room beside a full cache.
const STORAGE_MB = '96';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_MB,
    );
    return gradle;
  });
