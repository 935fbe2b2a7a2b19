const withAndroidFile = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes INTERNET from release builds only. `android.blockedPermissions` would also remove it from
 * debug builds, which need it to reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidFile(config, {
    relativePath: 'app/src/release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
};
