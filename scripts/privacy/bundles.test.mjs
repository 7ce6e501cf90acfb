import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { APP, PLATFORMS } from '../lib/expo.mjs';
import { TEST_BACKEND_URL, TEST_BUILD, testKeys } from '../lib/testBuild.mjs';

const billingSource = (file) => readFileSync(path.join(APP, 'src/services/billing', file), 'utf8');
const developmentKey = JSON.parse(billingSource('developmentKey.json'));
// Hermes bytecode shows strings but not logic, so the TEST path is known by a string of its own.
const [, localCode] = /BOUGHT_CODE = '(TEST[^']+)'/.exec(billingSource('localBilling.js'));
const { publicKey, privateKey, codeSecret } = testKeys();

function readExport(platform) {
  return readdirSync(path.join(TEST_BUILD, platform), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
    .join('\n');
}

for (const platform of PLATFORMS) {
  const contents = readExport(platform);

  // This also shows that a search of the bundle finds the strings that are in it.
  test(`the ${platform} release holds this build's backend and public key`, () => {
    assert.ok(contents.includes(TEST_BACKEND_URL));
    assert.ok(contents.includes(publicKey));
  });

  test(`the ${platform} release holds no TEST path, development key or backend secret`, () => {
    const banned = { localCode, privateKey, codeSecret, ...developmentKey };
    assert.deepEqual(
      Object.keys(banned).filter((name) => contents.includes(banned[name])),
      []
    );
    assert.ok(!/startsWith\(["']TEST["']\)/.test(contents));
  });
}
