const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Removes expo-camera's manifest entry that has Google Play download ML Kit's barcode scanner on
 * install. `barcodeScannerEnabled: false` leaves that entry in.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutMlKitDownload = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, METADATA_NAME);
    application['meta-data'] ??= [];
    application['meta-data'].push({ $: { 'android:name': METADATA_NAME, 'tools:node': 'remove' } });
    return manifestConfig;
  });

module.exports = withoutMlKitDownload;
