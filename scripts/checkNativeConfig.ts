import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { resolveAutolinking, runPrebuild } from './nativeConfig/prebuild';

const EXPECTED_ANDROID_PERMISSIONS = [
  // Declared by expo-image. Without INTERNET it can only read whether a network exists.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.VIBRATE',
  // For Save to Photos on Android 12 and earlier.
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'swingtag-prebuild-'));
process.on('exit', () => rmSync(projectDirectory, { recursive: true }));
runPrebuild(projectDirectory);

const autolinking = resolveAutolinking(projectDirectory);
const androidProjects = autolinking.android.modules.flatMap(({ projects = [] }) => projects);

function readOutput(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** The app's manifests and those of its linked packages. Maven dependencies are not included. */
function listReleaseManifestPaths(): string[] {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const libraryDirectories = [
    ...androidProjects,
    ...Object.values(autolinking.reactNative.dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ].map(({ sourceDir }) => sourceDir);
  return [
    path.join(appDirectory, 'src/release'),
    ...[appDirectory, ...libraryDirectories].map((directory) => path.join(directory, 'src/main')),
  ]
    .map((directory) => path.join(directory, 'AndroidManifest.xml'))
    .filter(existsSync);
}

async function listReleasePermissions(): Promise<string[]> {
  const manifests = await Promise.all(
    listReleaseManifestPaths().map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  declarations
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .forEach(({ $ }) => permissions.delete($['android:name']));
  return [...permissions].sort();
}

/** Omits the local network text, which expo-dev-client strips from release builds. */
function listReleaseUsageDescriptions(): [string, string][] {
  return Object.entries<string>(plist.parse(readOutput('ios/Swingtag/Info.plist'))).filter(
    ([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Expo Dev Launcher'),
  );
}

test('an Android release requests only the expected permissions', async () => {
  assert.deepEqual(await listReleasePermissions(), EXPECTED_ANDROID_PERMISSIONS);
});

test('an iOS release has only the expected usage descriptions', () => {
  const keys = listReleaseUsageDescriptions().map(([key]) => key);
  assert.deepEqual(keys.sort(), EXPECTED_IOS_USAGE_KEYS);
});

test('no usage description is a library default', () => {
  listReleaseUsageDescriptions().forEach(([, text]) => assert.match(text, /^Swingtag /));
});

test('the iOS privacy manifest declares no collection and no tracking', () => {
  const privacyManifest = plist.parse(readOutput('ios/Swingtag/PrivacyInfo.xcprivacy'));
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.equal(privacyManifest.NSPrivacyTracking, false);
});

test('expo-camera is built from source without ML Kit', () => {
  assert.deepEqual(autolinking.android.configuration?.buildFromSource, ['expo-camera']);
  assert.match(readOutput('android/gradle.properties'), /barcode-scanner-enabled=false$/m);
});

test('Google Play is not asked to download ML Kit', () => {
  assert.match(
    readOutput('android/app/src/main/AndroidManifest.xml'),
    /"com\.google\.mlkit\.vision\.DEPENDENCIES" tools:node="remove"/,
  );
});

test("AsyncStorage's Android size limit is raised", () => {
  assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
});

test('an iOS system backup includes the records', () => {
  const infoPlist = plist.parse(readOutput('ios/Swingtag/Info.plist'));
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});

test('no manifest splits the Android system backup with rules', () => {
  for (const manifestPath of listReleaseManifestPaths()) {
    assert.doesNotMatch(
      readFileSync(manifestPath, 'utf8'),
      /fullBackupContent|dataExtractionRules/,
    );
  }
});

test("R8 ignores the model runtime's missing GPU classes", () => {
  assert.match(
    readOutput('android/app/proguard-rules.pro'),
    /^-dontwarn org\.tensorflow\.lite\.gpu\./m,
  );
});

test('autolinking finds the billing module for Android', () => {
  const classNames = androidProjects.flatMap(({ modules }) =>
    modules.map(({ classifier }) => classifier),
  );
  assert.ok(classNames.includes('expo.modules.storebilling.StoreBillingModule'));
});

test('autolinking finds the billing module for iOS', () => {
  const linkedModules = autolinking.apple.modules.flatMap(({ modules }) => modules);
  assert.ok(linkedModules.some((linkedModule) => linkedModule.class === 'StoreBillingModule'));
});
