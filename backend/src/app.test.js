import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backendFor } from '../testing/testBackend.js';

const JSON_TYPE = { 'Content-Type': 'application/json' };
const WEB_APP = 'https://chords.example.com';

test('the price is 4.99 USD unless set', async (t) => {
  const priceOf = async ({ url }) => (await fetch(`${url}/pro/price`)).json();
  assert.deepEqual(await priceOf(await backendFor(t)), {
    price: '4.99',
    currency: 'USD',
    productId: 'pro',
  });
  const environment = { PRO_PRICE: '800', PRO_CURRENCY: 'JPY' };
  assert.deepEqual(await priceOf(await backendFor(t, { environment })), {
    price: '800',
    currency: 'JPY',
    productId: 'pro',
  });
});

test('a malformed code, TEST codes included, gets 404 and reaches no store', async (t) => {
  const { apple, google, verify } = await backendFor(t);
  const codes = [
    '',
    'TEST',
    'TEST-1234',
    'ABCD-1234',
    'G1.',
    'G1...',
    'G1.a/b',
    'G1.a?b',
    'G1.a\n',
  ];
  for (const code of [...codes, 'G1.a:acknowledge', `G1.${'a'.repeat(1798)}`, 'A1.1.ff', '♭']) {
    assert.deepEqual(await verify(code), { status: 404, body: { error: 'Code not recognised' } });
  }
  assert.deepEqual([...apple.requests, ...google.requests], []);
});

test('a bad request gets a 4xx that says why, and the server lives on', async (t) => {
  const { url, google, verify, logged } = await backendFor(t);
  const large = JSON.stringify({ purchaseCode: 'a'.repeat(17000) });
  const requests = [
    [{ body: '{"purchaseCode":' }, 400, /not valid JSON/],
    [{ body: '' }, 400, /not valid JSON/],
    [{ body: 'null' }, 400, /must be a string/],
    [{ body: '{"purchaseCode":7}' }, 400, /must be a string/],
    [{ body: '{"purchaseCode":["G1.a"]}' }, 400, /must be a string/],
    [{ body: '{}', headers: { 'Content-Type': 'text/plain' } }, 415, /application\/json/],
    [{ body: large }, 413, /16 KB/],
    [{ body: new Blob([large]).stream(), duplex: 'half' }, 413, /16 KB/],
    [{ method: 'GET' }, 404, /No such route/],
  ];
  for (const [request, status, reason] of requests) {
    const options = { method: 'POST', headers: JSON_TYPE, ...request };
    const response = await fetch(`${url}/pro/verify`, options);
    assert.equal(response.status, status);
    assert.match((await response.json()).error, reason);
  }
  assert.equal((await verify(google.sell().code)).status, 200);
  assert.deepEqual(logged(), []);
});

test('only configured origins may call from a browser, and they can read refusals', async (t) => {
  const { url } = await backendFor(t, { environment: { ALLOWED_ORIGINS: `${WEB_APP}/` } });
  const preflight = await fetch(`${url}/pro/verify`, {
    method: 'OPTIONS',
    headers: { Origin: WEB_APP, 'Access-Control-Request-Headers': 'content-type' },
  });
  assert.equal(preflight.headers.get('Access-Control-Allow-Origin'), WEB_APP);
  assert.equal(preflight.headers.get('Access-Control-Allow-Headers'), 'content-type');

  const post = (Origin) =>
    fetch(`${url}/pro/verify`, {
      method: 'POST',
      headers: { ...JSON_TYPE, Origin },
      body: '{"purchaseCode":"wrong"}',
    }).then(({ status, headers }) => [status, headers.get('Access-Control-Allow-Origin')]);
  assert.deepEqual(await post(WEB_APP), [404, WEB_APP]);
  assert.deepEqual(await post('https://other.example.com'), [403, null]);
});

test('a second copy with the same keys restores a code that the first gave', async (t) => {
  const first = await backendFor(t);
  const second = await backendFor(t, { environment: first.environment });
  const { purchaseCode } = (await first.verify((await first.apple.sell()).jws)).body;
  assert.equal((await second.verify(purchaseCode)).body.status, 'pro');
});
