import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { makeKeys } from '../src/keys.js';
import { startFakeApple } from './fakeApple.js';
import { startFakeGoogle } from './fakeGoogle.js';

/** Both stores on loopback, and the environment variables of a backend that uses them. */
export async function startFakeStores(keys = makeKeys()) {
  const folder = mkdtempSync(path.join(tmpdir(), 'fake-stores-'));
  const [apple, google] = await Promise.all([startFakeApple(folder), startFakeGoogle(folder)]);
  return {
    apple,
    google,
    keys,
    environment: {
      ENTITLEMENT_PRIVATE_KEY: keys.privateKey,
      CODE_SECRET: keys.codeSecret,
      PORT: '0',
      TRUSTED_PROXIES: 'none',
      ...apple.settings,
      ...google.settings,
    },
    async stop() {
      await Promise.all([apple.stop(), google.stop()]);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
