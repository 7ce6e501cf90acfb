import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';

import { PRODUCT_ID, signEntitlement } from './entitlement.js';
import { rateLimit } from './rateLimit.js';
import { Refusal, unknownCode } from './refusals.js';
import { connectApple } from './stores/apple.js';
import { connectGoogle } from './stores/google.js';

const MAX_BODY_BYTES = 16 * 1024;

const limitBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError() {
    throw new Refusal(413, 'The body is larger than 16 KB');
  },
});

// Phones send no Origin. Browsers always do when calling another site.
const onlyFrom = (origins) => (context, next) => {
  const origin = context.req.header('Origin');
  if (origin && !origins.includes(origin)) throw new Refusal(403, 'This origin is not allowed');
  return next();
};

async function readPurchaseCode(request) {
  if (!/^application\/json\b/i.test(request.header('Content-Type') ?? '')) {
    throw new Refusal(415, 'Send application/json');
  }
  const body = await request.json().catch(() => {
    throw new Refusal(400, 'The body is not valid JSON');
  });
  if (typeof body?.purchaseCode !== 'string') {
    throw new Refusal(400, 'purchaseCode must be a string');
  }
  return body.purchaseCode;
}

// Hono's own handler prints the whole error, which could quote a purchase code.
function answerError(error, context) {
  const refusal = error instanceof Refusal ? error : new Refusal(500, `Unexpected ${error.name}`);
  const hungUp = context.req.raw.signal.aborted;
  if (refusal.status >= 500 && !hungUp) console.error(`${refusal.status} ${refusal.message}`);
  return context.json({ error: refusal.message, reason: refusal.reason }, refusal.status);
}

export function createApp(settings) {
  const stores = [
    settings.apple && connectApple(settings.apple),
    settings.google && connectGoogle(settings.google),
  ].filter(Boolean);

  async function verify(context) {
    const code = await readPurchaseCode(context.req);
    const store = stores.find(({ recognises }) => recognises(code));
    if (!store) throw unknownCode();
    const purchase = await store.lookUp(code, AbortSignal.timeout(settings.storeTimeoutMs));
    context.header('Cache-Control', 'no-store');
    return context.json(signEntitlement(purchase, settings.privateKey));
  }

  return new Hono()
    .use(onlyFrom(settings.allowedOrigins))
    .use(cors({ origin: settings.allowedOrigins, allowMethods: ['GET', 'POST'] }))
    .use(rateLimit(settings.trustedProxies))
    .get('/pro/price', (context) => context.json({ ...settings.price, productId: PRODUCT_ID }))
    .post('/pro/verify', limitBody, verify)
    .notFound((context) => context.json({ error: 'No such route' }, 404))
    .onError(answerError);
}
