import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { OAUTH_REDIRECT_URI } from '../../src/services/device';
import { assertAutolinked, listAndroidLibraryDirectories } from './autolinking';
import { PROJECT_DIRECTORY, runCli } from './run-cli';

/** docs/device.md gives the reason for each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const OAUTH_SCHEME = new URL(OAUTH_REDIRECT_URI).protocol.slice(0, -1);

const { Manifest, Scheme } = AndroidConfig;

/** Prebuild edits package.json and writes ios/ and android/, so it runs on a copy. */
function runPrebuild(outputDirectory: string): void {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(PROJECT_DIRECTORY, name), join(outputDirectory, name), { recursive: true });
  }
  const modulesDirectory = join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, join(outputDirectory, 'node_modules'), 'junction');
  const templatePath = join(modulesDirectory, 'expo/template.tgz');
  runCli('cli', ['prebuild', '--no-install', '--template', templatePath], outputDirectory);
}

// readAndroidManifestAsync rejects the empty manifests that many libraries have.
async function readPermissionEntries(path: string) {
  const { manifest } = (await XML.readXMLAsync({ path })) as AndroidConfig.Manifest.AndroidManifest;
  return manifest['uses-permission'] ?? [];
}

/** Applies the manifest merger's rule: every library's permissions, minus the removed ones. */
async function listMergedPermissions(appManifestPath: string): Promise<string[]> {
  const manifestPaths = listAndroidLibraryDirectories()
    .map((directory) => join(directory, MANIFEST_PATH))
    .filter((path) => existsSync(path));
  const entries = (
    await Promise.all([appManifestPath, ...manifestPaths].map(readPermissionEntries))
  ).flat();
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

async function checkAndroidProject(prebuildDirectory: string): Promise<void> {
  const manifestPath = join(prebuildDirectory, 'android/app', MANIFEST_PATH);
  assert.deepEqual(await listMergedPermissions(manifestPath), EXPECTED_ANDROID_PERMISSIONS);

  const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
  const attributes = Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  // From Android 12, only these rules keep the archive out of a device-to-device transfer.
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
  assert.notEqual(attributes['android:usesCleartextTraffic'], 'true');
  assert.ok(Scheme.hasScheme(OAUTH_SCHEME, manifest), `Android lacks the scheme ${OAUTH_SCHEME}`);

  assertAutolinked('android', [
    'expo.modules.filedurability.FileDurabilityModule',
    'expo.modules.documentsaver.DocumentSaverModule',
  ]);
}

function checkIosProject(prebuildDirectory: string): void {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(prebuildDirectory);
  const infoPlist = readFileSync(join(sourceDirectory, 'Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  // An app that is built with the iOS 27 SDK and has no scene delegate crashes at launch.
  assert.match(infoPlist, /<string>EXExpoAppSceneDelegate<\/string>/);
  // Either key would show the data directory in the Files app.
  assert.doesNotMatch(infoPlist, /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  assert.ok(infoPlist.includes(`>${OAUTH_SCHEME}<`), `iOS lacks the scheme ${OAUTH_SCHEME}`);

  assertAutolinked('apple', [
    'FileDurabilityModule',
    'UrlCacheOptOutSubscriber',
    'WindowPrivacyModule',
  ]);
}

export async function checkNativeProjects(prebuildDirectory: string): Promise<void> {
  runPrebuild(prebuildDirectory);
  await checkAndroidProject(prebuildDirectory);
  checkIosProject(prebuildDirectory);
  console.log('prebuild: permissions, backup settings and local modules are as expected');
}
