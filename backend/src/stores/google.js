import { PRODUCT_ID } from '../entitlement.js';
import { notOurPurchase, paymentPending, storeUnavailable, unknownCode } from '../refusals.js';
import { askStore } from './askStore.js';
import { googleAccess } from './googleAccess.js';

// The token goes into a URL's path, so it may hold no slash and cannot be "..". The app keeps
// codes of up to 1,800 characters.
const GOOGLE_CODE = /^G1\.(\w[\w.-]{0,1796})$/;
const NO_SUCH_TOKEN = [400, 404, 410];
// By purchaseState.
const STATUSES = { 0: 'pro', 1: 'free', 2: 'pending' };

/** The Google Play Developer API. Its codes are `G1.<purchase token>`. */
export function connectGoogle({ packageName, account, url }) {
  const access = googleAccess(account);
  const product = `${url}/androidpublisher/v3/applications/${packageName}/purchases/products/${PRODUCT_ID}`;

  async function askOnce(method, path, signal) {
    const headers = { Authorization: `Bearer ${await access.token(signal)}` };
    return askStore('Google', `${product}/tokens/${path}`, { method, headers, signal });
  }

  // Google may revoke an access token long before it expires.
  async function ask(...request) {
    const reply = await askOnce(...request);
    if (reply.status !== 401) return reply;
    access.forget();
    return askOnce(...request);
  }

  async function fetchPurchase(token, signal) {
    const { status, body } = await ask('GET', token, signal);
    // Also a 404, but the fault is in our settings and not in the user's code.
    if (body.error?.errors?.[0]?.reason === 'applicationNotFound') {
      throw storeUnavailable('Google does not know GOOGLE_PACKAGE_NAME');
    }
    // Google's front end has error pages of its own, which say nothing about the token.
    if (NO_SUCH_TOKEN.includes(status) && body.error?.code === status) throw unknownCode();
    if (status !== 200) throw storeUnavailable(`Google answered ${status}`);
    if ((body.productId ?? PRODUCT_ID) !== PRODUCT_ID) throw notOurPurchase();
    return body;
  }

  // Google refunds a purchase that nobody has acknowledged within three days.
  async function acknowledge(token, signal) {
    const { status } = await ask('POST', `${token}:acknowledge`, signal);
    if (status >= 300) throw storeUnavailable(`Google answered ${status} to an acknowledgement`);
  }

  return {
    recognises: (code) => GOOGLE_CODE.test(code),
    async lookUp(purchaseCode, signal) {
      const [, token] = GOOGLE_CODE.exec(purchaseCode);
      const purchase = await fetchPurchase(token, signal);
      const status = STATUSES[purchase.purchaseState];
      if (!status) throw storeUnavailable("Google's reply has no purchase state");
      if (status === 'pending') throw paymentPending();
      if (status === 'pro' && purchase.acknowledgementState !== 1) await acknowledge(token, signal);
      return { status, purchaseCode };
    },
  };
}
