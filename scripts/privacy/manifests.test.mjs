import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { APP, ROOT, runExpo } from '../lib/expo.mjs';
import { nativePackages } from './nativePackages.mjs';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;
const { XML } = require('expo/config-plugins');

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
const PRIVILEGED_PLIST_KEY =
  /UsageDescription$|^UIBackgroundModes$|^SKAdNetwork|^NSAdvertising|^NSBonjour|^LSApplicationQueries/;

// In a copy, because prebuild rewrites package.json.
function prebuild() {
  const folder = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  after(() => rmSync(folder, { recursive: true, force: true }));
  const skipped = /^(node_modules|src|e2e|ios|android|\..*)$/;
  for (const name of readdirSync(APP).filter((entry) => !skipped.test(entry))) {
    cpSync(path.join(APP, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: folder, env: { CI: '1' }, stdio: 'pipe' });
  return folder;
}

const filesIn = (folders, pattern) =>
  folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => pattern.test(file.replaceAll(path.sep, '/')))
      .map((file) => path.join(folder, file))
  );

const readManifest = async (file) => (await XML.readXMLAsync({ path: file })).manifest;
const readPlist = (file) => plist.parse(readFileSync(file, 'utf8'));
const nameOf = (element) => element.$['android:name'];
const permissionsOf = (manifest) => [
  ...(manifest['uses-permission'] ?? []),
  ...(manifest['uses-permission-sdk-23'] ?? []),
];

const project = prebuild();
const iosFile = (pattern) => filesIn([path.join(project, 'ios')], pattern)[0];
const info = readPlist(iosFile(/\/Info\.plist$/));
const appManifest = await readManifest(
  path.join(project, 'android/app/src/main/AndroidManifest.xml')
);
const libraryManifests = await Promise.all(
  filesIn(Object.values(nativePackages('android')), /\/(main|release)\/AndroidManifest\.xml$/).map(
    readManifest
  )
);
const [application] = appManifest.application;

test("Android asks for the listed permissions and no others, counting its libraries'", () => {
  const removed = permissionsOf(appManifest)
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map(nameOf);
  const asked = new Set([appManifest, ...libraryManifests].flatMap(permissionsOf).map(nameOf));
  assert.deepEqual(
    [...asked].filter((name) => !removed.includes(name)).sort(),
    ANDROID_PERMISSIONS
  );
});

test('Android declares no background service or receiver', () => {
  const components = [appManifest, ...libraryManifests]
    .flatMap((manifest) => manifest.application ?? [])
    .flatMap(({ service = [], receiver = [] }) => [...service, ...receiver]);
  assert.deepEqual(components.map(nameOf), []);
});

test('Android has cloud backup, clear-text traffic and remote updates off', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
  const updates = application['meta-data'].find(
    (entry) => nameOf(entry) === 'expo.modules.updates.ENABLED'
  );
  assert.equal(updates.$['android:value'], 'false');
});

test('iOS asks for no permission, background mode or entitlement', () => {
  assert.deepEqual(
    Object.keys(info).filter((key) => PRIVILEGED_PLIST_KEY.test(key)),
    []
  );
  assert.deepEqual(Object.keys(readPlist(iosFile(/\.entitlements$/))), []);
});

test('iOS has cloud backup of saved work, clear-text traffic and remote updates off', () => {
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(readPlist(iosFile(/\/Expo\.plist$/)).EXUpdatesEnabled, false);
});

test('no iOS privacy manifest, ours or a library’s, declares tracking or collection', () => {
  const ours = iosFile(/\.xcprivacy$/);
  const libraries = filesIn(Object.values(nativePackages('ios')), /\.xcprivacy$/);
  assert.equal(readPlist(ours).NSPrivacyTracking, false);
  assert.ok(libraries.some((file) => file.includes('async-storage')));
  for (const file of [ours, ...libraries]) {
    const manifest = readPlist(file);
    assert.notEqual(manifest.NSPrivacyTracking, true, file);
    assert.deepEqual(manifest.NSPrivacyTrackingDomains ?? [], [], file);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes ?? [], [], file);
  }
});

test("both stores are told the app's languages, and the layout never turns right to left", () => {
  const languages = readdirSync(path.join(APP, 'src/locales')).flatMap(
    (name) => name.match(/^\w+(?=\.json$)/) ?? []
  );
  const resource = (file) =>
    readFileSync(path.join(project, 'android/app/src/main/res', file), 'utf8');
  const onAndroid = resource('xml/locales_config.xml').match(/(?<=android:name=")\w+/g);
  assert.deepEqual(info.CFBundleLocalizations.sort(), languages);
  assert.deepEqual(onAndroid.sort(), languages);
  assert.equal(info.ExpoLocalization_supportsRTL, false);
  assert.match(resource('values/strings.xml'), /"ExpoLocalization_supportsRTL"[^>]*>false</);
});
