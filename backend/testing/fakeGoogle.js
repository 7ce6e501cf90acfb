import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { jwtVerify } from 'jose';

import { bearerOf, startFakeServer } from './fakeServer.js';

const PACKAGE_NAME = 'com.example.chordvoicing';
const EMAIL = 'verifier@example.iam.gserviceaccount.com';
const PURCHASE = '/androidpublisher/v3/applications/:app/purchases/products/pro/tokens/:token';

// Slow to make, so every fake shares one.
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const googleError = (context, code, reason) =>
  context.json({ error: { code, message: reason, errors: [{ reason }] } }, code);

async function isValidGrant(form, audience) {
  const rules = { issuer: EMAIL, audience, maxTokenAge: '1h' };
  const token = await jwtVerify(form.assertion, publicKey, rules).catch(() => null);
  return (
    form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    token?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
  );
}

/** Google's token endpoint, and the Play Developer API's purchases.products get and acknowledge. */
export async function startFakeGoogle(folder) {
  const accessTokens = new Set();
  const purchases = new Map();

  async function signIn(context) {
    if (!(await isValidGrant(await context.req.parseBody(), context.req.url))) {
      return context.json({ error: 'invalid_grant' }, 400);
    }
    const token = randomUUID();
    accessTokens.add(token);
    return context.json({ access_token: token, expires_in: 3599, token_type: 'Bearer' });
  }

  function answer(context) {
    const { app, token } = context.req.param();
    const [purchaseToken, action] = token.split(':');
    const purchase = purchases.get(purchaseToken);
    if (!accessTokens.has(bearerOf(context))) return googleError(context, 401, 'authError');
    if (app !== PACKAGE_NAME) return googleError(context, 404, 'applicationNotFound');
    if (!purchase) return googleError(context, 400, 'invalid');
    if (context.req.method === 'GET') return context.json(purchase);
    if (action !== 'acknowledge') return context.notFound();
    if (purchase.purchaseState !== 0) return googleError(context, 400, 'invalidPurchaseState');
    purchase.acknowledgementState = 1;
    return context.body(null, 204);
  }

  const fake = await startFakeServer((app) =>
    app.post('/token', signIn).on(['GET', 'POST'], PURCHASE, answer)
  );

  const settings = {
    GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_SERVICE_ACCOUNT_FILE: path.join(folder, 'google.json'),
    GOOGLE_API_URL: fake.url,
  };
  const account = {
    client_email: EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${fake.url}/token`,
  };
  writeFileSync(settings.GOOGLE_SERVICE_ACCOUNT_FILE, JSON.stringify(account));

  function sell(changes) {
    const token = `${randomBytes(12).toString('hex')}.AO-J1O${randomBytes(84).toString('base64url')}`;
    const purchase = {
      kind: 'androidpublisher#productPurchase',
      purchaseState: 0,
      consumptionState: 0,
      acknowledgementState: 0,
      ...changes,
    };
    purchases.set(token, purchase);
    const refund = () => Object.assign(purchase, { purchaseState: 1 });
    return { purchase, code: `G1.${token}`, refund };
  }

  return Object.assign(fake, { settings, sell, revokeAccess: () => accessTokens.clear() });
}
