import assert from 'node:assert/strict';
import { cp, mkdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY, waitForSuccess } from '../../dev/node/childProcesses';
import { spawnExpo } from '../../dev/node/expoProcess';

/** Libraries add a few of their own when Gradle merges the manifests. */
const ANDROID_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'INTERNET',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_USAGE_DESCRIPTIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** By file, what it must contain. */
const REQUIRED_SETTINGS = {
  'android/app/src/main/AndroidManifest.xml': [
    /android:allowBackup="false"/,
    /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/,
    /android:usesCleartextTraffic="false"/,
    /android:scheme="copal"/,
  ],
  'android/gradle.properties': [/expo\.sqlite\.useSQLCipher=true/],
  'ios/Copal/Info.plist': [
    /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
    /<key>UIFileSharingEnabled<\/key>\s*<false\/>/,
    /<key>UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing<\/string>/,
    /<key>BGTaskSchedulerPermittedIdentifiers<\/key>/,
    /<string>copal<\/string>/,
  ],
  'ios/Podfile.properties.json': [/"expo\.sqlite\.useSQLCipher": "true"/],
};

function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

/** Prebuild edits package.json, so it runs on a copy. It needs neither Xcode nor the Android SDK. */
async function generateProjects(directory: string): Promise<void> {
  await mkdir(directory);
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await waitForSuccess(spawnExpo(['prebuild', directory, '--no-install'], ['ignore', 'ignore', 'inherit']));
}

export async function checkNativeProjects(directory: string): Promise<void> {
  await generateProjects(directory);
  const readProjectFile = (name: string): Promise<string> => readFile(path.join(directory, name), 'utf8');

  for (const [name, patterns] of Object.entries(REQUIRED_SETTINGS)) {
    const content = await readProjectFile(name);
    for (const pattern of patterns) assert(pattern.test(content), `${name} does not match ${pattern}`);
  }
  const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
  const grantedPermission =
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(listMatches(manifest, grantedPermission), ANDROID_PERMISSIONS);
  const infoPlist = await readProjectFile('ios/Copal/Info.plist');
  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g), IOS_USAGE_DESCRIPTIONS);
}
