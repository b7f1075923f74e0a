const { withInfoPlist } = require('expo/config-plugins');

// expo-task-manager declares this mode for every app. The background task needs only `processing`.
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return plist;
  });
