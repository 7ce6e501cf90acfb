import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';

import { folderFor } from '../../backend/testing/backendProcess.js';
import { checkReleaseSettings } from '../../chord-app/releaseSettings.js';
import { APP, ROOT, runExpo } from '../lib/expo.mjs';

const require = createRequire(path.join(APP, 'package.json'));
const developmentKey = require('./src/services/billing/developmentKey.json');

const GOOD = {
  EXPO_PUBLIC_BACKEND_URL: 'https://pro.example.com',
  EXPO_PUBLIC_ENTITLEMENT_KEY: 'ab'.repeat(32),
};
const DEVELOPMENT = { ...GOOD, EXPO_PUBLIC_ENTITLEMENT_KEY: developmentKey.publicKey };

const withUrl = (url) => () => checkReleaseSettings({ ...GOOD, EXPO_PUBLIC_BACKEND_URL: url });

test('a release needs both settings', () => {
  assert.throws(() => checkReleaseSettings({}), /URL is not set.*\n.*KEY is not set/);
  assert.throws(() => checkReleaseSettings({ ...GOOD, EXPO_PUBLIC_ENTITLEMENT_KEY: 'ab' }), /64/);
});

test('a misspelt wish to hide purchase codes stops the release', () => {
  const withCodes = (choice) => () =>
    checkReleaseSettings({ ...GOOD, EXPO_PUBLIC_IOS_PURCHASE_CODES: choice });
  assert.doesNotThrow(withCodes('hidden'));
  assert.throws(withCodes('hide'), /must be `shown` or `hidden`/);
});

test('a release sends codes over https, or to this machine', () => {
  assert.doesNotThrow(withUrl('https://example.com/chords'));
  assert.doesNotThrow(withUrl('http://localhost:8787'));
  assert.throws(withUrl('http://pro.example.com'), /https/);
  assert.throws(withUrl('http://localhost.example.com'), /https/);
  assert.throws(withUrl('pro.example.com'), /not a URL/);
});

test('the build script refuses the development key', () => {
  const { status, stderr } = spawnSync(process.execPath, ['scripts/build.mjs'], {
    cwd: ROOT,
    env: DEVELOPMENT,
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  assert.match(stderr, /^Cannot make a release build.\n.* is the development key/);
});

test('so does the bundling step of an Xcode or Gradle release', (t) => {
  const output = path.join(folderFor(t), 'index.bundle');
  const args = [
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--bundle-output',
    output,
  ];
  assert.throws(
    () => runExpo(args, { env: DEVELOPMENT, stdio: 'pipe' }),
    ({ stdout, stderr }) => `${stdout}${stderr}`.includes('is the development key')
  );
});
