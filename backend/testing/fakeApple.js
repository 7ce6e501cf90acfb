import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { jwtVerify } from 'jose';

import { makeRoot, makeSigner } from './appleSigner.js';
import { bearerOf, startFakeServer } from './fakeServer.js';

const BUNDLE_ID = 'com.example.chordvoicing';
const ISSUER_ID = '57246542-96fe-1a63-e053-0824d011072a';
const KEY_ID = '2X9R4HXF34';

async function isAuthorised(context, publicKey) {
  const rules = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1', maxTokenAge: '1h' };
  const token = await jwtVerify(bearerOf(context), publicKey, rules).catch(() => null);
  return token?.protectedHeader.kid === KEY_ID && token.payload.bid === BUNDLE_ID;
}

/** The App Store Server API's Get Transaction Info, for both environments. */
export async function startFakeApple(folder) {
  const root = await makeRoot();
  const sign = await makeSigner(root);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const transactions = [];

  const fake = await startFakeServer((app) =>
    app.get('/:environment/inApps/v1/transactions/:id', async (context) => {
      const { environment, id } = context.req.param();
      if (!(await isAuthorised(context, publicKey))) return context.text('Unauthenticated', 401);
      if (!/^\d+$/.test(id)) {
        return context.json({ errorCode: 4000006, errorMessage: 'Invalid transaction id.' }, 400);
      }
      const found = transactions.find(
        (sale) => sale.environment === environment && sale.transactionId === id
      );
      return found
        ? context.json({ signedTransactionInfo: await sign(found) })
        : context.json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' }, 404);
    })
  );

  const settings = {
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_ISSUER_ID: ISSUER_ID,
    APPLE_KEY_ID: KEY_ID,
    APPLE_KEY_FILE: path.join(folder, 'apple.p8'),
    APPLE_ROOT_FILE: path.join(folder, 'root.cer'),
    APPLE_PRODUCTION_URL: `${fake.url}/Production`,
    APPLE_SANDBOX_URL: `${fake.url}/Sandbox`,
  };
  writeFileSync(settings.APPLE_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  writeFileSync(settings.APPLE_ROOT_FILE, Buffer.from(root.certificate.rawData));

  async function sell(changes) {
    const transaction = {
      transactionId: String(2000000700000000 + transactions.length),
      bundleId: BUNDLE_ID,
      productId: 'pro',
      type: 'Non-Consumable',
      environment: 'Production',
      ...changes,
    };
    transactions.push(transaction);
    const refund = () => Object.assign(transaction, { revocationDate: Date.now() });
    return { transaction, jws: await sign(transaction), refund };
  }

  return Object.assign(fake, { settings, root, sign, sell });
}
