import { signEntitlement } from '../../../backend/src/entitlement.js';
import { importPrivateKey } from '../../../backend/src/keys.js';
import { TEST_BACKEND_URL, testKeys } from '../../../scripts/lib/testBuild.mjs';
import { WEB_ORIGIN } from './site.js';

export const BACKEND_URL = TEST_BACKEND_URL;
export const ENTITLEMENT_KEY = 'entitlement';

/** What localStorage holds for someone with Pro, signed for the test build. */
export function proRecord() {
  const purchase = { status: 'pro', purchaseCode: 'G1.bought-on-another-device' };
  return JSON.stringify(signEntitlement(purchase, importPrivateKey(testKeys().privateKey)));
}

/**
 * The real backend at BACKEND_URL, over fake stores that have sold `purchaseCode`. The port is
 * part of the build, so only one can run at a time.
 */
export async function startBackend() {
  // Loaded here so that the many tests that need no backend do not pay for its keys.
  const { startTestBackend } = await import('../../../backend/testing/testBackend.js');
  const backend = await startTestBackend({
    keys: testKeys(),
    environment: { PORT: new URL(BACKEND_URL).port, ALLOWED_ORIGINS: WEB_ORIGIN },
  });
  const { code, refund } = backend.google.sell();
  return { google: backend.google, purchaseCode: code, refund, stop: backend.stop };
}
