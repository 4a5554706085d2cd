const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes the INTERNET permission from Android release builds. `android.blockedPermissions` would
 * remove it from debug builds too, which need it to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOfflineRelease = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const directory = path.join(androidConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return androidConfig;
    },
  ]);

module.exports = withOfflineRelease;
