import { createPublicKey, verify } from 'node:crypto';

/** Checks a reply as a released app does, from the public key alone. */
export function isSigned({ status, purchaseCode, verifiedAt, signature }, publicKeyHex) {
  const x = Buffer.from(publicKeyHex, 'hex').toString('base64url');
  const key = createPublicKey({ key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' });
  const message = ['entitlement-v1', 'pro', status, purchaseCode, verifiedAt].join('\n');
  return verify(null, Buffer.from(message), key, Buffer.from(signature, 'hex'));
}
