import assert from 'node:assert/strict';
import { test } from 'node:test';

import { googleError } from '../../testing/fakeGoogle.js';
import { isSigned } from '../../testing/isSigned.js';
import { backendFor } from '../../testing/testBackend.js';

const count = (requests, pattern) => requests.filter((line) => pattern.test(line)).length;
const onPurchases = (fault) => (context) => (context.req.path === '/token' ? null : fault(context));

test('a purchase gives Pro, is acknowledged once, and shares one sign-in', async (t) => {
  const { google, keys, verify } = await backendFor(t);
  const { code, purchase } = google.sell();
  for (const { body } of [await verify(code), await verify(code)]) {
    assert.deepEqual(Object.keys(body), ['status', 'purchaseCode', 'verifiedAt', 'signature']);
    assert.deepEqual([body.status, body.purchaseCode], ['pro', code]);
    assert.ok(isSigned(body, keys.publicKey));
  }
  assert.equal(purchase.acknowledgementState, 1);
  assert.equal(count(google.requests, /:acknowledge$/), 1);
  assert.equal(count(google.requests, /^POST \/token$/), 1);
});

test('a refund gives a signed free', async (t) => {
  const { google, keys, verify } = await backendFor(t);
  const { code, refund } = google.sell();
  refund();
  const { body } = await verify(code);
  assert.deepEqual([body.status, body.purchaseCode], ['free', code]);
  assert.ok(isSigned(body, keys.publicKey));
});

test('a payment that has not arrived says so, and is not acknowledged', async (t) => {
  const { google, verify } = await backendFor(t);
  const { status, body } = await verify(google.sell({ purchaseState: 2 }).code);
  assert.deepEqual([status, body.reason], [503, 'pending']);
  assert.equal(count(google.requests, /:acknowledge$/), 0);
});

test('nothing is signed if the acknowledgement fails', async (t) => {
  const { google, verify } = await backendFor(t);
  google.fault = (context) =>
    context.req.path.endsWith(':acknowledge') ? googleError(context, 400, 'invalid') : null;
  assert.equal((await verify(google.sell().code)).status, 503);
});

test('another product gets 403', async (t) => {
  const { google, verify } = await backendFor(t);
  assert.equal((await verify(google.sell({ productId: 'tip' }).code)).status, 403);
});

test("an unknown token gets 404, and Google's own trouble 503", async (t) => {
  const { google, verify } = await backendFor(t);
  assert.equal((await verify('G1.mistyped')).status, 404);
  const replies = { 400: 404, 404: 404, 410: 404, 401: 503, 403: 503, 429: 503, 500: 503 };
  for (const [fromGoogle, expected] of Object.entries(replies)) {
    google.fault = onPurchases((context) => googleError(context, Number(fromGoogle), 'reason'));
    assert.equal((await verify(google.sell().code)).status, expected, fromGoogle);
  }
});

test("a page that is not the API's own answer is never a verdict", async (t) => {
  const { google, verify } = await backendFor(t);
  for (const fromGoogle of [200, 400, 404, 410, 502]) {
    google.fault = onPurchases((context) => context.html('<h1>Error</h1>', fromGoogle));
    const { status, body } = await verify(google.sell().code);
    assert.deepEqual([status, body.reason], [503, 'store'], String(fromGoogle));
  }
});

test('a wrong package name is our fault, not a bad code', async (t) => {
  const environment = { GOOGLE_PACKAGE_NAME: 'com.example.typo' };
  const { google, verify, logged } = await backendFor(t, { environment });
  assert.equal((await verify(google.sell().code)).status, 503);
  assert.deepEqual(logged(), ['503 Google does not know GOOGLE_PACKAGE_NAME']);
});

test('a refused sign-in is our fault too', async (t) => {
  const { google, verify } = await backendFor(t);
  google.fault = (context) => context.json({ error: 'invalid_grant' }, 400);
  assert.equal((await verify(google.sell().code)).status, 503);
});

test('an access token is renewed when Google refuses it, and before it expires', async (t) => {
  const { google, verify } = await backendFor(t);
  const { code } = google.sell();
  await verify(code);
  google.revokeAccess();
  assert.equal((await verify(code)).status, 200);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 3590 * 1000 });
  assert.equal((await verify(code)).status, 200);
  assert.equal(count(google.requests, /^POST \/token$/), 3);
});

test('a token revoked just before the acknowledgement is renewed too', async (t) => {
  const { google, verify } = await backendFor(t);
  google.fault = ({ req }) => {
    if (!req.path.endsWith(':acknowledge')) return;
    google.revokeAccess();
    google.fault = null;
  };
  const { code, purchase } = google.sell();
  assert.deepEqual([(await verify(code)).status, purchase.acknowledgementState], [200, 1]);
});

test('a new token is tried once, and no more', async (t) => {
  const { google, verify, logged } = await backendFor(t);
  google.fault = onPurchases((context) => googleError(context, 401, 'authError'));
  assert.equal((await verify(google.sell().code)).status, 503);
  assert.equal(count(google.requests, /^GET /), 2);
  assert.deepEqual(logged(), ['503 Google answered 401']);
});

test('a store that hangs or is down gets 503', async (t) => {
  const { google, verify, logged } = await backendFor(t, { settings: { storeTimeoutMs: 50 } });
  google.fault = () => new Promise(() => {});
  assert.equal((await verify(google.sell().code)).status, 503);
  await google.stop();
  assert.equal((await verify(google.sell().code)).status, 503);
  assert.deepEqual(logged(), ['503 Google did not answer', '503 Google did not answer']);
});
