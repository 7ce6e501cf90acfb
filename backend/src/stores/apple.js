import { SignJWT } from 'jose';

import { PRODUCT_ID } from '../entitlement.js';
import { notOurPurchase, storeUnavailable, unknownCode } from '../refusals.js';
import { APPLE_CODE, makeAppleCode, readAppleCode } from './appleCode.js';
import { readTransaction } from './appleTransaction.js';
import { askStore } from './askStore.js';

const JWS = /^eyJ[\w-]+\.[\w-]+\.[\w-]*$/;
// TransactionIdNotFoundError and InvalidTransactionIdError.
const NO_SUCH_TRANSACTION = [4040010, 4000006];

/** The App Store Server API. It takes a signed transaction, or a code given for one earlier. */
export function connectApple({ bundleId, issuerId, keyId, key, root, urls, codeSecret }) {
  const makeBearer = () =>
    new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);

  const isOurs = (transaction) =>
    transaction?.bundleId === bundleId &&
    transaction.productId === PRODUCT_ID &&
    Object.hasOwn(urls, transaction.environment);

  async function identify(code) {
    if (APPLE_CODE.test(code)) {
      return readAppleCode(code, codeSecret) ?? Promise.reject(unknownCode());
    }
    const transaction = await readTransaction(code, root);
    if (!isOurs(transaction)) throw notOurPurchase();
    return transaction;
  }

  // A signed transaction stays valid after a refund, so only Apple's present copy can decide.
  async function fetchCurrent({ environment, transactionId }, signal) {
    const url = `${urls[environment]}/inApps/v1/transactions/${transactionId}`;
    const headers = { Authorization: `Bearer ${await makeBearer()}` };
    const { status, body } = await askStore('Apple', url, { headers, signal });
    if (NO_SUCH_TRANSACTION.includes(body.errorCode)) throw unknownCode();
    if (status !== 200) throw storeUnavailable(`Apple answered ${status}`);
    const transaction = await readTransaction(body.signedTransactionInfo, root);
    if (!transaction) throw storeUnavailable("Apple's reply failed verification");
    if (!isOurs(transaction)) throw notOurPurchase();
    return transaction;
  }

  return {
    recognises: (code) => APPLE_CODE.test(code) || JWS.test(code),
    async lookUp(code, signal) {
      const claimed = await identify(code);
      const { revocationDate } = await fetchCurrent(claimed, signal);
      const purchaseCode = makeAppleCode(claimed, codeSecret);
      return { status: revocationDate ? 'free' : 'pro', purchaseCode };
    },
  };
}
