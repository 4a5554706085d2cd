import type { ExpoConfig } from 'expo/config';

import publisher from './constants/publisher.json';

const CAMERA_PERMISSION = 'Swingtag uses the camera to photograph the clothes you are selling.';
const SAVE_PHOTOS_PERMISSION =
  'Swingtag adds your finished listing photos to your library when you tap Save to Photos.';
// Never shown, since the system picker needs no permission. The App Store requires the text from
// every app that links the Photos framework.
const READ_PHOTOS_PERMISSION = 'Swingtag opens only the photos you pick, to add them to an item.';

/** Apple's required-reason APIs that the app and its libraries call, with the reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** react-native-fast-tflite and expo-camera reference these classes, which the app leaves out. */
const R8_RULES = [
  '-dontwarn org.tensorflow.lite.gpu.**',
  '-dontwarn com.google.mlkit.**',
  '-dontwarn androidx.camera.mlkit.**',
];

const config: ExpoConfig = {
  name: 'Swingtag',
  slug: 'swingtag',
  version: publisher.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: publisher.iosBundleId,
    buildNumber: String(publisher.buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // By default iCloud Backup would hold the photos but not the records.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([apiType, reasons]) => ({
        NSPrivacyAccessedAPIType: apiType,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: publisher.androidPackageName,
    versionCode: publisher.buildNumber,
    // With no backup rules, Android takes the database and the files as one set or not at all.
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Leaves out ML Kit, provided that package.json builds expo-camera from source.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: READ_PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: READ_PHOTOS_PERMISSION,
        savePhotosPermission: SAVE_PHOTOS_PERMISSION,
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/images/splash.png', backgroundColor: '#000000' },
      },
    ],
    ['expo-build-properties', { android: { extraProguardRules: R8_RULES.join('\n') } }],
    '@react-native-vector-icons/material-design-icons',
    ['./plugins/withAsyncStorageSize', { maxMegabytes: 512 }],
    './plugins/withOfflineRelease',
    './plugins/withoutMlKitDownload',
  ],
};

export default config;
