import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { makeKeys } from '../../backend/src/keys.js';
import { exportRelease, ROOT } from './expo.mjs';

export const TEST_BUILD = path.resolve(ROOT, process.env.TEST_BUILD_DIR ?? '.test-build');
// The web build is served on this port, and the backend on the next.
export const TEST_PORT = Number(process.env.TEST_PORT ?? 4173);
export const TEST_BACKEND_URL = `http://127.0.0.1:${TEST_PORT + 1}`;

/** The test build's throwaway keys. They are kept beside it, so rebuilds can use Metro's cache. */
export function testKeys() {
  const file = path.join(TEST_BUILD, 'keys.json');
  if (!existsSync(file)) {
    mkdirSync(TEST_BUILD, { recursive: true });
    writeFileSync(file, JSON.stringify(makeKeys()));
  }
  return JSON.parse(readFileSync(file, 'utf8'));
}

export const exportForTests = (platform) =>
  exportRelease(platform, TEST_BUILD, {
    EXPO_PUBLIC_BACKEND_URL: TEST_BACKEND_URL,
    EXPO_PUBLIC_ENTITLEMENT_KEY: testKeys().publicKey,
  });
