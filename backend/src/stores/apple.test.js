import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makeRoot, makeSigner } from '../../testing/appleSigner.js';
import { isSigned } from '../../testing/isSigned.js';
import { backendFor } from '../../testing/testBackend.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const encode = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

test('a signed transaction gives Pro and a short code, which restores it', async (t) => {
  const { apple, keys, verify } = await backendFor(t);
  const { jws, transaction } = await apple.sell();

  const bought = await verify(jws);
  assert.equal(bought.body.status, 'pro');
  assert.match(bought.body.purchaseCode, RegExp(`^A1.${transaction.transactionId}.[0-9a-f]{24}$`));
  assert.ok(isSigned(bought.body, keys.publicKey));

  const restored = await verify(bought.body.purchaseCode);
  assert.equal(restored.body.status, 'pro');
  assert.equal(restored.body.purchaseCode, bought.body.purchaseCode);
});

test('a refund gives a signed free, for the code and for the old transaction', async (t) => {
  const { apple, keys, verify } = await backendFor(t);
  const { jws, refund } = await apple.sell();
  const { purchaseCode } = (await verify(jws)).body;
  refund();
  for (const { body } of [await verify(purchaseCode), await verify(jws)]) {
    assert.deepEqual([body.status, body.purchaseCode], ['free', purchaseCode]);
    assert.ok(isSigned(body, keys.publicKey));
  }
});

test("a code with someone else's id or a wrong HMAC never reaches Apple", async (t) => {
  const { apple, verify } = await backendFor(t);
  const [mine, theirs] = [await apple.sell(), await apple.sell()];
  const hmac = (await verify(mine.jws)).body.purchaseCode.split('.')[2];
  apple.requests.length = 0;
  assert.equal((await verify(`A1.${theirs.transaction.transactionId}.${hmac}`)).status, 404);
  assert.equal(
    (await verify(`A1.${mine.transaction.transactionId}.${'0'.repeat(24)}`)).status,
    404
  );
  assert.deepEqual(apple.requests, []);
});

test('a Sandbox code is marked, and is checked against the Sandbox, refund and all', async (t) => {
  const { apple, keys, verify } = await backendFor(t);
  const { jws, transaction, refund } = await apple.sell({ environment: 'Sandbox' });
  const { purchaseCode } = (await verify(jws)).body;
  assert.match(purchaseCode, /^S1\./);
  assert.equal((await verify(purchaseCode)).body.status, 'pro');
  refund();
  const { body } = await verify(purchaseCode);
  assert.deepEqual([body.status, body.purchaseCode], ['free', purchaseCode]);
  assert.ok(isSigned(body, keys.publicKey));
  assert.deepEqual(
    new Set(apple.requests),
    new Set([`GET /Sandbox/inApps/v1/transactions/${transaction.transactionId}`])
  );
});

test('a Sandbox code cannot be relabelled as the paid purchase with the same id', async (t) => {
  const { apple, verify } = await backendFor(t);
  const { transactionId } = (await apple.sell()).transaction;
  const { body } = await verify((await apple.sell({ environment: 'Sandbox', transactionId })).jws);
  assert.equal((await verify(body.purchaseCode.replace('S1.', 'A1.'))).status, 404);
});

test('a transaction stays good after its certificate expires', async (t) => {
  const { apple, verify } = await backendFor(t);
  const { transaction } = await apple.sell();
  const sign = await makeSigner(apple.root, { leaf: { notAfter: new Date(Date.now() - DAY_MS) } });
  const { body } = await verify(
    await sign({ ...transaction, signedDate: Date.now() - 2 * DAY_MS })
  );
  assert.equal(body.status, 'pro');
});

test('a transaction that Apple did not sign for this product gets 403', async (t) => {
  const { apple, verify } = await backendFor(t);
  const { jws, transaction } = await apple.sell();
  const [header, payload, signature] = jws.split('.');
  const signedBy = async (root, flaws) => (await makeSigner(root, flaws))(transaction);
  const altered = encode({ ...transaction, signedDate: Date.now(), transactionId: '1' });
  const { x5c } = JSON.parse(Buffer.from(header, 'base64url'));
  const forgeries = {
    'another root': await signedBy(await makeRoot()),
    'an unmarked leaf': await signedBy(apple.root, { leaf: { mark: null } }),
    'an unmarked intermediate': await signedBy(apple.root, { intermediate: { mark: null } }),
    'an intermediate that is no CA': await signedBy(apple.root, { intermediate: { ca: false } }),
    'an expired leaf': await signedBy(apple.root, {
      leaf: { notAfter: new Date(Date.now() - DAY_MS) },
    }),
    'a changed payload': `${header}.${altered}.${signature}`,
    'no algorithm': `${encode({ alg: 'none', x5c })}.${payload}.`,
    'no chain': `${encode({ alg: 'ES256' })}.${payload}.${signature}`,
    'another app': await apple.sign({ ...transaction, bundleId: 'com.example.other' }),
    'another product': await apple.sign({ ...transaction, productId: 'tip' }),
    "Xcode's test store": await apple.sign({ ...transaction, environment: 'Xcode' }),
  };
  for (const [flaw, forgery] of Object.entries(forgeries)) {
    assert.equal((await verify(forgery)).status, 403, flaw);
  }
  assert.deepEqual(apple.requests, []);
});

test('a transaction that Apple does not know gets 404', async (t) => {
  const { apple, verify } = await backendFor(t);
  const { transaction } = await apple.sell();
  for (const transactionId of ['123', 'not-a-number']) {
    assert.equal((await verify(await apple.sign({ ...transaction, transactionId }))).status, 404);
  }
});

test("Apple's own trouble gets 503, never a verdict", async (t) => {
  const { apple, verify } = await backendFor(t);
  const { jws } = await apple.sell();
  const faults = [
    (context) => context.text('Unauthenticated', 401),
    (context) => context.text('Forbidden', 403),
    (context) => context.html('<h1>Not found</h1>', 404),
    (context) => context.json({ errorCode: 4290000 }, 429),
    (context) => context.json({ errorCode: 5000001 }, 500),
    (context) => context.json({ signedTransactionInfo: 'junk' }),
    (context) => context.html('<h1>Maintenance</h1>'),
  ];
  for (const fault of faults) {
    apple.fault = fault;
    assert.equal((await verify(jws)).status, 503, String(fault));
  }
});

test('a wrong key id is logged as a refusal by Apple', async (t) => {
  const { apple, verify, logged } = await backendFor(t, { environment: { APPLE_KEY_ID: 'WRONG' } });
  assert.equal((await verify((await apple.sell()).jws)).status, 503);
  assert.deepEqual(logged(), ['503 Apple answered 401']);
});
