const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage limits its Android database to 6 MB by default; full history needs up to 48 MB. */
const DATABASE_SIZE_MB = 64;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withStorageCap(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
