import { Buffer } from 'node:buffer';
import { generateKeyPairSync, sign } from 'node:crypto';

const { publicKey, privateKey } = generateKeyPairSync('ed25519');
const PRICE = { price: '4.99', currency: 'USD', productId: 'pro' };

export const strangersKey = generateKeyPairSync('ed25519').privateKey;

export const PUBLIC_KEY = Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url').toString(
  'hex'
);

/** Signs with node's Ed25519, as the real backend does, and not with the app's own library. */
export function signed(status, purchaseCode, key = privateKey) {
  const verifiedAt = '2025-01-01T10:00:00.000Z';
  const message = ['entitlement-v1', 'pro', status, purchaseCode, verifiedAt].join('\n');
  const signature = sign(null, Buffer.from(message), key).toString('hex');
  return { status, purchaseCode, verifiedAt, signature };
}

/** The code that the backend gives for one of the fake shop's purchases. */
export function codeOf({ store, id, purchaseToken, environmentIOS }) {
  if (store !== 'apple') return `G1.${purchaseToken}`;
  return `${environmentIOS === 'Sandbox' ? 'S' : 'A'}1.${id}.0123456789abcdef01234567`;
}

/**
 * The backend's two routes, behind an XMLHttpRequest so that axios itself runs. `fault` replaces
 * every answer: it is `[status, body]`, 'unreachable' or 'silent'.
 */
export function createFakeBackend(shop) {
  const backend = { requests: [], fault: null, refunded: new Set(), soldElsewhere: new Set() };

  function answer({ url, body }) {
    if (url.endsWith('/pro/price')) return [200, PRICE];
    const { purchaseCode: sent } = JSON.parse(body);
    const sale = shop.purchases.find(
      (purchase) =>
        sent === codeOf(purchase) || (purchase.store === 'apple' && sent === purchase.purchaseToken)
    );
    if (!sale && !backend.soldElsewhere.has(sent)) return [404, { error: 'Code not recognised' }];
    if (sale?.purchaseState === 'pending') return [503, { reason: 'pending' }];
    const code = sale ? codeOf(sale) : sent;
    return [200, signed(backend.refunded.has(code) ? 'free' : 'pro', code)];
  }

  backend.XMLHttpRequest = class {
    headers = {};
    onloadend = null;
    // React Native's default, unlike a browser's.
    withCredentials = true;

    open(method, url) {
      Object.assign(this, { method, url });
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    getAllResponseHeaders() {
      return '';
    }

    send(body) {
      const { method, url, headers, withCredentials } = this;
      backend.requests.push({ method, url, headers, withCredentials, body });
      const reply = backend.fault ?? answer({ url, body });
      if (reply === 'silent') setTimeout(() => this.ontimeout(), this.timeout);
      else if (reply === 'unreachable') setTimeout(() => this.onerror());
      else setTimeout(() => this.respond(...reply));
    }

    respond(status, body) {
      this.status = status;
      this.responseText = typeof body === 'string' ? body : JSON.stringify(body);
      this.onloadend();
    }
  };

  return backend;
}
